import { SECOND_MS } from '@nearside/protocol';
import type { Scheduler } from '../ports/scheduler';

let sleepMs = 0;
let lastClockOffsetMs = Date.now() - performance.now();

/**
 * `performance.now` stands still while Linux and macOS sleep. The wall clock does not, so a
 * forward jump between the two counts as time asleep.
 */
function getMonotonicTime(): number {
  const awakeMs = performance.now();
  const clockOffsetMs = Date.now() - awakeMs;
  const jumpMs = clockOffsetMs - lastClockOffsetMs;
  lastClockOffsetMs = clockOffsetMs;
  if (jumpMs > SECOND_MS) sleepMs += jumpMs;
  return awakeMs + sleepMs;
}

/** The scheduler for a platform whose JavaScript timers keep running. */
export const systemScheduler: Scheduler = {
  getMonotonicTime,
  getWallTime: () => Date.now(),
  schedule(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
