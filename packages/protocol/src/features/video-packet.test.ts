import { expect, test } from 'vitest';
import { decodeVideoPacket, encodeVideoPacket, type VideoPacket } from './video-packet';

const PACKET: VideoPacket = {
  type: 'keyFrame',
  sequence: 258,
  width: 1080,
  height: 2400,
  payload: Uint8Array.of(0xaa),
};
const BYTES = Uint8Array.of(1, 0, 0, 1, 2, 0x04, 0x38, 0x09, 0x60, 0xaa);

test('encodes the documented layout', () => {
  expect(encodeVideoPacket(PACKET)).toEqual(BYTES);
});

test('decodes a packet that starts inside a larger buffer', () => {
  expect(decodeVideoPacket(Uint8Array.of(0xff, ...BYTES).subarray(1))).toEqual(PACKET);
});

test.each([
  ['a truncated header', BYTES.subarray(0, 8)],
  ['an unknown type', Uint8Array.of(9, ...BYTES.subarray(1))],
])('rejects %s', (_name, bytes) => {
  expect(() => decodeVideoPacket(bytes)).toThrow('no valid header');
});
