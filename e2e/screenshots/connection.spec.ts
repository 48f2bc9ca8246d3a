import { UNSUPPORTED_MODEL } from '@nearside/dev/stand-ins/phone/device';
import { captureDesktop, capturePhone } from '../support/capture';
import { getVisibleText } from '../support/pairing-steps';
import { expect, test } from '../support/playwright';

test.use({ hasSampleData: true });

test('connected, paused and offline', async ({ phonePage, desktopPage, phone, pair }) => {
  async function captureState(name: string, badgeText: string) {
    await expect(getVisibleText(phonePage, badgeText).first()).toBeVisible();
    await capturePhone(phonePage, `home-${name}`);
    await captureDesktop(desktopPage, `shell-${name}`);
  }

  await pair();
  await captureState('connected', 'Connected via local network');

  await phone.evaluate(({ phone }) => phone.linkService.tapTile());
  await captureState('paused', 'Paused');

  await phone.evaluate(({ phone }) => {
    phone.linkService.tapTile();
    phone.network.setConnection('none');
  });
  await captureState('offline', 'Offline');

  await phone.open('/connection-help');
  await capturePhone(phonePage, 'connection-help');
});

test.describe(() => {
  test.use({ phoneOptions: { model: UNSUPPORTED_MODEL, permissionStatus: 'denied' } });

  test('an unsupported model without permissions', async ({ phonePage, desktopPage, pair }) => {
    await pair();
    await phonePage.getByRole('switch', { name: /^Apps/ }).scrollIntoViewIfNeeded();

    await capturePhone(phonePage, 'home-unsupported');
    await captureDesktop(desktopPage, 'shell-denied');
  });
});

test.describe(() => {
  test.use({ hasBackend: true, phoneOptions: { connection: 'mobileData' } });

  test('connected via relay', async ({ phonePage, desktopPage, pair }) => {
    await pair();
    await expect(getVisibleText(phonePage, 'Connected via relay')).toBeVisible();

    await capturePhone(phonePage, 'home-relay');
    await captureDesktop(desktopPage, 'shell-relay');
  });
});
