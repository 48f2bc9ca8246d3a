import { MINUTE_MS } from '@nearside/protocol';
import { expect, test, vi } from 'vitest';
import { advanceTime, startPairedLinks } from './support/link-pair';

async function startOnRelay() {
  const links = await startPairedLinks();
  links.lan.isCut = true;
  await advanceTime(65_000);
  return links;
}

const listRoutes = ({ phone, desktop }) => [phone.state.route, desktop.state.route];

test('the link goes offline after 60 seconds of silence, not before', async () => {
  const links = await startPairedLinks({ hasBackend: false });
  links.lan.isCut = true;
  await advanceTime(58_000);
  expect(listRoutes(links)).toEqual(['lan', 'lan']);
  await advanceTime(2000);
  expect(listRoutes(links)).toEqual([null, null]);
});

test('reconnection backs off 2, 4, 8… up to 60 seconds', async () => {
  const { lan } = await startPairedLinks({ hasBackend: false });
  lan.isCut = true;
  lan.dialTimes.length = 0;
  await advanceTime(5 * MINUTE_MS);
  const times = [...new Set(lan.dialTimes)];
  const delays = times.slice(1).map((time, index) => Math.round((time - times[index]) / 1000));
  // An unanswered attempt lasts 4 seconds, which covers the first backoff.
  expect(delays).toEqual([4, 4, 8, 16, 32, 60, 60]);
});

test('a network change reconnects without waiting for the backoff', async () => {
  const links = await startPairedLinks({ hasBackend: false });
  links.lan.isCut = true;
  await advanceTime(5 * MINUTE_MS);
  links.lan.isCut = false;
  await links.phone.link.reconnect();
  expect(links.phone.state.route).toBe('lan');
});

test('a network change leaves a working session in place', async () => {
  const { phone, lan } = await startPairedLinks();
  lan.dialTimes.length = 0;
  await phone.link.reconnect();
  await advanceTime(5000);
  expect(lan.dialTimes).toEqual([]);
});

test('the phone finds a desktop whose address changed', async () => {
  const links = await startPairedLinks({ hasBackend: false });
  links.lan.endpoint = { address: '192.0.2.50', port: 4000 };
  await links.desktop.restart();
  await advanceTime();
  expect(listRoutes(links)).toEqual(['lan', 'lan']);
});

test('the link moves to the relay when the LAN fails', async () => {
  expect(listRoutes(await startOnRelay())).toEqual(['relay', 'relay']);
});

test('the link returns to the LAN without going offline', async () => {
  const links = await startOnRelay();
  const routes = new Set();
  [links.phone, links.desktop].forEach(({ peer }) =>
    peer.store.subscribe(({ route }) => routes.add(route)),
  );
  links.lan.isCut = false;
  await advanceTime(MINUTE_MS);
  expect(listRoutes(links)).toEqual(['lan', 'lan']);
  expect(routes).not.toContain(null);
});

test.each(['phone', 'desktop'])('the relay session returns after the %s restarts', async (role) => {
  const links = await startOnRelay();
  await links[role].restart();
  await advanceTime(3000);
  expect(listRoutes(links)).toEqual(['relay', 'relay']);
});

test('the relay session returns after a backend outage', async () => {
  const links = await startOnRelay();
  links.backend.isDown = true;
  await advanceTime(3 * MINUTE_MS);
  links.backend.isDown = false;
  await advanceTime(MINUTE_MS + 1000);
  expect(listRoutes(links)).toEqual(['relay', 'relay']);
});

test('nothing is written to the relay while the LAN is up', async () => {
  const { backend } = await startPairedLinks();
  await advanceTime(120 * MINUTE_MS);
  expect(backend.writeCount).toBe(0);
});

test('with local only, neither device writes to the relay', async () => {
  const { lan, backend, setPolicy } = await startPairedLinks();
  await setPolicy({ isRelayAllowed: false });
  lan.isCut = true;
  await advanceTime(10 * MINUTE_MS);
  expect(backend.writeCount).toBe(0);
});

test('allowing the relay while away connects', async () => {
  const links = await startPairedLinks();
  await links.setPolicy({ isRelayAllowed: false });
  links.lan.isCut = true;
  await advanceTime(2 * MINUTE_MS);
  await links.setPolicy({ isRelayAllowed: true });
  expect(listRoutes(links)).toEqual(['relay', 'relay']);
});

test('an absent desktop gets one hello and no heartbeats', async () => {
  const { desktop, lan, backend } = await startPairedLinks();
  lan.isCut = true;
  await desktop.link.stop();
  await advanceTime(30 * MINUTE_MS);
  expect(backend.writeCount).toBe(1);
});

test('acknowledged relay events are deleted', async () => {
  const { backend } = await startOnRelay();
  await advanceTime(10 * MINUTE_MS);
  expect(backend.listEvents().length).toBeLessThanOrEqual(4);
});

test('a desktop of another protocol version asks for an update', async () => {
  const { phone, desktop, lan } = await startPairedLinks({ hasBackend: false });
  lan.intercept = (text) => [JSON.stringify({ ...JSON.parse(text), v: 2 })];
  await desktop.restart();
  lan.getOpenSocket('phone')?.close();
  await advanceTime(10_000);
  expect(phone.state.attempts.lan.error).toBe('update_required');
});

test.each([
  ['LAN', startPairedLinks],
  ['relay', startOnRelay],
])('stopping on the %s leaves no timer or socket', async (_route, start) => {
  const { lan, stop } = await start();
  await stop();
  expect(vi.getTimerCount()).toBe(0);
  expect(lan.sockets.filter((socket) => !socket.isClosed)).toEqual([]);
});
