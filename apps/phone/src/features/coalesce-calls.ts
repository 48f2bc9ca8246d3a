import type { Scheduler } from '@nearside/link';

/** Runs `callback` once, `delayMs` after the first `trigger` of a burst. */
export function coalesceCalls(scheduler: Scheduler, delayMs: number, callback: () => void) {
  let cancelTimer: (() => void) | null = null;
  return {
    trigger() {
      cancelTimer ??= scheduler.schedule(delayMs, () => {
        cancelTimer = null;
        callback();
      });
    },
    cancel() {
      cancelTimer?.();
      cancelTimer = null;
    },
  };
}
