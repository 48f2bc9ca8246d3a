import type { StreamFeature } from '@nearside/protocol/features/screen';
import { expect, type Locator, type Page } from '@playwright/test';
import type { PreviewPhone } from './preview-phone';

export const getPicture = (page: Page) => page.getByRole('img', { name: 'Your phone’s screen' });

export function enableFeature(
  phone: PreviewPhone,
  pairingId: string,
  feature: StreamFeature,
): Promise<void> {
  return phone.evaluate(
    ({ runtime }, args) => runtime.toggles.setEnabled(args.pairingId, args.feature, true),
    { pairingId, feature },
  );
}

/** Accepts Nearside's sheet, and then Android's dialog. */
export async function allowOnPhone(phonePage: Page, phone: PreviewPhone): Promise<void> {
  await phonePage.getByRole('dialog').getByRole('button', { name: 'Continue' }).click();
  await expect
    .poll(() =>
      phone.evaluate(({ phone }) => phone.screenCapture.store.getState().isConsentDialogOpen),
    )
    .toBe(true);
  await phone.evaluate(({ phone }) => phone.screenCapture.answerConsent(true));
}

/** Returns the position of the widget `label` as a fraction of its window, with its state. */
export function readWidget(phone: PreviewPhone, label: string) {
  return phone.evaluate(({ phone }, expectedLabel) => {
    for (const { widgets, bounds: window } of phone.display.layOutWindows()) {
      const widget = widgets.find((candidate) => candidate.label === expectedLabel);
      if (!widget) continue;
      const { bounds, isChecked, field } = widget;
      const x = (bounds.x + bounds.width / 2 - window.x) / window.width;
      const y = (bounds.y + bounds.height / 2 - window.y) / window.height;
      return { x, y, isChecked, text: field?.text };
    }
    return null;
  }, label);
}

/** Clicks where `page` shows the widget `label`. */
export async function clickWidget(page: Page, phone: PreviewPhone, label: string): Promise<void> {
  await expect.poll(() => readWidget(phone, label)).not.toBeNull();
  await expect(page.getByRole('textbox', { name: 'Type on your phone' })).toBeAttached();
  const { x, y } = (await readWidget(phone, label))!;
  const picture = (await getPicture(page).boundingBox())!;
  await page.mouse.click(picture.x + x * picture.width, picture.y + y * picture.height);
}

/** Returns the red, green and blue of `picture` at a fraction of its size. */
export function readPixel(picture: Locator, x: number, y: number): Promise<number[]> {
  return picture.evaluate(
    (canvas: HTMLCanvasElement, point) => [
      ...canvas
        .getContext('2d')!
        .getImageData(point.x * canvas.width, point.y * canvas.height, 1, 1)
        .data.subarray(0, 3),
    ],
    { x, y },
  );
}

export async function getAspectRatio(picture: Locator): Promise<number> {
  const { width, height } = (await picture.boundingBox())!;
  return width / height;
}
