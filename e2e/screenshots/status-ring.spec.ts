import { captureDesktop, capturePhone } from '../support/capture';
import { expect, test } from '../support/playwright';

test.use({ hasSampleData: true });

test('device status and ringing', async ({ phonePage, desktopPage, phone, pair }) => {
  await pair();
  const card = desktopPage.getByRole('region', { name: 'Phone status' });

  await phone.evaluate(({ phone }) => {
    phone.statusMonitor.setBattery({ percent: 9 });
    phone.doNotDisturb.setOn(true);
  });
  await expect(card).toContainText('Do Not Disturb');
  await captureDesktop(desktopPage, 'status-low-battery');

  await phone.evaluate(({ phone }) => {
    phone.statusMonitor.setBattery({ percent: 64, isCharging: true });
    phone.doNotDisturb.setOn(false);
  });
  await card.getByRole('button', { name: 'Ring phone' }).click();
  await expect(phonePage.getByRole('dialog', { name: 'Here’s your phone' })).toBeVisible();
  await captureDesktop(desktopPage, 'ringing');
  await capturePhone(phonePage, 'ringing');
});
