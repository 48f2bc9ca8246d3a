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

/** Repeats `task` after 2, 4, 8… up to 60 s for as long as it rejects. */
export function createRetryLoop(scheduler: Scheduler, task: () => Promise<void>): RetryLoop {
  let backoffMs = FIRST_BACKOFF_MS;
  let cancelTimer: Unsubscribe | undefined;
  let isRunning = false;
  let isRerunRequested = false;
  let isStopped = false;

  function finishRun(hasFailed: boolean) {
    isRunning = false;
    if (isRerunRequested) {
      startRun();
    } else if (hasFailed && !isStopped) {
      cancelTimer = scheduler.schedule(backoffMs, startRun);
      backoffMs = Math.min(2 * backoffMs, MAX_BACKOFF_MS);
    }
  }

  function startRun() {
    if (isStopped) return;
    isRunning = true;
    isRerunRequested = false;
    task().then(
      () => finishRun(false),
      () => finishRun(true),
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
