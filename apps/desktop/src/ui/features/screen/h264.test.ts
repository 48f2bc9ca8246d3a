import { expect, test } from 'vitest';
import { readCodecString } from './h264';

test('reads the profile and level of an SPS that follows a delimiter', () => {
  expect(
    readCodecString(Uint8Array.of(0, 0, 0, 1, 0x09, 0x10, 0, 0, 1, 0x67, 0x64, 0x00, 0x33)),
  ).toBe('avc1.640033');
});

test('rejects a frame without an SPS', () => {
  expect(() => readCodecString(Uint8Array.of(0, 0, 0, 1, 0x65, 0x67))).toThrow(
    'no sequence parameter set',
  );
});
