import {
  derivePairingId,
  getOtherRole,
  getPublicKey,
  getRecordStatement,
  LinkError,
  linkEventSchema,
  MINUTE_MS,
  parseErrorCode,
  SECOND_MS,
  signStatement,
  verifyPairingRecord,
  verifySignedEvent,
  type ErrorCode,
  type Handshake,
  type HandshakeOf,
  type HandshakeStep,
  type KeyPair,
  type PairingKeys,
  type PairingRecord,
  type Role,
} from '@nearside/protocol';
import type { Channel } from '../ports/channel';
import type { Scheduler } from '../ports/scheduler';
import { createHandshakeEvent, parseUnverifiedHandshake } from '../session/handshake-events';
import { createDeferred, type Deferred } from '../tasks/deferred';

/** For a step that the peer sends by itself. */
const STEP_TIMEOUT_MS = 10 * SECOND_MS;
/** For a step that waits for a user. */
export const USER_TIMEOUT_MS = 5 * MINUTE_MS;

export interface ExchangeOptions {
  role: Role;
  keys: PairingKeys;
  keyPair: KeyPair;
  channel: Channel;
  scheduler: Scheduler;
}

/** The signed steps of one pairing attempt. They may arrive in any order; the first of each counts. */
export class PairingExchange {
  readonly pairingId: string;
  private readonly steps = new Map<HandshakeStep, Deferred<Handshake>>();
  private readonly failure = createDeferred<never>();
  private isClosed = false;

  constructor(private readonly options: ExchangeOptions) {
    this.pairingId = derivePairingId(options.keys.roomId);
    options.channel.listen({
      onMessage: (value) => this.handleMessage(value),
      onClose: () => this.fail('unreachable'),
    });
  }

  send(handshake: Handshake): void {
    if (this.isClosed) return;
    this.options.channel.send(
      createHandshakeEvent(this.pairingId, handshake, this.options.keyPair),
    );
  }

  receive<Step extends HandshakeStep>(
    step: Step,
    timeoutMs = STEP_TIMEOUT_MS,
  ): Promise<HandshakeOf<Step>> {
    return this.waitFor(this.getStep(step).promise as Promise<HandshakeOf<Step>>, timeoutMs);
  }

  /** Rejects when the attempt fails, or with `code_expired` after `timeoutMs`. */
  async waitFor<Value>(work: Promise<Value>, timeoutMs: number): Promise<Value> {
    const cancelTimeout = this.options.scheduler.schedule(timeoutMs, () =>
      this.abort('code_expired'),
    );
    try {
      return await Promise.race([work, this.failure.promise]);
    } finally {
      cancelTimeout();
    }
  }

  /** Signs the record, and returns it once the peer has signed it too. */
  async confirm(): Promise<PairingRecord> {
    const { keys, keyPair, role } = this.options;
    const ownSignature = signStatement(getRecordStatement(keys), keyPair);
    this.send({ step: 'confirm', signature: ownSignature });
    const { signature } = await this.receive('confirm', USER_TIMEOUT_MS);
    const record = {
      ...keys,
      phoneSignature: role === 'phone' ? ownSignature : signature,
      desktopSignature: role === 'desktop' ? ownSignature : signature,
    };
    if (!verifyPairingRecord(record)) {
      throw new LinkError('pairing_rejected', "the peer's record signature is invalid");
    }
    return record;
  }

  /** Tells the peer why the attempt ends. Does nothing once closed. */
  abort(code: ErrorCode): void {
    this.send({ step: 'abort', code });
    this.fail(code);
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.options.channel.close();
  }

  private fail(code: ErrorCode): void {
    this.failure.reject(new LinkError(code, `pairing attempt ended with ${code}`));
    this.close();
  }

  private getStep(step: HandshakeStep): Deferred<Handshake> {
    const deferred = this.steps.get(step) ?? createDeferred<Handshake>();
    this.steps.set(step, deferred);
    return deferred;
  }

  private handleMessage(value: unknown): void {
    const { data: event } = linkEventSchema.safeParse(value);
    if (event?.pairingId !== this.pairingId) return;
    const handshake = parseUnverifiedHandshake(event);
    const peerKey = getPublicKey(this.options.keys, getOtherRole(this.options.role));
    if (!handshake || !verifySignedEvent(event, peerKey)) return;
    if (handshake.step === 'abort') this.fail(parseErrorCode(handshake.code));
    else this.getStep(handshake.step).resolve(handshake);
  }
}
