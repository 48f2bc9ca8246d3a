import { MINUTE_MS } from '@nearside/protocol';
import { captureDesktop, capturePhone } from '../support/capture';
import { allowOnPhone, readQrCode, scanQrCode } from '../support/pairing-steps';
import { expect, test } from '../support/playwright';

test('from Welcome to the permissions checklist', async ({
  phonePage,
  desktopPage,
  phone,
  desktop,
}) => {
  await phone.evaluate(({ phone: { permissions } }) => {
    permissions.setStatus('contacts', 'denied');
    permissions.setStatus('phone', 'blocked');
    permissions.setStatus('bluetooth', 'unavailable');
  });
  await capturePhone(phonePage, 'welcome');
  await captureDesktop(desktopPage, 'pairing-offer');

  await scanQrCode(phonePage, await readQrCode(desktop));
  await expect(phonePage.getByRole('heading', { name: 'Confirm pairing' })).toBeVisible();
  await capturePhone(phonePage, 'confirm');
  await captureDesktop(desktopPage, 'pairing-confirm');

  await allowOnPhone(phonePage);
  await capturePhone(phonePage, 'confirm-waiting');

  await desktopPage.getByRole('button', { name: 'Allow' }).click();
  await expect(phonePage.getByRole('button', { name: 'Continue' })).toBeVisible();
  await capturePhone(phonePage, 'setup');
});

test('the scanner and an expired code', async ({
  phonePage,
  desktopPage,
  phone,
  desktop,
  testbed,
}) => {
  const qrCode = await readQrCode(desktop);
  await phonePage.getByRole('button', { name: 'Pair with computer' }).click();
  await capturePhone(phonePage, 'scan');

  testbed.clock.jump(6 * MINUTE_MS);
  await phone.evaluate(({ clock }, durationMs) => clock.jump(durationMs), 6 * MINUTE_MS);
  await phone.evaluate(({ phone }, text) => phone.camera.pointAt(text), qrCode);

  await expect(phonePage.getByText('Code expired')).toBeVisible();
  await capturePhone(phonePage, 'scan-expired');
  await captureDesktop(desktopPage, 'pairing-expired');
});

test('manual entry while the camera is blocked', async ({ phonePage, phone }) => {
  await phone.evaluate(({ phone }) => phone.permissions.setStatus('camera', 'blocked'));
  await phonePage.getByRole('button', { name: 'Pair with computer' }).click();
  await phonePage.getByRole('textbox').fill('7K2');
  await phonePage.getByRole('button', { name: 'Connect' }).click();

  await expect(phonePage.getByText('A code has 8 letters and digits')).toBeVisible();
  await capturePhone(phonePage, 'manual-code-error');
});
