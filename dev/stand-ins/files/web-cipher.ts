import { CIPHER_NONCE_BYTES, type Cipher } from '@nearside/link/transfer';
import { createRandomBytes } from '@nearside/protocol';

/** WebCrypto's types exclude views of shared memory, which the app never creates. */
const asSource = (bytes: Uint8Array) => bytes as Uint8Array<ArrayBuffer>;

const getAlgorithm = (nonce: Uint8Array, additionalData: Uint8Array): AesGcmParams => ({
  name: 'AES-GCM',
  iv: asSource(nonce),
  additionalData: asSource(additionalData),
});

/** WebCrypto for expo-crypto. */
export const webCipher: Cipher = {
  async importKey(keyBytes) {
    const key = await crypto.subtle.importKey('raw', asSource(keyBytes), 'AES-GCM', false, [
      'encrypt',
      'decrypt',
    ]);
    return {
      async seal(plaintext, additionalData) {
        const nonce = createRandomBytes(CIPHER_NONCE_BYTES);
        const ciphertext = await crypto.subtle.encrypt(
          getAlgorithm(nonce, additionalData),
          key,
          asSource(plaintext),
        );
        const sealed = new Uint8Array(nonce.length + ciphertext.byteLength);
        sealed.set(nonce);
        sealed.set(new Uint8Array(ciphertext), nonce.length);
        return sealed;
      },
      async open(sealed, additionalData) {
        const algorithm = getAlgorithm(sealed.subarray(0, CIPHER_NONCE_BYTES), additionalData);
        return new Uint8Array(
          await crypto.subtle.decrypt(
            algorithm,
            key,
            asSource(sealed.subarray(CIPHER_NONCE_BYTES)),
          ),
        );
      },
    };
  },
};
