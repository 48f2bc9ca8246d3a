import { getConnectionAdvice, type ConnectionAdvice } from '@nearside/design';
import type { Peer } from '@nearside/link';
import { useStore } from 'zustand';
import { useNetworkType } from './use-network-type';
import { useServices } from './use-runtime';
import { useIsBatteryRestricted, useSetting } from './use-settings';

export function useConnectionAdvice(peer: Peer): ConnectionAdvice {
  const { backend } = useServices();
  const { route, attempts } = useStore(peer.store);
  const [isRelayAllowed] = useSetting('isRelayAllowed');
  const networkType = useNetworkType();
  const isBatteryRestricted = useIsBatteryRestricted();
  return getConnectionAdvice({
    device: 'phone',
    route,
    attempts,
    isRelayAllowed,
    hasBackend: backend !== null,
    networkType,
    isBatteryRestricted,
  });
}
