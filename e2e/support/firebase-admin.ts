import { getRunningEmulators } from '@nearside/dev/emulators';
import { derivePairingId } from '@nearside/protocol';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

function getAdminApp() {
  return getApps()[0] ?? initializeApp({ projectId: getRunningEmulators().projectId });
}

/** Bypasses the rules. Test files share the emulators, so each touches only its own rooms. */
export const getAdminFirestore = () => getFirestore(getAdminApp());

export const getRoomRef = (roomId: string) => getAdminFirestore().doc(`rooms/${roomId}`);

export async function readRoom(roomId: string) {
  return (await getRoomRef(roomId).get()).data();
}

export async function listRoomDocuments(roomId: string, collectionId: 'events' | 'objects') {
  const { docs } = await getRoomRef(roomId).collection(collectionId).get();
  return docs.map((document) => document.data());
}

export async function listFeedback(body: string) {
  // Production exempts `body` from indexing; the emulator needs no index.
  const { docs } = await getAdminFirestore().collection('feedback').where('body', '==', body).get();
  return docs.map((document) => document.data());
}

export async function hasAuthUser(roomId: string) {
  const { users } = await getAuth(getAdminApp()).getUsers([{ uid: derivePairingId(roomId) }]);
  return users.length > 0;
}
