import { OFFER_LIFETIME_MS } from '@nearside/protocol';
import { captureDesktop, captureDesktopSizes } from '../support/capture';
import { test } from '../support/playwright';

test.use({ hasSampleData: true });

test('pairing', async ({ desktopPage, desktop, nodePhone, testbed }) => {
  const manualCode = desktopPage.getByRole('code');
  await manualCode.waitFor();
  await captureDesktopSizes(desktopPage, 'pairing');

  await testbed.clock.advance(OFFER_LIFETIME_MS);
  await desktopPage.getByText('Code expired').waitFor();
  await captureDesktop(desktopPage, 'pairing-expired');

  await desktopPage.getByRole('button', { name: 'Refresh code' }).click();
  nodePhone.runtime.link.pairing.startWithManualCode(await manualCode.innerText());
  await desktopPage.getByRole('button', { name: 'Allow' }).waitFor();
  await captureDesktop(desktopPage, 'pairing-confirm');
  await desktopPage.getByRole('button', { name: 'Allow' }).click();
  await captureDesktop(desktopPage, 'pairing-waiting');

  await desktop.stop();
  await captureDesktop(desktopPage, 'quit');
});

test('shell', async ({ pairNodePhone, openDesktop, desktopPage }) => {
  await pairNodePhone();
  await openDesktop();
  await desktopPage.getByRole('region', { name: 'Phone status' }).waitFor();
  await captureDesktopSizes(desktopPage, 'shell');

  await desktopPage.keyboard.press('ControlOrMeta+k');
  await captureDesktop(desktopPage, 'search');
  await desktopPage.keyboard.type('ma');
  await captureDesktop(desktopPage, 'search-results');
  await desktopPage.keyboard.type('zzz');
  await captureDesktop(desktopPage, 'search-empty');
  await desktopPage.keyboard.press('Escape');

  await desktopPage.keyboard.press('ControlOrMeta+Comma');
  await captureDesktopSizes(desktopPage, 'settings');
  await desktopPage.keyboard.press('ControlOrMeta+Slash');
  await captureDesktop(desktopPage, 'shortcuts');
});

test('offline', async ({
  pairNodePhone,
  openDesktop,
  desktopPage,
  desktop,
  nodePhone,
  testbed,
}) => {
  const pairingId = await pairNodePhone();
  await testbed.pair(await testbed.addPhone(), desktop);
  await desktop.api.phones.rename({ pairingId, name: 'Телефон Александры Константиновны 山田' });
  await openDesktop();
  nodePhone.network.setConnection('none');
  const helpButton = desktopPage.getByRole('button', { name: 'Why can’t I connect?' }).first();
  await helpButton.waitFor();
  await captureDesktopSizes(desktopPage, 'shell-offline');

  await desktopPage.getByTitle('Switch phone').click();
  await captureDesktop(desktopPage, 'phone-switcher');
  await desktopPage.keyboard.press('Escape');

  await helpButton.click();
  await captureDesktopSizes(desktopPage, 'connection-help');
});

test('refusals', async ({ pairNodePhone, openDesktop, desktopPage, nodePhone }) => {
  const pairingId = await pairNodePhone();
  const { pause, permissions, toggles } = nodePhone.runtime;
  await openDesktop('/messages');

  pause.setPaused(true);
  await captureDesktop(desktopPage, 'shell-paused');
  pause.setPaused(false);

  nodePhone.permissions.setStatus('sms', 'denied');
  await permissions.refresh();
  await captureDesktop(desktopPage, 'shell-permission-needed');

  await toggles.setEnabled(pairingId, 'messages', false);
  await captureDesktop(desktopPage, 'shell-turned-off');
});
