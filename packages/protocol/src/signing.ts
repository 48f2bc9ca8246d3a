import nacl from 'tweetnacl';
import { createBytesSchema, decodeBase64, encodeBase64, encodeUtf8 } from './encoding';

export const publicKeySchema = createBytesSchema(nacl.sign.publicKeyLength);
export const signatureSchema = createBytesSchema(nacl.sign.signatureLength);

/** An Ed25519 key pair in base64. */
export interface KeyPair {
  publicKey: string;
  secretKey: string;
}

/** A list whose first field names its purpose, so that no signature or hash serves two. */
export type Statement = readonly [purpose: string, ...fields: (string | number)[]];

function encodeStatement(statement: Statement): Uint8Array {
  return encodeUtf8(JSON.stringify(['nearside/1', ...statement]));
}

export function createRandomBytes(byteCount: number): Uint8Array {
  return crypto.getRandomValues(new Uint8Array(byteCount));
}

export function createKeyPair(): KeyPair {
  const keys = nacl.sign.keyPair.fromSeed(createRandomBytes(nacl.sign.seedLength));
  return { publicKey: encodeBase64(keys.publicKey), secretKey: encodeBase64(keys.secretKey) };
}

/** Returns the 64-byte SHA-512 digest of `statement`. */
export function hashStatement(statement: Statement): Uint8Array {
  return nacl.hash(encodeStatement(statement));
}

export function signStatement(statement: Statement, keyPair: KeyPair): string {
  return encodeBase64(
    nacl.sign.detached(encodeStatement(statement), decodeBase64(keyPair.secretKey)),
  );
}

export function verifyStatement(
  statement: Statement,
  signature: string,
  publicKey: string,
): boolean {
  return (
    signatureSchema.safeParse(signature).success &&
    nacl.sign.detached.verify(
      encodeStatement(statement),
      decodeBase64(signature),
      decodeBase64(publicKey),
    )
  );
}
