import type { Unsubscribe } from '@nearside/link';

export type AddTileResult = 'added' | 'declined' | 'unavailable';

export interface LinkStatus {
  statusText: string;
  /** Without the wake lock, timers stop while the screen is off. */
  needsWakeLock: boolean;
}

/** The foreground service that keeps the link alive, its notification, and the tile. */
export interface LinkService {
  /** Starts the service, also after each boot, or updates its status. */
  start(status: LinkStatus): Promise<void>;
  stop(): Promise<void>;
  /** Stored natively, because the tile and the notification also work without JavaScript. */
  isPaused(): boolean;
  setPaused(isPaused: boolean): void;
  /** Reports every change, whether from `setPaused`, the tile or the notification. */
  onPausedChange(listener: (isPaused: boolean) => void): Unsubscribe;
  /** `unavailable` before Android 13, where the user adds the tile by hand. */
  requestAddTile(): Promise<AddTileResult>;
}
