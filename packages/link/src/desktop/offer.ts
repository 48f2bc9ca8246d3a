import {
  createKeyPair,
  createManualCode,
  createRandomBytes,
  derivePairingId,
  deriveRoomId,
  encodeBase64,
  LinkError,
  linkEventSchema,
  OFFER_LIFETIME_MS,
  PAIRING_SECRET_BYTES,
  PROTOCOL_VERSION,
  verifySignedEvent,
  type HandshakeOf,
  type OfferLocator,
  type QrCode,
} from '@nearside/protocol';
import type { DesktopLinkServices } from '../link-types';
import { createProof, fitDeviceName } from '../pairing/transcript';
import type { Channel } from '../ports/channel';
import type { Unsubscribe } from '../ports/scheduler';
import { createConnectionLoop } from '../routes/connection-loop';
import { createHandshakeEvent, parseUnverifiedHandshake } from '../session/handshake-events';
import { createDeferred } from '../tasks/deferred';
import type { RetryLoop } from '../tasks/retry-loop';

export interface OfferClaim {
  channel: Channel;
  commit: HandshakeOf<'commit'>;
}

/** A single-use invitation to pair, open on the LAN and on the relay for five minutes. */
export class Offer {
  readonly keyPair = createKeyPair();
  readonly roomId = deriveRoomId(this.keyPair.publicKey);
  readonly pairingId = derivePairingId(this.roomId);
  readonly manualCode = createManualCode();
  readonly qrCode: QrCode;

  private readonly claim = createDeferred<OfferClaim>();
  /** Rejects with `code_expired` when the offer closes unused. */
  readonly claimed = this.claim.promise;

  private readonly deadline: number;
  private readonly cancelExpiry: Unsubscribe;
  private readonly relayLoop: RetryLoop;
  private room: Channel | null = null;
  private isClosed = false;

  constructor(private readonly services: DesktopLinkServices) {
    const { scheduler } = services;
    this.qrCode = {
      v: PROTOCOL_VERSION,
      roomId: this.roomId,
      desktopName: fitDeviceName(services.deviceName),
      desktopPubKey: this.keyPair.publicKey,
      expiresAt: new Date(scheduler.getWallTime() + OFFER_LIFETIME_MS).toISOString(),
      ...services.getListener(),
      pairingSecret: encodeBase64(createRandomBytes(PAIRING_SECRET_BYTES)),
    };
    this.deadline = scheduler.getMonotonicTime() + OFFER_LIFETIME_MS;
    this.cancelExpiry = scheduler.schedule(OFFER_LIFETIME_MS, () => this.close());
    this.relayLoop = createConnectionLoop(scheduler, () => this.openRoom());
    this.relayLoop.run();
  }

  matches(locator: OfferLocator): boolean {
    const isMatch =
      'roomId' in locator ? locator.roomId === this.roomId : locator.manualCode === this.manualCode;
    return isMatch && this.isOpen();
  }

  /** Returns true when `value` is a valid commit, which uses up the offer. */
  acceptCommit(channel: Channel, value: unknown): boolean {
    const { data: event } = linkEventSchema.safeParse(value);
    if (event?.pairingId !== this.pairingId || !this.isOpen()) return false;
    const commit = parseUnverifiedHandshake(event);
    if (commit?.step !== 'commit') return false;
    const knowsCode = [this.qrCode.pairingSecret, this.manualCode].some(
      (secret) => createProof(secret, commit.phonePubKey, commit.commitment) === commit.proof,
    );
    if (!knowsCode || !verifySignedEvent(event, commit.phonePubKey)) return false;

    if (channel === this.room) this.room = null;
    this.claim.resolve({ channel, commit });
    this.release();
    return true;
  }

  /** Withdraws an unused offer. The backend can still hand out its room, so the room says so. */
  close(): void {
    this.room?.send(
      createHandshakeEvent(this.pairingId, { step: 'abort', code: 'code_expired' }, this.keyPair),
    );
    this.claim.reject(new LinkError('code_expired', 'the offer closed unused'));
    this.release();
  }

  private release(): void {
    this.isClosed = true;
    this.cancelExpiry();
    this.relayLoop.stop();
    this.room?.close();
    this.room = null;
  }

  /** The expiry timer runs late after the computer has slept, so the clock is checked too. */
  private isOpen(): boolean {
    return !this.isClosed && this.services.scheduler.getMonotonicTime() <= this.deadline;
  }

  private async openRoom(): Promise<{ closed: Promise<void> } | null> {
    const room = await this.services.backend?.openOffer(this.keyPair, this.manualCode);
    if (!room || this.isClosed) {
      room?.close();
      return null;
    }
    this.room = room;
    const closed = new Promise<void>((onClose) => {
      room.listen({ onMessage: (value) => this.acceptCommit(room, value), onClose });
    });
    return { closed };
  }
}
