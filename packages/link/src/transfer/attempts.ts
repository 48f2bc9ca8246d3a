import type { JobRecord } from './job-record';

/** Tracks the one running attempt of each job. Beginning another aborts it. */
export function createAttempts() {
  const controllers = new Map<string, AbortController>();

  function abortAttempt(record: JobRecord): void {
    controllers.get(record.id)?.abort();
    controllers.delete(record.id);
  }

  function beginAttempt(record: JobRecord): AbortSignal {
    abortAttempt(record);
    const controller = new AbortController();
    controllers.set(record.id, controller);
    return controller.signal;
  }

  return { abortAttempt, beginAttempt };
}
