import type { Network, NetworkState } from '@nearside/phone/src/platform/network';
import type { StateStorage } from './environment';
import { createPersistentStore } from './persistent-store';

/** `refused`: connections fail at once. `dropped`: packets vanish, and nothing reports it. */
export type LanAccess = 'open' | 'refused' | 'dropped';

const NETWORKS = {
  home: { type: 'wifi', isMetered: false },
  other: { type: 'wifi', isMetered: false },
  cellular: { type: 'cellular', isMetered: true },
  none: { type: 'none', isMetered: false },
} satisfies Record<string, NetworkState>;

/** The computer is on the `home` network. Android reports only a change of `network`. */
const CONNECTIONS = {
  sameNetwork: { network: 'home', lanAccess: 'open', hasInternet: true },
  noInternet: { network: 'home', lanAccess: 'open', hasInternet: false },
  clientIsolation: { network: 'home', lanAccess: 'dropped', hasInternet: true },
  packetLoss: { network: 'home', lanAccess: 'dropped', hasInternet: false },
  otherNetwork: { network: 'other', lanAccess: 'refused', hasInternet: true },
  mobileData: { network: 'cellular', lanAccess: 'refused', hasInternet: true },
  none: { network: 'none', lanAccess: 'refused', hasInternet: false },
} as const;
export type Connection = keyof typeof CONNECTIONS;

export type NetworkStandIn = ReturnType<typeof createNetworkStandIn>;

export function createNetworkStandIn(storage: StateStorage, initialConnection: Connection) {
  const store = createPersistentStore(storage, 'network', {
    connection: initialConnection,
    isMetered: false,
    droppedAddresses: [] as string[],
  });
  const getConnection = (state = store.getState()) => CONNECTIONS[state.connection];

  const network: Network = {
    getState() {
      const { type, isMetered } = NETWORKS[getConnection().network];
      return { type, isMetered: isMetered || store.getState().isMetered };
    },
    onChange: (listener) =>
      store.subscribe((state, previous) => {
        const hasMoved = getConnection(state).network !== getConnection(previous).network;
        // Android closes the old network's sockets before it tells the app.
        if (hasMoved || state.isMetered !== previous.isMetered) queueMicrotask(listener);
      }),
  };

  return {
    ...network,
    store,
    setConnection: (connection: Connection) => store.setState({ connection }),
    /** Marks the Wi-Fi network as metered, as a hotspot is. */
    setMetered: (isMetered: boolean) => store.setState({ isMetered }),
    /** Makes `address` never answer, like that of a virtual adapter. */
    dropAddress: (address: string) =>
      store.setState((state) => ({ droppedAddresses: [...state.droppedAddresses, address] })),
    hasInternet: (): boolean => getConnection().hasInternet,
    getLanAccess(address: string): LanAccess {
      const { lanAccess } = getConnection();
      const isDropped = lanAccess === 'open' && store.getState().droppedAddresses.includes(address);
      return isDropped ? 'dropped' : lanAccess;
    },
  };
}
