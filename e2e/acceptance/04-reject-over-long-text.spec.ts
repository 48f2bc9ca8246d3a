import { getVisibleText } from '../support/pairing-steps';
import { expect, test } from '../support/playwright';

const LENGTH_ERROR = 'Too long. A text can have up to 1,600 characters';

test('a body of 1,601 characters fails with a length error on both devices', async ({
  phonePage,
  desktopPage,
  phone,
  pair,
}) => {
  await pair();

  await desktopPage.getByRole('button', { name: 'New message' }).click();
  await desktopPage.getByRole('combobox', { name: 'To' }).fill('202-555-0143');
  await desktopPage.getByRole('option', { name: '(202) 555-0143' }).click();
  await desktopPage.getByRole('textbox', { name: 'Message' }).fill('a'.repeat(1601));
  await desktopPage.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(desktopPage.getByRole('log', { name: 'Messages' })).toContainText(
    `Failed · ${LENGTH_ERROR}`,
  );
  await phonePage.getByRole('tab', { name: 'Activity' }).click();
  await expect(getVisibleText(phonePage, 'Failed')).toBeVisible();
  await expect(getVisibleText(phonePage, LENGTH_ERROR)).toBeVisible();
  expect(await phone.evaluate(({ phone }) => phone.smsRadio.listTransmissions())).toEqual([]);
});
