import {
  decodeBase64,
  decodeUtf8,
  deviceNameSchema,
  encodeBase64,
  encodeUtf8,
  hashStatement,
  LinkError,
  MAX_DEVICE_NAME_LENGTH,
  truncateCodePoints,
  type PairingKeys,
  type Statement,
} from '@nearside/protocol';
import nacl from 'tweetnacl';

const MATCH_NUMBER_DIGITS = 6;
/** Each direction's key seals one name and nothing else, so a constant nonce is safe. */
const NAME_NONCE = new Uint8Array(nacl.secretbox.nonceLength);

function createDigest(statement: Statement): string {
  return encodeBase64(hashStatement(statement).subarray(0, 32));
}

/** Binds the phone to its ephemeral key before it sees the desktop's. */
export function createCommitment(phoneEphemeralKey: string): string {
  return createDigest(['commitment', phoneEphemeralKey]);
}

/** Shows that the phone knows `secret`: the QR code's pairing secret, or the manual code. */
export function createProof(secret: string, phonePubKey: string, commitment: string): string {
  return createDigest(['code', secret, phonePubKey, commitment]);
}

/** The ephemeral keys are the nonces, which neither side can choose after seeing the other's. */
export function deriveMatchNumber(
  keys: PairingKeys,
  desktopEphemeralKey: string,
  phoneEphemeralKey: string,
): string {
  const digest = hashStatement([
    'match',
    keys.desktopPubKey,
    keys.phonePubKey,
    desktopEphemeralKey,
    phoneEphemeralKey,
  ]);
  const value = new DataView(digest.buffer, digest.byteOffset).getUint32(0);
  return String(value % 10 ** MATCH_NUMBER_DIGITS).padStart(MATCH_NUMBER_DIGITS, '0');
}

/** Shortens the name that the operating system reports to one that the protocol accepts. */
export function fitDeviceName(name: string): string {
  return truncateCodePoints(name.trim(), MAX_DEVICE_NAME_LENGTH).trim() || 'Unnamed device';
}

export function sealName(name: string, key: Uint8Array): string {
  return encodeBase64(nacl.secretbox(encodeUtf8(fitDeviceName(name)), NAME_NONCE, key));
}

export function openName(sealedName: string, key: Uint8Array): string {
  const bytes = nacl.secretbox.open(decodeBase64(sealedName), NAME_NONCE, key);
  const { data: name } = deviceNameSchema.safeParse(bytes && decodeUtf8(bytes));
  if (name === undefined) throw new LinkError('pairing_rejected', 'sealedName is not a valid name');
  return name;
}
