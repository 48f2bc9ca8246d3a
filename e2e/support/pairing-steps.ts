import type { Desktop } from '@nearside/dev/devices/desktop';
import { waitForStep } from '@nearside/dev/devices/pairing';
import type { Page } from '@playwright/test';
import { createPreviewPhone } from './preview-phone';

/** Returns the text of the QR code that the companion's pairing page shows. */
export async function readQrCode(desktop: Desktop): Promise<string> {
  return (await waitForStep(desktop.link.pairing.store, 'offering')).qrCode;
}

/** Goes from Welcome to the scanner and holds `qrCode` in front of the camera. */
export async function scanQrCode(phonePage: Page, qrCode: string): Promise<void> {
  await phonePage.getByRole('button', { name: 'Pair with computer' }).click();
  await createPreviewPhone(phonePage).evaluate(
    ({ phone }, text) => phone.camera.pointAt(text),
    qrCode,
  );
}

export async function allowOnPhone(phonePage: Page): Promise<void> {
  await phonePage.getByRole('checkbox', { name: 'The numbers match' }).click();
  await phonePage.getByRole('button', { name: 'Allow' }).click();
}

/** Screens that the user has left stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
