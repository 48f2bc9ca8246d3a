import { getPeer } from '@nearside/dev/devices/pairing';
import { MINUTE_MS, SECOND_MS } from '@nearside/protocol';
import { expect, test } from 'vitest';
import { startPairedDevices, startUnpairedDevices } from '../support/devices';
import { echoRequest, serveEcho } from '../support/echo';

/** The network stand-in drops its packets, so no socket is ever opened to it. */
const SILENT_ADDRESS = '127.0.0.2';

test('an idle link stays connected', async () => {
  const { clock, getPhonePeer, getRoutes } = await startPairedDevices();
  const routes = new Set();
  getPhonePeer().store.subscribe(({ route }) => routes.add(route));

  await clock.advance(3 * MINUTE_MS);

  expect(routes).not.toContain(null);
  expect(getRoutes()).toEqual(['lan', 'lan']);
});

test('text in any script crosses the link unchanged', async () => {
  const { getPhonePeer, getDesktopPeer } = await startPairedDevices();
  serveEcho(getPhonePeer());
  const text = '说 привет ąęł ı 한글 🙂';

  expect(await getDesktopPeer().request(echoRequest, { text })).toEqual({ text });
});

test('a request of an unknown type is answered with unsupported', async () => {
  const { getDesktopPeer } = await startPairedDevices();

  await expect(getDesktopPeer().request(echoRequest, { text: '' })).rejects.toMatchObject({
    code: 'unsupported',
  });
});

test('an address that never answers does not delay pairing or reconnecting', async () => {
  const { phone, desktop, pair } = await startUnpairedDevices({
    desktop: { addresses: [SILENT_ADDRESS, '127.0.0.1'] },
    phone: { prepare: ({ network }) => network.dropAddress(SILENT_ADDRESS) },
  });
  const pairingId = await pair(phone, desktop);

  await phone.restart();

  await expect
    .poll(() => getPeer(phone.runtime.link, pairingId).store.getState().route, {
      timeout: 3 * SECOND_MS,
    })
    .toBe('lan');
});

test('the link stays connected when the phone locks and mDNS goes silent', async () => {
  const { phone, clock, getRoutes } = await startPairedDevices();

  phone.lifecycle.setScreenOn(false);
  phone.discovery.setAnnouncements([]);
  await clock.advance(2 * MINUTE_MS);

  expect(getRoutes()).toEqual(['lan', 'lan']);
});

test('the phone reconnects to the last address without mDNS', async () => {
  const { phone, waitForRoute, getRoutes } = await startPairedDevices();
  phone.discovery.setAnnouncements([]);
  phone.network.setConnection('none');
  await waitForRoute(null);

  phone.network.setConnection('sameNetwork');

  await expect.poll(getRoutes).toEqual(['lan', 'lan']);
});

test('both devices keep their state through 30 s of silence', async () => {
  const { phone, clock, getRoutes } = await startPairedDevices();

  phone.network.setConnection('packetLoss');
  await clock.advance(30 * SECOND_MS);

  expect(getRoutes()).toEqual(['lan', 'lan']);
});

test('both devices are offline after 60 s of silence', async () => {
  const { phone, clock, getRoutes } = await startPairedDevices();

  phone.network.setConnection('packetLoss');
  await clock.advance(61 * SECOND_MS);

  expect(getRoutes()).toEqual([null, null]);
});

test('a network change skips the backoff of a long outage', async () => {
  const { phone, clock, getRoutes } = await startPairedDevices();
  phone.network.setConnection('none');
  await clock.advance(3 * MINUTE_MS);

  phone.network.setConnection('sameNetwork');

  await expect.poll(getRoutes, { timeout: 3 * SECOND_MS }).toEqual(['lan', 'lan']);
});

test('client isolation without a relay is reported as an unreachable LAN', async () => {
  const { phone, clock, getPhonePeer } = await startPairedDevices();

  phone.network.setConnection('clientIsolation');
  await clock.advance(90 * SECOND_MS);

  expect(getPhonePeer().store.getState()).toMatchObject({
    route: null,
    attempts: { lan: { error: 'unreachable' } },
  });
});

test('a restarted companion is still paired and reconnects', async () => {
  const { desktop, clock, getRoutes } = await startPairedDevices();

  await desktop.restart();
  await clock.advance(5 * SECOND_MS);

  await expect.poll(getRoutes).toEqual(['lan', 'lan']);
});

test('a restarted phone is still paired and reconnects', async () => {
  const { phone, getRoutes } = await startPairedDevices();

  await phone.restart();

  await expect.poll(getRoutes).toEqual(['lan', 'lan']);
});

test('one phone stays connected to two computers', async () => {
  const { phone, addDesktop, pair } = await startPairedDevices();

  await pair(phone, await addDesktop({ name: 'Office PC' }));

  expect(
    phone.runtime.link.store.getState().peers.map((peer) => peer.store.getState()),
  ).toMatchObject([
    { name: 'Studio Laptop', route: 'lan' },
    { name: 'Office PC', route: 'lan' },
  ]);
});
