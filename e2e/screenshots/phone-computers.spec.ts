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

test('captures five computers and the limit', async ({ phonePage, testbed, pair }) => {
  await pair();
  for (const name of ['Office', 'حاسوب المكتب', 'Kitchen iMac', 'Gaming rig']) {
    await pair(await testbed.addDesktop({ name }));
  }
  await phonePage.getByRole('radio', { name: /^Kitchen/ }).click();
  await capturePhone(phonePage, 'home-five-computers');

  await phonePage.getByRole('tab', { name: 'Devices' }).click();
  await phonePage.getByRole('button', { name: 'Add computer' }).click();
  await capturePhone(phonePage, 'devices-limit');
});
