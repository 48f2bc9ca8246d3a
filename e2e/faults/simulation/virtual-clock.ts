import type { Scheduler } from '@nearside/link';

const START_WALL_TIME = Date.UTC(2030, 0, 1);

export type VirtualClock = ReturnType<typeof createVirtualClock>;

/** A scheduler whose time moves only in `fireNextTimer`. */
export function createVirtualClock() {
  /** Ordered by due time, then by creation. */
  const timers: { dueTime: number; callback(): void }[] = [];
  let time = 0;

  const scheduler: Scheduler = {
    getMonotonicTime: () => time,
    getWallTime: () => START_WALL_TIME + time,
    schedule(delayMs, callback) {
      const timer = { dueTime: time + Math.max(0, delayMs), callback };
      timers.splice(timers.findLastIndex(({ dueTime }) => dueTime <= timer.dueTime) + 1, 0, timer);
      return () => {
        const index = timers.indexOf(timer);
        if (index >= 0) timers.splice(index, 1);
      };
    },
  };

  return {
    ...scheduler,
    sleep: (delayMs: number) =>
      new Promise<void>((resolve) => scheduler.schedule(delayMs, resolve)),
    fireNextTimer() {
      const timer = timers.shift();
      if (!timer) return;
      time = timer.dueTime;
      timer.callback();
    },
  };
}
