// Handshakes in tweetnacl would take most of a schedule's time. These replacements compute the same
// Ed25519 and X25519 results with `node:crypto`.
import { createPrivateKey, createPublicKey, diffieHellman, sign, verify } from 'node:crypto';
import nacl from 'tweetnacl';

const encodeKey = (key: Uint8Array) => Buffer.from(key).toString('base64url');

const importPublicKey = (crv: string, key: Uint8Array) =>
  createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv, x: encodeKey(key) } });

const importPrivateKey = (crv: string, key: Uint8Array) =>
  createPrivateKey({ format: 'jwk', key: { kty: 'OKP', crv, x: '', d: encodeKey(key) } });

function signDetached(message: Uint8Array, secretKey: Uint8Array) {
  return sign(
    null,
    message,
    importPrivateKey('Ed25519', secretKey.subarray(0, nacl.sign.seedLength)),
  );
}

function verifyDetached(message: Uint8Array, signature: Uint8Array, publicKey: Uint8Array) {
  return verify(null, message, importPublicKey('Ed25519', publicKey), signature);
}

function multiplyPoint(secretKey: Uint8Array, point: Uint8Array) {
  return diffieHellman({
    privateKey: importPrivateKey('X25519', secretKey),
    publicKey: importPublicKey('X25519', point),
  });
}

const BASE_POINT = Uint8Array.from({ length: 32 }, (_, index) => (index === 0 ? 9 : 0));

nacl.sign.detached = Object.assign(signDetached, { verify: verifyDetached });
nacl.scalarMult = Object.assign(multiplyPoint, nacl.scalarMult, {
  base: (secretKey: Uint8Array) => multiplyPoint(secretKey, BASE_POINT),
});
