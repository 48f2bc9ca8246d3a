import type { Scheduler } from '../ports/scheduler';

/** An estimate of the server's time that a change of the device's wall clock does not affect. */
export interface ServerClock {
  /** Milliseconds since the Unix epoch. Follows the device's clock until `synchronize`. */
  getTime(): number;
  synchronize(serverTime: number): void;
}

export function createServerClock(scheduler: Scheduler): ServerClock {
  let offsetMs = scheduler.getWallTime() - scheduler.getMonotonicTime();
  return {
    getTime: () => Math.floor(scheduler.getMonotonicTime() + offsetMs),
    synchronize(serverTime) {
      offsetMs = serverTime - scheduler.getMonotonicTime();
    },
  };
}
