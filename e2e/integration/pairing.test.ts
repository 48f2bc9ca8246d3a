import { allowPairing, createOffer, getPeer, waitForStep } from '@nearside/dev/devices/pairing';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@nearside/protocol';
import { expect, test } from 'vitest';
import { startPairedDevices, startUnpairedDevices } from '../support/devices';
import { echoRequest, serveEcho } from '../support/echo';

test('a manual code typed in lower case with a space pairs through discovery', async () => {
  const { phone, desktop } = await startUnpairedDevices();
  const { manualCode } = await createOffer(desktop.link);

  phone.runtime.link.pairing.startWithManualCode(
    `${manualCode.slice(0, 4)} ${manualCode.slice(4)}`.toLowerCase(),
  );
  const [phonePairingId, desktopPairingId] = await Promise.all([
    allowPairing(phone.runtime.link),
    allowPairing(desktop.link),
  ]);

  expect(phonePairingId).toBe(desktopPairingId);
});

test.each([10 * MINUTE_MS, -10 * MINUTE_MS, DAY_MS, -DAY_MS])(
  'a phone whose clock is wrong by %i ms pairs and answers requests',
  async (skewMs) => {
    const { getPhonePeer, getDesktopPeer } = await startPairedDevices({
      phone: { prepare: ({ scheduler }) => scheduler.setSkew(skewMs) },
    });
    serveEcho(getPhonePeer());

    expect(await getDesktopPeer().request(echoRequest, { text: 'hi' })).toEqual({ text: 'hi' });
  },
);

test('the computer learns of an offline unpair when the phone returns', async () => {
  const { phone, desktop, pairingId } = await startPairedDevices();
  phone.network.setConnection('none');
  await phone.runtime.link.unpair(pairingId);

  phone.network.setConnection('sameNetwork');

  await expect.poll(() => desktop.api.phones.list()).toEqual([]);
});

test('the phone learns of an unpair that the computer made while it was away', async () => {
  const { phone, desktop, pairingId, waitForRoute } = await startPairedDevices();
  phone.network.setConnection('none');
  await waitForRoute(null);
  await desktop.api.phones.unpair({ pairingId });

  phone.network.setConnection('sameNetwork');

  await expect.poll(() => phone.runtime.link.store.getState().peers.length).toBe(0);
});

test('two devices pair again after an offline unpair', async () => {
  const { phone, desktop, pairingId, pair } = await startPairedDevices();
  phone.network.setConnection('none');
  await phone.runtime.link.unpair(pairingId);
  phone.network.setConnection('sameNetwork');

  const newPairingId = await pair(phone, desktop);

  await expect
    .poll(() => desktop.api.phones.list())
    .toMatchObject([{ pairingId: newPairingId, route: 'lan' }]);
});

test('a reinstalled app with the same name gets a new pairing and inherits none', async () => {
  const { phone, desktop, pairingId, clock, addPhone, pair } = await startPairedDevices();
  await phone.stop();
  const reinstalledPhone = await addPhone({ name: phone.device.name });

  const newPairingId = await pair(reinstalledPhone, desktop);
  await clock.advance(61 * SECOND_MS);

  expect(getPeer(desktop.link, pairingId).store.getState().route).toBeNull();
  expect(getPeer(desktop.link, newPairingId).store.getState().route).toBe('lan');
});

test('a code from a newer protocol version asks for an update', async () => {
  const { phone, desktop } = await startUnpairedDevices();
  const { qrCode } = await createOffer(desktop.link);
  const { pairing } = phone.runtime.link;

  pairing.startWithQrCode(JSON.stringify({ ...JSON.parse(qrCode), v: 2 }));

  expect(await waitForStep(pairing.store, 'failed')).toMatchObject({ error: 'update_required' });
});
