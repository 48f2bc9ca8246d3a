import type { ErrorCode } from '@nearside/protocol';

type Route = 'lan' | 'relay';
type Device = 'phone' | 'desktop';

export interface ConnectionFacts {
  /** The device that shows the advice. */
  device: Device;
  /** Null while offline. */
  route: Route | null;
  attempts: Record<Route, { wallTime: number; error: ErrorCode | null } | null>;
  isRelayAllowed: boolean;
  hasBackend: boolean;
  /** The network of `device`; `other` when its type is unknown. */
  networkType: 'wifi' | 'cellular' | 'ethernet' | 'other' | 'none';
  /** Whether Android may stop the phone app in the background. */
  isBatteryRestricted: boolean;
}

interface CauseText {
  title: string;
  /** One text, or one for each device. */
  fix: string | Record<Device, string>;
}

const CAUSES = {
  noNetwork: {
    title: 'No network',
    fix: {
      phone: 'Turn on Wi-Fi or mobile data on this phone.',
      desktop: 'Connect this computer to Wi-Fi or plug in a network cable.',
    },
  },
  mobileData: {
    title: 'This phone is on mobile data',
    fix: 'Join the same Wi-Fi as your computer for a direct connection.',
  },
  differentNetwork: {
    title: 'The devices may be on different networks',
    fix: 'Put both on the same Wi-Fi, and turn off any VPN that hides the local network.',
  },
  firewall: {
    title: 'A firewall may be blocking Nearside',
    fix: {
      phone: 'In your computer’s firewall, allow Nearside (Node.js) on private networks.',
      desktop: 'In this computer’s firewall, allow Nearside (Node.js) on private networks.',
    },
  },
  isolatedWifi: {
    title: 'This Wi-Fi may keep devices apart',
    fix: 'Guest, hotel and office Wi-Fi often does. Use another network, or turn off AP isolation in the router.',
  },
  peerAbsent: {
    title: 'Nearside may not be running on the other device',
    fix: {
      phone: 'Wake your computer, check that it is online and start Nearside on it.',
      desktop: 'Check that your phone is on and online, then open Nearside on it.',
    },
  },
  noHandshake: {
    title: 'The other device did not finish connecting',
    fix: 'Restart Nearside on both devices. If it was reinstalled on either one, pair them again.',
  },
  updateRequired: {
    title: 'The two versions of Nearside do not match',
    fix: 'Update Nearside on your phone and on your computer.',
  },
  noBackend: {
    title: 'This copy of Nearside has no relay',
    fix: 'It was built without a Firebase project, so both devices need to be on the same network.',
  },
  relayOff: {
    title: 'The relay is turned off',
    fix: {
      phone: 'Allow the relay in Settings to stay connected on any network.',
      desktop:
        'Allow the relay in Nearside’s settings on your phone to stay connected on any network.',
    },
  },
  noInternet: {
    title: 'The relay cannot be reached',
    fix: 'Check that web pages load. Public Wi-Fi may need you to sign in first.',
  },
  rateLimited: {
    title: 'The relay is busy',
    fix: 'Nearside tries again by itself in about a minute.',
  },
  pairingRejected: {
    title: 'The relay does not accept this pairing',
    fix: 'Unpair the two devices, then pair them again.',
  },
  batteryRestriction: {
    title: 'Battery saving may be stopping Nearside',
    fix: {
      phone: 'Let Nearside run in the background, so that it stays connected with the screen off.',
      desktop:
        'In Nearside on your phone, go to Settings, then Permissions, and let it run in the background.',
    },
  },
} satisfies Record<string, CauseText>;

export type CauseId = keyof typeof CAUSES;

export interface Cause {
  id: CauseId;
  title: string;
  fix: string;
}

export type RouteStatus = 'connected' | 'standby' | 'off' | 'waiting' | 'failed';

export interface RouteAdvice {
  route: Route;
  name: string;
  status: RouteStatus;
  statusText: string;
  lastAttemptAt: number | null;
  /** The most likely first. */
  causes: Cause[];
}

export interface ConnectionAdvice {
  routes: RouteAdvice[];
  /** Causes that affect both routes. Show them first. */
  generalCauses: Cause[];
}

const ROUTE_NAMES: Record<Route, string> = { lan: 'Local network', relay: 'Relay' };

const STATUS_TEXTS: Record<RouteStatus, string> = {
  connected: 'Connected',
  standby: 'Not needed',
  off: 'Off',
  waiting: 'Waiting',
  failed: 'Not connected',
};

const RELAY_CAUSES: Partial<Record<ErrorCode, CauseId>> = {
  offline: 'peerAbsent',
  timeout: 'noHandshake',
  update_required: 'updateRequired',
  rate_limited: 'rateLimited',
  pairing_rejected: 'pairingRejected',
  pairing_revoked: 'pairingRejected',
};

type Diagnosis = [status: RouteStatus, ...causeIds: CauseId[]];

function diagnoseLan({ route, attempts, networkType }: ConnectionFacts): Diagnosis {
  if (route === 'lan') return ['connected'];
  if (networkType === 'none') return ['failed'];
  if (networkType === 'cellular') return ['failed', 'mobileData'];
  if (attempts.lan?.error === 'update_required') return ['failed', 'updateRequired'];
  if (attempts.lan?.error === 'timeout') return ['failed', 'noHandshake'];

  const status = attempts.lan ? 'failed' : 'waiting';
  // A relay session proves that the peer runs, and an empty room already reports its absence.
  const isPeerStateKnown = route === 'relay' || attempts.relay?.error === 'offline';
  const networkCauses: CauseId[] = ['differentNetwork', 'firewall', 'isolatedWifi'];
  return isPeerStateKnown ? [status, ...networkCauses] : [status, 'peerAbsent', ...networkCauses];
}

function diagnoseRelay({
  route,
  attempts,
  networkType,
  hasBackend,
  isRelayAllowed,
}: ConnectionFacts): Diagnosis {
  if (route === 'relay') return ['connected'];
  if (!hasBackend) return route === 'lan' ? ['off'] : ['off', 'noBackend'];
  if (!isRelayAllowed) return route === 'lan' ? ['off'] : ['off', 'relayOff'];
  if (route === 'lan') return ['standby'];
  if (networkType === 'none') return ['failed'];
  const error = attempts.relay?.error;
  return error ? ['failed', RELAY_CAUSES[error] ?? 'noInternet'] : ['waiting'];
}

/** Explains the state of each route, with the likely causes of a failure and their fixes. */
export function getConnectionAdvice(facts: ConnectionFacts): ConnectionAdvice {
  function describeCause(id: CauseId): Cause {
    const { title, fix } = CAUSES[id];
    return { id, title, fix: typeof fix === 'string' ? fix : fix[facts.device] };
  }

  function describeRoute(route: Route, [status, ...causeIds]: Diagnosis): RouteAdvice {
    return {
      route,
      name: ROUTE_NAMES[route],
      status,
      statusText: STATUS_TEXTS[status],
      lastAttemptAt: facts.attempts[route]?.wallTime ?? null,
      causes: causeIds.map(describeCause),
    };
  }

  const generalCauses: Cause[] = [];
  if (facts.route === null && facts.networkType === 'none')
    generalCauses.push(describeCause('noNetwork'));
  if (facts.isBatteryRestricted) generalCauses.push(describeCause('batteryRestriction'));

  return {
    routes: [
      describeRoute('lan', diagnoseLan(facts)),
      describeRoute('relay', diagnoseRelay(facts)),
    ],
    generalCauses,
  };
}
