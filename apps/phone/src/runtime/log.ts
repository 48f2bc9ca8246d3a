import type { Logger, Scheduler } from '@nearside/link';
import { MAX_FEEDBACK_LOG_LENGTH } from '@nearside/protocol';

const MAX_LINE_COUNT = 400;

/** The most recent log lines. They stay in memory. */
export interface Log extends Logger {
  getText(): string;
  clear(): void;
}

export function createLog(scheduler: Scheduler): Log {
  let lines: string[] = [];
  return {
    log(event, fields = {}) {
      const time = new Date(scheduler.getWallTime()).toISOString();
      const values = Object.entries(fields).map(([name, value]) => `${name}=${value}`);
      lines.push([time, event, ...values].join(' '));
      if (lines.length > MAX_LINE_COUNT) lines.shift();
    },
    getText: () => lines.join('\n').slice(-MAX_FEEDBACK_LOG_LENGTH),
    clear() {
      lines = [];
    },
  };
}
