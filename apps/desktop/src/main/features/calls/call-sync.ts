import { type Peer, runInBackground } from '@nearside/link';
import {
  bluetoothChanged,
  callsChanged,
  checkCallAudio,
  type ComputerAudio,
  type RecentCall,
  recentCallsChanged,
  type UnavailableReason,
} from '@nearside/protocol/features/calls';
import { createStore } from 'zustand/vanilla';
import type { DesktopContext } from '../../context';
import type { Gateway, HandsFreeState } from '../../os/hands-free/types';
import { convertGatewayCalls, convertSessions, findGateway, type LiveCall } from './live-calls';

export interface CallSyncState {
  /** Each nullable field is null until it is known in the current session. */
  computer: ComputerAudio | null;
  audio: { reason: UnavailableReason | null; bluetoothName: string | null } | null;
  recentCalls: RecentCall[] | null;
  phoneCalls: LiveCall[];
  isDoNotDisturbOn: boolean;
  /** This phone's hands-free connection. */
  gateway: Gateway | null;
  gatewayCalls: LiveCall[];
}

const INITIAL_STATE: CallSyncState = {
  computer: null,
  audio: null,
  recentCalls: null,
  phoneCalls: [],
  isDoNotDisturbOn: false,
  gateway: null,
  gatewayCalls: [],
};

export type CallSync = ReturnType<typeof syncCalls>;

/** Mirrors one phone's calls in memory, for as long as the phone shares them. */
export function syncCalls({ services, scheduler, logger }: DesktopContext, peer: Peer) {
  const store = createStore(() => INITIAL_STATE);
  let gateways: Gateway[] = [];
  let checkController = new AbortController();

  function updateGateway() {
    const { audio, gatewayCalls } = store.getState();
    const gateway = audio?.reason === null ? findGateway(gateways, audio.bluetoothName) : null;
    const now = scheduler.getWallTime();
    store.setState({
      gateway,
      gatewayCalls: convertGatewayCalls(gateway?.calls ?? [], gatewayCalls, now),
    });
  }

  function recheckAudio() {
    const { computer } = store.getState();
    if (!computer) return;
    checkController.abort();
    checkController = new AbortController();
    const { signal } = checkController;
    const check = peer.request(checkCallAudio, { computer }, { signal }).then(
      (audio) => {
        store.setState({ audio });
        updateGateway();
      },
      (error: unknown) => {
        if (!signal.aborted) throw error;
      },
    );
    runInBackground(logger, 'calls.checkAudio', check);
  }

  function handleHandsFreeState({ gateways: nextGateways, ...computer }: HandsFreeState) {
    gateways = nextGateways;
    updateGateway();
    if (JSON.stringify(computer) === JSON.stringify(store.getState().computer)) return;
    store.setState({ computer });
    recheckAudio();
  }

  peer.subscribe(callsChanged, ({ calls, sentAt, isDoNotDisturbOn }) => {
    const phoneCalls = convertSessions(calls, scheduler.getWallTime() - sentAt);
    store.setState({ phoneCalls, isDoNotDisturbOn });
  });
  peer.subscribe(recentCallsChanged, ({ calls }) => store.setState({ recentCalls: calls }));
  peer.subscribe(bluetoothChanged, recheckAudio);
  peer.store.subscribe(({ profile }, { profile: previousProfile }) => {
    if (profile !== previousProfile) recheckAudio();
  });
  peer.runWhileAvailable('calls', () => {
    const stopObserving = services.handsFree.observe(handleHandsFreeState);
    return () => {
      stopObserving();
      checkController.abort();
      store.setState(INITIAL_STATE);
    };
  });
  return store;
}
