import type { LocalNetwork } from '@nearside/desktop/src/main/os/types';
import type { Endpoint } from '@nearside/protocol';
import { createStore } from 'zustand/vanilla';

/** Keeps the mDNS announcement in `store` and sends no multicast. */
export function createLocalNetworkStandIn(addresses: string[]) {
  const store = createStore(() => ({ endpoints: [] as Endpoint[] }));

  const network: LocalNetwork = {
    listAddresses: () => addresses,
    announce(port) {
      store.setState({ endpoints: addresses.map((address) => ({ address, port })) });
      return () => store.setState({ endpoints: [] });
    },
  };

  return { ...network, store };
}
