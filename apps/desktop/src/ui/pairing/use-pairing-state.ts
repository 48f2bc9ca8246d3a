import type { DesktopPairingState } from '@nearside/link';
import { useEffect } from 'react';
import { api, trpc, useSubscription } from '../api';
import { showErrorToast } from '../app';

function ensureOffer() {
  api.pairing.ensureOffer.mutate().catch(showErrorToast);
}

/** Follows the companion's pairing state, and opens an offer unless one is in progress. */
export function usePairingState(): DesktopPairingState {
  // Sent before the subscription, whose first value would otherwise be an earlier attempt's outcome.
  useEffect(ensureOffer, []);
  const { data: state } = useSubscription(
    trpc.pairing.observe.subscriptionOptions(undefined, {
      onData({ step }) {
        if (step === 'idle') ensureOffer();
      },
    }),
  );
  return state ?? { step: 'idle' };
}
