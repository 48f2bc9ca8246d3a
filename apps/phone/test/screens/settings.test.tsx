import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import licenses from '../../assets/licenses.json';
import { renderApp, startPairedApp, startUnpairedApp } from '../support/app';
import { createBackend } from '../support/backend';
import { pressButton } from '../support/gestures';

const startSettings = (options) => startUnpairedApp({ route: '/unpaired-settings', ...options });
const startFeedback = (backend) => startUnpairedApp({ route: '/feedback', backend });
const typeFeedback = (text) =>
  fireEvent.changeText(screen.getByLabelText('What would make Nearside better?'), text);

it('stores "Local only"', async () => {
  const { runtime } = await startSettings({ backend: createBackend() });

  fireEvent.press(screen.getByRole('radio', { name: /^Local only/ }));

  await waitFor(() => expect(runtime.settings.store.getState().isRelayAllowed).toBe(false));
});

it('says what a build without Firebase lacks', async () => {
  await startSettings();

  expect(screen.getByText(/no Firebase configuration/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Allow relay/ })).toBeDisabled();
});

it('explains how to add the tile where Android has no prompt for it', async () => {
  await startSettings({ prepare: (phone) => phone.linkService.setAddTileResult('unavailable') });

  await pressButton(/^Add Quick Settings tile/);

  expect(screen.getByText('Add the tile yourself')).toBeOnTheScreen();
});

it('shows on Welcome that the backend’s part of Delete my data is pending', async () => {
  await startPairedApp({ route: '/settings', backend: createBackend() });

  await pressButton(/^Delete my data/);
  await pressButton('Delete');

  expect(await screen.findByText('Still deleting from the relay')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pair with computer' })).toBeOnTheScreen();
});

it('turns the relay on from "Why can’t I connect?"', async () => {
  const { phone, runtime } = await startPairedApp({
    route: '/connection-help',
    backend: createBackend(),
  });
  await act(() => runtime.settings.update((current) => ({ ...current, isRelayAllowed: false })));
  act(() => phone.network.setConnection('mobileData'));

  await pressButton('Allow relay');

  expect(runtime.settings.store.getState().isRelayAllowed).toBe(true);
});

it('shows a licence from About', async () => {
  await startUnpairedApp({ route: '/about' });
  const [license] = licenses;

  await pressButton('Open-source licences');
  await pressButton(`${license.name}, ${license.license}`);

  expect(screen.getByText(license.text)).toBeOnTheScreen();
});

describe('feedback', () => {
  it('keeps its draft when the process restarts', async () => {
    const { phone, runtime } = await startFeedback(createBackend());
    typeFeedback('Pin conversations');
    await waitFor(() => expect(runtime.feedbackDraft.store.getState().body).not.toBe(''));

    screen.unmount();
    await phone.restart();
    await renderApp(phone, '/feedback');

    expect(screen.getByDisplayValue('Pin conversations')).toBeOnTheScreen();
  });

  it('sends the log as it was previewed', async () => {
    const submitFeedback = jest.fn(async () => {});
    const { runtime } = await startFeedback(createBackend({ submitFeedback }));
    const previewedLog = runtime.log.getText();
    typeFeedback('Pin conversations');
    fireEvent.press(screen.getByRole('switch', { name: /^Attach log/ }));
    runtime.log.log('event.afterPreview');

    await pressButton('Send feedback');
    await pressButton('Send');

    await screen.findByText('Feedback sent. Thank you!');
    expect(submitFeedback).toHaveBeenCalledWith(
      expect.objectContaining({ body: 'Pin conversations', logs: previewedLog }),
    );
  });

  it('is kept for later while the backend is unreachable', async () => {
    await startFeedback(createBackend());
    typeFeedback('Pin conversations');

    await pressButton('Send feedback');
    await pressButton('Send');

    expect(await screen.findByText(/will be sent once you’re online/)).toBeOnTheScreen();
  });

  it('cannot be sent with 1,001 characters', async () => {
    await startFeedback(createBackend());

    typeFeedback('a'.repeat(1001));

    expect(screen.getByText(/^Too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send feedback' })).toBeDisabled();
  });
});
