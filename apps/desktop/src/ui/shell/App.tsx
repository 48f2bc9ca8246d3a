import { useCompanionConnection } from '../api';
import { useRoute, WINDOW_PAGE_PREFIX } from '../app';
import { ConfirmationHost, EmptyState, LoadingState, ToastHost } from '../components';
import { BarePage } from './BarePage';
import { MainWindow } from './MainWindow';
import { StandaloneWindow } from './StandaloneWindow';
import { useCompanionState } from './use-companion-state';

export function App() {
  const isLoaded = useCompanionState();
  const connection = useCompanionConnection();
  const isStandalone = useRoute((route) => route.page.startsWith(WINDOW_PAGE_PREFIX));

  if (connection === 'closed') {
    return (
      <BarePage title="Not running">
        <EmptyState
          illustration="off"
          title="Nearside has quit"
          description="You can close this window. Start Nearside again to reconnect: your phone stays paired."
        />
      </BarePage>
    );
  }
  if (!isLoaded) {
    return (
      <BarePage title="Starting">
        <LoadingState label="Starting Nearside…" />
      </BarePage>
    );
  }
  return (
    <>
      {isStandalone ? <StandaloneWindow /> : <MainWindow />}
      <ConfirmationHost />
      <ToastHost />
    </>
  );
}
