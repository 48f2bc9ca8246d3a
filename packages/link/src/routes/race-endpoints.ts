import { formatEndpoint, LinkError, SECOND_MS, type Endpoint } from '@nearside/protocol';
import type { Discovery } from '../ports/lan';
import type { Scheduler } from '../ports/scheduler';
import { createDeferred } from '../tasks/deferred';

const RACE_TIMEOUT_MS = 4 * SECOND_MS;

export interface RaceOptions {
  endpoints: Endpoint[];
  /** Null to try only `endpoints`, and to reject as soon as all of them have failed. */
  discovery: Discovery | null;
  scheduler: Scheduler;
  signal: AbortSignal;
}

/**
 * Runs `attempt` on every known and discovered endpoint in parallel, and resolves with the first
 * result. The signal given to the attempts aborts when the race ends. The rejection is an
 * attempt's `LinkError` when one says more than `unreachable`.
 */
export async function raceEndpoints<Result>(
  { endpoints, discovery, scheduler, signal }: RaceOptions,
  attempt: (endpoint: Endpoint, signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const outcome = createDeferred<Result>();
  const attemptController = new AbortController();
  const pendingEndpoints = new Set<string>();
  let failure = new LinkError('unreachable', 'no endpoint answered');
  const fail = () => outcome.reject(failure);

  function tryEndpoint(endpoint: Endpoint) {
    const key = formatEndpoint(endpoint);
    if (pendingEndpoints.has(key) || attemptController.signal.aborted) return;
    pendingEndpoints.add(key);
    attempt(endpoint, attemptController.signal).then(outcome.resolve, (error: unknown) => {
      if (error instanceof LinkError && error.code !== 'unreachable') failure = error;
      // A desktop that is just starting announces the same endpoint again.
      pendingEndpoints.delete(key);
      if (pendingEndpoints.size === 0 && !discovery) fail();
    });
  }

  if (signal.aborted || (endpoints.length === 0 && !discovery)) throw failure;
  endpoints.forEach(tryEndpoint);
  const stopBrowsing = discovery?.browse(tryEndpoint);
  const cancelTimeout = scheduler.schedule(RACE_TIMEOUT_MS, fail);
  signal.addEventListener('abort', fail);
  try {
    return await outcome.promise;
  } finally {
    signal.removeEventListener('abort', fail);
    cancelTimeout();
    stopBrowsing?.();
    attemptController.abort();
  }
}
