import { MB } from '@nearside/protocol';
import { addPreviewPhoto, getViewer } from '../support/photo-steps';
import { expect, test } from '../support/playwright';

test.use({ hasBackend: true });

test('with local only, a 150 MB item fails off the local network with "local network required"', async ({
  phonePage,
  desktopPage,
  phone,
  desktop,
  pair,
  openDesktop,
}) => {
  await addPreviewPhoto(phone, { name: 'panorama.jpg', bytes: 150 * MB });
  const pairingId = await pair();
  const listPhones = () => desktop.api.phones.list();
  await phonePage.getByRole('tab', { name: 'Settings' }).click();
  await phonePage.getByRole('radio', { name: /^Local/ }).click();
  await expect.poll(listPhones).toMatchObject([{ profile: { isRelayAllowed: false } }]);
  await openDesktop('/photos');
  await desktopPage.getByRole('gridcell', { name: 'panorama.jpg' }).click();

  await phone.evaluate(({ phone }) => phone.network.setConnection('otherNetwork'));
  await expect.poll(listPhones).toMatchObject([{ route: null }]);
  await getViewer(desktopPage).getByRole('button', { name: 'Save' }).click();

  await expect(desktopPage.getByRole('region', { name: 'Status updates' })).toContainText(
    'Local network required',
  );
  expect(await desktop.api.files.list({ pairingId })).toMatchObject([
    {
      name: 'panorama.jpg',
      bytes: 150 * MB,
      status: 'failed',
      error: 'local_network_required',
      transferredBytes: 0,
    },
  ]);
});
