import { MINUTE_MS, SECOND_MS } from '@nearside/protocol';
import type { Scheduler, Unsubscribe } from '../ports/scheduler';

const FIRST_BACKOFF_MS = 2 * SECOND_MS;
const MAX_BACKOFF_MS = MINUTE_MS;

export interface RetryLoop {
  /** Runs the task now, or again as soon as the current run ends, and resets the backoff. */
  run(): void;
  /** Ends the loop permanently. */
  stop(): void;
}

/** Repeats `task` for as long as it rejects, 2, 4, 8… up to 60 s after the previous run began. */
export function createRetryLoop(scheduler: Scheduler, task: () => Promise<void>): RetryLoop {
  let backoffMs = FIRST_BACKOFF_MS;
  let cancelTimer: Unsubscribe | undefined;
  let isRunning = false;
  let isRerunRequested = false;
  let isStopped = false;

  function finishRun(startedAt: number, hasFailed: boolean) {
    isRunning = false;
    if (isRerunRequested) {
      startRun();
    } else if (hasFailed && !isStopped) {
      const elapsedMs = scheduler.getMonotonicTime() - startedAt;
      cancelTimer = scheduler.schedule(Math.max(0, backoffMs - elapsedMs), startRun);
      backoffMs = Math.min(2 * backoffMs, MAX_BACKOFF_MS);
    }
  }

  function startRun() {
    if (isStopped) return;
    isRunning = true;
    isRerunRequested = false;
    const startedAt = scheduler.getMonotonicTime();
    task().then(
      () => finishRun(startedAt, false),
      () => finishRun(startedAt, true),
    );
  }

  return {
    run() {
      backoffMs = FIRST_BACKOFF_MS;
      cancelTimer?.();
      if (isRunning) isRerunRequested = true;
      else startRun();
    },
    stop() {
      isStopped = true;
      cancelTimer?.();
    },
  };
}
