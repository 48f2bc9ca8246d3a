import { LinkError, SECOND_MS } from '@nearside/protocol';
import { deleteApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  signInWithCustomToken,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import type { RelayRoom } from '../ports/backend';
import { createSerialQueue } from '../tasks/serial-queue';
import { createApp, splitHost } from './app';
import type { FirebaseConfig } from './config';
import { openEventChannel, type EventChannel } from './event-channel';
import { createObjectStore } from './object-store';
import { awaitOperation, getFailureCode } from './operation';
import type { RoomContext } from './room-context';

const OPEN_TIMEOUT_MS = 20 * SECOND_MS;

interface RoomOptions {
  /** Stored events that opening does not delete. */
  retainedEventIds?: string[];
  onSend?(eventId: string): void;
}

/** One role's named app and sign-in. It holds no timer or socket while no room is open. */
export interface RoomClient {
  signIn(token: string): Promise<void>;
  /** False again after a failure, whose cause may be a revocation or a stale clock estimate. */
  isSignedIn(): boolean;
  /**
   * Deletes this role's stored events and starts to listen. It ends an earlier room of this
   * client, because overlapping listeners stall.
   */
  openRoom(options: RoomOptions): Promise<RelayRoom & Pick<EventChannel, 'terminated'>>;
  /** Ends any open room and deletes the app. */
  dispose(): Promise<void>;
}

export function createRoomClient(config: FirebaseConfig, context: RoomContext): RoomClient {
  const { roomId, role, scheduler, logger } = context;
  const { emulators } = config;
  const app = createApp(config);
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  const liteFirestore = lite.getFirestore(app);
  if (emulators) {
    connectAuthEmulator(auth, `http://${emulators.auth}`, { disableWarnings: true });
    lite.connectFirestoreEmulator(liteFirestore, ...splitHost(emulators.firestore));
  }
  const objectStore = createObjectStore(liteFirestore, context);
  const runExclusively = createSerialQueue();
  let channel: EventChannel | undefined;
  let hasFailed = false;
  let isDisposed = false;

  function recordFailure() {
    hasFailed = true;
  }

  async function endChannel() {
    channel?.abort();
    await channel?.terminated;
  }

  async function deleteOwnEvents(retainedEventIds: string[]) {
    const events = lite.collection(liteFirestore, 'rooms', roomId, 'events');
    const { docs } = await lite.getDocs(lite.query(events, lite.where('senderRole', '==', role)));
    const staleDocuments = docs.filter((event) => !retainedEventIds.includes(event.get('id')));
    await Promise.all(staleDocuments.map(({ ref }) => lite.deleteDoc(ref)));
  }

  async function openRoom({ retainedEventIds = [], onSend }: RoomOptions) {
    await endChannel();
    if (isDisposed) throw new LinkError('backend_unreachable', 'the room client is disposed');
    // After `terminate`, `getFirestore` returns a new instance.
    const firestore = getFirestore(app);
    if (emulators) connectFirestoreEmulator(firestore, ...splitHost(emulators.firestore));
    channel = openEventChannel(firestore, context, { onFailure: recordFailure, onSend });
    const { ready, abort, ...room } = channel;
    try {
      await awaitOperation(ready, scheduler, OPEN_TIMEOUT_MS);
      await awaitOperation(deleteOwnEvents(retainedEventIds), scheduler, OPEN_TIMEOUT_MS);
    } catch (error) {
      recordFailure();
      abort();
      throw error;
    }
    return { ...room, objectStore };
  }

  return {
    async signIn(token) {
      await signInWithCustomToken(auth, token);
      hasFailed = false;
    },
    isSignedIn: () => auth.currentUser !== null && !hasFailed,
    openRoom: (options) => runExclusively(() => openRoom(options)),
    async dispose() {
      isDisposed = true;
      await runExclusively(endChannel);
      await deleteApp(app).catch((error: unknown) =>
        logger.log('relay.dispose_failed', { code: getFailureCode(error) }),
      );
    },
  };
}
