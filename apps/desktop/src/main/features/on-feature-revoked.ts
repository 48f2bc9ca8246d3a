import type { Peer, PeerState } from '@nearside/link';
import { getFeatureRefusal, type FeatureId } from '@nearside/protocol';

/** True when the phone's toggle, permissions or model rule out `feature`, connected or not. */
export function isFeatureRevoked({ profile }: PeerState, feature: FeatureId): boolean {
  return profile !== null && getFeatureRefusal(profile, feature) !== null;
}

/**
 * Runs `listener` each time the phone stops sharing `feature`, and when `peer` is disposed.
 * `listener` must not reject.
 */
export function onFeatureRevoked(
  peer: Peer,
  feature: FeatureId,
  listener: () => void | Promise<void>,
): void {
  peer.store.subscribe((state, previous) => {
    if (isFeatureRevoked(state, feature) && !isFeatureRevoked(previous, feature)) void listener();
  });
  peer.onDispose(listener);
}
