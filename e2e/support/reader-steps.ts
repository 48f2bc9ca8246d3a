import type { NodePhone } from '@nearside/dev/devices/node-phone';
import { loadSampleApps } from '@nearside/dev/sample-data/apps';
import { expect, type Page } from '@playwright/test';

/** Installs the sample apps, shows the phone's home screen, and turns the bridge on. */
export async function prepareReader(phone: NodePhone, pairingId: string): Promise<void> {
  loadSampleApps(phone);
  phone.display.navigate('home');
  await phone.runtime.toggles.setEnabled(pairingId, 'a11y', true);
}

/** Waits until a live region hands `text` to the screen reader. */
export function expectSpoken(page: Page, text: string): Promise<void> {
  return expect(
    page.getByRole('main').locator('[aria-live]').getByText(text, { exact: true }),
  ).toBeAttached();
}

export async function pressKeys(page: Page, ...keys: string[]): Promise<void> {
  for (const key of keys) await page.keyboard.press(key);
}

export async function startReader(page: Page): Promise<void> {
  await expect(page.getByRole('button', { name: 'Start reading' })).toBeFocused();
  await page.keyboard.press('Enter');
  await expectSpoken(page, 'Home, heading');
}
