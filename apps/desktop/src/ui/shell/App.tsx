import { useCompanionConnection } from '../api';
import { useRoute, WINDOW_PAGE_PREFIX } from '../app';
import { ConfirmationHost, EmptyState, LoadingState, ToastHost } from '../components';
import { BarePage } from './BarePage';
import { MainWindow } from './MainWindow';
import { StandaloneWindow } from './StandaloneWindow';
import { useCompanionState } from './use-companion-state';
import { useRequestedNavigation } from './use-requested-navigation';

export function App() {
  const isStandalone = useRoute((route) => route.page.startsWith(WINDOW_PAGE_PREFIX));
  // First, so that the companion knows of this window before the window shows anything.
  useRequestedNavigation({ isEnabled: !isStandalone });
  const isLoaded = useCompanionState();
  const connection = useCompanionConnection();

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
