import { UNSUPPORTED_MODEL } from '@nearside/dev/stand-ins/phone/device';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startPairedApp } from '../support/app';
import { pressButton } from '../support/gestures';

const getToggle = (name) => screen.getByRole('switch', { name });

it('shows the computer as connected via the local network', async () => {
  await startPairedApp();

  expect(screen.getByText('Studio PC')).toBeOnTheScreen();
  expect(screen.getByText('Connected via local network')).toBeOnTheScreen();
});

it('shows Offline, with a way to get help, when the network is lost', async () => {
  const { phone } = await startPairedApp();

  act(() => phone.network.setConnection('none'));

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Why can’t I connect?' })).toBeOnTheScreen();
});

it('pauses the link from the header', async () => {
  const { phone } = await startPairedApp();

  await pressButton('Pause');

  expect(phone.linkService.isPaused()).toBe(true);
  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

it('offers Resume after the tile pauses the link', async () => {
  const { phone } = await startPairedApp();

  act(() => phone.linkService.tapTile());

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

it('changes a toggle for the selected computer only', async () => {
  const { runtime, computers } = await startPairedApp({ computerNames: ['Studio PC', 'Laptop'] });

  fireEvent.press(screen.getByRole('radio', { name: /^Laptop/ }));
  fireEvent.press(getToggle(/^Photos/));

  await waitFor(() => expect(getToggle(/^Photos/)).not.toBeChecked());
  const photoStates = computers.map(({ pairingId }) =>
    runtime.toggles.listEnabled(pairingId).includes('photos'),
  );
  expect(photoStates).toEqual([true, false]);
});

it('disables and labels Apps and Screen on an unsupported model', async () => {
  await startPairedApp({ model: UNSUPPORTED_MODEL });

  expect(getToggle('Apps, Unsupported on this phone')).toBeDisabled();
  expect(getToggle('Screen, Unsupported on this phone')).toBeDisabled();
});

it('asks for the missing permission of an enabled feature', async () => {
  const { phone } = await startPairedApp({
    prepare: (phone) => phone.permissions.setStatus('sms', 'denied'),
  });

  await pressButton('Grant SMS');
  act(() => phone.permissions.answerPrompt('allow'));

  await waitFor(() => expect(screen.queryByText('Needs permission: SMS')).toBeNull());
});

it('names the likely cause while offline', async () => {
  const { phone } = await startPairedApp();

  act(() => phone.network.setConnection('none'));

  expect(await screen.findByText('No network')).toBeOnTheScreen();
});

it('says why a quick action is disabled when its feature is off', async () => {
  await startPairedApp();

  fireEvent.press(getToggle(/^Files/));

  const action = await screen.findByRole('button', { name: 'Send files, Turned off below' });
  expect(action).toBeDisabled();
});
