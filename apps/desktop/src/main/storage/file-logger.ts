import { appendFileSync, mkdirSync, renameSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { Logger, Scheduler } from '@nearside/link';
import { KB } from '@nearside/protocol';
import { PRIVATE_DIRECTORY_MODE, PRIVATE_FILE_MODE } from './files';

export const MAX_LOG_BYTES = 256 * KB;

/** Appends to `companion.log`. At `MAX_LOG_BYTES` that file replaces `companion.previous.log`. */
export function createFileLogger(dataDirectory: string, scheduler: Scheduler): Logger {
  mkdirSync(dataDirectory, { recursive: true, mode: PRIVATE_DIRECTORY_MODE });
  const path = join(dataDirectory, 'companion.log');
  let byteCount = statSync(path, { throwIfNoEntry: false })?.size ?? 0;

  return {
    log(event, fields = {}) {
      const time = new Date(scheduler.getWallTime()).toISOString();
      const line = `${JSON.stringify({ time, event, ...fields })}\n`;
      try {
        if (byteCount + line.length > MAX_LOG_BYTES) {
          byteCount = 0;
          renameSync(path, join(dataDirectory, 'companion.previous.log'));
        }
        appendFileSync(path, line, { mode: PRIVATE_FILE_MODE });
        byteCount += line.length;
      } catch {
        // A full disk must not fail the operation that is being logged.
      }
    },
  };
}
