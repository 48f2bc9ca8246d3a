import '@fontsource-variable/inter';
import '@fontsource-variable/jetbrains-mono';
import './theme/global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { queryClient } from './api';
import { App } from './shell/App';
import { applyTheme, applyTokens } from './theme/theme';
import { applyWindowIcon } from './theme/window-icon';

applyWindowIcon();
applyTokens();
applyTheme('system');

createRoot(document.getElementById('root')!).render(
  <QueryClientProvider client={queryClient}>
    <App />
  </QueryClientProvider>,
);
