import { derivePairingId, getPublicKey, verifyPairingRecord } from '@nearside/protocol';
import {
  proofSubjects,
  type CallableParams,
  type Grant,
} from '@nearside/protocol/features/backend';
import { getFirestore } from 'firebase-admin/firestore';
import { consumeProof } from './proof';
import { consumeRateLimit } from './rate-limit';
import { createRefusal } from './refusal';
import { createGrant, getRooms } from './rooms';

/** The first valid record fixes the room's members, replacing any claim of its offer. */
export async function registerMember(
  { record, role, proof }: CallableParams<'pairCustomToken'>,
  clientAddress: string,
): Promise<Grant> {
  const { roomId, desktopPubKey, phonePubKey } = record;
  const publicKey = getPublicKey(record, role);
  await consumeRateLimit('writesPerAddress', clientAddress);
  if (!verifyPairingRecord(record)) {
    throw createRefusal({ code: 'pairing_rejected' }, 'record has an invalid roomId or signature');
  }
  await consumeProof(proof, proofSubjects.register(roomId, role), publicKey);
  await consumeRateLimit('tokensPerMember', publicKey);

  const roomRef = getRooms().doc(roomId);
  await getFirestore().runTransaction(async (transaction) => {
    const room = (await transaction.get(roomRef)).data();
    if (room?.state === 'revoked') {
      throw createRefusal(
        { code: 'pairing_revoked', revocation: room.revocation },
        'room is revoked',
      );
    }
    if (room?.state !== 'active') {
      const pairingId = derivePairingId(roomId);
      transaction.set(roomRef, { state: 'active', pairingId, desktopPubKey, phonePubKey });
    } else if (room.phonePubKey !== phonePubKey) {
      throw createRefusal({ code: 'pairing_rejected' }, 'room has another phonePubKey');
    }
  });
  return createGrant(roomId, role, publicKey);
}
