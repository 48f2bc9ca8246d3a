import { runSchedule } from './run-schedule';
import { expect, test } from 'vitest';

const SEEDS = Array.from({ length: 12 }, (_, index) => index + 1);

test.each(SEEDS)('schedule %i breaks no invariant', async (seed) => {
  expect((await runSchedule(seed)).violations).toEqual([]);
});

const SEND_TEXT = { type: 'sendText', delayMs: 1000 } as const;

test('the harness catches a radio that sends a text twice', async () => {
  const { violations } = await runSchedule(1, {
    schedule: [SEND_TEXT],
    replaceServices: ({ smsRadio }) => ({
      smsRadio: {
        ...smsRadio,
        sendSms: (...args) => smsRadio.sendSms(...args).then(() => smsRadio.sendSms(...args)),
      },
    }),
  });
  expect(violations).toContain('text 0 was sent twice');
});

test('the harness catches a database that loses the record of a send, but only after a kill', async () => {
  const replaceServices = ({ database }) => ({
    database: {
      ...database,
      run: async (sql, params) =>
        sql.includes('outgoing_messages') && params[2] !== 'queued' ? 1 : database.run(sql, params),
    },
  });
  const kill = { type: 'kill', role: 'phone', stepCount: 0, durationMs: 0, delayMs: 0 } as const;
  const withoutKill = await runSchedule(1, { schedule: [SEND_TEXT], replaceServices });
  const withKill = await runSchedule(1, { schedule: [SEND_TEXT, kill], replaceServices });
  expect(withoutKill.violations).toEqual([]);
  expect(withKill.violations).toContain('text 0 was sent twice');
});

test('the harness catches a disk that damages a received file', async () => {
  const { violations } = await runSchedule(1, {
    schedule: [{ type: 'sendFiles', direction: 'toPhone', sizes: [100], delayMs: 1000 }],
    replaceServices: ({ files }) => ({
      files: {
        ...files,
        getStagingArea(...args) {
          const area = files.getStagingArea(...args);
          return {
            ...area,
            write: (index, offset, bytes) => area.write(index, offset, bytes.toReversed()),
          };
        },
      },
    }),
  });
  expect(violations).toContain('batch0-0.bin differs from its source');
});

test('the harness catches a timer that is never cancelled', async () => {
  const { violations } = await runSchedule(1, {
    schedule: [],
    replaceServices({ scheduler }) {
      scheduler.schedule(Number.MAX_SAFE_INTEGER, () => {});
      return {};
    },
  });
  expect(violations).toEqual(['leaked 1 phone timers']);
});
