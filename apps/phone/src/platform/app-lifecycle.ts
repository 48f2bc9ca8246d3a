import type { Unsubscribe } from '@nearside/link';

export interface AppLifecycle {
  isInForeground(): boolean;
  onForegroundChange(listener: (isInForeground: boolean) => void): Unsubscribe;
  onScreenOn(listener: () => void): Unsubscribe;
}
