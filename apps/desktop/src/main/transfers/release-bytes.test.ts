import { MB } from '@nearside/protocol';
import { expect, test } from 'vitest';
import { joinAndRelease, releaseBytes } from './release-bytes';

test('a released buffer is empty', () => {
  const bytes = new Uint8Array(MB);
  releaseBytes(bytes);
  expect(bytes.buffer.byteLength).toBe(0);
});

test('releasing a view leaves the buffer that it shares intact', () => {
  const bytes = new Uint8Array(MB);
  releaseBytes(bytes.subarray(1));
  expect(bytes).toHaveLength(MB);
});

test('joined bytes outlive their parts', () => {
  const joined = joinAndRelease([Buffer.alloc(MB, 1), Buffer.alloc(MB, 2)]);
  expect([joined.length, joined.at(0), joined.at(-1)]).toEqual([2 * MB, 1, 2]);
});
