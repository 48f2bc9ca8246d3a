import { useSyncExternalStore } from 'react';
import type { NetworkState } from '../platform/network';
import { useServices } from './use-runtime';

export function useNetworkType(): NetworkState['type'] {
  const { network } = useServices();
  return useSyncExternalStore(network.onChange, () => network.getState().type);
}
