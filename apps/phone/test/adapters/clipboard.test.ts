import { MAX_CLIP_IMAGE_BYTES } from '@nearside/protocol/features/clipboard';
import { addClipboardListener, setImageAsync, setStringAsync } from 'expo-clipboard';
import { AppState } from 'react-native';
import { NearsideClipboard } from '../../modules/nearside-clipboard';
import { createClipboard, createClipboardAction } from '../../src/platform/android/clipboard';

jest.mock('../../modules/nearside-clipboard', () => ({
  NearsideClipboard: jest.requireActual('./native-module-mock').createNativeModuleMock(),
}));
jest.mock('expo-clipboard', () => ({
  addClipboardListener: jest.fn(),
  setImageAsync: jest.fn(),
  setStringAsync: jest.fn(),
}));

test('reading passes the image limit and returns the clip', async () => {
  jest.mocked(NearsideClipboard.read).mockResolvedValue({ type: 'text', text: 'Gate B12' });
  expect(await createClipboard().read()).toEqual({ type: 'text', text: 'Gate B12' });
  expect(NearsideClipboard.read).toHaveBeenCalledWith(MAX_CLIP_IMAGE_BYTES);
});

test.each([
  ['empty', 'clipboard_empty'],
  ['sensitive', 'clipboard_sensitive'],
  ['tooLarge', 'clipboard_too_large'],
  ['unreadable', 'picture_unreadable'],
])('the refusal %s is %s', async (reason, code) => {
  jest.mocked(NearsideClipboard.read).mockResolvedValue({ type: 'refused', reason });
  await expect(createClipboard().read()).rejects.toMatchObject({ code });
});

test('text is written unchanged', async () => {
  await createClipboard().write({ type: 'text', text: '<b>x</b>' });
  expect(setStringAsync).toHaveBeenCalledWith('<b>x</b>');
});

test('an image is written as base64 without a data URI prefix', async () => {
  await createClipboard().write({
    type: 'image',
    mime: 'image/jpeg',
    bytes: Uint8Array.of(255, 216, 255),
  });
  expect(setImageAsync).toHaveBeenCalledWith('/9j/');
});

test('a copy and a change of window focus both reach the listener', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  createClipboard().onChange(listener);
  jest.mocked(addClipboardListener).mock.calls[0]?.[0]({ contentTypes: [] });
  addEventListener.mock.calls.find(([type]) => type === 'focus')?.[1]('active');
  expect(listener).toHaveBeenCalledTimes(2);
});

test('a tap on the notification action reaches the listener', () => {
  const listener = jest.fn();
  createClipboardAction().onTap(listener);
  NearsideClipboard.emit('onActionTap');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('releasing the focus finishes the activity of the action', async () => {
  await createClipboardAction().releaseFocus();
  expect(NearsideClipboard.finishAction).toHaveBeenCalledTimes(1);
});
