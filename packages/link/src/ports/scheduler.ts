export type Unsubscribe = () => void;

/** Clocks and timers. Native on Android, where JavaScript timers can stop in the background. */
export interface Scheduler {
  /** Milliseconds that never decrease and that include time asleep. */
  getMonotonicTime(): number;
  /** Milliseconds since the Unix epoch; the user can change this clock. */
  getWallTime(): number;
  /** Runs `callback` once after `delayMs`. The result cancels it. */
  schedule(delayMs: number, callback: () => void): Unsubscribe;
}
