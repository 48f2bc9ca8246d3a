import { captureDesktop, capturePhone } from '../support/capture';
import { expect, test } from '../support/playwright';
import { expectSpoken, prepareReader, pressKeys, startReader } from '../support/reader-steps';

test('Reader tab', async ({ desktopPage: page, nodePhone, pairNodePhone, openDesktop }) => {
  await prepareReader(nodePhone, await pairNodePhone());
  await openDesktop('/reader');
  await expect(page.getByRole('button', { name: 'Start reading' })).toBeVisible();
  await captureDesktop(page, 'reader-start');

  await startReader(page);
  await pressKeys(page, 'Tab', 'Tab', 'Enter', 'Tab', 'ArrowDown', 'ArrowDown', 'ArrowDown');
  await expectSpoken(page, 'Call the dentist, checkbox, checked');
  await captureDesktop(page, 'reader');

  await page.setViewportSize({ width: 900, height: 700 });
  nodePhone.lifecycle.setAppOpen(true);
  await expect(page.getByRole('list').getByText(/^For your safety/)).toBeVisible();
  await captureDesktop(page, 'reader-protected');

  nodePhone.runtime.features.a11y.stopReading();
  await page.getByText('Built-in voice').click();
  await captureDesktop(page, 'reader-stopped');
});

test('Screen reader on the phone', async ({ phonePage, desktopPage, pair, openDesktop }) => {
  await pair();
  await phonePage.getByRole('switch', { name: /^Screen reader/ }).click();
  await capturePhone(phonePage, 'reader-disclosure');

  await phonePage.getByRole('button', { name: 'Agree and turn on' }).click();
  await openDesktop('/reader');
  await desktopPage.getByRole('button', { name: 'Start reading' }).click();
  await phonePage.getByText('Screen reader in use').scrollIntoViewIfNeeded();
  await capturePhone(phonePage, 'home-reading');
});
