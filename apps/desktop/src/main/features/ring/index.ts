import { SECOND_MS } from '@nearside/protocol';
import { ringChanged, startRing, stopRing } from '@nearside/protocol/features/ring';
import { createStore } from 'zustand/vanilla';
import { observeStore } from '../../api/observe';
import { phoneProcedure, router } from '../../api/trpc';
import type { DesktopContext } from '../../context';

/** The phone does not start a ring that arrives later than this. */
const REQUEST_OPTIONS = { timeoutMs: 15 * SECOND_MS };

export function createRingFeature(context: DesktopContext) {
  const phones = context.attach(({ peer }) => {
    const store = createStore(() => ({ isRinging: false }));
    peer.subscribe(ringChanged, (state) => store.setState(state));
    peer.runWhileAvailable('ring', () => () => store.setState({ isRinging: false }));
    return { peer, store };
  });

  return router({
    getState: phoneProcedure.query(({ input }) => phones.get(input.pairingId).store.getState()),
    observe: phoneProcedure.subscription(({ input, signal }) =>
      observeStore(phones.get(input.pairingId).store, signal),
    ),
    start: phoneProcedure.mutation(({ input }) =>
      phones.get(input.pairingId).peer.request(startRing, {}, REQUEST_OPTIONS),
    ),
    stop: phoneProcedure.mutation(({ input }) =>
      phones.get(input.pairingId).peer.request(stopRing, {}, REQUEST_OPTIONS),
    ),
  });
}
