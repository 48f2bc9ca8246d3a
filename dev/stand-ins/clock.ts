import type { Scheduler } from '@nearside/link';

/** Enough event loop turns for a handshake over loopback sockets. */
const IO_TURN_COUNT = 12;

interface Timer {
  dueTime: number;
  callback: () => void;
  handle?: ReturnType<typeof setTimeout>;
}

export type Clock = ReturnType<typeof createClock>;

async function yieldToIo(): Promise<void> {
  for (let turn = 0; turn < IO_TURN_COUNT; turn++) {
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
}

/** A scheduler that follows real time and can also be moved forward. Devices may share one. */
export function createClock() {
  const timers = new Set<Timer>();
  let offsetMs = 0;
  const getMonotonicTime = () => performance.now() + offsetMs;

  function cancelTimer(timer: Timer) {
    clearTimeout(timer.handle);
    timers.delete(timer);
  }

  function fireTimer(timer: Timer) {
    cancelTimer(timer);
    timer.callback();
  }

  function armTimer(timer: Timer) {
    clearTimeout(timer.handle);
    timer.handle = setTimeout(() => fireTimer(timer), timer.dueTime - getMonotonicTime());
  }

  function findDueTimer(time: number): Timer | undefined {
    return [...timers]
      .filter((timer) => timer.dueTime <= time)
      .sort((first, second) => first.dueTime - second.dueTime)[0];
  }

  function moveTo(time: number) {
    offsetMs += Math.max(0, time - getMonotonicTime());
    timers.forEach(armTimer);
  }

  const scheduler: Scheduler = {
    getMonotonicTime,
    getWallTime: () => Date.now() + Math.round(offsetMs),
    schedule(delayMs, callback) {
      const timer: Timer = { dueTime: getMonotonicTime() + delayMs, callback };
      timers.add(timer);
      armTimer(timer);
      return () => cancelTimer(timer);
    },
  };

  return {
    ...scheduler,

    /** Fires the timers of the next `durationMs` in order. Sockets deliver between two timers. */
    async advance(durationMs: number): Promise<void> {
      const endTime = getMonotonicTime() + durationMs;
      await yieldToIo();
      for (let timer = findDueTimer(endTime); timer; timer = findDueTimer(endTime)) {
        moveTo(timer.dueTime);
        fireTimer(timer);
        await yieldToIo();
      }
      moveTo(endTime);
    },

    /** Moves forward at once, as a device that sleeps does. Overdue timers fire together. */
    jump: (durationMs: number) => moveTo(getMonotonicTime() + durationMs),

    cancelTimers: () => timers.forEach(cancelTimer),
  };
}

/** One device's view of `clock`, with a wall clock that its user can set wrong. */
export function createSchedulerStandIn(clock: Scheduler) {
  let skewMs = 0;
  return {
    getMonotonicTime: clock.getMonotonicTime,
    getWallTime: () => clock.getWallTime() + skewMs,
    schedule: clock.schedule,
    setSkew(nextSkewMs: number) {
      skewMs = nextSkewMs;
    },
  } satisfies Scheduler & Record<string, unknown>;
}
