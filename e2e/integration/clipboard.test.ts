import { UNSUPPORTED_MODEL } from '@nearside/dev/stand-ins/phone/device';
import { MAX_CLIP_IMAGE_BYTES, MAX_CLIP_TEXT_BYTES } from '@nearside/protocol/features/clipboard';
import { describe, expect, it } from 'vitest';
import { createImageClip, createTextClip, startClipboardDevices } from '../support/clipboard';

it('copies the computer’s text to a phone whose app is closed', async () => {
  const { phone, desktop, sendFromDesktop, getPhoneClip } = await startClipboardDevices();
  phone.lifecycle.setAppOpen(false);
  desktop.services.clipboard.copy(createTextClip(' Grüße 👋\r\n'));
  await sendFromDesktop();
  expect(getPhoneClip()).toEqual(createTextClip(' Grüße 👋\r\n'));
});

it('copies text of exactly 100 KB, even when JSON escapes all of it', async () => {
  const { phone, sendFromPhone, getDesktopClip } = await startClipboardDevices();
  const clip = createTextClip('\u0001'.repeat(MAX_CLIP_TEXT_BYTES));
  phone.clipboard.copy(clip);
  await sendFromPhone();
  expect(getDesktopClip()).toEqual(clip);
});

it('copies an image of exactly 5 MB in both directions', async () => {
  const { phone, sendFromPhone, sendFromDesktop, getPhoneClip } = await startClipboardDevices();
  const clip = createImageClip(MAX_CLIP_IMAGE_BYTES);
  phone.clipboard.copy(clip);
  await sendFromPhone();
  phone.lifecycle.setAppOpen(false);
  phone.clipboard.copy(null);
  await sendFromDesktop();
  expect(Buffer.compare(getPhoneClip().bytes, clip.bytes)).toBe(0);
});

it('copies an image from the share sheet', async () => {
  const { phone, pairingId, getDesktopClip } = await startClipboardDevices();
  const uri = await phone.files.addFile('Pictures/a.jpg', Uint8Array.of(1, 2, 3));
  await phone.runtime.features.clipboard.sendImageFile(pairingId, uri, 'image/jpeg');
  expect([getDesktopClip().mime, ...getDesktopClip().bytes]).toEqual(['image/jpeg', 1, 2, 3]);
});

it('keeps the content out of Activity and out of the desktop’s alert', async () => {
  const { phone, desktop, sendFromPhone, listActivity } = await startClipboardDevices();
  phone.clipboard.copy(createTextClip('Gate B12'));
  await sendFromPhone();
  const records = [...listActivity(), ...desktop.services.alertPresenter.shown];
  expect(records).toMatchObject([
    { kind: 'clipboard', status: 'done' },
    { body: 'Ready to paste' },
  ]);
  expect(JSON.stringify(records)).not.toContain('Gate B12');
});

it.each([
  ['an empty clipboard', null, [], 'clipboard_empty'],
  ['a password', createTextClip('s3cret'), ['x-kde-passwordManagerHint'], 'clipboard_sensitive'],
  ['text over 100 KB in UTF-8', createTextClip('é'.repeat(51_201)), [], 'clipboard_too_large'],
  ['an image over 5 MB', createImageClip(MAX_CLIP_IMAGE_BYTES + 1), [], 'clipboard_too_large'],
])('refuses %s and leaves the phone’s clip', async (_title, clip, formats, code) => {
  const { phone, desktop, sendFromDesktop, getPhoneClip } = await startClipboardDevices();
  phone.clipboard.copy(createTextClip('kept'));
  desktop.services.clipboard.copy(clip, formats);
  await expect(sendFromDesktop()).rejects.toMatchObject({ cause: { code } });
  expect(getPhoneClip()).toEqual(createTextClip('kept'));
});

it('tells the phone when the computer has no usable clipboard', async () => {
  const { phone, desktop, sendFromPhone } = await startClipboardDevices();
  desktop.services.clipboard.store.setState({ isAvailable: false });
  phone.clipboard.copy(createTextClip('a'));
  await expect(sendFromPhone()).rejects.toMatchObject({ code: 'clipboard_unavailable' });
});

it('refuses on an unsupported model', async () => {
  const { sendFromDesktop } = await startClipboardDevices({ phone: { model: UNSUPPORTED_MODEL } });
  await expect(sendFromDesktop()).rejects.toMatchObject({ cause: { code: 'model_unsupported' } });
});

describe('the notification action', () => {
  it('sends the clipboard while the app is closed', async () => {
    const { phone, getDesktopClip } = await startClipboardDevices();
    phone.lifecycle.setAppOpen(false);
    phone.clipboard.copy(createTextClip('a'));
    phone.clipboardAction.tap();
    await expect
      .poll(phone.clipboardAction.store.getState)
      .toEqual({ isVisible: true, hasFocus: false, resultText: 'Copied to Studio Laptop' });
    expect(getDesktopClip()).toEqual(createTextClip('a'));
  });

  it('names the computer that received the clip when another one fails', async () => {
    const { phone, desktop, addDesktop, pair } = await startClipboardDevices();
    await pair(phone, await addDesktop({ name: 'Office PC' }));
    desktop.services.clipboard.store.setState({ isAvailable: false });
    phone.clipboard.copy(createTextClip('a'));
    phone.clipboardAction.tap();
    await expect
      .poll(phone.clipboardAction.store.getState)
      .toMatchObject({ resultText: 'Copied to Office PC' });
  });

  it('explains a refusal and releases the focus', async () => {
    const { phone } = await startClipboardDevices();
    phone.clipboard.copy(createTextClip('s3cret'), { isSensitive: true });
    phone.clipboardAction.tap();
    await expect
      .poll(phone.clipboardAction.store.getState)
      .toMatchObject({ hasFocus: false, resultText: expect.stringContaining('private') });
  });

  it('disappears when the clipboard toggle is off', async () => {
    const { phone, pairingId } = await startClipboardDevices();
    await phone.runtime.toggles.setEnabled(pairingId, 'clipboard', false);
    await expect.poll(phone.clipboardAction.store.getState).toMatchObject({ isVisible: false });
  });
});
