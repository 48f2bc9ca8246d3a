import { capturePhone } from '../support/capture';
import { test } from '../support/playwright';

test.use({ desktopOptions: { name: 'Alex’s ThinkPad' } });

test('captures Home and Devices with several computers', async ({ phonePage, testbed, pair }) => {
  await pair();
  await pair(await testbed.addDesktop({ name: 'Рабочий компьютер в большой переговорной' }));
  const stoppedDesktop = await testbed.addDesktop({ name: '書斎のパソコン' });
  await pair(stoppedDesktop);
  await stoppedDesktop.stop();

  await phonePage.getByRole('radio', { name: /^Рабочий/ }).click();
  await capturePhone(phonePage, 'home-several-computers');

  await phonePage.getByRole('tab', { name: 'Devices' }).click();
  await capturePhone(phonePage, 'devices-several-computers');

  await phonePage.getByRole('button', { name: 'Options for Alex’s ThinkPad' }).click();
  await capturePhone(phonePage, 'devices-menu');

  await phonePage.getByRole('button', { name: 'Rename' }).click();
  await capturePhone(phonePage, 'devices-rename');

  await phonePage.getByRole('button', { name: 'Cancel' }).click();
  await phonePage.getByRole('button', { name: /^Options for Рабочий/ }).click();
  await phonePage.getByRole('button', { name: 'Unpair' }).click();
  await capturePhone(phonePage, 'devices-unpair');
});

test('captures Home in landscape', async ({ phonePage, pair }) => {
  await pair();
  await phonePage.setViewportSize({ width: 780, height: 360 });
  await capturePhone(phonePage, 'home-landscape');
});
