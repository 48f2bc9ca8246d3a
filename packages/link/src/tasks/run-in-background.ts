import { getErrorCode } from '@nearside/protocol';
import type { Logger } from '../ports/logger';

/** Logs the error's code and class, never its message, which can hold user content. */
export function logFailure(logger: Logger, event: string, error: unknown): void {
  const errorName = error instanceof Error ? error.name : typeof error;
  logger.log(`${event}.failed`, { code: getErrorCode(error), errorName });
}

/** Logs the failure of work that no caller waits for. */
export function runInBackground(logger: Logger, event: string, work: Promise<unknown>): void {
  work.catch((error: unknown) => logFailure(logger, event, error));
}
