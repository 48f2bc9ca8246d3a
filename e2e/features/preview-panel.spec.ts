import { createOffer } from '@nearside/dev/devices/pairing';
import { expect, test } from '../support/playwright';

test.use({ phoneOptions: { permissionStatus: 'denied' } });

test('the panel answers the camera prompt and points the camera at the computer’s code', async ({
  page,
  previewOrigin,
  desktop,
}) => {
  await createOffer(desktop.link);
  await page.goto(`${previewOrigin}/panel`);
  const app = page.frameLocator('iframe');

  await app.getByRole('button', { name: 'Pair with computer' }).click();
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await page.getByRole('button', { name: 'Point at the computer’s code' }).click();

  await expect(app.getByRole('heading', { name: 'Confirm pairing' })).toBeVisible();
});

test('the phone keeps its data through a restart and loses it in a reset', async ({
  phonePage,
  phone,
  pair,
}) => {
  await pair();

  await phone.restart();
  await expect(phonePage.getByText('Connected via local network')).toBeVisible();

  await phone.evaluate(({ reset }) => void reset());
  await expect(phonePage.getByRole('button', { name: 'Pair with computer' })).toBeVisible();
});
