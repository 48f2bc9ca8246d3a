import type { DesktopPairing } from '@nearside/link';
import { observeStore } from '../api/observe';
import { procedure, router } from '../api/trpc';

export function createPairingRouter(pairing: DesktopPairing) {
  return router({
    getState: procedure.query(() => pairing.store.getState()),
    observe: procedure.subscription(({ signal }) => observeStore(pairing.store, signal)),
    createOffer: procedure.mutation(() => pairing.createOffer()),
    /** Leaves alone the offer or attempt that another window is showing. */
    ensureOffer: procedure.mutation(() => {
      const { step } = pairing.store.getState();
      if (step !== 'offering' && step !== 'confirming') pairing.createOffer();
    }),
    allow: procedure.mutation(() => pairing.allow()),
    reset: procedure.mutation(() => pairing.reset()),
  });
}
