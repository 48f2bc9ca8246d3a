import {
  getOtherRole,
  LinkError,
  RELAY_EVENT_LIFETIME_MS,
  SECOND_MS,
  SILENCE_TIMEOUT_MS,
} from '@nearside/protocol';
import { revocationSchema } from '@nearside/protocol/features/backend';
import {
  addDoc,
  collection,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  terminate,
  Timestamp,
  where,
  type Firestore,
  type QuerySnapshot,
} from 'firebase/firestore';
import { PairingRevokedError } from '../ports/backend';
import type { Channel, ChannelListener } from '../ports/channel';
import { createDeferred } from '../tasks/deferred';
import { createDeletionQueue, type SentDocument } from './deletion-queue';
import { awaitOperation, getFailureCode } from './operation';
import type { RoomContext } from './room-context';

/** After `close`, writes that have not committed within this time are dropped. */
const FLUSH_TIMEOUT_MS = 3 * SECOND_MS;

export interface EventChannel extends Channel {
  /** Resolves once the listener has the server's state. Rejects when the room is revoked. */
  readonly ready: Promise<void>;
  /** Resolves once the Firestore instance is terminated. */
  readonly terminated: Promise<void>;
  /** Ends the channel at once and calls the listener's `onClose`. */
  abort(): void;
}

export interface EventChannelCallbacks {
  /** Runs before the listener's `onClose`. */
  onFailure?(): void;
  onSend?(eventId: string): void;
}

/** The SDK repeats a write whose answer was lost, and the repeat fails if the first committed. */
function ignoreRepeatedCommit(error: unknown): null {
  if (getFailureCode(error) !== 'already-exists') throw error;
  return null;
}

/**
 * Takes ownership of `firestore` and terminates it at the end. That is the only way to discard
 * queued writes, which would otherwise commit on reconnection however late.
 */
export function openEventChannel(
  firestore: Firestore,
  { roomId, role, clock, scheduler, logger }: RoomContext,
  callbacks: EventChannelCallbacks,
): EventChannel {
  const events = collection(firestore, 'rooms', roomId, 'events');
  const ready = createDeferred();
  const terminated = createDeferred();
  const sentDocuments = new Map<string, SentDocument[]>();
  const deletions = createDeletionQueue(firestore, scheduler, trackWrite);
  const pendingWrites = new Map<Promise<unknown>, () => void>();
  const bufferedMessages: unknown[] = [];
  let listener: ChannelListener | undefined;
  let state: 'connecting' | 'open' | 'closed' | 'failed' = 'connecting';

  const hasEnded = () => state === 'closed' || state === 'failed';

  function terminateFirestore() {
    terminate(firestore).then(terminated.resolve, terminated.resolve);
  }

  function endChannel(finalState: 'closed' | 'failed') {
    state = finalState;
    stopListening();
    deletions.clear();
    pendingWrites.forEach((cancelTimeout) => cancelTimeout());
  }

  function abortChannel(error: unknown) {
    if (hasEnded()) return;
    endChannel('failed');
    terminateFirestore();
    ready.reject(error);
    listener?.onClose();
  }

  function failChannel(error: unknown) {
    if (hasEnded()) return;
    logger.log('relay.channel_failed', { code: getFailureCode(error) });
    callbacks.onFailure?.();
    abortChannel(error);
  }

  function trackWrite(write: Promise<unknown>) {
    const cancelTimeout = scheduler.schedule(SILENCE_TIMEOUT_MS, () =>
      failChannel(new LinkError('timeout', `write did not commit within ${SILENCE_TIMEOUT_MS} ms`)),
    );
    pendingWrites.set(write, cancelTimeout);
    void write.catch(failChannel).finally(() => {
      cancelTimeout();
      pendingWrites.delete(write);
    });
  }

  function handleSnapshot(snapshot: QuerySnapshot) {
    const messages = snapshot
      .docChanges()
      .filter((change) => change.type === 'added')
      .map((change) => {
        const { senderRole, createdAt, expiresAt, ...envelope } = change.doc.data();
        return envelope;
      });

    if (state === 'connecting') {
      // The cache starts empty, so the SDK answers from it only when it considers itself offline.
      if (snapshot.metadata.fromCache) {
        return failChannel(new LinkError('backend_unreachable', 'Firestore is offline'));
      }
      const revocation = messages
        .map((message) => revocationSchema.safeParse(message).data)
        .find(Boolean);
      if (revocation) return failChannel(new PairingRevokedError(revocation));
      state = 'open';
      ready.resolve();
    }
    bufferedMessages.push(...messages);
    deliverMessages();
  }

  function deliverMessages() {
    while (listener && state !== 'closed' && bufferedMessages.length > 0) {
      listener.onMessage(bufferedMessages.shift());
    }
  }

  const stopListening = onSnapshot(
    query(events, where('senderRole', '==', getOtherRole(role)), orderBy('createdAt')),
    handleSnapshot,
    failChannel,
  );

  return {
    route: 'relay',
    ready: ready.promise,
    terminated: terminated.promise,
    listen(newListener) {
      const hasUnreportedFailure = state === 'failed' && !listener;
      listener = newListener;
      deliverMessages();
      if (hasUnreportedFailure && state === 'failed') listener.onClose();
    },
    send(event) {
      if (hasEnded()) return;
      const write = addDoc(events, {
        ...event,
        senderRole: role,
        createdAt: serverTimestamp(),
        expiresAt: Timestamp.fromMillis(clock.getTime() + RELAY_EVENT_LIFETIME_MS),
      }).catch(ignoreRepeatedCommit);
      const document = { ref: write, byteCount: event.payload.data.length };
      sentDocuments.set(event.id, [...(sentDocuments.get(event.id) ?? []), document]);
      trackWrite(write);
      callbacks.onSend?.(event.id);
    },
    release(eventIds) {
      if (hasEnded()) return;
      for (const eventId of eventIds) {
        sentDocuments.get(eventId)?.forEach(deletions.add);
        sentDocuments.delete(eventId);
      }
    },
    close() {
      if (hasEnded()) {
        state = 'closed';
        return;
      }
      deletions.flush();
      endChannel('closed');
      const flush = Promise.allSettled(pendingWrites.keys());
      awaitOperation(flush, scheduler, FLUSH_TIMEOUT_MS).then(
        terminateFirestore,
        terminateFirestore,
      );
    },
    abort: () => abortChannel(new LinkError('cancelled', 'the room was replaced or released')),
  };
}
