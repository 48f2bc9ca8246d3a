import { getPeer } from '@nearside/dev/devices/pairing';
import { startReading } from '@nearside/protocol/features/a11y';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { startPairedApp } from '../support/app';
import { pressButton } from '../support/gestures';

const SESSION_ID = '0b0e7d0a-5c1e-4f6b-9a53-2f1d6f3f8c11';

it('turns Screen reader on only after the user agrees to the disclosure', async () => {
  const { runtime, pairingId } = await startPairedApp();

  fireEvent.press(screen.getByRole('switch', { name: /^Screen reader/ }));
  expect(screen.getByText(/uses Android’s accessibility service/)).toBeOnTheScreen();
  expect(runtime.toggles.listEnabled(pairingId)).not.toContain('a11y');
  await pressButton('Agree and turn on');

  expect(runtime.toggles.listEnabled(pairingId)).toContain('a11y');
});

it('stops a session from the banner on Home', async () => {
  const { runtime, pairingId, computers } = await startPairedApp();
  await act(async () => {
    await runtime.toggles.setEnabled(pairingId, 'a11y', true);
    await getPeer(computers[0].link, pairingId).request(startReading, { sessionId: SESSION_ID });
  });

  await pressButton('Stop reading');

  expect(runtime.features.a11y.store.getState().session).toBeNull();
});
