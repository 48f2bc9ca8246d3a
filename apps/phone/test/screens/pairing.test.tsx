import { allowPairing, createOffer } from '@nearside/dev/devices/pairing';
import { formatMatchNumber } from '@nearside/design';
import { LinkError } from '@nearside/protocol';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { startUnpairedApp } from '../support/app';
import { createBackend } from '../support/backend';
import { pressButton, pressHardwareBack } from '../support/gestures';

async function scanFreshCode(options) {
  const devices = await startUnpairedApp(options);
  const computer = await devices.addComputer('Studio PC');
  const { qrCode } = await createOffer(computer.link);
  await pressButton('Pair with computer');
  act(() => devices.phone.camera.pointAt(qrCode));
  await screen.findByRole('heading', { name: 'Confirm pairing' });
  return { ...devices, computer };
}

async function allowOnPhone() {
  fireEvent.press(screen.getByRole('checkbox', { name: 'The numbers match' }));
  await pressButton('Allow');
}

const withCameraStatus = (status) => ({
  route: '/pair',
  prepare: (phone) => phone.permissions.setStatus('camera', status),
});

it('leads from Welcome through Scan, Confirm and Permissions to Home', async () => {
  const { computer } = await scanFreshCode();

  await allowOnPhone();
  await act(() => allowPairing(computer.link));
  await pressButton('Continue');

  expect(await screen.findByText('Connected via local network')).toBeOnTheScreen();
});

it('shows the computer’s match number and disables Allow until it is confirmed', async () => {
  const { computer } = await scanFreshCode();

  const { matchNumber } = computer.link.pairing.store.getState();
  expect(screen.getByText(formatMatchNumber(matchNumber))).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Allow' })).toBeDisabled();
});

it('stays on Confirm when the backend rejects the pairing', async () => {
  const registerPairing = () => Promise.reject(new LinkError('pairing_rejected'));
  const { computer } = await scanFreshCode({ backend: createBackend({ registerPairing }) });

  computer.link.pairing.allow();
  await allowOnPhone();

  expect(await screen.findByText('Pairing rejected')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Allow' })).toBeEnabled();
});

it('ends the attempt on Cancel', async () => {
  const { runtime } = await scanFreshCode();

  await pressButton('Cancel');

  expect(runtime.link.pairing.store.getState()).toEqual({ step: 'idle' });
});

it('reports a QR code that is not a pairing offer as expired', async () => {
  const { phone } = await startUnpairedApp({ route: '/pair' });

  act(() => phone.camera.pointAt('https://example.com'));

  expect(await screen.findByText('Code expired — refresh it on your computer')).toBeOnTheScreen();
});

it('accepts a manual code typed in lower case while the camera is blocked', async () => {
  const { addComputer } = await startUnpairedApp(withCameraStatus('blocked'));
  const { manualCode } = await createOffer((await addComputer('Studio PC')).link);

  fireEvent.changeText(
    screen.getByLabelText('Enter code manually'),
    ` ${manualCode.toLowerCase()}`,
  );
  await pressButton('Connect');

  expect(await screen.findByText('Studio PC')).toBeOnTheScreen();
});

it('starts the scanner when the user returns from App info with the camera allowed', async () => {
  const { phone } = await startUnpairedApp(withCameraStatus('blocked'));

  await pressButton('Open App info');
  phone.permissions.setStatus('camera', 'granted');
  phone.permissions.closePrompt();

  expect(await screen.findByLabelText('Camera preview')).toBeOnTheScreen();
});

it('falls back to manual entry when the camera prompt is denied', async () => {
  const { phone } = await startUnpairedApp(withCameraStatus('denied'));

  phone.permissions.answerPrompt('deny');

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Connect' })).toBeOnTheScreen();
});

it('returns from manual entry to the scanner on hardware Back', async () => {
  await startUnpairedApp({ route: '/pair' });
  await pressButton('Enter code manually');

  pressHardwareBack();

  expect(screen.getByRole('heading', { name: 'Scan the code' })).toBeOnTheScreen();
});
