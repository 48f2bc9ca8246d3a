import {
  deriveRoomId,
  getErrorCode,
  LinkError,
  MINUTE_MS,
  SECOND_MS,
  type KeyPair,
  type OfferLocator,
  type Role,
} from '@nearside/protocol';
import { MAX_REVOCATIONS_PER_CALL, proofSubjects } from '@nearside/protocol/features/backend';
import { setLogLevel } from 'firebase/app';
import { setLogLevel as setFirestoreLogLevel } from 'firebase/firestore';
import { setLogLevel as setLiteLogLevel } from 'firebase/firestore/lite';
import {
  PairingRevokedError,
  type Backend,
  type Membership,
  type RelayRoom,
} from '../ports/backend';
import type { FirebaseConfig } from './config';
import { createFunctionClient } from './function-client';
import { awaitOperation, type BackendServices } from './operation';
import { createRoomClient, type RoomClient } from './room-client';
import { createServerClock } from './server-clock';

/** Short, because the user waits for it and a pairing on the LAN completes without it. */
const REGISTRATION_TIMEOUT_MS = 8 * SECOND_MS;
const CALL_TIMEOUT_MS = 20 * SECOND_MS;
const DELETION_TIMEOUT_MS = MINUTE_MS;
const MAX_CLAIM_ATTEMPT_COUNT = 5;
const CLAIM_RETRY_DELAY_MS = SECOND_MS;

export function createFirebaseBackend(config: FirebaseConfig, services: BackendServices): Backend {
  // The SDK's own messages name rooms. Failures reach `services.logger` as codes.
  setLogLevel('silent');
  // Metro gives Firestore a second copy of the logger package, which the call above does not reach.
  setFirestoreLogLevel('silent');
  setLiteLogLevel('silent');

  const clock = createServerClock(services.scheduler);
  const functions = createFunctionClient(config, clock, services.logger);
  const pairingClients = new Map<string, RoomClient>();
  /** The last event sent in the latest offer's room, which the peer may not have read yet. */
  let lastOfferEventId: string | undefined;

  const awaitCall = <Result>(call: Promise<Result>, timeoutMs = CALL_TIMEOUT_MS) =>
    awaitOperation(call, services.scheduler, timeoutMs);

  const createClient = (roomId: string, role: Role) =>
    createRoomClient(config, { ...services, clock, roomId, role });

  /** An offer's room has its own client, so registration does not disturb it. */
  async function openOfferRoom(roomId: string, role: Role, token: string): Promise<RelayRoom> {
    const client = createClient(roomId, role);
    try {
      await awaitCall(client.signIn(token));
      const room = await client.openRoom({ onSend: (eventId) => (lastOfferEventId = eventId) });
      void room.terminated.then(client.dispose);
      return room;
    } catch (error) {
      await client.dispose();
      throw error;
    }
  }

  /** The desktop shows its QR code at once, so a scan can arrive before the offer's room exists. */
  async function requestClaim(locator: OfferLocator, keyPair: KeyPair) {
    const params = { locator, phonePubKey: keyPair.publicKey };
    const subject = proofSubjects.claimOffer(locator);
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        return await awaitCall(
          functions.requestGrant('claimPairingOffer', params, subject, keyPair),
        );
      } catch (error) {
        if (getErrorCode(error) !== 'not_found') throw error;
      }
      if (attemptCount === MAX_CLAIM_ATTEMPT_COUNT)
        throw new LinkError('code_expired', 'locator.roomId matches no room');
      await new Promise<void>((resolve) =>
        services.scheduler.schedule(CLAIM_RETRY_DELAY_MS, resolve),
      );
    }
  }

  function getPairingClient({ record, role }: Membership): RoomClient {
    const client = pairingClients.get(record.roomId) ?? createClient(record.roomId, role);
    pairingClients.set(record.roomId, client);
    return client;
  }

  function disposePairingClient(roomId: string) {
    void pairingClients.get(roomId)?.dispose();
    pairingClients.delete(roomId);
  }

  async function disposeIfRevoked<Result>({ record }: Membership, operation: Promise<Result>) {
    try {
      return await operation;
    } catch (error) {
      if (error instanceof PairingRevokedError) disposePairingClient(record.roomId);
      throw error;
    }
  }

  async function signInMember(membership: Membership) {
    const { record, role, keyPair } = membership;
    const client = getPairingClient(membership);
    const subject = proofSubjects.register(record.roomId, role);
    const { token } = await functions.requestGrant(
      'pairCustomToken',
      { record, role },
      subject,
      keyPair,
    );
    await client.signIn(token);
  }

  async function openPairingRoom(membership: Membership) {
    const client = getPairingClient(membership);
    if (!client.isSignedIn()) await awaitCall(signInMember(membership));
    return client.openRoom({ retainedEventIds: lastOfferEventId ? [lastOfferEventId] : [] });
  }

  return {
    async openOffer(keyPair, manualCode) {
      const params = { desktopPubKey: keyPair.publicKey, manualCode };
      const subject = proofSubjects.openOffer(manualCode);
      const { token } = await awaitCall(
        functions.requestGrant('openPairingOffer', params, subject, keyPair),
      );
      return openOfferRoom(deriveRoomId(keyPair.publicKey), 'desktop', token);
    },
    async claimOffer(locator, keyPair) {
      const { roomId, desktopPubKey, token } = await requestClaim(locator, keyPair);
      return { desktopPubKey, room: await openOfferRoom(roomId, 'phone', token) };
    },
    registerPairing: (membership) =>
      disposeIfRevoked(membership, awaitCall(signInMember(membership), REGISTRATION_TIMEOUT_MS)),
    openRoom: (membership) => disposeIfRevoked(membership, openPairingRoom(membership)),
    async revokePairing(revocation) {
      disposePairingClient(revocation.record.roomId);
      await awaitCall(functions.call('revokePairing', revocation), DELETION_TIMEOUT_MS);
    },
    async deleteMyData({ revocations, feedbackKey }) {
      revocations.forEach(({ record }) => disposePairingClient(record.roomId));
      const remaining = [...revocations];
      do {
        const params = { revocations: remaining.splice(0, MAX_REVOCATIONS_PER_CALL), feedbackKey };
        await awaitCall(functions.call('deleteMyData', params), DELETION_TIMEOUT_MS);
      } while (remaining.length > 0);
    },
    async getSupportedModels() {
      return (await awaitCall(functions.call('getSupportedModels', {}))).models;
    },
    async submitFeedback(feedback) {
      await awaitCall(functions.call('submitFeedback', feedback));
    },
  };
}
