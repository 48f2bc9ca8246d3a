import { useSyncExternalStore } from 'react';

function subscribeToFullScreen(listener: () => void) {
  document.addEventListener('fullscreenchange', listener);
  return () => document.removeEventListener('fullscreenchange', listener);
}

export function useFullScreenElement(): Element | null {
  return useSyncExternalStore(subscribeToFullScreen, () => document.fullscreenElement);
}
