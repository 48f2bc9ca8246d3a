import { LinkError, type ErrorCode } from '@nearside/protocol';
import { FirebaseError } from 'firebase/app';
import type { Logger } from '../ports/logger';
import type { Scheduler } from '../ports/scheduler';

export interface BackendServices {
  scheduler: Scheduler;
  logger: Logger;
}

/** Returns a fixed identifier that is safe to log. */
export function getFailureCode(error: unknown): string {
  return error instanceof FirebaseError || error instanceof LinkError ? error.code : 'unknown';
}

/**
 * Settles as `operation` does, within `timeoutMs`. A timeout, and any error that is not a
 * `LinkError`, becomes `failureCode`. The Firebase SDK cannot abort, so `operation` may continue.
 */
export function awaitOperation<Result>(
  operation: Promise<Result>,
  scheduler: Scheduler,
  timeoutMs: number,
  failureCode: ErrorCode = 'backend_unreachable',
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = scheduler.schedule(timeoutMs, () =>
      reject(new LinkError(failureCode, `Firebase did not answer within ${timeoutMs} ms`)),
    );
    operation.finally(cancelTimeout).then(resolve, (cause: unknown) =>
      reject(
        cause instanceof LinkError
          ? cause
          : new LinkError(failureCode, `Firebase failed with ${getFailureCode(cause)}`, {
              cause,
            }),
      ),
    );
  });
}
