import { createRetryLoop, logFailure, type Peer, type Unsubscribe } from '@nearside/link';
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

/** Returns a function that calls `send` unless its argument equals the previous one. */
export function skipRepeats<State>(send: (state: State) => void): (state: State) => void {
  let sentJson: string | undefined;
  return (state) => {
    const json = JSON.stringify(state);
    if (json === sentJson) return;
    sentJson = json;
    send(state);
  };
}

/**
 * Reads and sends a state now and once after each burst of changes, for one session of `peer`. A
 * failed read is retried.
 */
export function syncOnChange<State>(
  { services, logger }: FeatureContext,
  peer: Peer,
  { logEvent, sources, readState, sendState }: SyncOptions<State>,
): Unsubscribe {
  let isStopped = false;

  const syncLoop = createRetryLoop(services.scheduler, async () => {
    try {
      const state = await readState();
      if (!isStopped) sendState(state);
    } catch (error) {
      logFailure(logger, logEvent, error);
      throw error;
    }
  });
  const delayMs =
    peer.store.getState().route === 'relay' ? RELAY_CHANGE_DELAY_MS : LAN_CHANGE_DELAY_MS;
  const changes = coalesceCalls(services.scheduler, delayMs, syncLoop.run);
  const subscriptions = sources.map((subscribe) => subscribe(changes.trigger));
  syncLoop.run();

  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    changes.cancel();
    syncLoop.stop();
  };
}
