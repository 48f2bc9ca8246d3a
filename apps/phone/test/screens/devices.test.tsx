import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startPairedApp } from '../support/app';
import { pressButton, pressHardwareBack } from '../support/gestures';

const startDevicesScreen = (options) => startPairedApp({ route: '/devices', ...options });

async function chooseOption(name) {
  await pressButton('Options for Studio PC');
  await pressButton(name);
}

it('renames a computer', async () => {
  await startDevicesScreen();

  await chooseOption('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), ' 書斎 ');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Options for 書斎' })).toBeOnTheScreen();
});

it('refuses a name of 41 characters', async () => {
  await startDevicesScreen();

  await chooseOption('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), 'a'.repeat(41));

  expect(screen.getByText('Use 40 characters or fewer')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('unpairs only the chosen computer', async () => {
  await startDevicesScreen({ computerNames: ['Studio PC', 'Laptop'] });

  await chooseOption('Unpair');
  await pressButton('Unpair');

  await waitFor(() => expect(screen.getByText('Laptop')).toBeOnTheScreen());
  expect(screen.queryByText('Studio PC')).toBeNull();
});

it('closes the confirmation on hardware Back and keeps the pairing', async () => {
  await startDevicesScreen();
  await chooseOption('Unpair');

  pressHardwareBack();

  expect(screen.queryByText('Unpair Studio PC?')).toBeNull();
  expect(screen.getByText('Studio PC')).toBeOnTheScreen();
});

it('offers the swipe actions to a screen reader', async () => {
  await startDevicesScreen();

  fireEvent(screen.getByText('Studio PC'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Unpair' },
  });

  expect(screen.getByText('Unpair Studio PC?')).toBeOnTheScreen();
});

it('refuses a sixth computer', async () => {
  await startDevicesScreen({ computerNames: ['A', 'B', 'C', 'D', 'E'] });

  await pressButton('Add computer');

  expect(screen.getByText(/You can pair up to 5 computers/)).toBeOnTheScreen();
});
