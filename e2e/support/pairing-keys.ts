import {
  createEventHeader,
  createKeyPair,
  createSignedEvent,
  derivePairingId,
  deriveRoomId,
  getRecordStatement,
  signStatement,
  type LinkEvent,
  type Role,
} from '@nearside/protocol';

/** Creates both devices' keys and their signed record, without running the pairing handshake. */
export function createSignedPairing(
  desktopKeyPair = createKeyPair(),
  phoneKeyPair = createKeyPair(),
) {
  const roomId = deriveRoomId(desktopKeyPair.publicKey);
  const pairingId = derivePairingId(roomId);
  const keys = {
    roomId,
    desktopPubKey: desktopKeyPair.publicKey,
    phonePubKey: phoneKeyPair.publicKey,
  };
  const record = {
    ...keys,
    desktopSignature: signStatement(getRecordStatement(keys), desktopKeyPair),
    phoneSignature: signStatement(getRecordStatement(keys), phoneKeyPair),
  };
  const members = {
    desktop: { record, role: 'desktop' as const, keyPair: desktopKeyPair },
    phone: { record, role: 'phone' as const, keyPair: phoneKeyPair },
  };
  return {
    roomId,
    pairingId,
    record,
    ...members,
    createEvent: (type: LinkEvent['type'] = 'sealed', data = ''): LinkEvent => ({
      ...createEventHeader(type, pairingId),
      payload: { data },
      sig: '',
    }),
    signRevocation: (role: Role) => ({
      record,
      revocation: createSignedEvent('pair.revoked', pairingId, '', members[role].keyPair),
    }),
  };
}
