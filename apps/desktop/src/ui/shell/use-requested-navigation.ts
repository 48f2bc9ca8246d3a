import { useSyncExternalStore } from 'react';
import { trpc, useSubscription } from '../api';
import { navigateToPath } from '../app';

function subscribeToVisibility(listener: () => void) {
  document.addEventListener('visibilitychange', listener);
  return () => document.removeEventListener('visibilitychange', listener);
}

/**
 * Shows the path that the companion requests for a clicked alert or a second launch. A page cannot
 * restore its own window, so a hidden one unsubscribes and the companion opens a new window.
 */
export function useRequestedNavigation({ isEnabled }: { isEnabled: boolean }) {
  const isVisible = useSyncExternalStore(subscribeToVisibility, () => !document.hidden);
  useSubscription(
    trpc.app.observeNavigation.subscriptionOptions(undefined, {
      enabled: isEnabled && isVisible,
      onData({ path }) {
        if (path) navigateToPath(path);
        window.focus();
      },
    }),
  );
}
