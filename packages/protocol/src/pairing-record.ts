import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';
import { encodeHex } from './encoding';
import { verifySignedEvent, type LinkEvent } from './envelope';
import {
  hashStatement,
  publicKeySchema,
  signatureSchema,
  verifyStatement,
  type Statement,
} from './signing';

const PAIRING_ID_NAMESPACE = '6f1d7c0e-3b5a-4f0b-9a57-2d8e4c61b9a3';

export const roleSchema = z.enum(['phone', 'desktop']);
export type Role = z.infer<typeof roleSchema>;

export const roomIdSchema = z.string().regex(/^[0-9a-f]{32}$/);

/** The proof, signed by both devices, that their users confirmed the pairing. */
export const pairingRecordSchema = z.object({
  roomId: roomIdSchema,
  desktopPubKey: publicKeySchema,
  phonePubKey: publicKeySchema,
  desktopSignature: signatureSchema,
  phoneSignature: signatureSchema,
});
export type PairingRecord = z.infer<typeof pairingRecordSchema>;
export type PairingKeys = Pick<PairingRecord, 'roomId' | 'desktopPubKey' | 'phonePubKey'>;

export function deriveRoomId(desktopPubKey: string): string {
  return encodeHex(hashStatement(['room', desktopPubKey]).subarray(0, 16));
}

export function derivePairingId(roomId: string): string {
  return createNameBasedUuid(roomId, PAIRING_ID_NAMESPACE);
}

export function getOtherRole(role: Role): Role {
  return role === 'phone' ? 'desktop' : 'phone';
}

export function getPublicKey(keys: PairingKeys, role: Role): string {
  return role === 'phone' ? keys.phonePubKey : keys.desktopPubKey;
}

export function getRecordStatement(keys: PairingKeys): Statement {
  return ['record', keys.roomId, keys.desktopPubKey, keys.phonePubKey];
}

export function verifyPairingRecord(record: PairingRecord): boolean {
  const statement = getRecordStatement(record);
  return (
    record.roomId === deriveRoomId(record.desktopPubKey) &&
    record.phonePubKey !== record.desktopPubKey &&
    verifyStatement(statement, record.desktopSignature, record.desktopPubKey) &&
    verifyStatement(statement, record.phoneSignature, record.phonePubKey)
  );
}

/** True when `event` is a revocation of the pairing in `keys` that `signer` signed. */
export function verifyRevocation(event: LinkEvent, keys: PairingKeys, signer: Role): boolean {
  return (
    event.type === 'pair.revoked' &&
    event.payload.data === '' &&
    event.pairingId === derivePairingId(keys.roomId) &&
    verifySignedEvent(event, getPublicKey(keys, signer))
  );
}
