import { SAMPLE_LIVE_STREAM } from '@nearside/dev/sample-data/media';
import { captureDesktop, capturePhone } from '../support/capture';
import { expect, test } from '../support/playwright';

const getColumn = (page) => page.getByRole('region', { name: 'Notifications' });

test.use({ hasSampleData: true });

test('the column', async ({ desktopPage: page, nodePhone, pairNodePhone }) => {
  await pairNodePhone();
  await expect(page.getByRole('article', { name: 'Maya Okafor' })).toBeVisible();
  await captureDesktop(page, 'notifications-list');

  await page.setViewportSize({ width: 900, height: 1500 });
  await getColumn(page).getByRole('button', { name: 'Reply' }).first().click();
  await page.keyboard.type('Yes, see you there');
  nodePhone.mediaSessions.pressButton('next');
  await expect(page.getByText('Morning on the Ridge')).toBeVisible();
  await captureDesktop(page, 'notifications-reply');

  await page.setViewportSize({ width: 900, height: 640 });
  await page.getByRole('button', { name: 'Options for Chatter' }).click();
  await captureDesktop(page, 'notifications-menu');
  await page.keyboard.press('Escape');

  nodePhone.network.setConnection('none');
  await expect(getColumn(page)).toContainText('out of date');
  await captureDesktop(page, 'notifications-offline');
});

test('states without a list', async ({ desktopPage: page, nodePhone, pairNodePhone }) => {
  const { listPosted, remove, setBindable } = nodePhone.notificationListener;
  listPosted().forEach(({ key }) => remove(key));
  nodePhone.mediaSessions.startPlayer(SAMPLE_LIVE_STREAM);
  await pairNodePhone();
  await expect(getColumn(page)).toContainText('caught up');
  await captureDesktop(page, 'notifications-empty');

  setBindable(false);
  await expect(getColumn(page)).toContainText('Waiting for your phone');
  await captureDesktop(page, 'notifications-unbound');

  nodePhone.permissions.setStatus('notificationAccess', 'denied');
  await expect(getColumn(page)).toContainText('Permission needed');
  await captureDesktop(page, 'notifications-denied');
});

test('excluded apps', async ({ phonePage: page, phone, pair }) => {
  await pair();
  await phone.open('/excluded-apps');
  await page.getByRole('switch', { name: /^Chatter/ }).click();
  await capturePhone(page, 'excluded-apps');

  await page.getByLabel('Search apps').fill('zzz');
  await capturePhone(page, 'excluded-apps-no-match');
});
