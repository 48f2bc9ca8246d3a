import { join } from 'node:path';
import { generatePhotos } from '@nearside/dev/sample-data/photos';
import sharp from 'sharp';
import { expectNoAxeViolations } from '../support/axe';
import { dragInEditor, getEditor, getTiles, getViewer } from '../support/photo-steps';
import { expect, test } from '../support/playwright';

test.describe('a library of 2,000', () => {
  test.beforeEach(async ({ nodePhone, pairNodePhone, openDesktop, desktopPage }) => {
    generatePhotos(nodePhone, 2000);
    await pairNodePhone();
    await openDesktop('/photos');
    await expect(desktopPage.getByText('The newest 2,000 photos')).toBeVisible();
  });

  test('mounts only the tiles near the viewport', async ({ desktopPage: page, nodePhone }) => {
    await getTiles(page).first().press('End');
    const oldestPhoto = (await nodePhone.photoLibrary.listNewest(2000)).at(-1);
    await expect(page.getByRole('gridcell', { name: oldestPhoto.name })).toBeInViewport();
    expect(await getTiles(page).count()).toBeLessThan(100);
  });

  test('is browsed, selected and saved by keyboard', async ({ desktopPage: page }) => {
    await expectNoAxeViolations(page);
    await getTiles(page).first().press('Enter');
    await page.keyboard.press('ArrowRight');
    await expect(getViewer(page)).toContainText('2 of 2,000');
    await expectNoAxeViolations(page);
    await page.keyboard.press('Escape');
    await expect(getTiles(page).nth(1)).toBeFocused();

    await page.keyboard.press('Shift+ArrowRight');
    await page.keyboard.press('ControlOrMeta+s');
    await expect(page.getByText('Saved 2 photos')).toBeVisible();
  });
});

test.describe('one photo', () => {
  test.beforeEach(async ({ nodePhone, pairNodePhone, openDesktop, desktopPage }) => {
    const image = sharp({ create: { width: 800, height: 400, channels: 3, background: 'white' } });
    await nodePhone.photoLibrary.addImageFile('sheet.png', await image.png().toBuffer());
    await pairNodePhone();
    await openDesktop('/photos');
    await getTiles(desktopPage).click();
  });

  test('is copied as a picture', async ({ desktopPage: page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await getViewer(page).getByRole('button', { name: 'Copy' }).click();
    await expect(page.getByText('Copied 1 photo')).toBeVisible();
    expect(await page.evaluate(async () => (await navigator.clipboard.read())[0].types)).toEqual([
      'image/png',
    ]);
  });

  test('is revealed from the toast above the viewer', async ({ desktopPage: page, desktop }) => {
    await getViewer(page).getByRole('button', { name: 'Save' }).click();
    const toasts = page.getByRole('region', { name: 'Status updates' });
    await toasts.getByRole('button', { name: 'Show in folder' }).click();
    await expect
      .poll(() => desktop.services.shell.revealedPaths)
      .toEqual([expect.stringContaining('sheet.png')]);
  });

  test('is dragged out as a URL of its original', async ({ desktopPage: page, request }) => {
    const downloadUrl = await getViewer(page)
      .getByRole('img')
      .evaluate((image) => {
        const dataTransfer = new DataTransfer();
        image.dispatchEvent(new DragEvent('dragstart', { dataTransfer, bubbles: true }));
        return dataTransfer.getData('DownloadURL');
      });
    const [, url] = downloadUrl.split(':sheet.png:');
    expect(await sharp(await (await request.get(url)).body()).metadata()).toMatchObject({
      format: 'png',
      width: 800,
    });
  });

  test('returns to the phone rotated, cropped and drawn on', async ({
    desktopPage: page,
    nodePhone,
  }) => {
    const editor = getEditor(page);
    await page.keyboard.press('e');
    await editor.getByRole('button', { name: 'Rotate right' }).click();
    await dragInEditor(page, [0.999, 0.999], [0.999, 0.5]);
    await editor.getByText('Draw').click();
    await dragInEditor(page, [0.2, 0.5], [0.8, 0.5]);
    await expectNoAxeViolations(page);
    await editor.getByRole('button', { name: 'Send copy to phone' }).click();

    const { offers } = nodePhone.runtime.features.files;
    await expect.poll(() => offers.getState().offers).toHaveLength(1);
    offers.getState().offers[0].accept();
    await expect(getViewer(page)).toContainText('of 2');
    const copy = sharp(join(nodePhone.directory, 'Pictures', 'sheet (edited).jpg'));
    const { width, height } = await copy.metadata();
    expect([width / 400, height / 400]).toEqual([expect.closeTo(1, 1), expect.closeTo(1, 1)]);
    expect((await copy.stats()).channels[1].min).toBeLessThan(150);
  });

  test('keeps its edits until the user confirms discarding them', async ({ desktopPage: page }) => {
    await page.keyboard.press('e');
    await getEditor(page).getByRole('button', { name: 'Rotate left' }).click();
    await page.keyboard.press('Escape');
    await expect(getEditor(page)).toBeVisible();
    await page.getByRole('button', { name: 'Discard' }).click();
    await expect(getEditor(page)).toBeHidden();
    await expect(getViewer(page)).toBeVisible();
  });
});
