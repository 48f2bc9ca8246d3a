import {
  getOtherRole,
  getPublicKey,
  hasOtherVersion,
  linkEventSchema,
  SECOND_MS,
  verifyRevocation,
  verifySignedEvent,
  type Frame,
  type Handshake,
  type LinkEvent,
} from '@nearside/protocol';
import type { PairedDevice } from '../pairing/paired-device';
import type { DataPath } from '../peer/types';
import type { Channel } from '../ports/channel';
import type { Scheduler, Unsubscribe } from '../ports/scheduler';
import { createDeferred } from '../tasks/deferred';
import { createHandshakeEvent, parseUnverifiedHandshake } from './handshake-events';
import { Session, type SessionEndReason } from './session';
import { createEphemeralKeys, deriveSessionKeys, type EphemeralKeys } from './session-keys';

export const HANDSHAKE_TIMEOUT_MS = 10 * SECOND_MS;

/** Before its session, an honest socket carries at most one handshake step and a revocation. */
const MAX_LAN_SIGNED_EVENT_COUNT = 2;

export interface ConnectionListener {
  /** The phone's hello got a valid answer. */
  onWelcome?(): void;
  onAnnouncement?(): void;
  /** The desktop's welcome got no answer. */
  onWelcomeTimeout?(): void;
  onSessionStart?(): void;
  onSessionEnd?(reason: SessionEndReason): void;
}

export interface ConnectionOptions extends ConnectionListener {
  device: PairedDevice;
  channel: Channel;
  dataPath: DataPath;
  scheduler: Scheduler;
}

/**
 * One pairing's use of one channel: it runs handshakes and passes sealed events to their session.
 * A socket carries one session; a relay room carries one after another.
 */
export class Connection {
  private readonly closure = createDeferred();
  readonly closed = this.closure.promise;
  /** True once the other end has sent an envelope of another protocol version. */
  hasSeenOtherVersion = false;

  private session: Session | null = null;
  /** Has keys, but replaces `session` only when the peer's `ready` proves that it is no replay. */
  private candidate: { session: Session; cancelTimeout: Unsubscribe } | null = null;
  private helloKeys: EphemeralKeys | null = null;
  private answeredHelloKey: string | null = null;
  private sentHandshakeIds: string[] = [];
  private signedEventCount = 0;
  private isClosed = false;

  constructor(private readonly options: ConnectionOptions) {}

  /** Starts to receive. */
  open(): void {
    this.options.channel.listen({
      onMessage: (value) => this.receive(value),
      onClose: () => this.abort(),
    });
  }

  isIdle(): boolean {
    return this.session === null && this.candidate === null;
  }

  sendHello(): void {
    this.cancelHandshake();
    this.helloKeys = createEphemeralKeys();
    this.sendHandshake({ step: 'hello', ephemeralKey: this.helloKeys.publicKey });
  }

  sendAnnouncement(): void {
    this.cancelHandshake();
    this.sendHandshake({ step: 'announce' });
  }

  sendRevocation(revocation: LinkEvent): void {
    this.options.channel.send(revocation);
  }

  /** Abandons an unfinished handshake, and withdraws the handshake events sent so far. */
  cancelHandshake(): void {
    this.helloKeys = null;
    this.takeCandidate()?.end('replaced');
    if (this.sentHandshakeIds.length > 0) this.options.channel.release(this.sentHandshakeIds);
    this.sentHandshakeIds = [];
  }

  /** Ends the session in order, and closes the channel. */
  close(): void {
    this.shutDown((session) => session.close());
  }

  /** Closes a channel that no longer works. */
  abort(): void {
    this.shutDown((session) => session.end('lost'));
  }

  receive(value: unknown): void {
    if (this.isClosed) return;
    const { data: event } = linkEventSchema.safeParse(value);
    const { device } = this.options;
    if (!event) this.hasSeenOtherVersion ||= hasOtherVersion(value);
    if (event?.pairingId !== device.id) return;

    const peerRole = getOtherRole(device.role);
    if (event.type === 'sealed') {
      if (!this.session?.receive(event)) this.candidate?.session.receive(event);
    } else if (!this.admitSignedEvent()) {
      this.abort();
    } else if (event.type === 'pair.revoked') {
      if (verifyRevocation(event, device.record, peerRole)) device.handleRevocation();
    } else {
      const handshake = parseUnverifiedHandshake(event);
      if (handshake && verifySignedEvent(event, getPublicKey(device.record, peerRole))) {
        this.handleHandshake(handshake);
      }
    }
  }

  /** Anyone on the LAN can open a socket, and each signature costs milliseconds to check. */
  private admitSignedEvent(): boolean {
    if (this.session || this.options.channel.route !== 'lan') return true;
    return ++this.signedEventCount <= MAX_LAN_SIGNED_EVENT_COUNT;
  }

  private handleHandshake(handshake: Handshake): void {
    const { role, peer } = this.options.device;
    if (role === 'desktop') {
      if (handshake.step !== 'hello' || handshake.ephemeralKey === this.answeredHelloKey) return;
      const helloKey = (this.answeredHelloKey = handshake.ephemeralKey);
      const keys = createEphemeralKeys();
      this.cancelHandshake();
      this.createCandidate(keys, helloKey, () => {
        this.cancelHandshake();
        this.options.onWelcomeTimeout?.();
      });
      this.sendHandshake({ step: 'welcome', ephemeralKey: keys.publicKey, helloKey });
    } else if (handshake.step === 'announce') {
      this.options.onAnnouncement?.();
    } else if (handshake.step === 'welcome' && handshake.helloKey === this.helloKeys?.publicKey) {
      const session = this.createCandidate(this.helloKeys, handshake.ephemeralKey, () =>
        this.abort(),
      );
      this.helloKeys = null;
      this.options.onWelcome?.();
      session.send(peer.createReadyFrame());
    }
  }

  private createCandidate(ownKeys: EphemeralKeys, peerKey: string, onTimeout: () => void): Session {
    const { device, channel, scheduler } = this.options;
    const session: Session = new Session({
      pairingId: device.id,
      channel,
      scheduler,
      keys: deriveSessionKeys(device.id, device.role, ownKeys, peerKey),
      isPaused: () => device.peer.isLocallyPaused(),
      onFrame: (frame) => this.handleFrame(session, frame),
      onEnd: (reason) => this.handleSessionEnd(session, reason),
    });
    this.candidate = {
      session,
      cancelTimeout: scheduler.schedule(HANDSHAKE_TIMEOUT_MS, onTimeout),
    };
    return session;
  }

  private takeCandidate(): Session | undefined {
    const { candidate } = this;
    this.candidate = null;
    candidate?.cancelTimeout();
    return candidate?.session;
  }

  private handleFrame(session: Session, frame: Frame): void {
    const { device, dataPath } = this.options;
    if (session === this.session) return device.peer.receiveFrame(frame);
    if (frame.kind !== 'ready') return;
    if (device.role === 'desktop') {
      if (device.peer.hasNewerSession(frame)) return this.cancelHandshake();
      session.send(device.peer.createReadyFrame());
    }
    this.takeCandidate();
    this.cancelHandshake();
    this.session = session;
    device.adoptSession({ session, dataPath, ready: frame });
    this.options.onSessionStart?.();
  }

  private handleSessionEnd(session: Session, reason: SessionEndReason): void {
    if (session !== this.session) return;
    this.session = null;
    this.options.device.peer.dropSession(session);
    // A room that lost its session is reopened, because its listener may have stalled.
    if (this.options.channel.route === 'lan' || reason === 'lost') this.abort();
    this.options.onSessionEnd?.(reason);
  }

  private sendHandshake(handshake: Handshake): void {
    if (this.isClosed) return;
    const { device, channel } = this.options;
    const event = createHandshakeEvent(device.id, handshake, device.keyPair);
    this.sentHandshakeIds.push(event.id);
    channel.send(event);
  }

  private shutDown(endSession: (session: Session) => void): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.cancelHandshake();
    if (this.session) endSession(this.session);
    this.options.channel.close();
    this.closure.resolve();
  }
}
