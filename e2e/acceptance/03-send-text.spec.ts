import { getVisibleText } from '../support/pairing-steps';
import { expect, test } from '../support/playwright';

const BODY = 'See you at half past';

test('a text from the computer goes from queued to sent and appears in Activity', async ({
  phonePage,
  desktopPage,
  phone,
  pair,
  advanceClock,
}) => {
  await pair();
  // Without service the text stays queued for long enough to be seen.
  await phone.evaluate(({ phone }) => phone.smsRadio.setService(false));
  await phonePage.getByRole('tab', { name: 'Activity' }).click();

  await desktopPage.getByRole('button', { name: 'New message' }).click();
  await desktopPage.getByRole('combobox', { name: 'To' }).fill('202-555-0143');
  await desktopPage.getByRole('option', { name: '(202) 555-0143' }).click();
  await desktopPage.getByRole('textbox', { name: 'Message' }).fill(BODY);
  await desktopPage.getByRole('button', { name: 'Send', exact: true }).click();

  const messages = desktopPage.getByRole('log', { name: 'Messages' });
  await expect(messages).toContainText('Queued');
  await expect(getVisibleText(phonePage, 'Queued')).toBeVisible();

  await phone.evaluate(({ phone }) => phone.smsRadio.setService(true));
  await advanceClock(5000);

  await expect(messages).toContainText('Sent');
  await expect(messages.getByText(BODY)).toHaveCount(1);
  await expect(getVisibleText(phonePage, 'Sent')).toBeVisible();
  await expect(getVisibleText(phonePage, '(202) 555-0143')).toBeVisible();
  expect(await phone.evaluate(({ phone }) => phone.smsRadio.listTransmissions())).toMatchObject([
    { to: ['+12025550143'], body: BODY },
  ]);
});
