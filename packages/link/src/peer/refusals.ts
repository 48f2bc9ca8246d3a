import {
  getFeatureRefusal,
  hasPermissions,
  type ErrorCode,
  type MessageRules,
} from '@nearside/protocol';
import type { PeerState } from './types';

type Rules = Omit<MessageRules, 'type'>;

function getLinkRefusal({ route, isPaused }: PeerState): ErrorCode | null {
  if (isPaused) return 'paused';
  return route === null ? 'offline' : null;
}

function getProfileRefusal(
  { profile }: PeerState,
  { feature, permissions }: Rules,
): ErrorCode | null {
  if (!profile) return null;
  if (feature) return getFeatureRefusal(profile, feature, permissions);
  return hasPermissions(profile, permissions ?? []) ? null : 'permission_needed';
}

export function getRouteRefusal({ route }: PeerState, rules: Rules): ErrorCode | null {
  return rules.isLanOnly && route !== 'lan' ? 'local_network_required' : null;
}

/** Every check. The phone applies it to all messages, in both directions. */
export function getRefusal(state: PeerState, rules: Rules): ErrorCode | null {
  return getLinkRefusal(state) ?? getProfileRefusal(state, rules) ?? getRouteRefusal(state, rules);
}

/** The desktop's copy of the profile can be out of date, so it leaves that check to the phone. */
export function getDesktopSendRefusal(state: PeerState, rules: Rules): ErrorCode | null {
  return getLinkRefusal(state) ?? getRouteRefusal(state, rules);
}
