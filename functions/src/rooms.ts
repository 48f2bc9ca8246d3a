import { derivePairingId, type Role } from '@nearside/protocol';
import type { CallableParams, Grant } from '@nearside/protocol/features/backend';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type CollectionReference, type Timestamp } from 'firebase-admin/firestore';

export interface PendingRoom {
  state: 'pending';
  pairingId: string;
  desktopPubKey: string;
  /** Null until a phone claims the offer. */
  phonePubKey: string | null;
  manualCode: string;
  claimableUntil: Timestamp;
  expiresAt: Timestamp;
}

interface ActiveRoom {
  state: 'active';
  pairingId: string;
  desktopPubKey: string;
  phonePubKey: string;
}

interface RevokedRoom {
  state: 'revoked';
  revocation: CallableParams<'revokePairing'>['revocation'];
}

export type Room = PendingRoom | ActiveRoom | RevokedRoom;

export function getRooms(): CollectionReference<Room> {
  return getFirestore().collection('rooms') as CollectionReference<Room>;
}

/**
 * The rules compare `publicKey` with the room's key for `role`. A token from an offer therefore
 * stays valid after registration only if the signed record names the same key.
 */
export async function createGrant(roomId: string, role: Role, publicKey: string): Promise<Grant> {
  const token = await getAuth().createCustomToken(derivePairingId(roomId), {
    roomId,
    role,
    publicKey,
  });
  return { token, serverTime: Date.now() };
}

/** Succeeds when the room has no Auth user. */
export async function deleteRoomUser(roomId: string): Promise<void> {
  try {
    await getAuth().deleteUser(derivePairingId(roomId));
  } catch (error) {
    if ((error as { code?: string }).code !== 'auth/user-not-found') throw error;
  }
}
