import {
  createRandomBytes,
  decodeBase64,
  encodeBase64,
  getOtherRole,
  hashStatement,
  type Role,
} from '@nearside/protocol';
import nacl from 'tweetnacl';

/** An X25519 key pair that serves one handshake. */
export interface EphemeralKeys {
  publicKey: string;
  secretKey: Uint8Array;
}

export interface SessionKeys {
  sendKey: Uint8Array;
  receiveKey: Uint8Array;
}

export function createEphemeralKeys(): EphemeralKeys {
  const secretKey = createRandomBytes(nacl.scalarMult.scalarLength);
  return { publicKey: encodeBase64(nacl.scalarMult.base(secretKey)), secretKey };
}

/** Derives one key for each direction, so that a reflected event never authenticates. */
export function deriveSessionKeys(
  pairingId: string,
  role: Role,
  ownKeys: EphemeralKeys,
  peerKey: string,
): SessionKeys {
  const secret = encodeBase64(nacl.scalarMult(ownKeys.secretKey, decodeBase64(peerKey)));
  const [phoneKey, desktopKey] =
    role === 'phone' ? [ownKeys.publicKey, peerKey] : [peerKey, ownKeys.publicKey];
  const deriveKey = (sender: Role) =>
    hashStatement(['key', sender, pairingId, phoneKey, desktopKey, secret]).slice(
      0,
      nacl.secretbox.keyLength,
    );
  return { sendKey: deriveKey(role), receiveKey: deriveKey(getOtherRole(role)) };
}
