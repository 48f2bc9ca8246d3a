import { allowSharing } from '@nearside/dev/devices/screen-consent';
import { PEOPLE } from '@nearside/dev/sample-data/contacts';
import type { Page } from '@playwright/test';
import { expectNoAxeViolations } from '../support/axe';
import { expect, test } from '../support/playwright';
import { getPicture } from '../support/screen-pages';
import { getWidgetCenter, SMALL_VIDEO_SIZE, TASKS_PACKAGE } from '../support/screen-steps';

const TAB_NAMES = ['Messages', 'Calls', 'Photos', 'Apps', 'Screen', 'Reader', 'Transfers'];

const getTab = (page: Page, name: string) =>
  page.getByRole('navigation', { name: 'Tabs' }).getByRole('link', { name });
const getConversation = (page: Page) => page.getByRole('option', { name: PEOPLE.maya.name });

test.use({ hasSampleData: true });

test.beforeEach(async ({ nodePhone, pairNodePhone, openDesktop, desktopPage }) => {
  const pairingId = await pairNodePhone();
  for (const feature of ['apps', 'screen', 'a11y'] as const)
    await nodePhone.runtime.toggles.setEnabled(pairingId, feature, true);
  await openDesktop('/messages');
  await getConversation(desktopPage).click();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`no tab has an axe violation in the ${colorScheme} theme`, async ({ desktopPage }) => {
    await desktopPage.emulateMedia({ colorScheme });
    for (const [index, name] of TAB_NAMES.entries()) {
      await desktopPage.keyboard.press(`ControlOrMeta+${index + 1}`);
      await expect(getTab(desktopPage, name)).toHaveAttribute('aria-current', 'page');
      await expect(desktopPage.getByRole('main').getByRole('button').first()).toBeVisible();
      await expectNoAxeViolations(desktopPage);
    }
  });
}

test('no two actions have the same shortcut', async ({ desktopPage }) => {
  await desktopPage.keyboard.press('ControlOrMeta+Slash');
  const hints = desktopPage.getByRole('dialog').getByRole('definition');
  await expect(hints.first()).toBeVisible();
  const shortcuts = (await hints.allTextContents()).filter((keys) => /Ctrl|⌘/.test(keys));

  expect(shortcuts).toEqual([...new Set(shortcuts)]);
});

test('the open conversation returns after a tab switch', async ({ desktopPage }) => {
  await getTab(desktopPage, 'Transfers').click();
  await getTab(desktopPage, 'Messages').click();

  await expect(getConversation(desktopPage)).toHaveAttribute('aria-selected', 'true');
});

test('an avatar that failed loads after the phone reconnects', async ({
  desktopPage,
  nodePhone,
}) => {
  const avatar = getConversation(desktopPage).locator('img');
  await desktopPage.route(/avatarId/, (route) => route.abort());
  await desktopPage.reload();
  await expect(getConversation(desktopPage)).toBeVisible();
  await expect(avatar).toHaveCount(0);
  nodePhone.network.setConnection('none');
  await expect(desktopPage.getByRole('region', { name: 'Phone status' })).toContainText('Offline');

  await desktopPage.unrouteAll();
  nodePhone.network.setConnection('sameNetwork');

  await expect
    .poll(() => avatar.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
});

test('the smallest window shows a notification during a call', async ({
  desktopPage,
  nodePhone,
}) => {
  await desktopPage.setViewportSize({ width: 900, height: 600 });
  nodePhone.modem.receiveCall(PEOPLE.mom.number);
  nodePhone.modem.answerOnPhone();

  await expect(desktopPage.getByRole('button', { name: 'Hang up' })).toBeInViewport({ ratio: 1 });
  await expect(desktopPage.getByRole('article').first()).toBeInViewport({ ratio: 1 });
});

test.describe('Quit', () => {
  let hasQuit = false;
  test.use({ desktopOptions: { onQuit: () => void (hasQuit = true) } });

  test('asks first, and works by keyboard', async ({ desktopPage }) => {
    await desktopPage.keyboard.press('ControlOrMeta+k');
    await desktopPage.keyboard.type('quit nearside');
    await desktopPage.keyboard.press('Enter');
    await desktopPage.getByRole('button', { name: 'Quit', exact: true }).press('Enter');

    await expect.poll(() => hasQuit).toBe(true);
  });
});

test.describe('the screen in full screen', () => {
  test.beforeEach(async ({ desktopPage, nodePhone }) => {
    nodePhone.screenCapture.setVideoSize(SMALL_VIDEO_SIZE);
    await getTab(desktopPage, 'Screen').click();
    await desktopPage.getByRole('button', { name: 'Show my screen' }).click();
    await allowSharing(nodePhone);
    await desktopPage.getByRole('button', { name: 'Full screen' }).click();
    await expect(desktopPage.getByRole('button', { name: 'Exit full screen' })).toBeVisible();
  });

  test('keeps the keyboard on the phone', async ({ desktopPage }) => {
    await expect(desktopPage.getByRole('textbox', { name: 'Type on your phone' })).toBeFocused();
  });

  test('pastes text on the phone', async ({ desktopPage, nodePhone: { display } }) => {
    display.openApp(TASKS_PACKAGE);
    const { x, y } = getWidgetCenter(display.getScene(), 'Add a task');
    const { width, height } = (await getPicture(desktopPage).boundingBox())!;
    await getPicture(desktopPage).click({ position: { x: x * width, y: y * height }, force: true });
    await desktopPage.context().grantPermissions(['clipboard-write']);
    await desktopPage.evaluate(() => navigator.clipboard.writeText('Купить чай'));
    await desktopPage.keyboard.press('ControlOrMeta+v');

    await expect
      .poll(() =>
        display.layOutWindows().flatMap(({ widgets }) => widgets.map(({ field }) => field?.text)),
      )
      .toContain('Купить чай');
  });
});
