import { SAMPLE_LIVE_STREAM, SAMPLE_PLAYLIST } from '@nearside/dev/sample-data/media';
import { expect, it } from 'vitest';
import { startPairedDevices } from '../support/devices';

async function startPlayingDevices(playlist = SAMPLE_PLAYLIST) {
  const devices = await startPairedDevices({
    phone: { prepare: ({ mediaSessions }) => mediaSessions.startPlayer(playlist) },
  });
  const { desktop, pairingId } = devices;
  const getSession = () => desktop.api.media.getSession({ pairingId });
  await expect.poll(getSession).not.toBeNull();
  const target = { pairingId, sessionId: (await getSession()).id };
  return { ...devices, media: desktop.api.media, getSession, target };
}

it('shows what was playing before the connection', async () => {
  const { getSession } = await startPlayingDevices();

  expect(await getSession()).toMatchObject({
    appLabel: 'Tempo',
    title: 'Last Ferry Home',
    artist: 'The Paper Lanterns',
    isPlaying: true,
  });
});

it('pauses the player', async () => {
  const { media, target, getSession } = await startPlayingDevices();

  await media.sendCommand({ ...target, command: 'pause' });

  await expect.poll(getSession).toMatchObject({ isPlaying: false, speed: 0 });
});

it('skips to the next track', async () => {
  const { media, target, getSession } = await startPlayingDevices();

  await media.sendCommand({ ...target, command: 'next' });

  await expect.poll(getSession).toMatchObject({ artist: 'Inés Calloway', artworkId: 'morning' });
});

it('seeks', async () => {
  const { media, target, getSession } = await startPlayingDevices();

  await media.seek({ ...target, positionMs: 120_000 });

  await expect.poll(async () => (await getSession()).positionMs).toBeGreaterThanOrEqual(120_000);
});

it('refuses to seek in a live stream', async () => {
  const { media, target } = await startPlayingDevices(SAMPLE_LIVE_STREAM);

  await expect(media.seek({ ...target, positionMs: 1000 })).rejects.toMatchObject({
    cause: { code: 'unavailable' },
  });
});

it('limits the volume to the phone’s maximum', async () => {
  const { media, target, getSession } = await startPlayingDevices();

  await media.setVolume({ ...target, level: 99 });

  await expect.poll(getSession).toMatchObject({ volume: { level: 15, maxLevel: 15 } });
});

it('refuses a command for a player that has closed', async () => {
  const { phone, media, target } = await startPlayingDevices();
  phone.mediaSessions.closePlayer();

  await expect(media.sendCommand({ ...target, command: 'play' })).rejects.toMatchObject({
    cause: { code: 'not_found' },
  });
});

it.each([
  ['the player closes', ({ phone }) => phone.mediaSessions.closePlayer()],
  ['the phone goes offline', ({ phone }) => phone.network.setConnection('none')],
  ['access is revoked', ({ phone }) => phone.permissions.setStatus('notificationAccess', 'denied')],
  [
    'Media is turned off',
    ({ phone, pairingId }) => phone.runtime.toggles.setEnabled(pairingId, 'media', false),
  ],
  [
    'the app is excluded',
    ({ desktop, pairingId }) =>
      desktop.api.notifications.muteApp({
        pairingId,
        appPackage: SAMPLE_PLAYLIST.appPackage,
        appLabel: 'Tempo',
      }),
  ],
])('shows nothing after %s', async (_cause, change) => {
  const devices = await startPlayingDevices();

  await change(devices);

  await expect.poll(devices.getSession).toBeNull();
});
