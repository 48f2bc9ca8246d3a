import { expectNoAxeViolations } from '../support/axe';
import { expect, test } from '../support/playwright';

const getCard = (page, name) => page.getByRole('article', { name, exact: true });

test.use({ hasSampleData: true });
test.beforeEach(({ pairNodePhone }) => pairNodePhone());

test('a reply and a dismissal work by keyboard alone', async ({ desktopPage: page, nodePhone }) => {
  const card = getCard(page, 'Maya Okafor');
  await expect(card).toBeVisible();

  await page.keyboard.press('ControlOrMeta+j');
  for (const key of ['Tab', 'Tab', 'Enter']) await page.keyboard.press(key);
  await page.keyboard.type('I <3 you & <b>x</b>');
  await expectNoAxeViolations(page);
  await page.keyboard.press('Enter');

  await expect(card).toContainText('You: I <3 you & <b>x</b>');
  await expect(card).toBeFocused();
  await page.keyboard.press('Delete');
  await expect(getCard(page, 'Saturday ferry')).toBeFocused();
  expect(nodePhone.notificationListener.listPosted().map(({ title }) => title)).not.toContain(
    'Maya Okafor',
  );
});

test('a reply survives a lost connection', async ({ desktopPage: page, nodePhone }) => {
  const card = getCard(page, 'Maya Okafor');
  await card.getByRole('button', { name: 'Reply' }).click();
  await page.keyboard.type('See you there');

  nodePhone.network.setConnection('none');
  await expect(card.getByRole('button', { name: 'Send reply' })).toBeDisabled();
  nodePhone.network.setConnection('sameNetwork');
  await card.getByRole('button', { name: 'Send reply' }).click();

  await expect(card).toContainText('You: See you there');
});

test('Clear all leaves a notification that cannot be dismissed, with no button', async ({
  desktopPage: page,
}) => {
  const column = page.getByRole('region', { name: 'Notifications' });

  await column.getByRole('button', { name: 'Clear all' }).click();

  await expect(column.getByRole('article')).toHaveText([/Ride in progress/]);
  await expect(column.getByRole('button', { name: /Dismiss|Clear all/ })).toHaveCount(0);
});

test('a one-time code is copied', async ({ desktopPage: page }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);

  await page.getByRole('button', { name: 'Copy 482913' }).click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('482913');
});

test('"Mute this app" removes its group', async ({ desktopPage: page }) => {
  await page.getByRole('button', { name: 'Options for Chatter' }).click();
  await page.getByRole('menuitem', { name: 'Mute this app' }).click();
  await page.getByRole('button', { name: 'Mute', exact: true }).click();

  await expect(page.getByText('Chatter is muted')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Chatter' })).toBeHidden();
});

test('revoked access replaces the list with the way to restore it', async ({
  desktopPage: page,
  nodePhone,
}) => {
  await expect(getCard(page, 'Maya Okafor')).toBeVisible();

  nodePhone.permissions.setStatus('notificationAccess', 'denied');

  await expect(page.getByRole('region', { name: 'Notifications' })).toContainText(
    'allow Notification access',
  );
  await expect(getCard(page, 'Maya Okafor')).toBeHidden();
});

test('a click on a notification opens its app', async ({
  desktopPage: page,
  nodePhone,
  desktop,
}) => {
  const [{ pairingId }] = await desktop.api.phones.list();
  await nodePhone.runtime.toggles.setEnabled(pairingId, 'apps', true);
  const popup = page.waitForEvent('popup');

  await getCard(page, 'Maya Okafor').getByTitle('Open Chatter').click();

  await expect(await popup).toHaveURL(/package=org\.example\.chat/);
});

test('the media card shows artwork and controls the player', async ({
  desktopPage: page,
  nodePhone,
}) => {
  const card = page.getByRole('region', { name: 'Now playing' });
  await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 256);

  await card.getByRole('button', { name: 'Next track' }).click();
  await card.getByRole('slider', { name: 'Volume' }).fill('3');
  await card.getByRole('button', { name: 'Pause' }).click();

  await expect(card.getByRole('button', { name: 'Play' })).toBeVisible();
  await expect
    .poll(nodePhone.mediaSessions.store.getState)
    .toMatchObject({ volumeLevel: 3, player: { trackIndex: 1, isPlaying: false } });
});
