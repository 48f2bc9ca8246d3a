import { createSerialQueue, type Peer, runInBackground, type Unsubscribe } from '@nearside/link';
import type { FeatureContext } from '../runtime/context';
import { coalesceCalls } from './coalesce-calls';

/** Each event on the relay is a database write, so changes are collected for longer there. */
const LAN_CHANGE_DELAY_MS = 50;
const RELAY_CHANGE_DELAY_MS = 500;

interface SyncOptions<State> {
  logEvent: string;
  /** Each subscribes a listener to something that can change the state. */
  sources: ((listener: () => void) => Unsubscribe)[];
  readState(): Promise<State>;
  /** Never called after the sync has stopped. */
  sendState(state: State): void;
}

/** Reads and sends a state now and once after each burst of changes, for one session of `peer`. */
export function syncOnChange<State>(
  { services, logger }: FeatureContext,
  peer: Peer,
  { logEvent, sources, readState, sendState }: SyncOptions<State>,
): Unsubscribe {
  const enqueue = createSerialQueue();
  let isStopped = false;

  async function syncState() {
    const state = await readState();
    if (!isStopped) sendState(state);
  }

  const startSync = () => runInBackground(logger, logEvent, enqueue(syncState));
  const delayMs =
    peer.store.getState().route === 'relay' ? RELAY_CHANGE_DELAY_MS : LAN_CHANGE_DELAY_MS;
  const changes = coalesceCalls(services.scheduler, delayMs, startSync);
  const subscriptions = sources.map((subscribe) => subscribe(changes.trigger));
  startSync();

  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    changes.cancel();
  };
}
