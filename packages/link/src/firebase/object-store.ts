import {
  decodeBase64,
  encodeBase64,
  LinkError,
  MINUTE_MS,
  RELAY_OBJECT_LIFETIME_MS,
} from '@nearside/protocol';
import { MAX_RELAY_OBJECT_BYTES } from '@nearside/protocol/features/backend';
import {
  deleteDoc,
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  Timestamp,
  type Firestore,
} from 'firebase/firestore/lite';
import type { ObjectStore } from '../ports/backend';
import { awaitOperation, getFailureCode } from './operation';
import type { RoomContext } from './room-context';

const OBJECT_TIMEOUT_MS = MINUTE_MS;

/**
 * Stores each object as one document, through the Lite SDK: its requests are not queued offline and
 * do not delay events. The bytes are a base64 string, because the SDK's `Bytes` converts them twice
 * in JavaScript.
 */
export function createObjectStore(
  firestore: Firestore,
  { roomId, role, clock, scheduler }: RoomContext,
): ObjectStore {
  const getObjectRef = (key: string) => doc(firestore, 'rooms', roomId, 'objects', key);

  async function writeObject(key: string, bytes: Uint8Array) {
    if (bytes.length > MAX_RELAY_OBJECT_BYTES) {
      throw new LinkError(
        'too_large',
        `object of ${bytes.length} bytes exceeds ${MAX_RELAY_OBJECT_BYTES}`,
      );
    }
    await setDoc(getObjectRef(key), {
      data: encodeBase64(bytes),
      senderRole: role,
      createdAt: serverTimestamp(),
      expiresAt: Timestamp.fromMillis(clock.getTime() + RELAY_OBJECT_LIFETIME_MS),
    });
  }

  // The rules refuse an expired object until the TTL policy deletes it.
  async function readObject(key: string) {
    const snapshot = await getDoc(getObjectRef(key)).catch((error: unknown) => {
      if (getFailureCode(error) !== 'permission-denied') throw error;
    });
    if (!snapshot?.exists()) throw new LinkError('expired', 'object is expired or deleted');
    return decodeBase64(snapshot.get('data'));
  }

  async function deleteObject(key: string) {
    await deleteDoc(getObjectRef(key));
  }

  const awaitRequest = <Result>(request: Promise<Result>) =>
    awaitOperation(request, scheduler, OBJECT_TIMEOUT_MS, 'unavailable');

  return {
    put: (key, bytes) => awaitRequest(writeObject(key, bytes)),
    get: (key) => awaitRequest(readObject(key)),
    delete: (key) => awaitRequest(deleteObject(key)),
  };
}
