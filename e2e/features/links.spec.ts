import { expectNoAxeViolations } from '../support/axe';
import { expect, test } from '../support/playwright';

test('a link from either device opens on the other after one click', async ({
  phonePage,
  desktopPage,
  phone,
  desktop,
  pair,
}) => {
  await pair();

  await desktopPage.getByRole('button', { name: 'Send link' }).click();
  await desktopPage.getByLabel('Web address').fill('example.com/menu');
  await expectNoAxeViolations(desktopPage);
  await desktopPage.keyboard.press('Enter');
  await phonePage.getByRole('dialog').getByRole('button', { name: 'Open' }).click();
  await expect
    .poll(() => phone.evaluate(({ phone }) => phone.browser.store.getState().openedUrls))
    .toEqual(['https://example.com/menu']);

  await phone.evaluate(({ phone }) =>
    phone.shareIntake.share([{ type: 'text', text: 'Look: https://example.org/map.' }]),
  );
  await phone.open('/expo-sharing');
  await phonePage.getByRole('button', { name: /^Open on the computer/ }).click();
  const card = desktopPage.getByRole('region', { name: 'Link from your phone' });
  await expect(card).toBeVisible();
  await expectNoAxeViolations(desktopPage);
  await card.getByRole('button', { name: 'Open' }).click();
  await expect(card).toBeHidden();
  expect(desktop.services.shell.openedUrls).toEqual(['https://example.org/map']);
});
