import { join } from 'node:path';
import { ROOT_DIRECTORY } from '@nearside/dev/process';
import type { Page } from '@playwright/test';

/** Longer than the apps' transitions. */
const SETTLE_MS = 400;

async function capture(page: Page, name: string, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: join(ROOT_DIRECTORY, 'screenshots', `${name}.png`) });
}

/** Scales text and line height, but no other length, as Android's font size setting does. */
export function setTextScale(page: Page, percentage: number): Promise<void> {
  return page.evaluate(
    (value) => document.body.style.setProperty('text-size-adjust', `${value}%`),
    percentage,
  );
}

export async function captureDesktop(page: Page, name: string): Promise<void> {
  await capture(page, `desktop/${name}-dark`, 'dark');
  await capture(page, `desktop/${name}-light`, 'light');
}

export async function capturePhone(page: Page, name: string): Promise<void> {
  await capture(page, `phone/${name}-dark`, 'dark');
  await capture(page, `phone/${name}-light`, 'light');
  await setTextScale(page, 200);
  await capture(page, `phone/${name}-large-text`, 'light');
  await setTextScale(page, 100);
}

/** Captures the smallest supported window as `<name>-narrow`, and then the default one. */
export async function captureDesktopSizes(page: Page, name: string): Promise<void> {
  await page.setViewportSize({ width: 900, height: 600 });
  await captureDesktop(page, `${name}-narrow`);
  await page.setViewportSize({ width: 1280, height: 800 });
  await captureDesktop(page, name);
}
