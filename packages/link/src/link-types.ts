import type { Endpoint, ErrorCode, OfferLookupResult, PhoneProfile } from '@nearside/protocol';
import type { Peer, ReadonlyStore } from './peer/types';
import type { Backend, SignedRevocation } from './ports/backend';
import type { Channel } from './ports/channel';
import type { Discovery, LanClient } from './ports/lan';
import type { Logger } from './ports/logger';
import type { Scheduler } from './ports/scheduler';
import type { PairingRepository, SecretStore } from './ports/storage';

export interface LinkServices {
  deviceName: string;
  scheduler: Scheduler;
  logger: Logger;
  pairings: PairingRepository;
  secrets: SecretStore;
  /** Null in a build without Firebase configuration, which works on the LAN only. */
  backend: Backend | null;
}

/** What both devices do with their pairings. */
export interface Link {
  /** Active pairings, oldest first. */
  readonly store: ReadonlyStore<{ peers: Peer[] }>;
  /** Runs `listener` for each pairing, before its first session. Call it before `start`. */
  onPeer(listener: (peer: Peer) => void): void;
  /** Loads the stored pairings and starts to connect. */
  start(): Promise<void>;
  stop(): Promise<void>;
  /** Rejects with `invalid_request` when `name` is blank or over 40 characters. */
  rename(pairingId: string, name: string): Promise<void>;
  /** Deletes the keys at once; the peer and the backend are told when they can be reached. */
  unpair(pairingId: string): Promise<void>;
  /** Retries every route now, and checks that open sessions still work. */
  reconnect(): Promise<void>;
}

export type PhonePairingState =
  | { step: 'idle' }
  | { step: 'connecting' }
  | {
      step: 'confirming';
      desktopName: string;
      /** Six digits. */
      matchNumber: string;
      /** True from Allow until the computer and the backend have answered. */
      isWaiting: boolean;
      /** The backend's refusal, after which Allow may be tried again. */
      error: ErrorCode | null;
    }
  | { step: 'paired'; pairingId: string }
  | { step: 'failed'; error: ErrorCode };

/** No method throws: outcomes appear in `store`. */
export interface PhonePairing {
  readonly store: ReadonlyStore<PhonePairingState>;
  /** Ignored while an attempt is connecting or confirming. */
  startWithQrCode(text: string): void;
  startWithManualCode(text: string): void;
  allow(): void;
  /** Cancels an unfinished attempt and returns to `idle`. */
  reset(): void;
}

export interface PhoneLinkServices extends LinkServices {
  lan: LanClient;
  discovery: Discovery;
  policy: PhonePolicy;
}

/** The user's choices. The phone calls `PhoneLink.applyPolicy` when an answer changes. */
export interface PhonePolicy {
  isPaused(): boolean;
  isRelayAllowed(): boolean;
  getProfile(pairingId: string): PhoneProfile;
}

export interface PhoneLink extends Link {
  readonly pairing: PhonePairing;
  applyPolicy(): void;
  /** The revocations of ended pairings, for a deletion request. */
  listRevocations(): SignedRevocation[];
}

export type DesktopPairingState =
  | { step: 'idle' }
  | { step: 'offering'; qrCode: string; manualCode: string; expiresAt: number }
  | { step: 'confirming'; phoneName: string; matchNumber: string; isWaiting: boolean }
  | { step: 'paired'; pairingId: string }
  /** `code_expired` when the offer ran out. */
  | { step: 'failed'; error: ErrorCode };

/** No method throws: outcomes appear in `store`. */
export interface DesktopPairing {
  readonly store: ReadonlyStore<DesktopPairingState>;
  /** Replaces any earlier offer or attempt. */
  createOffer(): void;
  allow(): void;
  reset(): void;
}

export interface DesktopLinkServices extends LinkServices {
  /** The listener's current addresses, which share one port. */
  getListener(): { addresses: Endpoint['address'][]; port: number };
}

export interface DesktopLink extends Link {
  readonly pairing: DesktopPairing;
  /**
   * Answers the parsed JSON body of `POST /offer`. Throws a `LinkError`: `code_expired` (HTTP 404)
   * or `rate_limited` (HTTP 429).
   */
  lookUpOffer(body: unknown): OfferLookupResult;
  /**
   * Takes over a socket opened at `/link`, and closes it unless it authenticates in time.
   * `onAuthenticated` runs when it carries a session or a pairing attempt.
   */
  acceptChannel(channel: Channel, onAuthenticated: () => void): void;
}
