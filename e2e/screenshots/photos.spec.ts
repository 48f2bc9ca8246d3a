import { generatePhotos } from '@nearside/dev/sample-data/photos';
import { captureDesktop, capturePhone } from '../support/capture';
import { dragInEditor, getEditor, getTiles, getViewer } from '../support/photo-steps';
import { expect, test } from '../support/playwright';

const waitForThumbnails = (page) => expect(page.locator('[data-status="loading"]')).toHaveCount(0);

test('library, viewer and editor', async ({
  desktopPage: page,
  nodePhone,
  pairNodePhone,
  openDesktop,
}) => {
  generatePhotos(nodePhone, 240);
  await pairNodePhone();
  await openDesktop('/photos');
  await expect(page.getByText('240 photos')).toBeVisible();
  await waitForThumbnails(page);
  await captureDesktop(page, 'photos-grid');

  for (const index of [1, 2, 6])
    await getTiles(page)
      .nth(index)
      .click({ modifiers: ['ControlOrMeta'] });
  await captureDesktop(page, 'photos-selection');
  await page.keyboard.press('Enter');
  await expect(getViewer(page).locator('canvas[aria-busy="false"]')).toBeVisible();
  await captureDesktop(page, 'photos-viewer');
  await page.getByRole('button', { name: 'Open in another app' }).click();
  await expect(page.getByText('Opened in another app')).toBeVisible();
  await captureDesktop(page, 'photos-external-editor');

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await dragInEditor(page, [0.001, 0.001], [0.15, 0.2]);
  await captureDesktop(page, 'photos-crop');
  await getEditor(page).getByText('Draw').click();
  await dragInEditor(page, [0.3, 0.8], [0.5, 0.5], [0.43, 0.53], [0.5, 0.5], [0.49, 0.6]);
  await captureDesktop(page, 'photos-draw');
});

test('empty, partial, offline and denied', async ({
  desktopPage: page,
  nodePhone,
  pairNodePhone,
  openDesktop,
}) => {
  await page.setViewportSize({ width: 900, height: 640 });
  await pairNodePhone();
  await openDesktop('/photos');
  await expect(page.getByText('No photos yet')).toBeVisible();
  await captureDesktop(page, 'photos-empty');

  generatePhotos(nodePhone, 30);
  const longName = '海辺の夕暮れ と 家族の写真 '.repeat(5);
  await nodePhone.photoLibrary.addImageFile(`${longName}.jpg`, Buffer.from('damaged'));
  nodePhone.photoLibrary.setPartialAccess(true);
  await expect(page.getByText('12 photos')).toBeVisible();
  await waitForThumbnails(page);
  await captureDesktop(page, 'photos-partial-access');
  await getTiles(page).first().click();
  await expect(page.getByText('Could not show this photo')).toBeVisible();
  await captureDesktop(page, 'photos-unreadable');
  await page.keyboard.press('Escape');

  nodePhone.network.setConnection('none');
  await expect(page.getByText('from the last connection')).toBeVisible();
  await captureDesktop(page, 'photos-offline');
  nodePhone.network.setConnection('sameNetwork');
  nodePhone.permissions.setStatus('photos', 'denied');
  await expect(page.getByRole('heading', { name: /permission/i }).first()).toBeVisible();
  await captureDesktop(page, 'photos-denied');
});

test('partial access on the phone', async ({ phonePage, phone, pair }) => {
  await pair();
  await phone.evaluate(({ phone }) => phone.photoLibrary.setPartialAccess(true));
  await expect(phonePage.getByText('Only some photos are shared')).toBeVisible();
  await capturePhone(phonePage, 'home-partial-photo-access');
});
