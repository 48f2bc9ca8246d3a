import type { Cipher } from '@nearside/link/transfer';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

/** expo-crypto's defaults are the wire format: a random 12-byte nonce and a 16-byte tag. */
export const expoCipher: Cipher = {
  async importKey(keyBytes) {
    const key = await AESEncryptionKey.import(keyBytes);
    return {
      async seal(plaintext, additionalData) {
        return (await aesEncryptAsync(plaintext, key, { additionalData })).combined();
      },
      async open(sealed, additionalData) {
        return aesDecryptAsync(AESSealedData.fromCombined(sealed), key, { additionalData });
      },
    };
  },
};
