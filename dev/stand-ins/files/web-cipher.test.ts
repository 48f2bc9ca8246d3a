import { nodeCipher } from '@nearside/desktop/src/main/transfers/node-cipher';
import { describe, expect, test } from 'vitest';
import { webCipher } from './web-cipher';

const KEY = new Uint8Array(32).fill(7);
const PLAINTEXT = Uint8Array.of(1, 2, 3);
const CONTEXT = Uint8Array.of(9);

describe.each([
  ['node:crypto', nodeCipher, webCipher],
  ['WebCrypto', webCipher, nodeCipher],
])('%s', (_name, cipher, otherCipher) => {
  const seal = async () => (await otherCipher.importKey(KEY)).seal(PLAINTEXT, CONTEXT);
  const open = async (sealed, context) => (await cipher.importKey(KEY)).open(sealed, context);

  test('opens what the other cipher sealed', async () => {
    expect(await open(await seal(), CONTEXT)).toEqual(PLAINTEXT);
  });

  test('rejects other additional data', async () => {
    await expect(open(await seal(), Uint8Array.of(8))).rejects.toThrow();
  });

  test('rejects a truncated message', async () => {
    await expect(open((await seal()).subarray(0, 14), CONTEXT)).rejects.toThrow();
  });
});
