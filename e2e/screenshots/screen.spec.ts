import { captureDesktop, capturePhone } from '../support/capture';
import { expect, test } from '../support/playwright';
import { allowOnPhone, clickWidget, enableFeature, getPicture } from '../support/screen-pages';
import { MAPS_PACKAGE } from '../support/screen-steps';

test.use({ hasSampleData: true });

test('screen', async ({ phonePage, phone, desktopPage, pair, openDesktop }) => {
  await pair();
  await openDesktop('/screen');
  await phonePage.getByRole('switch', { name: /^Screen(?! reader)/ }).click();
  await capturePhone(phonePage, 'screen-disclosure');
  await phonePage.getByRole('button', { name: 'Turn on' }).click();
  await expect(desktopPage.getByRole('button', { name: 'Show my screen' })).toBeVisible();
  await captureDesktop(desktopPage, 'screen-idle');

  await desktopPage.getByRole('button', { name: 'Show my screen' }).click();
  await captureDesktop(desktopPage, 'screen-consent');
  await capturePhone(phonePage, 'screen-consent');
  await allowOnPhone(phonePage, phone);
  await expect(getPicture(desktopPage)).toBeVisible();
  await captureDesktop(desktopPage, 'screen-live');

  await phone.evaluate(({ phone }) => phone.lifecycle.setAppOpen(true));
  await expect(desktopPage.getByText('Use your phone for this screen')).toBeVisible();
  await captureDesktop(desktopPage, 'screen-protected');
  await phonePage.getByText('Sharing your screen').scrollIntoViewIfNeeded();
  await capturePhone(phonePage, 'screen-sharing');

  await phone.evaluate(({ phone }, packageName) => {
    phone.display.openApp(packageName);
    phone.display.setLandscape(true);
    phone.permissions.setStatus('accessibility', 'denied');
  }, MAPS_PACKAGE);
  await expect(desktopPage.getByText('View only')).toBeVisible();
  await captureDesktop(desktopPage, 'screen-view-only');

  await phone.evaluate(({ phone }) => phone.lifecycle.setScreenOn(false));
  await captureDesktop(desktopPage, 'screen-locked');
  await phone.evaluate(({ phone }) => phone.linkService.tapTile());
  await captureDesktop(desktopPage, 'screen-paused');
});

test('apps', async ({ phonePage, phone, desktopPage, pair, openDesktop }) => {
  await enableFeature(phone, await pair(), 'apps');
  await openDesktop('/apps');
  const allApps = desktopPage.getByRole('region', { name: 'All apps' });
  async function openApp(name: string) {
    const popup = desktopPage.waitForEvent('popup');
    await allApps.getByRole('button', { name, exact: true }).click();
    return popup;
  }

  const tasksWindow = await openApp('Errands');
  await tasksWindow.setViewportSize({ width: 480, height: 890 });
  await allowOnPhone(phonePage, phone);
  await clickWidget(tasksWindow, phone, 'Buy oat milk');
  await captureDesktop(tasksWindow, 'apps-window');

  const chatWindow = await openApp('Chatter');
  await chatWindow.setViewportSize({ width: 484, height: 460 });
  await expect(getPicture(chatWindow)).toBeVisible();
  await captureDesktop(chatWindow, 'apps-split-window');

  for (const name of ['Pin Wayfarer', 'Pin Postbox', 'Pin Tempo'])
    await allApps.getByRole('button', { name, exact: true }).click();
  await captureDesktop(desktopPage, 'apps');
  await desktopPage.getByRole('searchbox', { name: 'Search apps' }).fill('zzz');
  await captureDesktop(desktopPage, 'apps-no-results');
});
