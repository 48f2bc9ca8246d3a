import type { Logger, Peer, ReadonlyStore, Scheduler } from '@nearside/link';
import type { Content, Transfers } from '@nearside/link/transfer';
import type { ContentDefinition } from '@nearside/protocol';
import type { z } from 'zod';
import type { Alerts } from './alerts';
import type { Routes } from './http/routes';
import type { DesktopServices } from './os/services';
import type { Settings } from './settings';
import type { StoredDocument } from './storage/document';

/** One paired phone, from the companion's start or the pairing until either ends. */
export interface Phone {
  readonly peer: Peer;
  readonly transfers: Transfers;
  /**
   * Loads an encrypted document, which is deleted when the phone is unpaired. `name` matches
   * `/^[\w-]+$/`, and is opened once for each phone.
   */
  openDocument<Value>(
    name: string,
    schema: z.ZodType<Value>,
    initialValue: Value,
  ): StoredDocument<Value>;
}

/** A feature's state for each paired phone. */
export interface PhoneStates<State> {
  /** Throws a `LinkError` with `pairing_revoked` when no paired phone has `pairingId`. */
  get(pairingId: string): State;
  list(): State[];
}

/** Binary content of phones, cached in memory until it is evicted or its phone is unpaired. */
export interface ContentCache {
  /** Lets the UI load `definition` from `getContentUrl`. Equal params must mean equal bytes. */
  register<Params>(definition: ContentDefinition<Params>): void;
  fetch<Params>(
    pairingId: string,
    definition: ContentDefinition<Params>,
    params: Params,
    signal?: AbortSignal,
  ): Promise<Content>;
}

/** What the companion gives each feature. */
export interface DesktopContext {
  readonly scheduler: Scheduler;
  readonly logger: Logger;
  readonly services: DesktopServices;
  /** Private to this user. A feature keeps its files in a subdirectory named after it. */
  readonly dataDirectory: string;
  readonly settings: ReadonlyStore<Settings>;
  readonly alerts: Alerts;
  readonly content: ContentCache;
  /** Routes on the LAN listener, which anyone can reach: each authenticates its own connections. */
  readonly lan: Routes;
  /** Routes under `/api` on the loopback listener. Token, Host and Origin are already checked. */
  readonly api: Routes;
  /**
   * Runs `create` for each phone, before its first session. Call it while the feature is being
   * created, and clean up in `phone.peer.onDispose`.
   */
  attach<State>(create: (phone: Phone) => State): PhoneStates<State>;
}
