import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState as ExpoNetworkState,
} from 'expo-network';
import { createStore } from 'zustand/vanilla';
import { NearsideNetwork } from '../../../modules/nearside-network';
import type { Network, NetworkState } from '../network';

const NETWORK_TYPES: Partial<Record<NetworkStateType, NetworkState['type']>> = {
  [NetworkStateType.WIFI]: 'wifi',
  [NetworkStateType.CELLULAR]: 'cellular',
  [NetworkStateType.ETHERNET]: 'ethernet',
  [NetworkStateType.NONE]: 'none',
};

function getNetworkType({ type }: ExpoNetworkState): NetworkState['type'] {
  return (type && NETWORK_TYPES[type]) ?? 'other';
}

/** expo-network has no metered flag and reports no change of address; the native module adds both. */
export function createNetwork(): Network {
  // The first read is asynchronous. Until it resolves, the phone counts as online.
  const store = createStore<Pick<NetworkState, 'type'>>(() => ({ type: 'other' }));

  /** Notifies the listeners even when the type is unchanged. */
  async function refreshType() {
    store.setState({ type: getNetworkType(await getNetworkStateAsync()) });
  }

  // expo-network also emits for each change of signal strength.
  addNetworkStateListener((state) => {
    const type = getNetworkType(state);
    if (type !== store.getState().type) store.setState({ type });
  });
  NearsideNetwork.addListener('onChange', () => void refreshType());
  void refreshType();

  return {
    getState: () => ({ type: store.getState().type, isMetered: NearsideNetwork.isMetered() }),
    onChange: (listener) => store.subscribe(() => listener()),
  };
}
