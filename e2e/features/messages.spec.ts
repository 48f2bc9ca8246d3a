import { PEOPLE } from '@nearside/dev/sample-data/contacts';
import { drawLandscape } from '@nearside/dev/sample-data/drawings';
import { nodeImageCodec } from '@nearside/dev/stand-ins/images/node-image-codec';
import { WORK_SIM } from '@nearside/dev/stand-ins/phone/sms/sms-radio';
import { expectNoAxeViolations } from '../support/axe';
import { expect, test } from '../support/playwright';

const { maya, tom, jose } = PEOPLE;

const getComposer = (page) => page.getByRole('textbox', { name: 'Message' });
const getMessages = (page) => page.getByRole('log', { name: 'Messages' });
const openConversation = (page, name) => page.getByRole('option', { name }).first().click();

test.use({ hasSampleData: true, permissions: ['clipboard-read', 'clipboard-write'] });
test.beforeEach(async ({ desktopPage, pairNodePhone }) => {
  await pairNodePhone();
  await expect(desktopPage.getByRole('option', { name: maya.name })).toBeVisible();
});

test('a text arrives live in the open conversation, and the reply goes out', async ({
  desktopPage: page,
  nodePhone,
}) => {
  await openConversation(page, maya.name);
  nodePhone.smsStore.receiveText({
    from: maya.number,
    body: 'I <3 you & <b>x</b>',
    simId: WORK_SIM.id,
  });
  await expect(getMessages(page)).toContainText('I <3 you & <b>x</b>');
  await expect(page.getByRole('button', { name: 'SIM: Work' })).toBeVisible();

  await page.keyboard.type('Same ');
  await page.getByRole('button', { name: 'Add emoji' }).click();
  await page.getByRole('button', { name: '🥰' }).click();
  await page.keyboard.press('Enter');

  await expect
    .poll(nodePhone.smsRadio.listTransmissions)
    .toMatchObject([{ to: [maya.number], body: 'Same 🥰', simId: WORK_SIM.id }]);
  await expectNoAxeViolations(page);
});

test('a group message with a picture is addressed by keyboard', async ({
  desktopPage: page,
  nodePhone,
}) => {
  await page.keyboard.press('ControlOrMeta+e');
  await expect(page.getByRole('combobox', { name: 'To' })).toBeFocused();
  for (const [query, { name }] of [
    ['tom', tom],
    ['jose', jose],
  ]) {
    await page.keyboard.type(query);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('button', { name: `Remove ${name}` })).toBeVisible();
  }
  const buffer = Buffer.from(await nodeImageCodec.encodeJpeg(drawLandscape('sunset')));
  await page
    .locator('form input[type=file]')
    .setInputFiles({ name: 'view.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('img', { name: 'view.jpg' })).toBeVisible();
  await expectNoAxeViolations(page);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: `${tom.name}, ${jose.name}` })).toBeVisible();
  await expect(getMessages(page)).toContainText('Sent');
  await expect(getMessages(page).getByRole('img', { name: 'Picture' })).toHaveJSProperty(
    'naturalWidth',
    640,
  );
  expect(nodePhone.smsRadio.listTransmissions()).toMatchObject([
    { kind: 'mms', to: [tom.number, jose.number] },
  ]);
});

test('a named sender’s code can be copied, and cannot be answered', async ({
  desktopPage: page,
}) => {
  await page.getByRole('searchbox', { name: 'Search conversations' }).fill('verification');
  await expect(page.getByRole('option')).toHaveCount(1);
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Copy 482913' }).click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('482913');
  await expect(page.getByText('This sender does not accept replies')).toBeVisible();
});

test('a draft survives a reload', async ({ desktopPage: page, desktop }) => {
  const [{ pairingId }] = await desktop.api.phones.list();
  await openConversation(page, maya.name);
  await getComposer(page).fill('Half written');
  await expect.poll(() => desktop.api.messages.listDrafts({ pairingId })).not.toEqual({});
  await page.reload();
  await expect(getComposer(page)).toHaveValue('Half written');
});

test('scrolling up loads earlier messages', async ({ desktopPage: page, nodePhone }) => {
  nodePhone.smsStore.addMessages(
    Array.from({ length: 60 }, (_, index) => ({
      addresses: [maya.number],
      body: `Old text ${index}.`,
      createdAt: 1e12 + index * 1e6,
    })),
  );
  await openConversation(page, maya.name);
  await expect(getMessages(page)).toContainText('Old text 59.');
  await expect(getMessages(page)).not.toContainText('Old text 0.');
  await getMessages(page).press('Home');
  await expect(getMessages(page)).toContainText('Old text 0.');
});

test('resending an unconfirmed text asks first', async ({ desktopPage: page, nodePhone }) => {
  nodePhone.smsRadio.setBehavior('carrier_error');
  await openConversation(page, maya.name);
  await getComposer(page).fill('Yes');
  await page.keyboard.press('Enter');
  await expect(getMessages(page)).toContainText(
    'Not confirmed · The mobile network reported an error',
  );
  await expectNoAxeViolations(page);

  await page.getByRole('button', { name: 'Resend' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Send again' }).click();
  await expect.poll(nodePhone.smsRadio.listTransmissions).toHaveLength(2);
});

test('the search box starts a message to a contact', async ({ desktopPage: page }) => {
  await page.keyboard.press('ControlOrMeta+k');
  await page.getByRole('dialog').getByRole('combobox').fill('lindq');
  await page.getByRole('option', { name: /^Tom Lindqvist Mobile/ }).click();
  await expect(page.getByRole('button', { name: `Remove ${tom.name}` })).toBeVisible();
  await expect(getComposer(page)).toBeFocused();
});
