import { HOUR_MS } from '@nearside/protocol';
import { MAX_CLIP_TEXT_BYTES } from '@nearside/protocol/features/clipboard';
import { expect, it } from 'vitest';
import { createImageClip, createTextClip, startClipboardDevices } from '../support/clipboard';

const [A, B] = [createTextClip('A'), createTextClip('B')];

async function startSyncingDevices() {
  const devices = await startClipboardDevices();
  await devices.setAutoSync(true);
  return devices;
}

it('sends nothing and watches nothing by default', async () => {
  const { phone, desktop, advanceClock, getPhoneClip, getDesktopClip } =
    await startClipboardDevices();
  desktop.services.clipboard.copy(A);
  phone.clipboard.copy(B);
  await advanceClock();
  expect([getDesktopClip(), getPhoneClip()]).toEqual([A, B]);
  expect(desktop.services.clipboard.counters.watcherCount).toBe(0);
});

it('sends each copy once, with no echo', async () => {
  const { phone, desktop, advanceClock, getPhoneClip, getDesktopClip, listActivity } =
    await startSyncingDevices();
  desktop.services.clipboard.copy(A);
  await expect.poll(getPhoneClip).toEqual(A);
  await advanceClock();
  phone.clipboard.copy(B);
  await expect.poll(getDesktopClip).toEqual(B);
  await advanceClock();
  expect(listActivity().map(({ direction }) => direction)).toEqual(['toPc', 'toPhone']);
});

it('ends with the last of several quick copies', async () => {
  const { desktop, getPhoneClip } = await startSyncingDevices();
  for (const clip of [A, createImageClip(1000), B]) desktop.services.clipboard.copy(clip);
  await expect.poll(getPhoneClip).toEqual(B);
});

it('sends an image-only clip as an image', async () => {
  const { desktop, getPhoneClip } = await startSyncingDevices();
  desktop.services.clipboard.copy(createImageClip(1000));
  await expect.poll(getPhoneClip).toMatchObject({ type: 'image', mime: 'image/png' });
});

it.each([
  ['is cleared', null, []],
  ['holds a password', createTextClip('s3cret'), ['x-kde-passwordManagerHint']],
])('sends and stores nothing when the computer’s clipboard %s', async (_title, clip, formats) => {
  const { desktop, advanceClock, getPhoneClip, listActivity } = await startSyncingDevices();
  desktop.services.clipboard.copy(clip, formats);
  await advanceClock();
  expect([getPhoneClip(), listActivity()]).toEqual([null, []]);
});

it('sends and stores nothing when the phone’s clip is sensitive', async () => {
  const { phone, advanceClock, getDesktopClip, listActivity } = await startSyncingDevices();
  phone.clipboard.copy(createTextClip('s3cret'), { isSensitive: true });
  await advanceClock();
  expect([getDesktopClip(), listActivity()]).toEqual([null, []]);
});

it('alerts on the computer when a copy is too large', async () => {
  const { desktop } = await startSyncingDevices();
  desktop.services.clipboard.copy(createTextClip('a'.repeat(MAX_CLIP_TEXT_BYTES + 1)));
  await expect
    .poll(() => desktop.services.alertPresenter.shown)
    .toMatchObject([{ body: expect.stringContaining('100 KB') }]);
});

it('holds the computer’s copy until the app is in the foreground', async () => {
  const { phone, desktop, advanceClock, getPhoneClip } = await startSyncingDevices();
  phone.lifecycle.setAppOpen(false);
  desktop.services.clipboard.copy(A);
  await advanceClock();
  expect(getPhoneClip()).toBeNull();
  phone.lifecycle.setAppOpen(true);
  await expect.poll(getPhoneClip).toEqual(A);
});

it.each([
  ['phone', ['desktop', 'phone']],
  ['computer', ['phone', 'desktop']],
])(
  'keeps the %s’s newer offline copy after a reconnect, despite clock skew',
  async (_title, order) => {
    const { phone, desktop, advanceClock, waitForRoute, getPhoneClip, getDesktopClip } =
      await startSyncingDevices();
    const clipboards = { phone: phone.clipboard, desktop: desktop.services.clipboard };
    phone.scheduler.setSkew(-HOUR_MS);
    phone.network.setConnection('none');
    await waitForRoute(null);
    clipboards[order[0]].copy(A);
    await advanceClock();
    clipboards[order[1]].copy(B);
    phone.network.setConnection('sameNetwork');
    await waitForRoute('lan');
    await advanceClock();
    await expect.poll(() => [getPhoneClip(), getDesktopClip()]).toEqual([B, B]);
  },
);

it('does not send a received clip back after the phone restarts', async () => {
  const { phone, desktop, advanceClock, waitForRoute, getPhoneClip } = await startSyncingDevices();
  desktop.services.clipboard.copy(A);
  await expect.poll(getPhoneClip).toEqual(A);
  await advanceClock();
  await phone.restart();
  await waitForRoute('lan');
  await advanceClock();
  expect(desktop.services.clipboard.counters.writeCount).toBe(0);
});

it('stops watching the computer’s clipboard when the clipboard toggle turns off', async () => {
  const { phone, desktop, pairingId } = await startSyncingDevices();
  await phone.runtime.toggles.setEnabled(pairingId, 'clipboard', false);
  await expect.poll(() => desktop.services.clipboard.counters.watcherCount).toBe(0);
});

it('sends nothing after auto-sync is turned off', async () => {
  const { desktop, setAutoSync, advanceClock, getPhoneClip } = await startSyncingDevices();
  await setAutoSync(false);
  desktop.services.clipboard.copy(A);
  await advanceClock();
  expect(getPhoneClip()).toBeNull();
});

it('restarts the computer’s watcher after a crash', async () => {
  const { desktop, advanceClock, getPhoneClip } = await startSyncingDevices();
  desktop.services.clipboard.failWatcher();
  await advanceClock();
  desktop.services.clipboard.copy(A);
  await expect.poll(getPhoneClip).toEqual(A);
});
