import { connectHandsFree } from '@nearside/dev/devices/bluetooth';
import { getPeer } from '@nearside/dev/devices/pairing';
import { allowSharing } from '@nearside/dev/devices/screen-consent';
import { PEOPLE } from '@nearside/dev/sample-data/contacts';
import { UNSUPPORTED_MODEL } from '@nearside/dev/stand-ins/phone/device';
import { MB } from '@nearside/protocol';
import type { Page } from '@playwright/test';
import { captureDesktop, captureDesktopSizes } from '../support/capture';
import { createChunkGate } from '../support/chunk-gate';
import { expect, test } from '../support/playwright';
import { getPicture } from '../support/screen-pages';

const openTab = (page: Page, name: string) =>
  page.getByRole('navigation', { name: 'Tabs' }).getByRole('link', { name }).click();

/** A lazy image below the viewport never loads. */
function waitForVisibleImages(page: Page) {
  return page.waitForFunction(() =>
    [...document.images].every(
      (image) => image.complete || image.getBoundingClientRect().top > innerHeight,
    ),
  );
}

test.use({ hasSampleData: true });

test('every tab', async ({ desktopPage: page, desktop, nodePhone, pairNodePhone, openDesktop }) => {
  connectHandsFree(nodePhone, desktop.services);
  const pairingId = await pairNodePhone();
  for (const feature of ['apps', 'screen', 'a11y'] as const)
    await nodePhone.runtime.toggles.setEnabled(pairingId, feature, true);
  await openDesktop('/messages');
  await page.getByRole('option', { name: /Maya Okafor/ }).click();

  for (const name of ['Messages', 'Calls', 'Apps', 'Screen', 'Reader', 'Transfers', 'Photos']) {
    await openTab(page, name);
    await page.mouse.move(0, 0);
    await expect(page.getByRole('main').getByRole('button').first()).toBeVisible();
    await waitForVisibleImages(page);
    await captureDesktopSizes(page, `tab-${name.toLowerCase()}`);
  }
});

test('a call, a link, a transfer and the screen at once', async ({
  desktopPage: page,
  nodePhone,
  pairNodePhone,
  openDesktop,
}) => {
  const pairingId = await pairNodePhone();
  const { features, link, toggles } = nodePhone.runtime;
  await toggles.setEnabled(pairingId, 'screen', true);
  await openDesktop('/screen');
  await page.getByRole('button', { name: 'Show my screen' }).click();
  await allowSharing(nodePhone);
  await expect(getPicture(page)).toBeVisible();

  createChunkGate(0).install(nodePhone);
  const uri = await nodePhone.files.addFile('Documents/Birthday.mp4', new Uint8Array(4 * MB));
  await features.files.sendFiles(pairingId, [uri]);
  await features.links.sendLink(getPeer(link, pairingId), 'https://www.example.com/travel/lisbon');
  nodePhone.modem.receiveCall(PEOPLE.jose.number);
  nodePhone.modem.answerOnPhone();

  await expect(page.getByRole('region', { name: 'Ongoing call' })).toBeVisible();
  await captureDesktopSizes(page, 'shell-busy');
});

test('loading', async ({ desktopPage: page, nodePhone, pairNodePhone, openDesktop }) => {
  const neverAnswer = () => new Promise<never>(() => {});
  nodePhone.smsStore.listThreads = neverAnswer;
  nodePhone.photoLibrary.listNewest = neverAnswer;
  await pairNodePhone();

  await openDesktop('/messages');
  await captureDesktop(page, 'messages-loading');
  await openTab(page, 'Photos');
  await captureDesktop(page, 'photos-loading');
});

test('failed', async ({ desktopPage: page, nodePhone, pairNodePhone, openDesktop }) => {
  const rejectQuery = () => Promise.reject(new Error('the content provider died'));
  nodePhone.smsStore.listThreads = rejectQuery;
  nodePhone.photoLibrary.listNewest = rejectQuery;
  await pairNodePhone();

  await openDesktop('/messages');
  await captureDesktop(page, 'messages-failed');
  await openTab(page, 'Photos');
  await captureDesktop(page, 'photos-failed');
});

test.describe(() => {
  test.use({ phoneOptions: { model: UNSUPPORTED_MODEL } });

  test('an unsupported model', async ({ desktopPage: page, pairNodePhone, openDesktop }) => {
    await pairNodePhone();
    await openDesktop('/apps');

    await expect(page.getByText('Not supported on this phone')).toBeVisible();
    await captureDesktopSizes(page, 'apps-unsupported');
  });
});

test.describe(() => {
  test.use({ hasBackend: true, phoneOptions: { connection: 'mobileData' } });

  test('on the relay', async ({ desktopPage: page, nodePhone, pairNodePhone, openDesktop }) => {
    await nodePhone.runtime.toggles.setEnabled(await pairNodePhone(), 'screen', true);
    await openDesktop('/screen');

    await expect(page.getByText('Local network required')).toBeVisible();
    await captureDesktopSizes(page, 'screen-local-network-required');
  });
});
