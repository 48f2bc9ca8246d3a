import { expect, it } from 'vitest';
import { getConnectionAdvice } from './connection-advice';

function getAdvice({ lanError, relayError, ...facts } = {}) {
  const createAttempt = (error) => (error ? { wallTime: 1000, error } : null);
  const { routes, generalCauses } = getConnectionAdvice({
    device: 'phone',
    route: null,
    attempts: { lan: createAttempt(lanError), relay: createAttempt(relayError) },
    isRelayAllowed: true,
    hasBackend: true,
    networkType: 'wifi',
    isBatteryRestricted: false,
    ...facts,
  });
  const [lan, relay] = routes;
  return { lan, relay, generalCauses };
}

const listIds = (causes) => causes.map((cause) => cause.id);

it('names no cause while the local network is connected', () => {
  expect(getAdvice({ route: 'lan', relayError: 'offline' })).toMatchObject({
    lan: { status: 'connected', causes: [] },
    relay: { status: 'standby', causes: [] },
    generalCauses: [],
  });
});

it('blames the network path when only the relay connects', () => {
  const { lan } = getAdvice({ route: 'relay', lanError: 'unreachable' });
  expect(listIds(lan.causes)).toEqual(['differentNetwork', 'firewall', 'isolatedWifi']);
});

it('explains isolated Wi-Fi and the relay setting under local only', () => {
  const { lan, relay } = getAdvice({ lanError: 'unreachable', isRelayAllowed: false });
  expect(listIds([...lan.causes, ...relay.causes])).toEqual(
    expect.arrayContaining(['isolatedWifi', 'relayOff']),
  );
});

it('does not blame the firewall on mobile data', () => {
  const { lan } = getAdvice({ lanError: 'unreachable', networkType: 'cellular' });
  expect(listIds(lan.causes)).toEqual(['mobileData']);
});

it('names only the missing network when there is none', () => {
  const { lan, relay, generalCauses } = getAdvice({
    lanError: 'unreachable',
    relayError: 'backend_unreachable',
    networkType: 'none',
  });
  expect(listIds([...generalCauses, ...lan.causes, ...relay.causes])).toEqual(['noNetwork']);
});

it('names an absent peer once', () => {
  const { lan, relay } = getAdvice({ lanError: 'unreachable', relayError: 'offline' });
  expect(
    listIds([...lan.causes, ...relay.causes]).filter((id) => id === 'peerAbsent'),
  ).toHaveLength(1);
});

it.each([
  ['timeout', 'noHandshake'],
  ['update_required', 'updateRequired'],
])('maps the LAN error %s to %s', (lanError, expected) => {
  expect(listIds(getAdvice({ lanError }).lan.causes)).toEqual([expected]);
});

it.each([
  ['backend_unreachable', 'noInternet'],
  ['rate_limited', 'rateLimited'],
  ['pairing_rejected', 'pairingRejected'],
  ['offline', 'peerAbsent'],
])('maps the relay error %s to %s', (relayError, expected) => {
  expect(listIds(getAdvice({ relayError }).relay.causes)).toEqual([expected]);
});

it('does not suggest allowing a relay that the build lacks', () => {
  const { relay } = getAdvice({ hasBackend: false, isRelayAllowed: false });
  expect(listIds(relay.causes)).toEqual(['noBackend']);
});

it('shows a desktop that no phone has reached as waiting', () => {
  expect(getAdvice({ device: 'desktop' }).lan).toMatchObject({
    status: 'waiting',
    lastAttemptAt: null,
  });
});

it('sends a desktop user to the phone to lift a battery restriction', () => {
  const { generalCauses } = getAdvice({ device: 'desktop', isBatteryRestricted: true });
  expect(generalCauses).toMatchObject([
    { id: 'batteryRestriction', fix: expect.stringContaining('on your phone') },
  ]);
});
