import { SECOND_MS } from '@nearside/protocol';

const WINDOW_MS = 5 * SECOND_MS;

/** The average speed over the last few seconds. */
export interface SpeedMeter {
  addSample(time: number, byteCount: number): void;
  /** Null while no byte has moved within the window. */
  getBytesPerSecond(): number | null;
}

export function createSpeedMeter(startTime: number, startByteCount: number): SpeedMeter {
  let samples = [{ time: startTime, byteCount: startByteCount }];
  return {
    addSample(time, byteCount) {
      samples = [
        ...samples.filter((sample) => time - sample.time <= WINDOW_MS),
        { time, byteCount },
      ];
    },
    getBytesPerSecond() {
      const [first, last] = [samples[0], samples.at(-1)];
      if (!first || !last || last.time === first.time || last.byteCount <= first.byteCount)
        return null;
      return ((last.byteCount - first.byteCount) / (last.time - first.time)) * SECOND_MS;
    },
  };
}
