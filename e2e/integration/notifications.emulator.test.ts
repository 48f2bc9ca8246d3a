import { SAMPLE_PLAYLIST } from '@nearside/dev/sample-data/media';
import { CHAT_ACTIONS } from '@nearside/dev/sample-data/notifications';
import { expect, it } from 'vitest';
import { createMarker, startMarkerCheck } from '../support/marker-check';
import { startNotificationDevices } from '../support/notifications';

const startRelayDevices = () =>
  startNotificationDevices({ hasBackend: true, phone: { connection: 'otherNetwork' } });

it('carries a notification and its reply through the relay as ciphertext', async () => {
  const devices = await startRelayDevices();
  const { phone, desktop, pairingId, postAndWait } = devices;
  const { findMarker } = await startMarkerCheck(devices);
  const marker = createMarker();

  const { key, actions } = await postAndWait({
    title: marker,
    text: marker,
    actions: CHAT_ACTIONS,
  });
  await desktop.api.notifications.runAction({
    pairingId,
    key,
    actionId: actions[0].id,
    replyText: marker,
  });

  expect(phone.notificationListener.listReceivedActions()).toMatchObject([{ replyText: marker }]);
  expect(await findMarker(marker)).toEqual([]);
});

it('carries a track and a command through the relay as ciphertext', async () => {
  const devices = await startRelayDevices();
  const { phone, desktop, pairingId } = devices;
  const { findMarker } = await startMarkerCheck(devices);
  const marker = createMarker();
  const getSession = () => desktop.api.media.getSession({ pairingId });

  const tracks = [{ title: marker, artist: marker, durationMs: null }];
  phone.mediaSessions.startPlayer({ ...SAMPLE_PLAYLIST, tracks });
  await expect.poll(getSession).toMatchObject({ title: marker });
  await desktop.api.media.sendCommand({
    pairingId,
    sessionId: (await getSession()).id,
    command: 'pause',
  });

  await expect.poll(getSession).toMatchObject({ isPlaying: false });
  expect(await findMarker(marker)).toEqual([]);
});
