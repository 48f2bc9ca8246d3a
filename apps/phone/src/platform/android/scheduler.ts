import type { Scheduler } from '@nearside/link';
import { NearsideScheduler } from '../../../modules/nearside-scheduler';

/** Shared by all schedulers, because the native module has one id space. */
let nextTimerId = 1;

export function createScheduler(): Scheduler {
  const callbacks = new Map<number, () => void>();

  NearsideScheduler.addListener('onTimer', ({ timerId }) => {
    const callback = callbacks.get(timerId);
    callbacks.delete(timerId);
    callback?.();
  });

  return {
    getMonotonicTime: () => NearsideScheduler.getElapsedRealtime(),
    getWallTime: () => Date.now(),
    schedule(delayMs, callback) {
      const timerId = nextTimerId++;
      callbacks.set(timerId, callback);
      // Rounded up, so that a deadline has passed when its callback runs.
      NearsideScheduler.startTimer(timerId, Math.ceil(delayMs));
      return () => {
        if (callbacks.delete(timerId)) NearsideScheduler.cancelTimer(timerId);
      };
    },
  };
}
