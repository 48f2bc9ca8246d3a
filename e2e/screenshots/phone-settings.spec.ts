import { capturePhone } from '../support/capture';
import { expect, test } from '../support/playwright';

test('captures Settings in a build without Firebase', async ({ phonePage, pair }) => {
  await pair();
  await phonePage.getByRole('tab', { name: 'Settings' }).click();
  await capturePhone(phonePage, 'settings-no-backend');

  await phonePage.getByRole('button', { name: /^Appearance/ }).click();
  await capturePhone(phonePage, 'settings-appearance');
});

test.describe('with the backend', () => {
  test.use({ hasBackend: true });

  test('captures feedback with a log', async ({ phonePage, pair }) => {
    await pair();
    await phonePage.getByRole('tab', { name: 'Settings' }).click();
    await phonePage.getByRole('button', { name: /^Send feedback/ }).click();
    await phonePage.getByRole('textbox').fill('Please let me pin a conversation to the top.');
    await phonePage.getByRole('switch', { name: /^Attach log/ }).click();
    await capturePhone(phonePage, 'feedback-filled');

    await phonePage.getByRole('button', { name: /^Preview log/ }).click();
    await capturePhone(phonePage, 'feedback-log');
    await phonePage.getByRole('button', { name: 'Close' }).click();

    await phonePage.getByRole('button', { name: 'Send feedback', exact: true }).click();
    await capturePhone(phonePage, 'feedback-confirmation');
  });

  test('captures Delete my data while offline', async ({ phonePage, phone, pair }) => {
    await pair();
    await phone.evaluate(({ phone }) => phone.network.setConnection('none'));
    await phonePage.getByRole('tab', { name: 'Settings' }).click();
    await phonePage.getByRole('button', { name: /^Delete my data/ }).click();
    await phonePage.getByRole('button', { name: 'Delete', exact: true }).click();
    await expect(phonePage.getByRole('button', { name: 'Pair with computer' })).toBeVisible();
    await capturePhone(phonePage, 'welcome-deletion-pending');
  });
});
