import { allowPairing, createOffer } from '@nearside/dev/devices/pairing';
import { allowOnPhone } from '../support/pairing-steps';
import { expect, test } from '../support/playwright';

test.use({ desktopOptions: { name: 'Studio PC' } });

test.beforeEach(async ({ phonePage, pair }) => {
  await pair();
  await phonePage.getByRole('tab', { name: 'Devices' }).click();
});

test('a swipe to the left asks to unpair the computer', async ({ phonePage }) => {
  const { y } = await phonePage.getByText(/^Paired /).boundingBox();

  await phonePage.mouse.move(300, y);
  await phonePage.mouse.down();
  await phonePage.mouse.move(120, y, { steps: 10 });
  await phonePage.mouse.up();

  await expect(phonePage.getByRole('dialog', { name: 'Unpair Studio PC?' })).toBeVisible();
});

test('Add computer ends on Home with the new computer selected', async ({
  phonePage,
  phone,
  testbed,
}) => {
  const laptop = await testbed.addDesktop({ name: 'Laptop' });
  const { qrCode } = await createOffer(laptop.link);

  await phonePage.getByRole('button', { name: 'Add computer' }).click();
  await phone.evaluate(({ phone }, text) => phone.camera.pointAt(text), qrCode);
  await allowOnPhone(phonePage);
  await allowPairing(laptop.link);
  await phonePage.getByRole('button', { name: 'Continue' }).click();

  await expect(phonePage.getByRole('tab', { name: 'Home' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(phonePage.getByRole('radio', { name: /^Laptop/ })).toBeChecked();
});
