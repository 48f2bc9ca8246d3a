import { runSchedule } from './run-schedule';
import { MINUTE_MS, SECOND_MS } from '@nearside/protocol';
import { expect, test } from 'vitest';

const goOffline = { type: 'setConnection', connection: 'none', delayMs: SECOND_MS };
const sendText = { type: 'sendText', delayMs: SECOND_MS };
const sendFile = (direction) => ({
  type: 'sendFiles',
  direction,
  sizes: [100],
  delayMs: SECOND_MS,
});
const fillDisk = (role, durationMs, delayMs = 0) => ({
  type: 'fillDisk',
  role,
  durationMs,
  delayMs,
});
const kill = (role, { stepCount = 0, durationMs = SECOND_MS } = {}) => ({
  ...{ type: 'kill', role, stepCount, durationMs },
  delayMs: 0,
});

async function expectNoViolations(schedule) {
  expect((await runSchedule(1, { schedule })).violations).toEqual([]);
}

test('a text that a full disk keeps on the computer is not sent after it was shown as failed', () =>
  expectNoViolations([
    goOffline,
    sendText,
    fillDisk('desktop', 10 * SECOND_MS),
    { type: 'setConnection', connection: 'sameNetwork', delayMs: 5 * SECOND_MS },
    kill('desktop', { durationMs: 10 * SECOND_MS }),
  ]));

test('a text that expired on a full disk is not sent after the clock was set back', () =>
  expectNoViolations([
    goOffline,
    { ...sendText, delayMs: 9 * MINUTE_MS },
    fillDisk('desktop', 3 * MINUTE_MS, 2 * MINUTE_MS),
    { type: 'skewClock', role: 'desktop', skewMs: -11 * MINUTE_MS, delayMs: 0 },
    kill('desktop', { durationMs: 2 * MINUTE_MS }),
  ]));

test('a text whose outcome meets a full disk on the phone does not stay sending', () =>
  expectNoViolations([{ ...sendText, delayMs: 250 }, fillDisk('phone', 10 * SECOND_MS)]));

test('a waiting text that meets a full disk on the phone does not stay queued', () =>
  expectNoViolations([
    { type: 'loseService', durationMs: 5 * SECOND_MS, delayMs: 0 },
    sendText,
    fillDisk('phone', 20 * SECOND_MS),
  ]));

test.each([5, 6, 7, 8])(
  'a kill at step %i of saving a file leaves no partial file and no staging area',
  (stepCount) =>
    expectNoViolations([
      { type: 'resetSockets', delayMs: 5 * SECOND_MS },
      kill('desktop', { stepCount }),
      sendFile('toPc'),
    ]),
);

test.each([130, 140, 150])(
  'a file whose sender cancels it after %i ms is done on both devices or on neither',
  (delayMs) =>
    expectNoViolations([
      { type: 'setConnection', connection: 'otherNetwork', delayMs: 5 * SECOND_MS },
      { ...sendFile('toPc'), delayMs },
      { type: 'cancelJob', role: 'phone', delayMs: 0 },
    ]),
);

test('a chunk on the relay is deleted although the phone went offline before it was read', () =>
  expectNoViolations([
    { type: 'setConnection', connection: 'otherNetwork', delayMs: 5 * SECOND_MS },
    { ...sendFile('toPc'), delayMs: 90 },
    goOffline,
  ]));
