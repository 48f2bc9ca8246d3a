import {
  FEATURE_IDS,
  getErrorCode,
  LinkError,
  type Endpoint,
  type ErrorCode,
  type EventDefinition,
  type FeatureId,
  type Frame,
  type FrameOf,
  type MessageRules,
  type PhoneProfile,
  type RequestDefinition,
  type Role,
} from '@nearside/protocol';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Route } from '../ports/channel';
import type { Logger } from '../ports/logger';
import type { Scheduler } from '../ports/scheduler';
import type { ActivePairing } from '../ports/storage';
import type { Session } from '../session/session';
import { logFailure, runInBackground } from '../tasks/run-in-background';
import { Dispatcher } from './dispatcher';
import { Effects } from './effects';
import type { OpenSession } from './open-session';
import { OutgoingRequests } from './outgoing-requests';
import { getDesktopSendRefusal, getRefusal, getRouteRefusal } from './refusals';
import type {
  DisposeReason,
  Effect,
  Peer,
  PeerState,
  RequestHandler,
  RequestOptions,
} from './types';

export interface PeerOptions {
  pairing: ActivePairing;
  role: Role;
  scheduler: Scheduler;
  logger: Logger;
  /** The desktop's listener. Absent on the phone. */
  listEndpoints?(): Endpoint[];
}

/** Implements `Peer` for features, on top of whichever session the link gives it. */
export class PeerController implements Peer {
  readonly pairingId: string;
  readonly localRole: Role;
  readonly store: StoreApi<PeerState>;

  private readonly instanceId = createUuid();
  private readonly requests: OutgoingRequests;
  private readonly dispatcher: Dispatcher;
  private readonly effects: Effects;
  private readonly disposeListeners: Parameters<Peer['onDispose']>[0][] = [];
  private current: OpenSession | null = null;
  private sessionCount = 0;

  constructor(private readonly options: PeerOptions) {
    const { pairing, role, scheduler, logger } = options;
    this.pairingId = pairing.id;
    this.localRole = role;
    this.store = createStore<PeerState>(() => ({
      name: pairing.peerName,
      createdAt: pairing.createdAt,
      lastSeenAt: pairing.lastSeenAt,
      route: null,
      isPaused: false,
      profile: pairing.profile,
      attempts: { lan: null, relay: null },
    }));
    this.requests = new OutgoingRequests(scheduler, this.instanceId);
    const getReceiveRefusal = role === 'phone' ? getRefusal : getRouteRefusal;
    this.dispatcher = new Dispatcher({
      scheduler,
      logger,
      getRefusal: (rules) => getReceiveRefusal(this.store.getState(), rules),
    });
    this.effects = new Effects(logger, (feature) =>
      this.getRefusal({ feature }) ? null : this.current,
    );
  }

  async request<Params, Result>(
    definition: RequestDefinition<Params, Result>,
    params: Params,
    options: RequestOptions = {},
  ): Promise<Result> {
    const refusal = this.getSendRefusal(definition);
    if (refusal || !this.current) throw new LinkError(refusal ?? 'offline');
    return this.requests.send(this.current, definition, params, options);
  }

  send<Payload>(definition: EventDefinition<Payload>, payload: Payload): boolean {
    if (this.getSendRefusal(definition) || !this.current) return false;
    try {
      this.current.session.send({ kind: 'event', type: definition.type, payload });
      return true;
    } catch (error) {
      logFailure(this.options.logger, definition.type, error);
      return false;
    }
  }

  handle<Params, Result>(
    definition: RequestDefinition<Params, Result>,
    handler: RequestHandler<Params, Result>,
  ) {
    this.dispatcher.handle(definition, handler);
  }

  subscribe<Payload>(
    definition: EventDefinition<Payload>,
    listener: (payload: Payload) => void | Promise<void>,
  ) {
    return this.dispatcher.subscribe(definition, listener);
  }

  getRefusal(rules: Omit<MessageRules, 'type'>): ErrorCode | null {
    const isUnknownToPeer =
      rules.feature && this.current?.ready.capabilities.includes(rules.feature) === false;
    return isUnknownToPeer ? 'unsupported' : getRefusal(this.store.getState(), rules);
  }

  runWhileAvailable(feature: FeatureId | null, effect: Effect) {
    return this.effects.add(feature, effect);
  }

  getDataPath() {
    return this.current?.dataPath ?? null;
  }

  onDispose(listener: (reason: DisposeReason) => void | Promise<void>) {
    this.disposeListeners.push(listener);
  }

  // The rest serves the link.

  isLocallyPaused(): boolean {
    return this.localRole === 'phone' && this.store.getState().isPaused;
  }

  createReadyFrame(): FrameOf<'ready'> {
    const { profile } = this.store.getState();
    return {
      kind: 'ready',
      clock: this.options.scheduler.getMonotonicTime(),
      isPaused: this.isLocallyPaused(),
      instanceId: this.instanceId,
      sessionNumber: ++this.sessionCount,
      capabilities: FEATURE_IDS,
      profile: this.localRole === 'phone' && profile ? profile : undefined,
      endpoints: this.options.listEndpoints?.(),
    };
  }

  hasNewerSession(ready: FrameOf<'ready'>): boolean {
    const current = this.current?.ready;
    return current?.instanceId === ready.instanceId && current.sessionNumber > ready.sessionNumber;
  }

  adoptSession(next: OpenSession): void {
    const previous = this.current;
    const { route } = next.dataPath;
    this.current = next;
    previous?.session.end('replaced');
    this.options.logger.log('session.started', { route });
    this.recordAttempt(route, null);

    // The policy can have changed since the phone sent its `ready`.
    if (this.localRole === 'phone') this.reportPolicy();
    const { isPaused, profile = null } =
      this.localRole === 'phone' ? this.store.getState() : next.ready;
    this.updateState({
      route,
      isPaused,
      profile,
      lastSeenAt: this.options.scheduler.getWallTime(),
    });
  }

  dropSession(session: Session): void {
    if (this.current?.session !== session) return;
    this.options.logger.log('session.ended', { route: this.current.dataPath.route });
    this.current = null;
    this.updateState({ route: null, isPaused: this.isLocallyPaused() });
  }

  async probeSession(): Promise<void> {
    await this.current?.session.probe();
  }

  recordAttempt(route: Route, error: ErrorCode | null): void {
    const { attempts } = this.store.getState();
    if (error && error !== attempts[route]?.error)
      this.options.logger.log('route.failed', { route, code: error });
    const attempt = { wallTime: this.options.scheduler.getWallTime(), error };
    this.store.setState({ attempts: { ...attempts, [route]: attempt } });
  }

  /** Phone only. The desktop hears of the change before any event that it allows. */
  setPolicy(isPaused: boolean, profile: PhoneProfile): void {
    const state = this.store.getState();
    if (isPaused === state.isPaused && JSON.stringify(profile) === JSON.stringify(state.profile))
      return;
    this.reportPolicy({ isPaused, profile });
    this.updateState({ isPaused, profile });
  }

  receiveFrame(frame: Frame): void {
    switch (frame.kind) {
      case 'heartbeat': {
        const isPaused = this.localRole === 'phone' ? this.isLocallyPaused() : frame.isPaused;
        return this.updateState({ isPaused, lastSeenAt: this.options.scheduler.getWallTime() });
      }
      case 'profile':
        if (this.localRole === 'desktop') this.updateState({ profile: frame.profile });
        return;
      case 'event':
        return this.dispatcher.dispatchEvent(frame);
      case 'request':
        return runInBackground(this.options.logger, 'request.answer', this.answerRequest(frame));
      case 'response':
      case 'failure':
        return this.requests.receive(frame);
    }
  }

  async dispose(reason: DisposeReason): Promise<void> {
    this.requests.rejectAll();
    // Latest first, so that a feature stops before whatever it was built on.
    for (const listener of this.disposeListeners.reverse()) {
      try {
        await listener(reason);
      } catch (error) {
        logFailure(this.options.logger, 'peer.dispose', error);
      }
    }
  }

  private async answerRequest(frame: FrameOf<'request'>): Promise<void> {
    const answer = await this.dispatcher.dispatchRequest(frame);
    try {
      this.current?.session.send(answer);
    } catch (error) {
      this.current?.session.send({ kind: 'failure', id: frame.id, code: getErrorCode(error) });
    }
  }

  private reportPolicy(
    { isPaused, profile }: Pick<PeerState, 'isPaused' | 'profile'> = this.store.getState(),
  ): void {
    const session = this.current?.session;
    if (!isPaused && profile) session?.send({ kind: 'profile', profile });
    const clock = this.options.scheduler.getMonotonicTime();
    session?.send({ kind: 'heartbeat', clock, isPaused, isProbe: false });
  }

  private getSendRefusal(rules: MessageRules): ErrorCode | null {
    const getSendRefusal = this.localRole === 'phone' ? getRefusal : getDesktopSendRefusal;
    return getSendRefusal(this.store.getState(), rules);
  }

  private updateState(change: Partial<PeerState>): void {
    this.store.setState(change);
    if (this.current && !this.isLocallyPaused()) this.requests.resend(this.current);
    this.effects.update();
  }
}
