import { allowOnPhone, getVisibleText, readQrCode, scanQrCode } from '../support/pairing-steps';
import { expect, test } from '../support/playwright';

test.use({ hasBackend: true });

test('scanning a fresh code and allowing it makes an active, connected pairing', async ({
  phonePage,
  desktopPage,
  phone,
  desktop,
}) => {
  await expect(desktopPage.getByRole('img', { name: /QR code/ })).toBeVisible();

  await scanQrCode(phonePage, await readQrCode(desktop));
  const matchNumber = await getVisibleText(phonePage, /^\d{3}\s\d{3}$/).innerText();
  await expect(desktopPage.getByRole('group', { name: 'Match number' })).toHaveText(matchNumber);
  await expect(phonePage.getByRole('button', { name: 'Allow' })).toBeDisabled();
  await allowOnPhone(phonePage);
  await desktopPage.getByRole('button', { name: 'Allow' }).click();
  await phonePage.getByRole('button', { name: 'Continue' }).click();

  await expect(getVisibleText(phonePage, 'Connected via local network')).toBeVisible();
  await expect(getVisibleText(desktopPage, /^Connected/).first()).toBeVisible();
  expect(
    await phone.evaluate(({ phone }) => phone.database.getAll('SELECT state FROM pairings')),
  ).toEqual([{ state: 'active' }]);
});
