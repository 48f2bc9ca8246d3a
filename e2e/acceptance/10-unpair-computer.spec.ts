import { getPeer } from '@nearside/dev/devices/pairing';
import { echoRequest } from '../support/echo';
import { expect, test } from '../support/playwright';

test.use({ desktopOptions: { name: 'Studio PC' } });

test('unpairing from Devices revokes the pairing and drops that computer’s later events', async ({
  phonePage,
  phone,
  desktopPage,
  desktop,
  pair,
}) => {
  const pairingId = await pair();
  const desktopPeer = getPeer(desktop.link, pairingId);
  // The phone has no handler for this request, so `unsupported` proves that it read the event.
  const getEchoError = () =>
    desktopPeer.request(echoRequest, { text: '' }).catch(({ code }) => code);
  expect(await getEchoError()).toBe('unsupported');
  await expect(desktopPage.getByText('Connected via local network').first()).toBeVisible();
  // Holds the revocation back, so that the computer still sends in its open session.
  await phone.evaluate(({ phone }) => phone.network.setConnection('packetLoss'));

  await phonePage.getByRole('tab', { name: 'Devices' }).click();
  await phonePage.getByRole('button', { name: 'Options for Studio PC' }).click();
  await phonePage.getByRole('button', { name: 'Unpair' }).click();
  await phonePage
    .getByRole('dialog', { name: 'Unpair Studio PC?' })
    .getByRole('button', { name: 'Unpair' })
    .click();

  await expect(phonePage.getByRole('button', { name: 'Pair with computer' })).toBeVisible();
  const pairings = await phone.evaluate(({ phone }) =>
    phone.database.getAll('SELECT id, state FROM pairings'),
  );
  expect(pairings).toEqual([{ id: pairingId, state: 'revoked' }]);

  expect(desktopPeer.store.getState().route).toBe('lan');
  const laterEchoError = getEchoError();
  await phone.evaluate(({ phone }) => phone.network.setConnection('sameNetwork'));

  expect(await laterEchoError).toBe('outcome_unknown');
  await expect(desktopPage.getByText('Connected via local network')).toHaveCount(0);
  await expect.poll(() => desktop.link.store.getState().peers).toEqual([]);
});
