import { getPeer } from '@nearside/dev/devices/pairing';
import { echoRequest } from '../support/echo';
import { expect, test } from '../support/playwright';

test.use({ desktopOptions: { name: 'Studio PC' } });

test('unpairing from Devices revokes the pairing and ends that computer’s access', async ({
  phonePage,
  phone,
  desktopPage,
  desktop,
  pair,
}) => {
  const pairingId = await pair();
  const desktopPeer = getPeer(desktop.link, pairingId);
  await expect(desktopPage.getByText('Connected via local network').first()).toBeVisible();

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
  await expect(desktopPage.getByText('Connected via local network')).toHaveCount(0);
  await expect.poll(() => desktop.link.store.getState().peers).toEqual([]);
  await expect(desktopPeer.request(echoRequest, { text: 'after unpairing' })).rejects.toMatchObject(
    { code: 'offline' },
  );
});
