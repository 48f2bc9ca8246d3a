import { allowPairing, createOffer } from '@nearside/dev/devices/pairing';
import { capturePhone } from '../support/capture';
import { allowOnPhone, scanQrCode } from '../support/pairing-steps';
import { expect, test } from '../support/playwright';

const VIEWPORTS = {
  landscape: { width: 780, height: 360 },
  tablet: { width: 1280, height: 800 },
};

for (const [layout, viewport] of Object.entries(VIEWPORTS)) {
  test(`captures the ${layout} layout`, async ({ phonePage, pair }) => {
    await phonePage.setViewportSize(viewport);
    await capturePhone(phonePage, `welcome-${layout}`);

    await phonePage.getByRole('button', { name: 'Pair with computer' }).click();
    await capturePhone(phonePage, `scan-${layout}`);
    await phonePage.getByRole('button', { name: 'Back' }).click();

    await pair();
    await expect(phonePage.getByText('Connected via local network')).toBeVisible();
    await capturePhone(phonePage, `home-${layout}`);

    await phonePage.getByRole('tab', { name: 'Settings' }).click();
    await phonePage.getByRole('button', { name: /^Delete my data/ }).click();
    await capturePhone(phonePage, `delete-data-${layout}`);
  });
}

test('captures Confirm and Permissions in landscape', async ({ phonePage, desktop }) => {
  await phonePage.setViewportSize(VIEWPORTS.landscape);
  await scanQrCode(phonePage, (await createOffer(desktop.link)).qrCode);
  await expect(phonePage.getByRole('heading', { name: 'Confirm pairing' })).toBeVisible();
  await capturePhone(phonePage, 'confirm-landscape');

  await Promise.all([allowOnPhone(phonePage), allowPairing(desktop.link)]);
  await expect(phonePage.getByRole('button', { name: 'Continue' })).toBeVisible();
  await capturePhone(phonePage, 'setup-landscape');
});

test('captures Home in the AMOLED appearance', async ({ phonePage, phone, pair }) => {
  await pair();
  await phone.evaluate(({ runtime }) =>
    runtime.settings.update((settings) => ({ ...settings, appearance: 'amoled' })),
  );
  await capturePhone(phonePage, 'home-amoled');
});
