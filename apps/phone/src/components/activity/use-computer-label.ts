import { useCallback, useSyncExternalStore } from 'react';
import { usePeers } from '../../hooks/use-computers';

/** The name of the computer with `pairingId` when several are paired, else "computer". */
export function useComputerLabel(pairingId: string): string {
  const peers = usePeers();
  const peer = peers.length > 1 ? peers.find((other) => other.pairingId === pairingId) : undefined;
  const subscribe = useCallback(
    (listener: () => void) => peer?.store.subscribe(listener) ?? (() => {}),
    [peer],
  );
  return useSyncExternalStore(subscribe, () => peer?.store.getState().name ?? 'computer');
}
