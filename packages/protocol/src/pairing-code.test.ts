import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LinkError } from './errors';
import { createManualCode, parseManualCode, parseQrCode } from './pairing-code';

test.each(['7k2m-9xq1', ' 7K2M 9XQ1 ', '7K2M–9XQl', '７Ｋ２Ｍ９ＸＱＩ'])(
  '"%s" is a manual code',
  (text) => {
    expect(parseManualCode(text)).toBe('7K2M9XQ1');
  },
);

test.each(['', '7K2M9XQ', '7K2M9XQ12', '7K2M9XQU'])('"%s" is not a manual code', (text) => {
  expect(() => parseManualCode(text)).toThrow(expect.objectContaining({ code: 'code_malformed' }));
});

test('a new manual code parses to itself', () => {
  const code = createManualCode();
  expect(parseManualCode(code)).toBe(code);
});

test('a QR code of another version asks for an update', () => {
  expect(() => parseQrCode('{"v":2}')).toThrow(
    expect.objectContaining({ code: 'update_required' }),
  );
});

test('any other text in a QR code is refused with an error code', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (text) => {
      expect(() => parseQrCode(text)).toThrow(LinkError);
    }),
    { seed: 1 },
  );
});
