import type {
  Endpoint,
  ErrorCode,
  EventDefinition,
  FeatureId,
  MessageRules,
  PhoneProfile,
  RequestDefinition,
  Role,
} from '@nearside/protocol';
import type { StoreApi } from 'zustand/vanilla';
import type { ObjectStore } from '../ports/backend';
import type { Route } from '../ports/channel';
import type { Unsubscribe } from '../ports/scheduler';

export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

/** The result of the latest attempt to use a route. */
export interface RouteAttempt {
  wallTime: number;
  error: ErrorCode | null;
}

export interface PeerState {
  name: string;
  createdAt: number;
  lastSeenAt: number | null;
  /** Null while offline. */
  route: Route | null;
  isPaused: boolean;
  /** On the desktop, the last one reported; null only before the first session. */
  profile: PhoneProfile | null;
  attempts: Record<Route, RouteAttempt | null>;
}

/** Where the current session's binary content travels. */
export type DataPath =
  /** `endpoint` is the desktop's listener on the phone, and null on the desktop. */
  { route: 'lan'; endpoint: Endpoint | null } | { route: 'relay'; objectStore: ObjectStore };

export interface RequestOptions {
  /** Defaults to 30 s. The receiver does not start the handler after this time. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface RequestContext {
  /** When the sender stops waiting, in this device's monotonic clock. */
  deadline: number;
}

export type RequestHandler<Params, Result> = (
  params: Params,
  context: RequestContext,
) => Result | Promise<Result>;

/** Starts work and returns the function that stops it. */
export type Effect = () => Unsubscribe | void;

/** The other device of one pairing. It outlives sessions and route changes. */
export interface Peer {
  readonly pairingId: string;
  /** This device's role. */
  readonly localRole: Role;
  readonly store: ReadonlyStore<PeerState>;

  /**
   * Rejects with a `LinkError`. After `timeout`, `outcome_unknown` or `cancelled` the handler may
   * have run; after any other code from the link it did not. A request in flight survives a
   * change of session; one made while offline rejects at once with `offline`.
   */
  request<Params, Result>(
    definition: RequestDefinition<Params, Result>,
    params: Params,
    options?: RequestOptions,
  ): Promise<Result>;
  /** Returns false when the event was dropped: offline, paused, refused or too large. */
  send<Payload>(definition: EventDefinition<Payload>, payload: Payload): boolean;

  /** Sets the one handler of a request type. It throws a `LinkError` to refuse. */
  handle<Params, Result>(
    definition: RequestDefinition<Params, Result>,
    handler: RequestHandler<Params, Result>,
  ): void;
  subscribe<Payload>(
    definition: EventDefinition<Payload>,
    listener: (payload: Payload) => void | Promise<void>,
  ): Unsubscribe;

  /** Returns why a message with `rules` cannot cross the link now, or null when it can. */
  getRefusal(rules: Omit<MessageRules, 'type'>): ErrorCode | null;
  /**
   * Runs `effect` while a session is open, the link is not paused and `feature` is usable, and
   * restarts it for each new session. Features send their snapshot and start observers here.
   */
  runWhileAvailable(feature: FeatureId | null, effect: Effect): Unsubscribe;
  getDataPath(): DataPath | null;

  /** Runs `listener` once, when the pairing ends or the link stops. The latest listener runs first. */
  onDispose(listener: (reason: DisposeReason) => void | Promise<void>): void;
}

/** After `unpaired`, a feature deletes whatever it stored for the peer. */
export type DisposeReason = 'unpaired' | 'stopped';
