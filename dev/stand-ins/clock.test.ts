import { expect, onTestFinished, test } from 'vitest';
import { createClock } from './clock';

function startClock() {
  const clock = createClock();
  onTestFinished(clock.cancelTimers);
  return clock;
}

test('advance fires the due timers in order, including those scheduled on the way', async () => {
  const clock = startClock();
  const fired = [];
  clock.schedule(300_000, () => fired.push('third'));
  clock.schedule(100_000, () => {
    fired.push('first');
    clock.schedule(100_000, () => fired.push('second'));
  });
  clock.schedule(500_000, () => fired.push('not due'));

  await clock.advance(400_000);

  expect(fired).toEqual(['first', 'second', 'third']);
});

test('a cancelled timer does not fire', async () => {
  const clock = startClock();
  let hasFired = false;
  const cancel = clock.schedule(100_000, () => (hasFired = true));

  cancel();
  await clock.advance(200_000);

  expect(hasFired).toBe(false);
});
