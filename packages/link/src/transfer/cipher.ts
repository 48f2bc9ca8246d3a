export const CIPHER_KEY_BYTES = 32;
export const CIPHER_NONCE_BYTES = 12;
export const CIPHER_TAG_BYTES = 16;
/** How much longer sealed bytes are than their plaintext. */
export const CIPHER_OVERHEAD_BYTES = CIPHER_NONCE_BYTES + CIPHER_TAG_BYTES;

export interface CipherKey {
  /** Returns a random nonce, the ciphertext and the tag, in that order. */
  seal(plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects unless `seal` produced `sealed` with this key and `additionalData`. */
  open(sealed: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

/** The platform's native AES-256-GCM. All binary content uses it. */
export interface Cipher {
  importKey(key: Uint8Array): Promise<CipherKey>;
  /** Frees a buffer that only the caller refers to, where garbage collection would cost more. */
  releaseBytes?(bytes: Uint8Array): void;
}
