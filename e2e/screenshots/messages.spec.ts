import { drawLandscape } from '@nearside/dev/sample-data/drawings';
import { nodeImageCodec } from '@nearside/dev/stand-ins/images/node-image-codec';
import { captureDesktop } from '../support/capture';
import { expect, test } from '../support/playwright';

const openConversation = (page, name) => page.getByRole('option', { name }).first().click();

async function sendText(page, body) {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await page.keyboard.press('Enter');
}

test.describe('with sample data', () => {
  test.use({ hasSampleData: true });
  test.beforeEach(async ({ pairNodePhone, openDesktop }) => {
    await pairNodePhone();
    await openDesktop('/messages');
  });

  test('conversations', async ({ desktopPage: page }) => {
    await expect(page.getByRole('option', { name: /Maya Okafor/ })).toBeVisible();
    await captureDesktop(page, 'messages-list');
    await openConversation(page, /Maya Okafor/);
    await page.getByRole('textbox', { name: 'Message' }).fill('Perfect, I will book a table');
    await captureDesktop(page, 'messages-conversation');
    await openConversation(page, /Priya Raman/);
    await captureDesktop(page, 'messages-group');
    await openConversation(page, /MyBank/);
    await captureDesktop(page, 'messages-code');
  });

  test('new message', async ({ desktopPage: page }) => {
    await page.getByRole('button', { name: 'New message' }).click();
    await page.getByRole('combobox', { name: 'To' }).fill('tom');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('button', { name: 'Remove Tom Lindqvist' })).toBeVisible();
    const buffer = Buffer.from(await nodeImageCodec.encodeJpeg(drawLandscape('sunset')));
    await page
      .locator('form input[type=file]')
      .setInputFiles({ name: 'view.jpg', mimeType: 'image/jpeg', buffer });
    await page.getByRole('combobox', { name: 'To' }).fill('ma');
    await captureDesktop(page, 'messages-new');
    await page.getByRole('combobox', { name: 'To' }).fill('');
    await page.getByRole('button', { name: 'Add emoji' }).click();
    await captureDesktop(page, 'messages-emoji');
  });

  test('send states', async ({ desktopPage: page, nodePhone }) => {
    await page.setViewportSize({ width: 900, height: 760 });
    await openConversation(page, /José/);
    nodePhone.smsRadio.setBehavior('no_service');
    await sendText(page, '¡Igualmente!');
    await expect(page.getByRole('log')).toContainText('Failed');
    nodePhone.smsRadio.setBehavior('carrier_error');
    await sendText(page, '¿Qué día llegas?');
    await expect(page.getByRole('log')).toContainText('Not confirmed');
    nodePhone.network.setConnection('none');
    await expect(page.getByText('wait up to 10 minutes')).toBeVisible();
    await sendText(page, 'Te recojo en el aeropuerto');
    await captureDesktop(page, 'messages-offline');
  });
});

test('empty and denied', async ({ desktopPage: page, nodePhone, pairNodePhone, openDesktop }) => {
  await pairNodePhone();
  await openDesktop('/messages');
  nodePhone.permissions.setStatus('contacts', 'denied');
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await captureDesktop(page, 'messages-empty');
  nodePhone.permissions.setStatus('sms', 'denied');
  await captureDesktop(page, 'messages-denied');
});
