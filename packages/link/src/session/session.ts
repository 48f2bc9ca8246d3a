import {
  decodeUtf8,
  encodeUtf8,
  frameSchema,
  HEARTBEAT_INTERVAL_MS,
  LinkError,
  MAX_FRAME_BYTES,
  parseJson,
  SECOND_MS,
  sequencedFrameSchema,
  SILENCE_TIMEOUT_MS,
  type Frame,
  type LinkEvent,
  type SequencedFrame,
} from '@nearside/protocol';
import type { Channel, Route } from '../ports/channel';
import type { Scheduler, Unsubscribe } from '../ports/scheduler';
import { createDeferred, type Deferred } from '../tasks/deferred';
import { ReorderBuffer } from './reorder-buffer';
import { openEvent, sealEvent } from './sealing';
import type { SessionKeys } from './session-keys';

const GAP_TIMEOUT_MS = 10 * SECOND_MS;
const PROBE_TIMEOUT_MS: Record<Route, number> = { lan: 2 * SECOND_MS, relay: 8 * SECOND_MS };

/** `closed`: either side ended it. `lost`: silence, an open gap or a failed channel. */
export type SessionEndReason = 'closed' | 'lost' | 'replaced';

export interface SessionOptions {
  pairingId: string;
  channel: Channel;
  keys: SessionKeys;
  scheduler: Scheduler;
  isPaused(): boolean;
  onFrame(frame: Frame): void;
  onEnd(reason: SessionEndReason): void;
}

type TimerName = 'heartbeat' | 'silence' | 'gap' | 'probe';

/** An ordered, authenticated stream of frames under one pair of ephemeral keys. */
export class Session {
  private readonly incoming = new ReorderBuffer<SequencedFrame>();
  private readonly timers = new Map<TimerName, Unsubscribe>();
  /** The ids of sent events, oldest first, starting after `acknowledgedSeq`. */
  private readonly unacknowledgedIds: string[] = [];
  private acknowledgedSeq = 0;
  private lastReceivedAt: number;
  private peerClockOffsetMs = 0;
  private probeResult: Deferred<void> | null = null;
  private isEnded = false;

  constructor(private readonly options: SessionOptions) {
    this.lastReceivedAt = options.scheduler.getMonotonicTime();
    this.scheduleHeartbeat();
    this.checkSilence();
  }

  /** Throws `too_large` when `frame` exceeds `MAX_FRAME_BYTES`. */
  send(frame: Frame): void {
    if (this.isEnded) return;
    const seq = this.acknowledgedSeq + this.unacknowledgedIds.length + 1;
    const plaintext = encodeUtf8(JSON.stringify({ seq, ack: this.incoming.lastSeq, frame }));
    if (plaintext.length > MAX_FRAME_BYTES) {
      throw new LinkError(
        'too_large',
        `frame has ${plaintext.length} bytes, above ${MAX_FRAME_BYTES}`,
      );
    }
    const event = sealEvent(this.options.pairingId, plaintext, this.options.keys.sendKey);
    this.unacknowledgedIds.push(event.id);
    this.options.channel.send(event);
  }

  sendHeartbeat(isProbe = false): void {
    const clock = this.options.scheduler.getMonotonicTime();
    this.send({ kind: 'heartbeat', clock, isPaused: this.options.isPaused(), isProbe });
  }

  /** Returns false when `event` was not sealed for this session. */
  receive(event: LinkEvent): boolean {
    const plaintext = openEvent(event, this.options.keys.receiveKey);
    if (!plaintext) return false;
    const { data } = sequencedFrameSchema.safeParse(parseJson(decodeUtf8(plaintext)));
    if (data && this.incoming.add(data.seq, data)) this.deliverFrames();
    return true;
  }

  /**
   * Converts a local monotonic time to the peer's clock. Transit delay makes the result early,
   * never late, so the peer stops accepting a request before its sender stops waiting.
   */
  toPeerTime(monotonicTime: number): number {
    return monotonicTime + this.peerClockOffsetMs;
  }

  /** Ends the session unless the peer shows soon that it is still there. Resolves either way. */
  probe(): Promise<void> {
    if (this.isEnded) return Promise.resolve();
    if (this.probeResult) return this.probeResult.promise;
    const result = (this.probeResult = createDeferred());
    this.startTimer('probe', PROBE_TIMEOUT_MS[this.options.channel.route], () => this.end('lost'));
    this.sendHeartbeat(true);
    return result.promise;
  }

  /** Tells the peer, which still reads the frames sent before. */
  close(): void {
    this.send({ kind: 'close' });
    this.unacknowledgedIds.length = 0;
    this.end('closed');
  }

  end(reason: SessionEndReason): void {
    if (this.isEnded) return;
    this.isEnded = true;
    this.timers.forEach((cancel) => cancel());
    this.probeResult?.resolve();
    this.releaseEvents(this.unacknowledgedIds.length);
    this.options.onEnd(reason);
  }

  private deliverFrames(): void {
    for (
      let next = this.incoming.takeNext();
      next && !this.isEnded;
      next = this.incoming.takeNext()
    ) {
      this.markPeerAlive();
      this.releaseEvents(next.ack - this.acknowledgedSeq);
      const { data: frame } = frameSchema.safeParse(next.frame);
      if (frame) this.handleFrame(frame);
    }
    if (this.incoming.hasGap() && !this.timers.has('gap') && !this.isEnded) {
      this.startTimer('gap', GAP_TIMEOUT_MS, () => this.end('lost'));
    }
  }

  private handleFrame(frame: Frame): void {
    if (frame.kind === 'close') return this.end('closed');
    if (frame.kind === 'ready' || frame.kind === 'heartbeat') {
      this.peerClockOffsetMs = frame.clock - this.lastReceivedAt;
    }
    if (frame.kind === 'heartbeat' && frame.isProbe) this.sendHeartbeat();
    this.options.onFrame(frame);
  }

  private markPeerAlive(): void {
    this.lastReceivedAt = this.options.scheduler.getMonotonicTime();
    this.cancelTimer('gap');
    this.cancelTimer('probe');
    this.probeResult?.resolve();
    this.probeResult = null;
  }

  private releaseEvents(count: number): void {
    if (count <= 0) return;
    const eventIds = this.unacknowledgedIds.splice(0, count);
    this.acknowledgedSeq += eventIds.length;
    this.options.channel.release(eventIds);
  }

  private scheduleHeartbeat(): void {
    this.startTimer('heartbeat', HEARTBEAT_INTERVAL_MS, () => {
      this.scheduleHeartbeat();
      this.sendHeartbeat();
    });
  }

  private checkSilence(): void {
    const silenceMs = this.options.scheduler.getMonotonicTime() - this.lastReceivedAt;
    if (silenceMs >= SILENCE_TIMEOUT_MS) this.end('lost');
    else this.startTimer('silence', SILENCE_TIMEOUT_MS - silenceMs, () => this.checkSilence());
  }

  private startTimer(name: TimerName, delayMs: number, callback: () => void): void {
    this.timers.set(name, this.options.scheduler.schedule(delayMs, callback));
  }

  private cancelTimer(name: TimerName): void {
    this.timers.get(name)?.();
    this.timers.delete(name);
  }
}
