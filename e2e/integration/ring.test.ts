import { runCli } from '@nearside/desktop/src/cli/run-cli';
import { MAX_ALARM_VOLUME } from '@nearside/dev/stand-ins/phone/ringer';
import { SECOND_MS } from '@nearside/protocol';
import { RING_DURATION_MS } from '@nearside/protocol/features/ring';
import { describe, expect, it, vi } from 'vitest';
import { startPairedDevices } from '../support/devices';

const USER_VOLUME = 2;
const RINGING = { isPlaying: true, level: MAX_ALARM_VOLUME };
const STOPPED = { isPlaying: false, level: USER_VOLUME };

async function startDevices(phoneOptions = {}) {
  const devices = await startPairedDevices({ phone: phoneOptions });
  const { phone, desktop, pairingId } = devices;
  await phone.ringer.setVolume(USER_VOLUME);
  return {
    ...devices,
    startRing: () => desktop.api.ring.start({ pairingId }),
    getDesktopState: () => desktop.api.ring.getState({ pairingId }),
    getAlarm: () => ({
      isPlaying: phone.ringer.store.getState().isPlaying,
      level: phone.ringer.volumeStore.getState().level,
    }),
  };
}

async function startRingingDevices(phoneOptions?) {
  const devices = await startDevices(phoneOptions);
  await devices.startRing();
  await expect.poll(devices.getDesktopState).toEqual({ isRinging: true });
  return devices;
}

describe('starting a ring', () => {
  it('plays at full volume during Do Not Disturb with the screen off', async () => {
    const { phone, startRing, getAlarm } = await startDevices();
    phone.doNotDisturb.setOn(true);
    phone.lifecycle.setScreenOn(false);
    await startRing();
    expect(getAlarm()).toEqual(RINGING);
  });

  it('needs no permission', async () => {
    const { getAlarm } = await startRingingDevices({ permissionStatus: 'denied' });
    expect(getAlarm()).toEqual(RINGING);
  });

  it.each([
    ['alarms_muted', ({ phone }) => phone.ringer.setMuted(true)],
    [
      'feature_disabled',
      ({ phone, pairingId }) => phone.runtime.toggles.setEnabled(pairingId, 'ring', false),
    ],
    ['paused', ({ phone }) => phone.linkService.tapTile()],
    [
      'offline',
      ({ phone, waitForRoute }) => {
        phone.network.setConnection('none');
        return waitForRoute(null);
      },
    ],
  ])('is refused with %s and leaves the volume unchanged', async (expectedCode, prepare) => {
    const devices = await startDevices();
    await prepare(devices);
    await expect(devices.startRing()).rejects.toMatchObject({ cause: { code: expectedCode } });
    expect(devices.getAlarm()).toEqual(STOPPED);
  });

  it('restores the volume when playback fails', async () => {
    const { phone, startRing, getAlarm } = await startDevices();
    vi.spyOn(phone.ringer, 'start').mockRejectedValue(new Error('no audio track is available'));
    await expect(startRing()).rejects.toMatchObject({ cause: { code: 'internal' } });
    expect(getAlarm()).toEqual(STOPPED);
  });
});

describe('a ring', () => {
  it.each([
    ['the computer', ({ desktop, pairingId }) => desktop.api.ring.stop({ pairingId })],
    ['the notification', ({ phone }) => phone.ringer.tapStop()],
    ['its timeout', ({ clock }) => clock.advance(RING_DURATION_MS)],
    ['a pause', ({ phone }) => phone.linkService.tapTile()],
    [
      'its toggle',
      ({ phone, pairingId }) => phone.runtime.toggles.setEnabled(pairingId, 'ring', false),
    ],
  ])('is stopped by %s, with the volume restored', async (_cause, stopRing) => {
    const devices = await startRingingDevices();
    await stopRing(devices);
    await expect.poll(devices.getAlarm).toEqual(STOPPED);
    await expect.poll(devices.getDesktopState).toEqual({ isRinging: false });
  });

  it('is stopped by unpairing', async () => {
    const { desktop, pairingId, getAlarm } = await startRingingDevices();
    await desktop.api.phones.unpair({ pairingId });
    await expect.poll(getAlarm).toEqual(STOPPED);
  });

  it('keeps the user’s volume for restoring when it is started twice', async () => {
    const { desktop, pairingId, startRing, getAlarm } = await startRingingDevices();
    await startRing();
    await desktop.api.ring.stop({ pairingId });
    expect(getAlarm()).toEqual(STOPPED);
  });

  it('restarts its timeout when it is started again', async () => {
    const { clock, startRing, getAlarm } = await startRingingDevices();
    await clock.advance(30 * SECOND_MS);
    await startRing();
    await clock.advance(RING_DURATION_MS - 20 * SECOND_MS);
    expect(getAlarm()).toEqual(RINGING);
  });

  it('continues offline, and is reported again after the phone reconnects', async () => {
    const { phone, getDesktopState, getAlarm } = await startRingingDevices();
    phone.network.setConnection('none');
    await expect.poll(getDesktopState).toEqual({ isRinging: false });
    phone.network.setConnection('sameNetwork');
    await expect.poll(getDesktopState).toEqual({ isRinging: true });
    expect(getAlarm()).toEqual(RINGING);
  });

  it('has its volume restored by the next process when this one could not', async () => {
    const { phone, getAlarm } = await startRingingDevices();
    vi.spyOn(phone.ringer, 'setVolume').mockRejectedValueOnce(new Error('the process ended'));
    await phone.restart();
    await expect.poll(getAlarm).toEqual(STOPPED);
  });

  it('has its volume restored when total silence ends', async () => {
    const { phone, desktop, pairingId, getAlarm } = await startRingingDevices();
    phone.ringer.setMuted(true);
    await desktop.api.ring.stop({ pairingId });
    phone.ringer.setMuted(false);
    await expect.poll(getAlarm).toEqual(STOPPED);
  });

  it('can be stopped by another paired computer', async () => {
    const { phone, addDesktop, pair, getAlarm } = await startRingingDevices();
    const otherDesktop = await addDesktop({ name: 'Laptop' });
    const pairingId = await pair(phone, otherDesktop);
    await otherDesktop.api.ring.stop({ pairingId });
    expect(getAlarm()).toEqual(STOPPED);
  });
});

describe('ring-phone', () => {
  async function runRingPhone({ desktop }, ...options) {
    let output = '';
    const write = (text) => (output += text);
    const args = ['ring-phone', ...options, '--data-directory', desktop.dataDirectory];
    return { exitStatus: await runCli(args, { writeOut: write, writeErr: write }), output };
  }

  it('succeeds once the phone rings', async () => {
    const devices = await startDevices();
    expect(await runRingPhone(devices, '--json')).toEqual({
      exitStatus: 0,
      output: '{"isRinging":true}\n',
    });
    expect(devices.getAlarm()).toEqual(RINGING);
  });

  it('stops the ring with --stop', async () => {
    const devices = await startRingingDevices();
    expect(await runRingPhone(devices, '--stop')).toMatchObject({ exitStatus: 0 });
    expect(devices.getAlarm()).toEqual(STOPPED);
  });

  it('fails and names the cause when alarms are blocked', async () => {
    const devices = await startDevices();
    devices.phone.ringer.setMuted(true);
    expect(await runRingPhone(devices)).toEqual({
      exitStatus: 1,
      output: expect.stringContaining('blocks alarms'),
    });
  });
});
