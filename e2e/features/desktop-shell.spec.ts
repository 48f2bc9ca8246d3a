import { join } from 'node:path';
import { waitForStep } from '@nearside/dev/devices/pairing';
import { formatMatchNumber } from '@nearside/design';
import { OFFER_LIFETIME_MS } from '@nearside/protocol';
import type { Page } from '@playwright/test';
import { expectNoAxeViolations } from '../support/axe';
import { expect, test } from '../support/playwright';

const getManualCode = (page: Page) =>
  page.getByRole('group', { name: 'Manual code' }).getByRole('code');
const getPhoneCard = (page: Page) => page.getByRole('region', { name: 'Phone status' });
const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

test.describe('pairing page', () => {
  test('pairs a phone that enters the shown code and reports the same number', async ({
    desktopPage,
    nodePhone,
  }) => {
    const { pairing } = nodePhone.runtime.link;
    const manualCode = await getManualCode(desktopPage).innerText();
    await expectNoAxeViolations(desktopPage);

    pairing.startWithManualCode(manualCode);
    const { matchNumber } = await waitForStep(pairing.store, 'confirming');
    await expect(desktopPage.getByRole('group', { name: 'Match number' })).toHaveText(
      formatMatchNumber(matchNumber),
    );
    await expectNoAxeViolations(desktopPage);
    await getButton(desktopPage, 'Allow').click();
    pairing.allow();

    await expect(getPhoneCard(desktopPage)).toContainText('Connected via local network');
  });

  test('pairs nothing when the user says that the numbers differ', async ({
    desktopPage,
    nodePhone,
  }) => {
    const { pairing } = nodePhone.runtime.link;
    pairing.startWithManualCode(await getManualCode(desktopPage).innerText());
    await getButton(desktopPage, 'The numbers don’t match').click();

    await expect
      .poll(() => pairing.store.getState())
      .toEqual({ step: 'failed', error: 'pairing_declined' });
  });

  test('replaces an expired code on request', async ({ desktopPage, testbed }) => {
    const expiredCode = await getManualCode(desktopPage).innerText();
    await testbed.clock.advance(OFFER_LIFETIME_MS);
    await expect(desktopPage.getByRole('heading', { name: 'Code expired' })).toBeVisible();

    await getButton(desktopPage, 'Refresh code').click();
    await expect(getManualCode(desktopPage)).not.toHaveText(expiredCode);
  });
});

test.describe('with a paired phone', () => {
  test.beforeEach(async ({ pairNodePhone, openDesktop, desktopPage }) => {
    await pairNodePhone();
    await openDesktop('/settings');
    await expect(getPhoneCard(desktopPage)).toContainText('Connected');
  });

  test('explains why an offline phone cannot connect', async ({ desktopPage, nodePhone }) => {
    nodePhone.network.setConnection('none');
    await getPhoneCard(desktopPage).getByRole('button', { name: 'Why can’t I connect?' }).click();

    await expect(
      desktopPage.getByRole('dialog').getByRole('region', { name: 'Local network' }),
    ).toContainText('firewall');
    await expectNoAxeViolations(desktopPage);
  });

  test('names the permission that a tab needs', async ({ desktopPage, nodePhone }) => {
    nodePhone.permissions.setStatus('sms', 'denied');
    await nodePhone.runtime.permissions.refresh();
    await desktopPage.getByRole('link', { name: 'Messages' }).click();

    await expect(desktopPage.getByRole('main')).toContainText('allow SMS');
  });

  test('says how to resume a paused phone', async ({ desktopPage, nodePhone }) => {
    nodePhone.runtime.pause.setPaused(true);
    await desktopPage.getByRole('link', { name: 'Messages' }).click();

    await expect(desktopPage.getByRole('main')).toContainText('Tap Resume');
  });

  test('switches between phones by keyboard', async ({ desktopPage, desktop, testbed }) => {
    const pairingId = await testbed.pair(await testbed.addPhone(), desktop);
    await desktop.api.phones.rename({ pairingId, name: 'Work phone' });
    await getPhoneCard(desktopPage).getByTitle('Switch phone').press('Enter');
    await expect(desktopPage.getByRole('menuitemradio').first()).toBeFocused();
    await desktopPage.keyboard.press('ArrowDown');
    await desktopPage.keyboard.press('Enter');

    await expect(getPhoneCard(desktopPage).getByTitle('Switch phone')).toHaveText('Work phone');
  });

  test('opens a page from the search box by keyboard', async ({ desktopPage }) => {
    await desktopPage.keyboard.press('ControlOrMeta+k');
    await expectNoAxeViolations(desktopPage);
    await desktopPage.keyboard.type('ADD  phone');
    await desktopPage.keyboard.press('Enter');

    await expect(getManualCode(desktopPage)).toBeVisible();
  });

  test('opens the first tab with its shortcut', async ({ desktopPage }) => {
    await desktopPage.keyboard.press('ControlOrMeta+1');

    await expect(
      desktopPage.getByRole('navigation', { name: 'Tabs' }).getByRole('link').first(),
    ).toHaveAttribute('aria-current', 'page');
  });

  test('follows the companion to the page of a clicked alert', async ({ desktopPage, desktop }) => {
    await desktop.api.app.openWindow({ path: '/pair' });

    await expect(getManualCode(desktopPage)).toBeVisible();
  });

  test('renames a phone', async ({ desktopPage }) => {
    await getButton(desktopPage, /^Rename /).click();
    await desktopPage.keyboard.type(' 山田 <b> ');
    await desktopPage.keyboard.press('Enter');

    await expect(getPhoneCard(desktopPage).getByTitle('Switch phone')).toHaveText('山田 <b>');
  });

  test('returns to the pairing page after unpairing the last phone', async ({ desktopPage }) => {
    await getButton(desktopPage, /^Unpair /).click();
    await getButton(desktopPage, 'Unpair').click();

    await expect(getManualCode(desktopPage)).toBeVisible();
  });

  test('has no axe violation in either theme', async ({ desktopPage }) => {
    await expectNoAxeViolations(desktopPage);
    await desktopPage.getByRole('radio', { name: 'Dark' }).click();
    await expect(desktopPage.locator('html')).toHaveCSS('color-scheme', 'dark');
    await expectNoAxeViolations(desktopPage);
  });
});

test.describe('settings', () => {
  test.beforeEach(({ desktopPage }) => getButton(desktopPage, 'Settings').click());

  test('accepts a download directory only as a full path', async ({
    desktopPage,
    desktop,
    testbed,
  }) => {
    const downloadDirectory = join(testbed.directory, 'From phone');
    const field = desktopPage.getByLabel('Full path of the folder');
    await getButton(desktopPage, 'Change download folder').click();
    await field.fill('From phone');
    await field.press('Enter');
    await expect(field).toHaveAttribute('aria-invalid', 'true');

    await field.fill(downloadDirectory);
    await field.press('Enter');
    await expect.poll(() => desktop.api.settings.get()).toMatchObject({ downloadDirectory });
  });

  test('adds the login item from its switch', async ({ desktopPage, desktop }) => {
    await desktopPage.getByRole('switch', { name: 'Start at login' }).click();

    await expect.poll(() => desktop.services.loginItem.isEnabled()).toBe(true);
  });

  test('says that the companion has quit', async ({ desktopPage, desktop }) => {
    await desktop.stop();

    await expect(desktopPage.getByRole('heading', { name: 'Nearside has quit' })).toBeVisible();
  });
});
