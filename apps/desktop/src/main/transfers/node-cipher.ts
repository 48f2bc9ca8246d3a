import { createCipheriv, createDecipheriv, createSecretKey, randomBytes } from 'node:crypto';
import { CIPHER_NONCE_BYTES, CIPHER_TAG_BYTES, type Cipher } from '@nearside/link/transfer';
import { joinAndRelease, releaseBytes } from './release-bytes';

const ALGORITHM = 'aes-256-gcm';
const OPTIONS = { authTagLength: CIPHER_TAG_BYTES };

export const nodeCipher: Cipher = {
  releaseBytes,
  async importKey(keyBytes) {
    const key = createSecretKey(keyBytes);
    return {
      async seal(plaintext, additionalData) {
        const nonce = randomBytes(CIPHER_NONCE_BYTES);
        const cipher = createCipheriv(ALGORITHM, key, nonce, OPTIONS).setAAD(additionalData);
        return joinAndRelease([
          nonce,
          cipher.update(plaintext),
          cipher.final(),
          cipher.getAuthTag(),
        ]);
      },
      async open(sealed, additionalData) {
        const decipher = createDecipheriv(
          ALGORITHM,
          key,
          sealed.subarray(0, CIPHER_NONCE_BYTES),
          OPTIONS,
        );
        decipher.setAAD(additionalData).setAuthTag(sealed.subarray(-CIPHER_TAG_BYTES));
        const plaintext = decipher.update(sealed.subarray(CIPHER_NONCE_BYTES, -CIPHER_TAG_BYTES));
        decipher.final();
        return new Uint8Array(plaintext.buffer, plaintext.byteOffset, plaintext.length);
      },
    };
  },
};
