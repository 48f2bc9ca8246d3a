import { expect, test } from 'vitest';
import { createBitrateController, MAX_BITRATE, MIN_BITRATE, RECOVERY_INTERVAL_MS } from './bitrate';

function createController() {
  const state = { time: 0, bitrate: MAX_BITRATE };
  return {
    state,
    ...createBitrateController(
      () => state.time,
      (bitrate) => (state.bitrate = bitrate),
    ),
  };
}

test('never goes below the minimum', () => {
  const { state, recordOverflow } = createController();

  for (let count = 0; count < 20; count++) recordOverflow();

  expect(state.bitrate).toBe(MIN_BITRATE);
});

test('stays low shortly after an overflow', () => {
  const { state, recordOverflow, recordSentFrame } = createController();
  recordOverflow();

  state.time += RECOVERY_INTERVAL_MS - 1;
  recordSentFrame();

  expect(state.bitrate).toBe(MAX_BITRATE / 2);
});

test('returns to the maximum while the link keeps up', () => {
  const { state, recordOverflow, recordSentFrame } = createController();
  recordOverflow();

  for (let count = 0; count < 10; count++) {
    state.time += RECOVERY_INTERVAL_MS;
    recordSentFrame();
  }

  expect(state.bitrate).toBe(MAX_BITRATE);
});
