import { randomBytes, randomUUID } from 'node:crypto';
import { getPeer } from '@nearside/dev/devices/pairing';
import { startStream, streamStopped } from '@nearside/protocol/features/screen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startPairedApp } from '../support/app';
import { pressButton } from '../support/gestures';

async function requestScreen() {
  const { phone, runtime, pairingId, computers } = await startPairedApp();
  const peer = getPeer(computers[0].link, pairingId);
  const onStopped = jest.fn();
  peer.subscribe(streamStopped, onStopped);
  await act(async () => {
    await runtime.toggles.setEnabled(pairingId, 'screen', true);
    await peer.request(startStream, {
      streamId: randomUUID(),
      key: randomBytes(32).toString('base64'),
      feature: 'screen',
    });
  });
  return { phone, onStopped };
}

it('turns Apps on only after its disclosure is accepted', async () => {
  const { runtime, pairingId } = await startPairedApp();

  fireEvent.press(screen.getByRole('switch', { name: /^Apps/ }));
  expect(runtime.toggles.listEnabled(pairingId)).not.toContain('apps');

  await pressButton('Turn on');
  await waitFor(() => expect(runtime.toggles.listEnabled(pairingId)).toContain('apps'));
});

it('names the computer that asks for the screen', async () => {
  await requestScreen();

  expect(await screen.findByText('Share your screen with Studio PC?')).toBeOnTheScreen();
});

it('opens Android’s dialog on Continue', async () => {
  const { phone } = await requestScreen();

  await pressButton('Continue');

  await waitFor(() => expect(phone.screenCapture.store.getState().isConsentDialogOpen).toBe(true));
});

it('tells the computer about Decline', async () => {
  const { onStopped } = await requestScreen();

  await pressButton('Decline');

  await waitFor(() =>
    expect(onStopped).toHaveBeenCalledWith(expect.objectContaining({ reason: 'declined' })),
  );
});
