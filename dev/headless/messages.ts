import { appendFileSync } from 'node:fs';
import { join } from 'node:path';
import type { HeadlessBehavior } from './behavior';

/** Appends each text that reaches the radio to `sent-sms.jsonl`. A group's numbers share one line. */
export const messagesBehavior: HeadlessBehavior = {
  beforeStart({ phone, directory }) {
    phone.smsRadio.onTransmit(({ to, body }) =>
      appendFileSync(
        join(directory, 'sent-sms.jsonl'),
        `${JSON.stringify({ to: to.join(','), body })}\n`,
      ),
    );
  },
};
