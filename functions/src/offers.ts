import {
  derivePairingId,
  deriveRoomId,
  MINUTE_MS,
  OFFER_LIFETIME_MS,
  type OfferLocator,
} from '@nearside/protocol';
import {
  proofSubjects,
  type CallableParams,
  type CallableResult,
  type Grant,
} from '@nearside/protocol/features/backend';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { consumeProof } from './proof';
import { consumeRateLimit, getRateCounter } from './rate-limit';
import { createRefusal } from './refusal';
import { createGrant, deleteRoomUser, getRooms, type PendingRoom, type Room } from './rooms';

/** Leaves time to compare the match number after a claim at the end of the offer's lifetime. */
const PENDING_ROOM_LIFETIME_MS = OFFER_LIFETIME_MS + 10 * MINUTE_MS;

/** A repeated call returns a new token and does not extend the offer. */
export async function openOffer(
  { desktopPubKey, manualCode, proof }: CallableParams<'openPairingOffer'>,
  clientAddress: string,
): Promise<Grant> {
  await consumeRateLimit('writesPerAddress', clientAddress);
  await consumeProof(proof, proofSubjects.openOffer(manualCode), desktopPubKey);

  const roomId = deriveRoomId(desktopPubKey);
  const roomRef = getRooms().doc(roomId);
  await getFirestore().runTransaction(async (transaction) => {
    const room = (await transaction.get(roomRef)).data();
    if (room?.state === 'pending') return;
    if (room) throw createRefusal({ code: 'pairing_rejected' }, `room is already ${room.state}`);
    transaction.create(roomRef, {
      state: 'pending',
      pairingId: derivePairingId(roomId),
      desktopPubKey,
      phonePubKey: null,
      manualCode,
      claimableUntil: Timestamp.fromMillis(Date.now() + OFFER_LIFETIME_MS),
      expiresAt: Timestamp.fromMillis(Date.now() + PENDING_ROOM_LIFETIME_MS),
    });
  });
  return createGrant(roomId, 'desktop', desktopPubKey);
}

function isClaimable(room: Room, phonePubKey: string): room is PendingRoom {
  return (
    room.state === 'pending' &&
    room.claimableUntil.toMillis() > Date.now() &&
    (room.phonePubKey === null || room.phonePubKey === phonePubKey)
  );
}

/** A manual code that two rooms share locates neither. */
async function findRoomId(locator: OfferLocator): Promise<string | undefined> {
  if ('roomId' in locator) return locator.roomId;
  const { docs } = await getRooms().where('manualCode', '==', locator.manualCode).limit(2).get();
  return docs.length === 1 ? docs[0]?.id : undefined;
}

/**
 * Returns the desktop's key, or undefined when the room has no offer for `phonePubKey`. A missing
 * room is not a failed lookup: its id cannot be guessed, and its offer may be about to open.
 */
function claimRoom(roomId: string, phonePubKey: string): Promise<string | undefined> {
  const roomRef = getRooms().doc(roomId);
  return getFirestore().runTransaction(async (transaction) => {
    const room = (await transaction.get(roomRef)).data();
    if (!room) throw createRefusal({ code: 'not_found' }, 'locator.roomId matches no room');
    if (!isClaimable(room, phonePubKey)) return undefined;
    transaction.set(roomRef, { ...room, phonePubKey });
    return room.desktopPubKey;
  });
}

export async function claimOffer(
  { locator, phonePubKey, proof }: CallableParams<'claimPairingOffer'>,
  clientAddress: string,
): Promise<CallableResult<'claimPairingOffer'>> {
  const failedLookups = getRateCounter('failedLookupsPerAddress', clientAddress);
  await failedLookups.check();
  await consumeRateLimit('writesPerAddress', clientAddress);
  await consumeProof(proof, proofSubjects.claimOffer(locator), phonePubKey);

  const roomId = await findRoomId(locator);
  const desktopPubKey = roomId && (await claimRoom(roomId, phonePubKey));
  if (!roomId || !desktopPubKey) {
    await failedLookups.increment();
    throw createRefusal({ code: 'code_expired' }, 'locator matches no claimable offer');
  }
  return { ...(await createGrant(roomId, 'phone', phonePubKey)), roomId, desktopPubKey };
}

/** Keeps the user when devices that paired on the LAN have registered since the deletion. */
export async function deleteOfferUser(roomId: string): Promise<void> {
  const room = await getRooms().doc(roomId).get();
  if (!room.exists) await deleteRoomUser(roomId);
}
