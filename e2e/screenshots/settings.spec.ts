import { captureDesktop, capturePhone } from '../support/capture';
import { expect, test } from '../support/playwright';

const PHONE_ROUTES = ['devices', 'settings', 'permissions', 'feedback', 'about'];

test.use({ hasBackend: true });

test('the phone’s tabs and settings pages', async ({ phonePage, phone, pair, testbed }) => {
  await pair();
  await pair(await testbed.addDesktop({ name: '研究室のワークステーション, second floor, east' }));

  for (const route of PHONE_ROUTES) {
    await phone.open(`/${route}`);
    await expect(phonePage.getByRole('heading', { name: route }).first()).toBeVisible();
    await capturePhone(phonePage, route);
  }
});

test('the Delete my data sheet', async ({ phonePage, pair }) => {
  await pair();
  await phonePage.getByRole('tab', { name: 'Settings' }).click();
  await phonePage.getByRole('button', { name: 'Delete my data' }).click();

  await expect(phonePage.getByRole('dialog')).toBeVisible();
  await capturePhone(phonePage, 'delete-data');
});

test('the companion’s settings', async ({ desktopPage, pairNodePhone, openDesktop }) => {
  await pairNodePhone();
  await openDesktop('/settings');

  await expect(desktopPage.getByRole('heading', { name: 'Settings' }).first()).toBeVisible();
  await captureDesktop(desktopPage, 'settings');
});
