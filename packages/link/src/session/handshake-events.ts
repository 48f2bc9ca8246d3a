import {
  createSignedEvent,
  handshakeSchema,
  MAX_HANDSHAKE_LENGTH,
  parseJson,
  type Handshake,
  type KeyPair,
  type LinkEvent,
} from '@nearside/protocol';

export function createHandshakeEvent(
  pairingId: string,
  handshake: Handshake,
  keyPair: KeyPair,
): LinkEvent {
  return createSignedEvent('handshake', pairingId, JSON.stringify(handshake), keyPair);
}

/** The caller verifies the signature, which is costly, once it knows that it needs the step. */
export function parseUnverifiedHandshake(event: LinkEvent): Handshake | undefined {
  if (event.type !== 'handshake' || event.payload.data.length > MAX_HANDSHAKE_LENGTH)
    return undefined;
  return handshakeSchema.safeParse(parseJson(event.payload.data)).data;
}
