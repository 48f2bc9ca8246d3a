import type { Scheduler, Unsubscribe } from '@nearside/link';

/** Far above the handles that React Native issues, which count up from 1. */
const FIRST_HANDLE = 2 ** 30;
const MAX_DELAY_MS = 2 ** 31 - 1;

type TimerCallback = (...args: unknown[]) => void;

function normalizeDelay(delayMs: unknown): number {
  return Math.min(Math.max(Number(delayMs) || 0, 0), MAX_DELAY_MS);
}

/**
 * Returns replacements for the global timer functions. React Native's stop while no activity is
 * resumed, which would stall the Firestore SDK. `clearEarlierTimer` receives the handles that were
 * issued before the replacement.
 */
export function createGlobalTimers(
  scheduler: Scheduler,
  clearEarlierTimer: (handle: number) => void,
) {
  const cancellations = new Map<number, Unsubscribe>();
  let nextHandle = FIRST_HANDLE;

  function startTimer(delayMs: unknown, isRepeating: boolean, callback: () => void): number {
    const handle = nextHandle++;
    function scheduleRun() {
      cancellations.set(handle, scheduler.schedule(normalizeDelay(delayMs), run));
    }
    function run() {
      // Rescheduled first, so that the callback can clear its own interval, or throw.
      if (isRepeating) scheduleRun();
      else cancellations.delete(handle);
      callback();
    }
    scheduleRun();
    return handle;
  }

  function clearTimer(handle?: number | null): void {
    if (typeof handle !== 'number') return;
    if (handle < FIRST_HANDLE) return clearEarlierTimer(handle);
    cancellations.get(handle)?.();
    cancellations.delete(handle);
  }

  return {
    setTimeout: (callback: TimerCallback, delayMs?: number, ...args: unknown[]) =>
      startTimer(delayMs, false, () => callback(...args)),
    setInterval: (callback: TimerCallback, delayMs?: number, ...args: unknown[]) =>
      startTimer(delayMs, true, () => callback(...args)),
    clearTimeout: clearTimer,
    clearInterval: clearTimer,
  };
}
