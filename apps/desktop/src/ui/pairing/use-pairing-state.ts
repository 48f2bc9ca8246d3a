import type { DesktopPairingState } from '@nearside/link';
import { useRef, useState } from 'react';
import { api, getApiErrorCode, trpc, useSubscription } from '../api';

/** Follows the companion's pairing state, and opens an offer whenever none is in progress. */
export function usePairingState() {
  const [state, setState] = useState<DesktopPairingState>({ step: 'idle' });
  const hasReceivedState = useRef(false);

  function showFailure(error: unknown) {
    setState({ step: 'failed', error: getApiErrorCode(error) });
  }

  function createOffer() {
    api.pairing.createOffer.mutate().catch(showFailure);
  }

  function receiveState(nextState: DesktopPairingState) {
    const isFinished = nextState.step === 'paired' || nextState.step === 'failed';
    const isFromEarlierVisit = isFinished && !hasReceivedState.current;
    hasReceivedState.current = true;
    if (nextState.step === 'idle' || isFromEarlierVisit) createOffer();
    else setState(nextState);
  }

  useSubscription(trpc.pairing.observe.subscriptionOptions(undefined, { onData: receiveState }));

  return {
    state,
    createOffer,
    allow: () => void api.pairing.allow.mutate().catch(showFailure),
    decline: () => void api.pairing.reset.mutate().catch(showFailure),
  };
}
