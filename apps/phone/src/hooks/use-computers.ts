import type { ConnectionStatus } from '@nearside/design';
import type { Peer } from '@nearside/link';
import type { ErrorCode, FeatureId } from '@nearside/protocol';
import { useStore } from 'zustand';
import { useSelectedPairingId } from '../stores/selection';
import { useRuntime } from './use-runtime';

/** The paired computers, oldest first. */
export function usePeers(): Peer[] {
  return useStore(useRuntime().link.store, (state) => state.peers);
}

/** The computer that Home shows; undefined when none is paired. */
export function useSelectedPeer(): Peer | undefined {
  const peers = usePeers();
  const selectedPairingId = useSelectedPairingId();
  return peers.find((peer) => peer.pairingId === selectedPairingId) ?? peers[0];
}

export function useComputerName(peer: Peer): string {
  return useStore(peer.store, (state) => state.name);
}

export function useIsPaused(): boolean {
  return useStore(useRuntime().pause.store, (state) => state.isPaused);
}

export function useConnectionStatus(peer: Peer): ConnectionStatus {
  const route = useStore(peer.store, (state) => state.route);
  return useIsPaused() ? 'paused' : (route ?? 'offline');
}

/** Returns why `feature` cannot be used with `peer` now, or null when it can. */
export function useRefusal(peer: Peer, feature: FeatureId): ErrorCode | null {
  return useStore(peer.store, () => peer.getRefusal({ feature }));
}
