import { ensureBuild } from '@nearside/dev/builds';
import { getComputerReport } from '@nearside/dev/devices/computer-report';
import type { Desktop, DesktopOptions } from '@nearside/dev/devices/desktop';
import { findEmulatorConfig } from '@nearside/dev/devices/emulator-backend';
import type { NodePhone } from '@nearside/dev/devices/node-phone';
import { allowPairing, createOffer, waitForStep } from '@nearside/dev/devices/pairing';
import { startPreviewServer } from '@nearside/dev/preview-server';
import { loadSampleData } from '@nearside/dev/sample-data';
import type { PhoneOptions } from '@nearside/dev/stand-ins/phone/context';
import { MINUTE_MS, SECOND_MS } from '@nearside/protocol';
import { test as base, expect, type Page } from '@playwright/test';
import { createPreviewPhone, type PreviewPhone } from './preview-phone';
import { createTestbed, type Testbed } from './testbed';

export { expect };

const BUILD_TIMEOUT_MS = 10 * MINUTE_MS;
/** Shorter than every timeout of the link, so that neither device sees the other as silent. */
const CLOCK_STEP_MS = 5 * SECOND_MS;

interface Options {
  /** Gives both devices the real Firebase backend, on the running emulators. */
  hasBackend: boolean;
  hasSampleData: boolean;
  phoneOptions: PhoneOptions;
  desktopOptions: DesktopOptions;
}

interface Fixtures {
  testbed: Testbed;
  desktop: Desktop;
  desktopPage: Page;
  /** Loads the companion's UI at `path`. */
  openDesktop(path?: string): Promise<void>;

  /** The preview's server. The app is at `/`, and with the panel at `/panel`. */
  previewOrigin: string;
  phonePage: Page;
  phone: PreviewPhone;
  /** Pairs `phone` without the screens, with `desktop` unless another is given. */
  pair(otherDesktop?: Desktop): Promise<string>;
  /** Moves the clocks of `phone` and `desktop` forward together. */
  advanceClock(durationMs: number): Promise<void>;

  /** A phone without screens, for tests of the desktop UI. It shares `testbed.clock`. */
  nodePhone: NodePhone;
  pairNodePhone(): Promise<string>;
}

/** Fails the test when the page throws an exception that nothing catches. */
async function provideCheckedPage(
  page: Page,
  provide: (page: Page) => Promise<void>,
  open: () => Promise<unknown>,
) {
  const uncaughtErrors: string[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
  await open();
  await provide(page);
  expect(uncaughtErrors).toEqual([]);
}

function createBuildFixture(target: 'phone' | 'desktop') {
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from it.
  return async ({}, provide: (directory: string) => Promise<void>) =>
    provide(await ensureBuild(target));
}

export const test = base.extend<Options & Fixtures, { desktopBuild: string; phoneBuild: string }>({
  hasBackend: [false, { option: true }],
  hasSampleData: [false, { option: true }],
  phoneOptions: [{}, { option: true }],
  desktopOptions: [{}, { option: true }],

  desktopBuild: [createBuildFixture('desktop'), { scope: 'worker', timeout: BUILD_TIMEOUT_MS }],
  phoneBuild: [createBuildFixture('phone'), { scope: 'worker', timeout: BUILD_TIMEOUT_MS }],

  async testbed({ hasBackend }, provide) {
    const testbed = await createTestbed({ hasBackend });
    await provide(testbed);
    await testbed.dispose();
  },

  async desktop({ testbed, desktopBuild, desktopOptions }, provide) {
    await provide(await testbed.addDesktop({ uiDirectory: desktopBuild, ...desktopOptions }));
  },

  desktopPage: ({ page, desktop }, provide) =>
    provideCheckedPage(page, provide, async () => {
      await page.goto(desktop.uiUrl);
      // The pairing page creates an offer, which would otherwise replace that of a later `pair`.
      if (desktop.link.store.getState().peers.length === 0)
        await waitForStep(desktop.link.pairing.store, 'offering');
    }),

  async openDesktop({ desktopPage, desktop }, provide) {
    await provide(async (path = '/') => {
      const { origin, searchParams } = new URL(desktop.uiUrl);
      const url = new URL(path, origin);
      searchParams.forEach((value, name) => url.searchParams.set(name, value));
      await desktopPage.goto(url.href);
    });
  },

  async previewOrigin(
    { phoneBuild, testbed, desktop, hasBackend, hasSampleData, phoneOptions },
    provide,
  ) {
    const server = await startPreviewServer({
      buildDirectory: phoneBuild,
      handsFree: desktop.services.handsFree,
      config: {
        firebase: hasBackend ? findEmulatorConfig() : null,
        hasSampleData,
        phoneOptions,
      },
      getComputerReport: () => ({
        ...getComputerReport(desktop),
        endpoints: testbed.listEndpoints(),
      }),
    });
    await provide(server.origin);
    await server.stop();
  },

  async phonePage({ browser, previewOrigin }, provide) {
    const context = await browser.newContext({
      viewport: { width: 360, height: 780 },
      isMobile: true,
      hasTouch: true,
    });
    const page = await context.newPage();
    await provideCheckedPage(page, provide, async () => {
      await page.goto(previewOrigin);
      await createPreviewPhone(page).evaluate(() => {});
    });
    await context.close();
  },

  phone: ({ phonePage }, provide) => provide(createPreviewPhone(phonePage)),

  async pair({ phone, desktop }, provide) {
    await provide(async ({ link } = desktop) => {
      const { qrCode } = await createOffer(link);
      const [pairingId] = await Promise.all([
        phone.evaluate((simulation, code) => simulation.pairWithQrCode(code), qrCode),
        allowPairing(link),
      ]);
      return pairingId;
    });
  },

  async advanceClock({ phone, testbed }, provide) {
    await provide(async (durationMs) => {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS) {
        const stepMs = Math.min(CLOCK_STEP_MS, durationMs - elapsedMs);
        await Promise.all([
          testbed.clock.advance(stepMs),
          phone.evaluate(({ clock }, ms) => clock.advance(ms), stepMs),
        ]);
      }
    });
  },

  async nodePhone({ testbed, hasSampleData, phoneOptions }, provide) {
    await provide(
      await testbed.addPhone({
        ...phoneOptions,
        prepare: hasSampleData ? loadSampleData : undefined,
      }),
    );
  },

  pairNodePhone: ({ testbed, nodePhone, desktop }, provide) =>
    provide(() => testbed.pair(nodePhone, desktop)),
});
