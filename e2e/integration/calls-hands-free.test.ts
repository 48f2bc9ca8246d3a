import { expect, it } from 'vitest';
import { DANIEL, MAYA, startCallingDevices } from '../support/calls';

const DANIEL_NAME = '(415) 555-0117';

async function startDialing() {
  const devices = await startCallingDevices();
  await devices.connectBluetooth();
  await devices.placeCall(MAYA);
  return devices;
}

async function startTalking() {
  const devices = await startDialing();
  devices.phone.modem.answerRemotely();
  return devices;
}

it('shows an outgoing call as dialing until the other side answers', async () => {
  const { phone, getLine } = await startDialing();
  expect((await getLine()).calls).toMatchObject([{ state: 'dialing', answeredAt: null }]);

  phone.modem.answerRemotely();

  expect((await getLine()).calls).toMatchObject([
    { state: 'active', answeredAt: expect.any(Number) },
  ]);
});

it('holds the call', async () => {
  const { desktop, pairingId, describeCalls } = await startTalking();
  await desktop.api.calls.swap({ pairingId });
  expect(await describeCalls()).toEqual(['Maya: held']);
});

it('swaps two calls', async () => {
  const { phone, desktop, pairingId, answerCall, describeCalls } = await startTalking();
  phone.modem.receiveCall(DANIEL);
  await answerCall();
  expect(await describeCalls()).toEqual([`${DANIEL_NAME}: active`, 'Maya: held']);

  await desktop.api.calls.swap({ pairingId });

  expect(await describeCalls()).toEqual([`${DANIEL_NAME}: held`, 'Maya: active']);
});

it('sends keypad tones', async () => {
  const { phone, desktop, pairingId } = await startTalking();
  await desktop.api.calls.sendTones({ pairingId, tones: '12#' });
  expect(phone.modem.store.getState().sentTones).toBe('12#');
});

it('hangs up the first call while a second one waits', async () => {
  const { phone, endCall, describeActivity } = await startTalking();
  phone.modem.receiveCall(DANIEL);

  await endCall('active');

  await expect.poll(describeActivity).toEqual([`${DANIEL_NAME}: ringing`, 'Maya: ended']);
});

it('keeps showing the call when Bluetooth drops', async () => {
  const { phone, getLine } = await startTalking();

  phone.bluetooth.setStatus('notConnected');

  await expect.poll(getLine).toMatchObject({
    calls: [{ state: 'active' }],
    audio: 'not_connected',
    hasHandsFreeControl: false,
  });
});

it('ignores the calls of another phone that is connected to the computer', async () => {
  const { desktop, describeCalls } = await startCallingDevices();

  desktop.services.handsFree.setGateways([
    { id: 'other', name: 'Other phone', calls: [{ id: '1', number: DANIEL, state: 'active' }] },
  ]);

  expect(await describeCalls()).toEqual([]);
});
