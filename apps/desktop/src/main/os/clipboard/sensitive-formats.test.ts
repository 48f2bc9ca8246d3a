import { expect, it } from 'vitest';
import { hasSensitiveFormat } from './sensitive-formats';

const createDwordReader = (value) => async () => Uint8Array.of(value, 0, 0, 0);

it.each([
  'x-kde-passwordManagerHint',
  'org.nspasteboard.ConcealedType',
  'ExcludeClipboardContentFromMonitorProcessing',
])('treats a clip that offers %s as sensitive', async (format) => {
  expect(await hasSensitiveFormat(['UTF8_STRING', format], createDwordReader(1))).toBe(true);
});

it.each([
  [0, true],
  [1, false],
])('reads CanUploadToCloudClipboard = %i as sensitive: %s', async (value, expected) => {
  const formats = ['CF_UNICODETEXT', 'CanUploadToCloudClipboard'];
  expect(await hasSensitiveFormat(formats, createDwordReader(value))).toBe(expected);
});

it('treats an ordinary clip as not sensitive', async () => {
  expect(await hasSensitiveFormat(['UTF8_STRING', 'text/html'], createDwordReader(0))).toBe(false);
});
