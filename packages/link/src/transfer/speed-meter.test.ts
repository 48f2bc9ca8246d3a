import { expect, test } from 'vitest';
import { createSpeedMeter } from './speed-meter';

test('the speed excludes bytes from before a resume', () => {
  const meter = createSpeedMeter(0, 6000);
  meter.addSample(2000, 7000);
  expect(meter.getBytesPerSecond()).toBe(500);
});

test('a stalled transfer has no speed', () => {
  const meter = createSpeedMeter(0, 0);
  for (const time of [1000, 4000, 7000]) meter.addSample(time, 100);
  expect(meter.getBytesPerSecond()).toBeNull();
});
