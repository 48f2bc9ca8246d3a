import { SECOND_MS } from '@nearside/protocol';

/** In bits per second. */
export const MAX_BITRATE = 8_000_000;
export const MIN_BITRATE = 400_000;
export const RECOVERY_INTERVAL_MS = 3 * SECOND_MS;

const DECREASE_FACTOR = 0.5;
const INCREASE_FACTOR = 1.25;

/** Halves the bitrate at each overflow, and raises it in steps while the link keeps up. */
export function createBitrateController(
  getTime: () => number,
  setBitrate: (bitrate: number) => void,
) {
  let bitrate = MAX_BITRATE;
  let changedAt = getTime();

  function changeBitrate(nextBitrate: number) {
    changedAt = getTime();
    if (nextBitrate === bitrate) return;
    bitrate = nextBitrate;
    setBitrate(bitrate);
  }

  return {
    recordOverflow() {
      changeBitrate(Math.max(MIN_BITRATE, Math.round(bitrate * DECREASE_FACTOR)));
    },
    recordSentFrame() {
      if (getTime() - changedAt < RECOVERY_INTERVAL_MS) return;
      changeBitrate(Math.min(MAX_BITRATE, Math.round(bitrate * INCREASE_FACTOR)));
    },
  };
}
