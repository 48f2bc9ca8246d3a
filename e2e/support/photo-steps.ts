import type { Page } from '@playwright/test';
import type { PreviewPhone } from './preview-phone';

/** Adds a photo whose original has exactly `bytes` bytes. */
export function addPreviewPhoto(phone: PreviewPhone, details: { name: string; bytes: number }) {
  return phone.evaluate(({ phone: { photoLibrary } }, { name, bytes }) => {
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480"/>';
    photoLibrary.addDrawnPhoto({
      name,
      bytes,
      takenAt: Date.now(),
      width: 640,
      height: 480,
      drawSvg: () => svg,
    });
  }, details);
}

export const getTiles = (page: Page) => page.locator('[role="gridcell"][aria-selected]');

export const getViewer = (page: Page) => page.getByRole('dialog', { name: 'Photo viewer' });

export const getEditor = (page: Page) => page.getByRole('dialog', { name: 'Photo editor' });

/** Drags inside the editor's picture. Coordinates are fractions of its size. */
export async function dragInEditor(page: Page, ...points: [x: number, y: number][]) {
  const box = (await getEditor(page).getByRole('img', { name: 'Edited photo' }).boundingBox())!;
  for (const [index, [x, y]] of points.entries()) {
    await page.mouse.move(box.x + box.width * x, box.y + box.height * y, { steps: 2 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}
