import { connectHandsFree } from '@nearside/dev/devices/bluetooth';
import { PEOPLE } from '@nearside/dev/sample-data/contacts';
import { expectNoAxeViolations } from '../support/axe';
import { expect, test } from '../support/playwright';

test.use({ hasSampleData: true });

test('a contact is called and sent tones with the keyboard alone', async ({
  desktopPage: page,
  desktop,
  nodePhone,
  pairNodePhone,
}) => {
  connectHandsFree(nodePhone, desktop.services);
  await pairNodePhone();
  await expect(page.getByRole('option', { name: /Maya Okafor/ })).toBeVisible();

  await page.keyboard.press('ControlOrMeta+KeyD');
  await expect(page.getByRole('combobox', { name: 'Name or number' })).toBeFocused();
  await expectNoAxeViolations(page);
  await page.keyboard.type('priya');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Call', exact: true })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('region', { name: 'Current call' })).toContainText('Priya Raman');
  nodePhone.modem.answerRemotely();
  await expect(page.getByRole('timer')).toBeVisible();
  await page.getByRole('button', { name: 'Keypad' }).press('Enter');
  await page.keyboard.type('42#');

  await expect.poll(() => nodePhone.modem.store.getState().sentTones).toBe('42#');
  await expectNoAxeViolations(page);
});

test('a call is answered and ended from another tab', async ({
  desktopPage: page,
  phone,
  pair,
}) => {
  const listStates = () =>
    phone.evaluate(({ phone }) => phone.modem.store.getState().calls.map(({ state }) => state));
  await pair();

  await phone.evaluate(({ phone }, number) => phone.modem.receiveCall(number), PEOPLE.mom.number);
  await expect(page.getByRole('region', { name: 'Incoming call' })).toContainText('Mom');
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Answer' }).click();
  await expect.poll(listStates).toEqual(['active']);
  await page.getByRole('button', { name: 'Hang up' }).click();

  await expect.poll(listStates).toEqual([]);
});

test('without Bluetooth a call is placed with the phone’s audio on request', async ({
  desktopPage: page,
  nodePhone,
  pairNodePhone,
  openDesktop,
}) => {
  nodePhone.bluetooth.setStatus('notPaired');
  await pairNodePhone();
  await openDesktop('/calls');

  await page.getByRole('button', { name: 'Call Daniel Reyes' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Call using the phone’s audio' })
    .click();

  await expect(page.getByRole('region', { name: 'Current call' })).toContainText(
    'Audio is on the phone',
  );
  expect(nodePhone.telephony.listPlacedNumbers()).toEqual([PEOPLE.daniel.number]);
});
