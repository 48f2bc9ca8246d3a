import type { Discovery } from '@nearside/link';
import type { Endpoint } from '@nearside/protocol';
import { createStore } from 'zustand/vanilla';
import type { NetworkStandIn } from './network';

/** mDNS without multicast: it reports the announced endpoints that the phone can reach. */
export function createDiscoveryStandIn(network: NetworkStandIn) {
  const store = createStore(() => ({ endpoints: [] as Endpoint[] }));

  const discovery: Discovery = {
    browse(onEndpoint) {
      let isBrowsing = true;
      function report() {
        for (const endpoint of store.getState().endpoints) {
          if (isBrowsing && network.getLanAccess(endpoint.address) === 'open') onEndpoint(endpoint);
        }
      }
      const subscriptions = [store.subscribe(report), network.store.subscribe(report)];
      queueMicrotask(report);
      return () => {
        isBrowsing = false;
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    },
  };

  return {
    ...discovery,
    store,
    setAnnouncements: (endpoints: Endpoint[]) => store.setState({ endpoints }),
  };
}
