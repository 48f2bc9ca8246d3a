import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expectNoAxeViolations } from '../support/axe';
import { dropFile, shareFile } from '../support/file-steps';
import { expect, test } from '../support/playwright';

test('a file chosen on the computer is saved after Save on the phone', async ({
  phonePage,
  desktopPage,
  pair,
  openDesktop,
}) => {
  await pair();
  await openDesktop('/transfers');
  const fileChooser = desktopPage.waitForEvent('filechooser');
  await desktopPage.getByRole('button', { name: 'Send files' }).press('Enter');
  await (
    await fileChooser
  ).setFiles({ name: 'Résumé.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(2048) });

  const sheet = phonePage.getByRole('dialog', { name: 'Save 1 file from Studio Laptop?' });
  await expect(sheet).toContainText('Résumé.pdf');
  await sheet.getByRole('button', { name: 'Save' }).click();

  await expect(desktopPage.getByRole('listitem').filter({ hasText: 'Résumé.pdf' })).toContainText(
    'Sent',
  );
});

test('a file shared on the phone can be opened from the Transfers tab', async ({
  phonePage,
  desktopPage,
  phone,
  desktop,
  pair,
  openDesktop,
}) => {
  await pair();
  await openDesktop('/transfers');
  await shareFile(phone, 'notes.txt', 'Buy milk');
  await phonePage.getByRole('button', { name: /^Save on the computer/ }).click();
  await desktopPage.getByRole('button', { name: 'Open notes.txt' }).click();

  const path = join(desktop.services.defaultDownloadDirectory, 'notes.txt');
  await expect.poll(() => desktop.services.shell.openedPaths).toEqual([path]);
  expect(await readFile(path, 'utf8')).toBe('Buy milk');
  await expectNoAxeViolations(desktopPage);
});

test('a file dropped on the window reaches the phone without a prompt', async ({
  desktopPage,
  nodePhone,
  pairNodePhone,
  openDesktop,
}) => {
  await pairNodePhone();
  await openDesktop('/transfers');
  await expect(desktopPage.getByText('Nothing transferred yet')).toBeVisible();
  await dropFile(desktopPage, 'ticket.txt', 'Seat 14');

  await expect(desktopPage.getByRole('listitem').filter({ hasText: 'ticket.txt' })).toContainText(
    'Sent',
  );
  expect(await readFile(join(nodePhone.directory, 'Download', 'ticket.txt'), 'utf8')).toBe(
    'Seat 14',
  );
});
