import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { allowSharing } from '@nearside/dev/devices/screen-consent';
import { UNSUPPORTED_MODEL } from '@nearside/dev/stand-ins/phone/device';
import { GB } from '@nearside/protocol';
import type { Locator } from '@playwright/test';
import { expectNoAxeViolations } from '../support/axe';
import { expect, test as base } from '../support/playwright';
import {
  allowOnPhone,
  clickWidget,
  enableFeature,
  getAspectRatio,
  getPicture,
  readPixel,
  readWidget,
} from '../support/screen-pages';
import { SMALL_VIDEO_SIZE } from '../support/screen-steps';

const TASKS_COLOR = [13, 128, 104];
const CHAT_COLOR = [109, 64, 214];
const PURE_RED = [255, 0, 0];
/** Encoding and color conversion change each channel a little. */
const COLOR_TOLERANCE = 32;

/** Waits until the upper left corner of `picture` has the color `expected`. */
function waitForColor(picture: Locator, expected: number[], y = 0.06) {
  const getError = async () =>
    Math.max(
      ...(await readPixel(picture, 0.02, y)).map((value, index) =>
        Math.abs(value - expected[index]!),
      ),
    );
  return expect.poll(getError).toBeLessThan(COLOR_TOLERANCE);
}

const test = base.extend<{ shareNodeScreen(): Promise<void> }>({
  shareNodeScreen: ({ nodePhone, pairNodePhone, desktopPage, openDesktop }, provide) =>
    provide(async () => {
      nodePhone.screenCapture.setVideoSize(SMALL_VIDEO_SIZE);
      await nodePhone.runtime.toggles.setEnabled(await pairNodePhone(), 'screen', true);
      await openDesktop('/screen');
      await desktopPage.getByRole('button', { name: 'Show my screen' }).click();
      await allowSharing(nodePhone);
      await expect(getPicture(desktopPage)).toBeVisible();
    }),
});

test.describe('with both apps', () => {
  test.use({ hasSampleData: true });

  test('the screen is shown after consent, and controlled until the phone stops it', async ({
    phonePage,
    phone,
    desktopPage,
    pair,
    openDesktop,
  }) => {
    await enableFeature(phone, await pair(), 'screen');
    await openDesktop('/screen');

    await test.step('consent', async () => {
      await desktopPage.getByRole('button', { name: 'Show my screen' }).click();
      await expect(
        desktopPage.getByRole('heading', { name: 'Allow it on your phone' }),
      ).toBeVisible();
      await allowOnPhone(phonePage, phone);
    });
    await test.step('a click opens an app, and the picture follows', async () => {
      await clickWidget(desktopPage, phone, 'Errands');
      await waitForColor(getPicture(desktopPage), TASKS_COLOR);
    });
    await test.step('keys and an input method type on the phone', async () => {
      await clickWidget(desktopPage, phone, 'Add a task');
      await desktopPage.keyboard.type('привет x');
      await desktopPage.keyboard.press('Backspace');
      const session = await desktopPage.context().newCDPSession(desktopPage);
      await session.send('Input.imeSetComposition', {
        text: 'shuo',
        selectionStart: 4,
        selectionEnd: 4,
      });
      await session.send('Input.insertText', { text: '说' });
      await expect.poll(() => readWidget(phone, 'Add a task')).toMatchObject({ text: 'привет 说' });
    });
    await test.step('the viewer follows a rotation', async () => {
      await phone.evaluate(({ phone }) => phone.display.setLandscape(true));
      await expect.poll(() => getAspectRatio(getPicture(desktopPage))).toBeGreaterThan(2);
    });
    await test.step('Stop on Home ends it', async () => {
      await phone.evaluate(({ phone }) => phone.lifecycle.setAppOpen(true));
      await phonePage.getByRole('button', { name: 'Stop sharing' }).click();
      await expect(
        desktopPage.getByRole('heading', { name: 'Sharing was stopped on your phone' }),
      ).toBeVisible();
    });
  });

  test('two apps each get a window with its own picture and input', async ({
    phonePage,
    phone,
    desktopPage,
    pair,
    openDesktop,
  }) => {
    await enableFeature(phone, await pair(), 'apps');
    await openDesktop('/apps');
    async function openApp(name: string) {
      const popup = desktopPage.waitForEvent('popup');
      await desktopPage
        .getByRole('region', { name: 'All apps' })
        .getByRole('button', { name, exact: true })
        .click();
      return popup;
    }

    const tasksWindow = await openApp('Errands');
    await allowOnPhone(phonePage, phone);
    await waitForColor(getPicture(tasksWindow), TASKS_COLOR);
    const chatWindow = await openApp('Chatter');
    await waitForColor(getPicture(chatWindow), CHAT_COLOR);
    await expect.poll(() => getAspectRatio(getPicture(chatWindow))).toBeGreaterThan(0.8);
    await clickWidget(chatWindow, phone, 'Message');
    await chatWindow.keyboard.type('Hi');

    await expect.poll(() => readWidget(phone, 'Message')).toMatchObject({ text: 'Hi' });
    await waitForColor(getPicture(tasksWindow), TASKS_COLOR);
    await expect(chatWindow).toHaveTitle('Chatter');
  });
});

test('the viewer decodes H.264 that ffmpeg made', async ({ desktopPage, shareNodeScreen }) => {
  await shareNodeScreen();

  // The first bar of ffmpeg's test pattern.
  await waitForColor(getPicture(desktopPage), PURE_RED, 0.3);
  await expectNoAxeViolations(desktopPage);
});

test('a screenshot is a PNG of the video’s size', async ({ desktopPage, shareNodeScreen }) => {
  await shareNodeScreen();
  const download = desktopPage.waitForEvent('download');

  await desktopPage.getByRole('button', { name: 'Save a screenshot' }).click();

  const png = await readFile(await (await download).path());
  expect({ width: png.readUInt32BE(16), height: png.readUInt32BE(20) }).toEqual(SMALL_VIDEO_SIZE);
});

test('a file dropped on the viewer’s window goes to the phone', async ({
  desktopPage,
  nodePhone,
  shareNodeScreen,
}) => {
  await shareNodeScreen();
  const popup = desktopPage.waitForEvent('popup');
  await desktopPage.getByRole('button', { name: 'Open in its own window' }).click();
  const viewerWindow = await popup;
  await expect(desktopPage.getByRole('button', { name: 'Show my screen' })).toBeVisible();
  const dataTransfer = await viewerWindow.evaluateHandle(() => {
    const data = new DataTransfer();
    data.items.add(new File(['ferry at 9:10'], 'plan.txt'));
    return data;
  });

  await getPicture(viewerWindow).dispatchEvent('drop', { dataTransfer });

  const path = join(nodePhone.directory, 'Download', 'plan.txt');
  await expect.poll(() => readFile(path, 'utf8').catch(() => null)).toBe('ferry at 9:10');
});

test('the viewer says how to enable control while the accessibility service is off', async ({
  desktopPage,
  nodePhone,
  shareNodeScreen,
}) => {
  nodePhone.permissions.setStatus('accessibility', 'denied');

  await shareNodeScreen();

  await expect(desktopPage.getByText(/grant Accessibility/)).toBeVisible();
  await expect(desktopPage.getByRole('button', { name: 'Back' })).toBeDisabled();
});

test.describe('on an unsupported model', () => {
  test.use({ phoneOptions: { model: UNSUPPORTED_MODEL } });

  test('the Screen tab says so', async ({ desktopPage, pairNodePhone, openDesktop }) => {
    await pairNodePhone();

    await openDesktop('/screen');

    await expect(
      desktopPage.getByRole('heading', { name: 'Not supported on this phone' }),
    ).toBeVisible();
  });
});

test.describe('the Apps tab on a computer with 4 GB', () => {
  test.use({ hasSampleData: true, desktopOptions: { totalMemoryBytes: 4 * GB } });
  test.beforeEach(async ({ nodePhone, pairNodePhone, openDesktop }) => {
    await nodePhone.runtime.toggles.setEnabled(await pairNodePhone(), 'apps', true);
    await openDesktop('/apps');
  });

  test('offers one app at a time', async ({ desktopPage }) => {
    await expect(desktopPage.getByText(/One at a time/)).toBeVisible();
    await expectNoAxeViolations(desktopPage);
  });

  test('finds and pins an app by keyboard', async ({ desktopPage }) => {
    const search = desktopPage.getByRole('searchbox', { name: 'Search apps' });
    await expect(desktopPage.getByRole('region', { name: 'All apps' })).toBeVisible();

    await search.fill('velo');
    for (const key of ['Tab', 'Tab', 'Enter']) await desktopPage.keyboard.press(key);
    await search.clear();

    await expect(desktopPage.getByRole('region', { name: 'Pinned' })).toContainText('Vélo Cité');
  });

  test('the search box opens an app', async ({ desktopPage }) => {
    await expect(desktopPage.getByRole('region', { name: 'All apps' })).toBeVisible();
    await desktopPage.keyboard.press('ControlOrMeta+k');
    await desktopPage.keyboard.type('wayf');
    const popup = desktopPage.waitForEvent('popup');

    await desktopPage.getByRole('option', { name: /Wayfarer/ }).click();

    await expect(await popup).toHaveTitle('Wayfarer');
  });
});
