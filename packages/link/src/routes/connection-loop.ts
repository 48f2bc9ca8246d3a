import { LinkError, SECOND_MS } from '@nearside/protocol';
import type { Scheduler } from '../ports/scheduler';
import { createRetryLoop, type RetryLoop } from '../tasks/retry-loop';

/** A connection that closes sooner counts as a failure, so that a fault cannot cause a tight loop. */
const MIN_LIFETIME_MS = SECOND_MS;

/**
 * Keeps a connection open: `connect` is retried with backoff when it rejects, and at once when
 * its connection closes. It resolves with null when no connection is needed.
 */
export function createConnectionLoop(
  scheduler: Scheduler,
  connect: () => Promise<{ closed: Promise<void> } | null>,
): RetryLoop {
  const loop = createRetryLoop(scheduler, async () => {
    const connection = await connect();
    if (!connection) return;
    const openedAt = scheduler.getMonotonicTime();
    await connection.closed;
    if (scheduler.getMonotonicTime() - openedAt < MIN_LIFETIME_MS) {
      throw new LinkError('unreachable', `connection closed within ${MIN_LIFETIME_MS} ms`);
    }
    loop.run();
  });
  return loop;
}
