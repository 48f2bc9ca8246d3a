import { expectNoAxeViolations } from '../support/axe';
import { expect, test } from '../support/playwright';

test('the phone card follows the phone’s status until it goes offline', async ({
  desktopPage,
  nodePhone,
  pairNodePhone,
}) => {
  await pairNodePhone();
  const card = desktopPage.getByRole('region', { name: 'Phone status' });
  await expect(card).toContainText('Battery 82%');
  await expect(card).toContainText('Wi-Fi');

  nodePhone.statusMonitor.setBattery({ percent: 9 });
  nodePhone.doNotDisturb.setOn(true);
  await expect(card).toContainText('Battery low 9%');
  await expect(card).toContainText('Do Not Disturb');
  await expectNoAxeViolations(desktopPage);

  nodePhone.network.setConnection('none');
  await expect(card).not.toContainText('Battery');
  await expect(card.getByRole('button', { name: 'Ring phone' })).toBeDisabled();
});

test('a ring stops from either device', async ({ desktopPage, phonePage, pair }) => {
  await pair();
  const sheet = phonePage.getByRole('dialog', { name: 'Here’s your phone' });

  await desktopPage.getByRole('button', { name: 'Ring phone' }).click();
  await expect(desktopPage.getByRole('button', { name: 'Stop ringing' })).toBeVisible();
  await sheet.getByRole('button', { name: 'Stop ringing' }).click();
  await expect(desktopPage.getByRole('button', { name: 'Ring phone' })).toBeVisible();

  await desktopPage.keyboard.press('ControlOrMeta+g');
  await expect(sheet).toBeVisible();
  await desktopPage.getByRole('button', { name: 'Stop ringing' }).click();
  await expect(sheet).toBeHidden();
});

test('Ring says so when Find phone is turned off', async ({
  desktopPage,
  nodePhone,
  pairNodePhone,
}) => {
  const pairingId = await pairNodePhone();
  await nodePhone.runtime.toggles.setEnabled(pairingId, 'ring', false);

  await desktopPage.getByRole('button', { name: 'Ring phone' }).click();

  await expect(desktopPage.getByText('Turned off in Nearside on the phone')).toBeVisible();
});
