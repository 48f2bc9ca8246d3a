import {
  LinkError,
  type KeyPair,
  type LinkEvent,
  type OfferLocator,
  type PairingRecord,
  type Role,
} from '@nearside/protocol';
import type { Channel } from './channel';

/**
 * One room's storage for encrypted chunks, which are unreadable after 24 hours. Keys match
 * `/^[\w-]{1,128}$/`. Methods reject with a `LinkError`: `too_large`, `unavailable` or `expired`.
 */
export interface ObjectStore {
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Uint8Array>;
  /** Deletes an object that this device put. */
  delete(key: string): Promise<void>;
}

/**
 * A pairing's relay channel. It delivers the other role's stored and new events, including a
 * revocation. Opening it deletes the events that this role left behind earlier.
 */
export interface RelayRoom extends Channel {
  readonly objectStore: ObjectStore;
}

export interface Membership {
  record: PairingRecord;
  role: Role;
  keyPair: KeyPair;
}

export interface SignedRevocation {
  record: PairingRecord;
  revocation: LinkEvent;
}

export interface Feedback {
  /** Makes a repeated submission harmless. */
  id: string;
  body: string;
  includeLogs: boolean;
  logs: string;
  /** 32 random bytes in base64 that the phone keeps. They authorize deleting its feedback. */
  feedbackKey: string;
}

/** The backend holds a revocation for this pairing. The caller must verify it. */
export class PairingRevokedError extends LinkError {
  constructor(readonly revocation: LinkEvent) {
    super('pairing_revoked', `pairing ${revocation.pairingId} is revoked`);
  }
}

/**
 * The hosted services. Every method ends within a timeout, and rejects with a `LinkError`:
 * `backend_unreachable`, `rate_limited`, or the refusal that the method names.
 */
export interface Backend {
  /** Publishes the desktop's offer. The room carries only handshake events until registration. */
  openOffer(keyPair: KeyPair, manualCode: string): Promise<RelayRoom>;
  /** Joins an offer's room as its phone. Refusal: `code_expired`. */
  claimOffer(
    locator: OfferLocator,
    keyPair: KeyPair,
  ): Promise<{ desktopPubKey: string; room: RelayRoom }>;
  /**
   * Calls `pairCustomToken` and signs in. A room from `claimOffer` stays open. Refusals:
   * `pairing_rejected`, `PairingRevokedError`.
   */
  registerPairing(membership: Membership): Promise<void>;
  /** Registers as `registerPairing` does, and resolves once the room's listener is live. */
  openRoom(membership: Membership): Promise<RelayRoom>;
  /** Deletes the room's data and leaves the revocation for the peer. Idempotent. */
  revokePairing(revocation: SignedRevocation): Promise<void>;
  /** Revokes each pairing and deletes the feedback sent with `feedbackKey`. Idempotent. */
  deleteMyData(request: {
    revocations: SignedRevocation[];
    feedbackKey: string | null;
  }): Promise<void>;
  getSupportedModels(): Promise<string[]>;
  submitFeedback(feedback: Feedback): Promise<void>;
}
