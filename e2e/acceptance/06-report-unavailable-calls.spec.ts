import { getVisibleText } from '../support/pairing-steps';
import { expect, test } from '../support/playwright';

test('with Bluetooth off the computer gets call.unavailable and no call is placed', async ({
  phonePage,
  desktopPage,
  phone,
  pair,
  openDesktop,
}) => {
  await phone.evaluate(({ phone }) => phone.bluetooth.setStatus('off'));
  await pair();
  await openDesktop('/calls');
  await expect(desktopPage.getByText('Bluetooth is off on the phone')).toBeVisible();

  await desktopPage.getByRole('combobox', { name: 'Name or number' }).fill('202-555-0143');
  await desktopPage.getByRole('button', { name: 'Call', exact: true }).click();

  const dialog = desktopPage.getByRole('dialog', { name: 'Call not placed' });
  await expect(dialog.getByRole('list', { name: 'Set-up steps' })).toContainText(
    'Turn on Bluetooth',
  );
  await expect(dialog.getByRole('button', { name: 'Call using the phone’s audio' })).toBeVisible();
  await phonePage.getByRole('tab', { name: 'Activity' }).click();
  await expect(
    getVisibleText(phonePage, 'Call audio cannot reach the computer over Bluetooth'),
  ).toBeVisible();
  expect(await phone.evaluate(({ phone }) => phone.telephony.listPlacedNumbers())).toEqual([]);
});
