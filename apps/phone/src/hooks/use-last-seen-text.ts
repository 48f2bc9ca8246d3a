import { formatRelativeTime } from '@nearside/design';
import type { Peer } from '@nearside/link';
import { useStore } from 'zustand';
import { useNow } from './use-now';

export function useLastSeenText(peer: Peer): string {
  const now = useNow();
  const lastSeenAt = useStore(peer.store, (state) => (state.route ? now : state.lastSeenAt));
  return lastSeenAt === null ? 'Not seen yet' : `Last seen ${formatRelativeTime(lastSeenAt, now)}`;
}
