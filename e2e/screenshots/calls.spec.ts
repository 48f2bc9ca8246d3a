import { connectHandsFree } from '@nearside/dev/devices/bluetooth';
import { PEOPLE } from '@nearside/dev/sample-data/contacts';
import { captureDesktop } from '../support/capture';
import { expect, test } from '../support/playwright';

test.describe('with sample data', () => {
  test.use({ hasSampleData: true });

  test('calls', async ({ desktopPage: page, desktop, nodePhone, pairNodePhone, openDesktop }) => {
    const { modem } = nodePhone;
    connectHandsFree(nodePhone, desktop.services);
    await pairNodePhone();
    await openDesktop('/calls');
    await expect(page.getByText('Brightside Dental').first()).toBeVisible();
    await captureDesktop(page, 'calls-dialer');
    modem.receiveCall(PEOPLE.maya.number);
    await expect(page.getByRole('region', { name: 'Incoming call' })).toBeVisible();
    await captureDesktop(page, 'calls-incoming');
    modem.answerOnPhone();
    modem.receiveCall(PEOPLE.jose.number);
    await expect(page.getByRole('region', { name: 'Call waiting' })).toBeVisible();
    await captureDesktop(page, 'calls-waiting');
    await page.setViewportSize({ width: 900, height: 760 });
    await page.getByRole('button', { name: 'Hold and answer' }).click();
    await page.getByRole('button', { name: 'Keypad' }).click();
    await page.keyboard.type('1042#');
    await captureDesktop(page, 'calls-keypad');
    await openDesktop('/messages');
    await expect(page.getByRole('region', { name: 'Ongoing call' })).toBeVisible();
    await captureDesktop(page, 'calls-ongoing');
  });
});

test('set-up', async ({ desktopPage: page, pairNodePhone, openDesktop }) => {
  await pairNodePhone();
  await openDesktop('/calls');
  await expect(page.getByRole('button', { name: 'Set up' })).toBeVisible();
  await page.getByRole('combobox').fill('911');
  await page.getByRole('button', { name: 'Call', exact: true }).click();
  await expect(page.getByText('Dial emergency numbers')).toBeVisible();
  await captureDesktop(page, 'calls-empty');
  await page.getByRole('combobox').fill('202 555 0143');
  await page.getByRole('button', { name: 'Call', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureDesktop(page, 'calls-unavailable');
});
