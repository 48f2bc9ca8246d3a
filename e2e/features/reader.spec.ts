import { expectNoAxeViolations } from '../support/axe';
import { expect, test } from '../support/playwright';
import { expectSpoken, prepareReader, pressKeys, startReader } from '../support/reader-steps';

test.beforeEach(async ({ nodePhone, pairNodePhone, openDesktop }) => {
  await prepareReader(nodePhone, await pairNodePhone());
  await openDesktop('/reader');
});

test('a keyboard alone opens an app, adds a task, completes it and leaves', async ({
  desktopPage: page,
  nodePhone,
}) => {
  await startReader(page);

  await pressKeys(page, 'Tab', 'Tab');
  await expectSpoken(page, 'Errands, button');
  await pressKeys(page, 'Enter', 'Tab');
  await expectSpoken(page, 'Add a task, text field, empty');
  await page.keyboard.type('Buy ');
  await page.keyboard.insertText('说 привет');
  await pressKeys(page, 'Enter', 'ArrowDown', 'ArrowDown');
  await expectSpoken(page, 'Buy 说 привет, checkbox, not checked');
  await pressKeys(page, 'Space');
  await expectSpoken(page, 'checked');
  await pressKeys(page, 'Escape');
  await expectSpoken(page, 'Home. Errands, button');
  await expectNoAxeViolations(page);
  await pressKeys(page, 'Control+KeyM');

  await expect(page.getByRole('button', { name: 'Start reading' })).toBeFocused();
  await expect(page.getByText('Errands')).toHaveCount(0);
  await expect.poll(() => nodePhone.runtime.features.a11y.store.getState().session).toBeNull();
  expect(await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).not.toMatch(
    /Errands|привет/,
  );
});

test('the screen reader says when the phone goes offline', async ({ desktopPage, nodePhone }) => {
  await startReader(desktopPage);

  nodePhone.network.setConnection('none');

  await expectSpoken(desktopPage, 'Reading stopped, because the phone is no longer available');
});

test('the built-in voice speaks with an offline voice, never an online one', async ({
  desktopPage: page,
}) => {
  // Headless Chromium has no voices.
  const speech = await page.evaluateHandle(() => {
    const spoken: string[] = [];
    const voices = [
      { name: 'Online', localService: false, default: true },
      { name: 'Offline', localService: true, default: false },
    ];
    Object.assign(window, { SpeechSynthesisUtterance: String });
    Object.assign(speechSynthesis, {
      getVoices: () => voices,
      speak: (utterance: SpeechSynthesisUtterance) =>
        spoken.push(`${utterance.voice?.name}: ${String(utterance)}`),
    });
    return spoken;
  });
  await page.getByText('Built-in voice').click();

  await page.getByRole('button', { name: 'Start reading' }).click();

  await expect.poll(() => speech.jsonValue()).toEqual(['Offline: Home, heading']);
  await expect(page.getByRole('main').locator('[aria-live] p')).toHaveCount(0);
});
