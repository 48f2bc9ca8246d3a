import { createPairingRepository } from '@nearside/phone/src/db/pairing-repository';
import { onTestFinished } from 'vitest';
import { getRoomRef } from './firebase-admin';

/** Returns the room of the phone's pairing. */
export async function getRoomId(phone, pairingId: string): Promise<string> {
  const pairings = await createPairingRepository(phone.database).list();
  return pairings.find(({ id }) => id === pairingId)!.record.roomId;
}

/**
 * Collects a room's events and objects until the test ends. Devices delete them within moments,
 * so a later query would miss them.
 */
export async function recordRoomDocuments(roomId: string) {
  const documents: { path: string; data: Record<string, unknown> }[] = [];
  const recordCollection = (collectionId: string) =>
    new Promise<void>((resolve, reject) => {
      const collection = getRoomRef(roomId).collection(collectionId);
      const stopListening = collection.onSnapshot((snapshot) => {
        for (const { type, doc } of snapshot.docChanges()) {
          if (type !== 'removed') documents.push({ path: doc.ref.path, data: doc.data() });
        }
        resolve();
      }, reject);
      onTestFinished(stopListening);
    });
  await Promise.all(['events', 'objects'].map(recordCollection));
  return documents;
}
