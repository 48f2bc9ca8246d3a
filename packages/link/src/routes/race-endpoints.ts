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
  const triedEndpoints = new Set<string>();
  let failureCount = 0;
  let failure = new LinkError('unreachable', 'no endpoint answered');
  const fail = () => outcome.reject(failure);

  function tryEndpoint(endpoint: Endpoint) {
    const key = formatEndpoint(endpoint);
    if (triedEndpoints.has(key) || attemptController.signal.aborted) return;
    triedEndpoints.add(key);
    attempt(endpoint, attemptController.signal).then(outcome.resolve, (error: unknown) => {
      if (error instanceof LinkError && error.code !== 'unreachable') failure = error;
      if (++failureCount === triedEndpoints.size && !discovery) fail();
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
