import {
  RELAY_EVENT_LIFETIME_MS,
  roleSchema,
  verifyPairingRecord,
  verifyRevocation,
} from '@nearside/protocol';
import type { CallableParams } from '@nearside/protocol/features/backend';
import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';
import { consumeRateLimit } from './rate-limit';
import { createRefusal } from './refusal';
import { deleteRoomUser, getRooms } from './rooms';

type SignedRevocation = CallableParams<'revokePairing'>;

const REVOCATION_DOCUMENT_ID = 'revocation';

/** Also stores the revocation as an event, which is what a listening peer receives. */
async function writeTombstone({ record, revocation }: SignedRevocation): Promise<void> {
  const senderRole = roleSchema.options.find((role) => verifyRevocation(revocation, record, role));
  if (!senderRole || !verifyPairingRecord(record)) {
    throw createRefusal(
      { code: 'pairing_rejected' },
      'record or revocation has an invalid signature',
    );
  }
  const roomRef = getRooms().doc(record.roomId);
  await getFirestore().runTransaction(async (transaction) => {
    const room = (await transaction.get(roomRef)).data();
    if (room?.state === 'revoked') return;
    if (room?.state === 'active' && room.phonePubKey !== record.phonePubKey) {
      throw createRefusal({ code: 'pairing_rejected' }, 'room has another phonePubKey');
    }
    transaction.set(roomRef, { state: 'revoked', revocation });
    transaction.set(roomRef.collection('events').doc(REVOCATION_DOCUMENT_ID), {
      ...revocation,
      senderRole,
      createdAt: FieldValue.serverTimestamp(),
      expiresAt: Timestamp.fromMillis(Date.now() + RELAY_EVENT_LIFETIME_MS),
    });
  });
}

async function deleteRoomContent(roomId: string): Promise<void> {
  const roomRef = getRooms().doc(roomId);
  const events = await roomRef.collection('events').select().get();
  const objects = await roomRef.collection('objects').select().get();
  const documents = [
    ...events.docs.filter(({ id }) => id !== REVOCATION_DOCUMENT_ID),
    ...objects.docs,
  ];

  const writer = getFirestore().bulkWriter();
  await Promise.all([...documents.map(({ ref }) => writer.delete(ref)), writer.close()]);
}

/**
 * The tombstone comes first, since it stops further writes. A repeated call finishes an
 * interrupted deletion.
 */
export async function applyRevocation(signedRevocation: SignedRevocation): Promise<void> {
  await writeTombstone(signedRevocation);
  await deleteRoomContent(signedRevocation.record.roomId);
  await deleteRoomUser(signedRevocation.record.roomId);
}

export async function revokeRoom(params: SignedRevocation, clientAddress: string): Promise<void> {
  await consumeRateLimit('writesPerAddress', clientAddress);
  await applyRevocation(params);
}
