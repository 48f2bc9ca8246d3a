import { capturePhone } from '../support/capture';
import { expect, test } from '../support/playwright';

test('captures manual entry, and a computer that cannot be reached', async ({
  phonePage,
  phone,
}) => {
  await phonePage.getByRole('button', { name: 'Pair with computer' }).click();
  await phonePage.getByRole('button', { name: 'Enter code manually' }).click();
  await capturePhone(phonePage, 'manual-code');

  await phone.evaluate(({ phone }) => phone.network.setConnection('none'));
  await phonePage.getByRole('textbox').fill('7K2M-9QXD');
  await phonePage.getByRole('button', { name: 'Connect' }).click();
  await expect(phonePage.getByRole('alert')).toBeVisible();
  await capturePhone(phonePage, 'manual-code-unreachable');
});

test('captures Home and its help after the computer stops', async ({
  phonePage,
  desktop,
  pair,
}) => {
  await pair();
  await desktop.stop();
  await expect(phonePage.getByText('Nearside may not be running')).toBeVisible();
  await capturePhone(phonePage, 'home-computer-stopped');

  await phonePage.getByRole('button', { name: 'Why can’t I connect?' }).click();
  await capturePhone(phonePage, 'connection-help-computer-stopped');
});

test('captures the licences', async ({ phonePage, phone, pair }) => {
  await pair();
  await phone.open('/about');
  await phonePage.getByRole('button', { name: 'Open-source licences' }).click();
  await capturePhone(phonePage, 'licenses');
});

test.describe('without permissions', () => {
  test.use({ phoneOptions: { permissionStatus: 'denied' } });

  test('captures Home and the checklist', async ({ phonePage, phone, pair }) => {
    const pairingId = await pair();
    await phone.evaluate(
      ({ runtime }, id) => runtime.toggles.setEnabled(id, 'files', false),
      pairingId,
    );
    await capturePhone(phonePage, 'home-denied');

    await phonePage.getByRole('button', { name: 'Review permissions' }).click();
    await capturePhone(phonePage, 'permissions-denied');

    await phonePage.getByRole('button', { name: 'Grant Accessibility' }).click();
    await capturePhone(phonePage, 'accessibility-disclosure');
    await phonePage.getByRole('button', { name: 'Not now' }).click();

    await phonePage.getByRole('button', { name: /^Android won’t let you/ }).click();
    await capturePhone(phonePage, 'restricted-settings');
  });
});
