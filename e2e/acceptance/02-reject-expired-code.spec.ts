import { MINUTE_MS, SECOND_MS } from '@nearside/protocol';
import { readQrCode, scanQrCode } from '../support/pairing-steps';
import { expect, test } from '../support/playwright';

test('a code older than 5 minutes shows "Code expired" and makes no pairing', async ({
  phonePage,
  desktopPage,
  phone,
  desktop,
  testbed,
}) => {
  await expect(desktopPage.getByRole('img', { name: /QR code/ })).toBeVisible();
  const qrCode = await readQrCode(desktop);
  const ageMs = 5 * MINUTE_MS + SECOND_MS;
  testbed.clock.jump(ageMs);
  await phone.evaluate(({ clock }, durationMs) => clock.jump(durationMs), ageMs);

  await scanQrCode(phonePage, qrCode);

  await expect(phonePage.getByText('Code expired — refresh it on your computer')).toBeVisible();
  expect(
    await phone.evaluate(({ phone }) => phone.database.getAll('SELECT id FROM pairings')),
  ).toEqual([]);
  expect(await desktop.api.phones.list()).toEqual([]);
});
