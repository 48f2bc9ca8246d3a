import { captureDesktop, capturePhone } from '../support/capture';
import { expect, test } from '../support/playwright';

const ARTICLE_URL =
  'https://www.example.com/travel/lisbon/three-days-on-foot?utm_source=newsletter#day-2';

test('links and clipboard', async ({ phonePage, desktopPage, phone, pair, openDesktop }) => {
  await pair();
  await phone.evaluate(
    ({ phone }, text) => phone.shareIntake.share([{ type: 'text', text }]),
    ARTICLE_URL,
  );
  await phone.open('/expo-sharing');
  await expect(phonePage.getByRole('dialog', { name: /^Send to/ })).toBeVisible();
  await capturePhone(phonePage, 'share-link');
  await phonePage.getByRole('button', { name: /^Open on the computer/ }).click();

  await openDesktop('/settings');
  await desktopPage.getByRole('region', { name: 'Clipboard' }).scrollIntoViewIfNeeded();
  await expect(desktopPage.getByRole('region', { name: 'Link from your phone' })).toBeVisible();
  await captureDesktop(desktopPage, 'link-received');

  await desktopPage.getByRole('button', { name: 'Send link' }).click();
  await desktopPage.getByLabel('Web address').fill('ftp://example.com/notes');
  await desktopPage.keyboard.press('Enter');
  await expect(desktopPage.getByText('Not a web address')).toBeVisible();
  await captureDesktop(desktopPage, 'link-invalid');

  await desktopPage.getByLabel('Web address').fill(ARTICLE_URL);
  await desktopPage.keyboard.press('Enter');
  await expect(phonePage.getByRole('dialog', { name: /sent a link$/ })).toBeVisible();
  await capturePhone(phonePage, 'incoming-link');
  await phonePage.getByRole('button', { name: 'Not now' }).click();

  await phone.evaluate(({ phone }) => phone.clipboard.copy({ type: 'text', text: 'Gate B12' }));
  await phonePage.getByRole('button', { name: 'Send clipboard' }).click();
  await expect(phonePage.getByText('Copied to Studio Laptop')).toBeVisible();
  await capturePhone(phonePage, 'clipboard-sent');
  await phonePage.getByRole('tab', { name: 'Activity' }).click();
  await capturePhone(phonePage, 'activity-clipboard');
});
