import { CHUNK_BYTES } from '@nearside/protocol/features/transfer';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createLayout } from './layout';

test('the chunks cover every byte of every file once, in order', () => {
  const sizeArbitrary = fc.oneof(fc.constantFrom(0, 1, CHUNK_BYTES), fc.nat(3 * CHUNK_BYTES));
  fc.assert(
    fc.property(fc.array(sizeArbitrary, { minLength: 1 }), (sizes) => {
      const layout = createLayout(sizes.map((size) => ({ size })));
      const coveredSizes = sizes.map(() => 0);
      for (let offset = 0; offset < layout.totalBytes; offset += CHUNK_BYTES) {
        for (const { fileIndex, fileOffset, length } of layout.listSegments(offset)) {
          expect(fileOffset).toBe(coveredSizes[fileIndex]);
          coveredSizes[fileIndex] += length;
        }
      }
      expect(coveredSizes).toEqual(sizes);
    }),
    { seed: 1 },
  );
});

test('an offset past the end is refused', () => {
  expect(() => createLayout([{ size: 10 }]).listSegments(10)).toThrow('not below 10');
});
