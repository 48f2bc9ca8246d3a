import { DIAL_TIMEOUT_MS } from '@nearside/phone/src/features/calls/call-commands';
import { describe, expect, it } from 'vitest';
import { DANIEL, MAYA, startCallingDevices } from '../support/calls';

const withCode = (code) => ({ cause: { code } });

describe('without call audio', () => {
  it.each([
    ['phone_bluetooth_off', ({ phone }) => phone.bluetooth.setStatus('off')],
    ['not_paired', ({ phone }) => phone.bluetooth.setStatus('notPaired')],
    ['not_connected', ({ phone }) => phone.bluetooth.setStatus('notConnected')],
    [
      'phone_bluetooth_absent',
      ({ phone }) => phone.permissions.setStatus('bluetooth', 'unavailable'),
    ],
    [
      'bluetooth_permission_needed',
      ({ phone }) => phone.permissions.setStatus('bluetooth', 'denied'),
    ],
    [
      'computer_bluetooth_off',
      ({ desktop }) => desktop.services.handsFree.setStatus('computer_bluetooth_off'),
    ],
    [
      'windows_unsupported',
      ({ desktop }) => desktop.services.handsFree.setStatus('windows_unsupported'),
    ],
  ])('answers call.unavailable with %s and places no call', async (reason, arrange) => {
    const devices = await startCallingDevices();
    arrange(devices);
    await expect.poll(devices.getAudio).toBe(reason);

    expect(await devices.placeCall(MAYA)).toEqual({ type: 'call.unavailable', reason });
    expect(devices.phone.telephony.listPlacedNumbers()).toEqual([]);
  });

  it('places the call when the user chooses the phone’s audio', async () => {
    const { phone, placeCall, describeCalls } = await startCallingDevices();

    await placeCall('(202) 555-0143', 'phone');

    expect(phone.telephony.listPlacedNumbers()).toEqual([MAYA]);
    await expect.poll(describeCalls).toEqual(['Maya: active']);
  });
});

describe('a refused number', () => {
  it.each([
    ['911', 'call_emergency'],
    [' 9-1-1 ', 'call_emergency'],
    ['١١٢', 'call_emergency'],
    ['000', 'call_emergency'],
    ['*#06#', 'call_service_code'],
    ['＊21＊2025550143＃', 'call_service_code'],
    ['555-0143', 'number_invalid'],
    ['2025550143,,1', 'number_invalid'],
    ['1'.repeat(101), 'number_invalid'],
  ])('%s fails with %s', async (number, code) => {
    const { phone, placeCall } = await startCallingDevices();

    await expect(placeCall(number, 'phone')).rejects.toMatchObject(withCode(code));
    expect(phone.telephony.listPlacedNumbers()).toEqual([]);
  });

  it('is listed in Activity with the reason', async () => {
    const { phone, placeCall } = await startCallingDevices();

    await placeCall('911').catch(() => {});

    await expect
      .poll(() => phone.runtime.activity.store.getState().entries)
      .toMatchObject([{ kind: 'call', title: '911', status: 'failed', error: 'call_emergency' }]);
  });
});

it('places only one of two simultaneous calls', async () => {
  const { phone, placeCall } = await startCallingDevices();

  const results = await Promise.allSettled([placeCall(MAYA, 'phone'), placeCall(DANIEL, 'phone')]);

  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { reason: withCode('call_in_progress') },
  ]);
  expect(phone.telephony.listPlacedNumbers()).toEqual([MAYA]);
});

it('fails a call that the phone does not start', async () => {
  const { phone, placeCall, clock } = await startCallingDevices();
  phone.telephony.setService(false);

  const outcome = placeCall(MAYA, 'phone').catch((error) => error);
  await clock.advance(DIAL_TIMEOUT_MS / 4);
  await clock.advance(DIAL_TIMEOUT_MS);

  expect(await outcome).toMatchObject(withCode('call_failed'));
});

it('refuses a call while Calls is turned off', async () => {
  const { phone, pairingId, placeCall } = await startCallingDevices();
  await phone.runtime.toggles.setEnabled(pairingId, 'calls', false);

  await expect(placeCall(MAYA, 'phone')).rejects.toMatchObject(withCode('feature_disabled'));
});

it('lists a finished call in Activity and in the recent calls', async () => {
  const { placeCall, endCall, describeActivity, getRecent } = await startCallingDevices();

  await placeCall(MAYA, 'phone');
  await endCall('active');

  await expect.poll(describeActivity).toEqual(['Maya: ended']);
  await expect
    .poll(getRecent)
    .toMatchObject({ calls: [{ kind: 'outgoing', person: { displayName: 'Maya' } }] });
});
