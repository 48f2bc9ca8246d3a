import { allowSharing } from '@nearside/dev/devices/screen-consent';
import { UNSUPPORTED_MODEL } from '@nearside/dev/stand-ins/phone/device';
import { MAX_BITRATE } from '@nearside/phone/src/features/screen/bitrate';
import { STALL_TIMEOUT_MS } from '@nearside/phone/src/features/screen/video-sender';
import { createRandomBytes, encodeBase64 } from '@nearside/protocol';
import { MAX_PENDING_FRAME_COUNT } from '@nearside/protocol/features/frame-window';
import {
  CONSENT_TIMEOUT_MS,
  startStream,
  STREAM_KEY_BYTES,
} from '@nearside/protocol/features/screen';
import { describe, expect, test } from 'vitest';
import { startPairedDevices } from '../support/devices';
import {
  openViewer,
  startScreenDevices,
  startSharing,
  waitForConsentRequest,
} from '../support/screen';
import { SMALL_VIDEO_SIZE } from '../support/screen-steps';

type Sharing = Awaited<ReturnType<typeof startSharing>>;

const createStartParams = () => ({
  streamId: crypto.randomUUID(),
  key: encodeBase64(createRandomBytes(STREAM_KEY_BYTES)),
  feature: 'screen' as const,
});
const isCapturing = ({ screenCapture }: Sharing['phone']) =>
  screenCapture.store.getState().notificationTitle !== null;

describe('consent', () => {
  test('captures nothing until the user has answered', async () => {
    const { phone, openViewer } = await startScreenDevices();

    openViewer();
    await waitForConsentRequest(phone);

    expect(phone.screenCapture.store.getState()).toMatchObject({
      isConsentDialogOpen: false,
      notificationTitle: null,
    });
  });

  test('asks by notification while the app is in the background', async () => {
    const { phone, openViewer } = await startScreenDevices();
    phone.lifecycle.setAppOpen(false);

    openViewer();

    await expect
      .poll(() => phone.notifier.store.getState().notices[0]?.title)
      .toMatch(/wants to show your screen/);
  });

  test('withdraws the request when the viewer closes', async () => {
    const { phone, openViewer } = await startScreenDevices();
    phone.lifecycle.setAppOpen(false);
    const viewer = openViewer();
    await waitForConsentRequest(phone);

    viewer.close();

    await expect.poll(() => phone.runtime.features.screen.store.getState().stream).toBeNull();
    expect(phone.notifier.store.getState().notices).toEqual([]);
  });

  test('reports a refusal of Android’s dialog', async () => {
    const { phone, openViewer } = await startScreenDevices();
    const viewer = openViewer();
    void (await waitForConsentRequest(phone)).accept();
    await expect.poll(() => phone.screenCapture.store.getState().isConsentDialogOpen).toBe(true);

    phone.screenCapture.answerConsent(false);

    await viewer.waitForMessage({ type: 'ended', reason: 'declined' });
  });

  test('ends a request that nobody answers', async () => {
    const { phone, clock, openViewer } = await startScreenDevices();
    const viewer = openViewer();
    await waitForConsentRequest(phone);

    await clock.advance(CONSENT_TIMEOUT_MS);

    await viewer.waitForMessage({ type: 'ended', reason: 'consent_timeout' });
  });

  test('asks again for the next session', async () => {
    const { phone, viewer, openViewer } = await startSharing();
    viewer.send({ type: 'stop' });
    await expect.poll(() => isCapturing(phone)).toBe(false);

    openViewer();

    await waitForConsentRequest(phone);
    expect(isCapturing(phone)).toBe(false);
  });
});

describe('refusals', () => {
  test('the phone refuses a request while the toggle is off', async () => {
    const { getDesktopPeer } = await startPairedDevices();

    await expect(getDesktopPeer().request(startStream, createStartParams())).rejects.toMatchObject({
      code: 'feature_disabled',
    });
  });

  test('an unsupported model refuses a request although the toggle is on', async () => {
    const { phone, pairingId, getDesktopPeer } = await startPairedDevices({
      phone: { model: UNSUPPORTED_MODEL },
    });
    await phone.runtime.toggles.setEnabled(pairingId, 'screen', true);

    await expect(getDesktopPeer().request(startStream, createStartParams())).rejects.toMatchObject({
      code: 'model_unsupported',
    });
  });

  test('a second computer cannot take over the screen', async () => {
    const { phone, addDesktop, pair } = await startSharing();
    const otherDesktop = await addDesktop();
    const otherPairingId = await pair(phone, otherDesktop);
    await phone.runtime.toggles.setEnabled(otherPairingId, 'screen', true);
    await expect
      .poll(async () => (await otherDesktop.api.phones.list())[0]?.profile?.enabledFeatures)
      .toContain('screen');

    await openViewer(otherDesktop, otherPairingId).waitForMessage({
      type: 'failed',
      code: 'screen_busy',
    });
  });
});

describe('stopping', () => {
  test.each<[string, string, (sharing: Sharing) => unknown]>([
    ['locking the phone', 'locked', ({ phone }) => phone.lifecycle.setScreenOn(false)],
    ['Stop in the notification', 'stopped_on_phone', ({ phone }) => phone.screenCapture.tapStop()],
    ['Stop on the computer', 'stopped_on_computer', ({ viewer }) => viewer.send({ type: 'stop' })],
    ['pausing', 'paused', ({ phone }) => phone.linkService.tapTile()],
    [
      'turning the toggle off',
      'turned_off',
      ({ phone, pairingId }) => phone.runtime.toggles.setEnabled(pairingId, 'screen', false),
    ],
    [
      'unpairing on the phone',
      'unpaired',
      ({ phone, pairingId }) => phone.runtime.link.unpair(pairingId),
    ],
    [
      'unpairing on the computer',
      'unpaired',
      ({ desktop, pairingId }) => desktop.api.phones.unpair({ pairingId }),
    ],
    ['a lost link', 'link_lost', ({ phone }) => phone.network.setConnection('none')],
    ['an encoder failure', 'capture_failed', ({ phone }) => phone.screenCapture.failEncoder()],
  ])('%s ends the capture with the reason %s', async (_cause, reason, stop) => {
    const sharing = await startSharing();

    await stop(sharing);

    await expect.poll(() => sharing.viewer.messages.at(-1)).toEqual({ type: 'ended', reason });
    await expect.poll(() => isCapturing(sharing.phone)).toBe(false);
  });

  test('closing the last viewer ends the capture', async () => {
    const { phone, viewer } = await startSharing();

    viewer.close();

    await expect.poll(() => isCapturing(phone)).toBe(false);
  });

  test('closing one of two viewers keeps the capture', async () => {
    const { phone, viewer, openViewer } = await startSharing();
    const secondViewer = openViewer();
    await secondViewer.waitForFrame();

    viewer.close();

    await expect.poll(() => secondViewer.getState()?.viewerCount).toBe(1);
    expect(isCapturing(phone)).toBe(true);
  });

  test('a link that silently drops packets ends the capture', async () => {
    const { phone, clock } = await startSharing();
    phone.screenCapture.setAnimated(true);
    phone.network.setConnection('packetLoss');
    await expect.poll(() => phone.screenCapture.store.getState().bitrate).toBeLessThan(MAX_BITRATE);

    await clock.advance(STALL_TIMEOUT_MS);

    await expect.poll(() => isCapturing(phone)).toBe(false);
  });
});

describe('video', () => {
  test('starts with the encoder’s key frame, byte for byte', async () => {
    const { phone, openViewer } = await startScreenDevices();
    const keyFrames: Uint8Array[] = [];
    phone.screenCapture.onFrame(({ data, isKeyFrame }) => isKeyFrame && keyFrames.push(data));
    const viewer = openViewer();

    await allowSharing(phone);
    await viewer.waitForFrame();

    expect(viewer.frames[0]).toMatchObject({ type: 'keyFrame', ...SMALL_VIDEO_SIZE });
    expect(Buffer.compare(viewer.frames[0]!.payload, keyFrames[0]!)).toBe(0);
  });

  test('continues with a landscape key frame after a rotation', async () => {
    const { phone, viewer } = await startSharing();

    phone.display.setLandscape(true);

    await expect
      .poll(() => viewer.frames.find(({ width, height }) => width > height)?.type)
      .toBe('keyFrame');
  });

  test('a slow receiver gets a lower bitrate and resumes at a key frame, without a backlog', async () => {
    const { phone, viewer } = await startSharing();
    viewer.isAcknowledging = false;
    viewer.frames.length = 0;
    phone.screenCapture.setAnimated(true);
    await expect.poll(() => phone.screenCapture.store.getState().bitrate).toBeLessThan(MAX_BITRATE);
    await expect.poll(() => viewer.frames.length).toBe(MAX_PENDING_FRAME_COUNT);
    const lastSequence = viewer.frames.at(-1)!.sequence;

    viewer.send({ type: 'acknowledge', sequence: lastSequence });

    await expect.poll(() => viewer.frames[MAX_PENDING_FRAME_COUNT]?.type).toBe('keyFrame');
    expect(viewer.frames[MAX_PENDING_FRAME_COUNT]!.sequence).toBeGreaterThan(lastSequence + 1);
  });

  test('a stalled viewer does not hold back another one', async () => {
    const { phone, viewer, openViewer } = await startSharing();
    viewer.isAcknowledging = false;
    phone.screenCapture.setAnimated(true);
    await expect.poll(() => phone.screenCapture.store.getState().bitrate).toBeLessThan(MAX_BITRATE);

    const secondViewer = openViewer();

    await expect
      .poll(() => secondViewer.frames.length)
      .toBeGreaterThan(2 * MAX_PENDING_FRAME_COUNT);
  });
});
