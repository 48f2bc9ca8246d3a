import type { Link, Peer, PeerState, ReadonlyStore } from '@nearside/link';
import { LinkError } from '@nearside/protocol';
import { createStore } from 'zustand/vanilla';
import type { DesktopContext, Phone } from './context';

export interface PhoneSummary extends PeerState {
  pairingId: string;
}

/** Returns `DesktopContext.attach`. `createPhone` runs once for each pairing, before any feature. */
export function createPhoneAttacher(
  link: Link,
  createPhone: (peer: Peer) => Phone,
): DesktopContext['attach'] {
  const listeners: ((phone: Phone) => void)[] = [];
  link.onPeer((peer) => {
    const phone = createPhone(peer);
    for (const listener of listeners) listener(phone);
  });

  return <State>(create: (phone: Phone) => State) => {
    const entries = new Map<string, { state: State }>();
    listeners.push((phone) => {
      entries.set(phone.peer.pairingId, { state: create(phone) });
      phone.peer.onDispose(() => {
        entries.delete(phone.peer.pairingId);
      });
    });
    return {
      get(pairingId: string) {
        const entry = entries.get(pairingId);
        if (!entry) throw new LinkError('pairing_revoked', `no active pairing has id ${pairingId}`);
        return entry.state;
      },
      list: () => Array.from(entries.values(), ({ state }) => state),
    };
  };
}

/** Holds the state of every paired phone, oldest pairing first. */
export function createPhoneListStore(link: Link): ReadonlyStore<PhoneSummary[]> {
  const store = createStore<PhoneSummary[]>(() => []);
  const refresh = () => {
    const summaries = link.store
      .getState()
      .peers.map((peer) => ({ pairingId: peer.pairingId, ...peer.store.getState() }));
    store.setState(summaries, true);
  };
  link.store.subscribe(refresh);
  link.onPeer((peer) => {
    const unsubscribe = peer.store.subscribe(refresh);
    peer.onDispose(unsubscribe);
  });
  return store;
}
