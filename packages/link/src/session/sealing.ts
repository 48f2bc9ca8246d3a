import {
  createEventHeader,
  decodeBase64,
  encodeBase64,
  getHeaderStatement,
  hashStatement,
  type EventHeader,
  type LinkEvent,
} from '@nearside/protocol';
import nacl from 'tweetnacl';

const TAG_BYTES = nacl.secretbox.overheadLength;

/** The header's random id makes the nonce unique, and the tag thereby covers every header field. */
function deriveNonce(header: EventHeader): Uint8Array {
  return hashStatement(getHeaderStatement(header)).subarray(0, nacl.secretbox.nonceLength);
}

export function sealEvent(pairingId: string, plaintext: Uint8Array, key: Uint8Array): LinkEvent {
  const header = createEventHeader('sealed', pairingId);
  const box = nacl.secretbox(plaintext, deriveNonce(header), key);
  return {
    ...header,
    payload: { data: encodeBase64(box.subarray(TAG_BYTES)) },
    sig: encodeBase64(box.subarray(0, TAG_BYTES)),
  };
}

/** Returns null unless `event` was sealed with `key` and is unchanged. */
export function openEvent(event: LinkEvent, key: Uint8Array): Uint8Array | null {
  try {
    const ciphertext = decodeBase64(event.payload.data);
    const tag = decodeBase64(event.sig);
    if (tag.length !== TAG_BYTES) return null;
    const box = new Uint8Array(TAG_BYTES + ciphertext.length);
    box.set(tag);
    box.set(ciphertext, TAG_BYTES);
    return nacl.secretbox.open(box, deriveNonce(event), key);
  } catch {
    // `decodeBase64` throws for a length that is not a multiple of 4.
    return null;
  }
}
