import { WAITING_CALL_TIMEOUT_MS } from '@nearside/phone/src/features/calls/call-tracker';
import { DAY_MS, MINUTE_MS } from '@nearside/protocol';
import { describe, expect, it } from 'vitest';
import { DANIEL, MAYA, startCallingDevices } from '../support/calls';

const DANIEL_NAME = '(415) 555-0117';

async function startRinging(number = MAYA) {
  const devices = await startCallingDevices();
  devices.phone.modem.receiveCall(number);
  await devices.getCallId('ringing');
  return { ...devices, alerts: devices.desktop.services.alertPresenter };
}

async function startCallWaiting() {
  const devices = await startRinging();
  await devices.answerCall();
  await devices.getCallId('active');
  devices.phone.modem.receiveCall(DANIEL);
  await devices.getCallId('ringing');
  return devices;
}

async function reconnect({ phone, waitForRoute }) {
  phone.network.setConnection('none');
  await waitForRoute(null);
  phone.network.setConnection('sameNetwork');
  await waitForRoute('lan');
}

describe('an incoming call', () => {
  it('is answered from the computer', async () => {
    const { answerCall, describeCalls } = await startRinging();
    await answerCall();
    await expect.poll(describeCalls).toEqual(['Maya: active']);
  });

  it('is rejected when the computer declines it', async () => {
    const { endCall, describeActivity } = await startRinging();
    await endCall('ringing');
    await expect.poll(describeActivity).toEqual(['Maya: rejected']);
  });

  it('is rejected when the user declines it on the phone', async () => {
    const { phone, describeActivity } = await startRinging();
    phone.modem.endOnPhone();
    await expect.poll(describeActivity).toEqual(['Maya: rejected']);
  });

  it('is missed when the caller hangs up', async () => {
    const { phone, describeActivity } = await startRinging();
    phone.modem.endRemotely();
    await expect.poll(describeActivity).toEqual(['Maya: missed']);
  });

  it('counts as missed until the computer has shown it', async () => {
    const { phone, desktop, pairingId, getRecent } = await startRinging();
    phone.modem.endRemotely();
    await expect.poll(getRecent).toMatchObject({ missedCount: 1 });

    await desktop.api.calls.markMissedCallsSeen({ pairingId });

    expect(await getRecent()).toMatchObject({ missedCount: 0 });
  });

  it('shows a withheld number as private on both devices', async () => {
    const { describeCalls, describeActivity } = await startRinging('');
    expect(await describeCalls()).toEqual(['Private number: ringing']);
    expect(describeActivity()).toEqual(['Private number: ringing']);
  });

  it('cannot be ended by a request for an earlier call', async () => {
    const { phone, desktop, pairingId, getCallId } = await startRinging();
    const callId = await getCallId('ringing');
    phone.modem.endRemotely();
    phone.modem.receiveCall(DANIEL);

    await expect(desktop.api.calls.end({ pairingId, callId })).rejects.toMatchObject({
      cause: { code: 'call_ended' },
    });
  });

  it('keeps its duration across a reconnect', async () => {
    const devices = await startRinging();
    await devices.answerCall();
    await devices.clock.advance(MINUTE_MS);

    await reconnect(devices);

    await devices.getCallId('active');
    const [{ answeredAt }] = (await devices.getLine()).calls;
    expect(devices.clock.getWallTime() - answeredAt).toBeGreaterThan(0.9 * MINUTE_MS);
  });

  it('has the right duration when the phone’s clock is a day behind', async () => {
    const { phone, clock, getLine, getCallId } = await startCallingDevices();
    phone.scheduler.setSkew(-DAY_MS);
    phone.modem.receiveCall(MAYA);
    phone.modem.answerOnPhone();

    await getCallId('active');
    const [{ answeredAt }] = (await getLine()).calls;
    expect(Math.abs(clock.getWallTime() - answeredAt)).toBeLessThan(MINUTE_MS);
  });

  it('disappears from the computer when Calls is turned off', async () => {
    const { phone, pairingId, describeCalls } = await startRinging();
    await phone.runtime.toggles.setEnabled(pairingId, 'calls', false);
    await expect.poll(describeCalls).toEqual([]);
  });

  it('is closed in Activity when it ended while the app was not running', async () => {
    const { phone, describeActivity } = await startRinging();
    await phone.stop();
    phone.modem.endRemotely();
    await phone.restart();
    expect(describeActivity()).toEqual(['Maya: ended']);
  });
});

describe('the alert', () => {
  it('names the caller and stays on screen', async () => {
    const { alerts } = await startRinging();
    expect(alerts.listVisible()).toMatchObject([
      { title: 'Maya', body: 'Incoming call', isUrgent: true },
    ]);
  });

  it('answers the call and closes', async () => {
    const { alerts, describeCalls } = await startRinging();
    alerts.listVisible()[0].actions[0].run();
    await expect.poll(describeCalls).toEqual(['Maya: active']);
    expect(alerts.listVisible()).toEqual([]);
  });

  it('is not repeated after a reconnect', async () => {
    const devices = await startRinging();
    await reconnect(devices);
    await devices.getCallId('ringing');
    expect(devices.alerts.shown).toHaveLength(1);
  });

  it('is silent during Do Not Disturb', async () => {
    const { phone, desktop } = await startCallingDevices();
    phone.doNotDisturb.setOn(true);
    phone.modem.receiveCall(MAYA);
    await expect
      .poll(() => desktop.services.alertPresenter.shown)
      .toMatchObject([{ isSilent: true }]);
  });
});

describe('a second incoming call', () => {
  it('shows on both devices', async () => {
    const { describeCalls, describeActivity } = await startCallWaiting();
    expect(await describeCalls()).toEqual([`${DANIEL_NAME}: ringing`, 'Maya: active']);
    expect(describeActivity()).toEqual([`${DANIEL_NAME}: ringing`, 'Maya: active']);
  });

  it('puts the first on hold when it is answered', async () => {
    const { answerCall, clock, describeCalls } = await startCallWaiting();
    await answerCall();
    await clock.advance(WAITING_CALL_TIMEOUT_MS);
    await expect.poll(describeCalls).toEqual([`${DANIEL_NAME}: active`, 'Maya: held']);
  });

  it('leaves the first active when it is missed', async () => {
    const { phone, clock, describeActivity, describeCalls } = await startCallWaiting();
    phone.modem.endRemotely();
    await clock.advance(WAITING_CALL_TIMEOUT_MS);
    await expect.poll(describeActivity).toEqual([`${DANIEL_NAME}: missed`, 'Maya: active']);
    await expect.poll(describeCalls).toEqual(['Maya: active']);
  });

  it('does not hang up the first when it is declined just after it stopped ringing', async () => {
    const { phone, desktop, pairingId, getCallId } = await startCallWaiting();
    const callId = await getCallId('ringing');
    phone.modem.endRemotely();

    await desktop.api.calls.end({ pairingId, callId }).catch(() => {});

    expect(phone.modem.store.getState().calls).toMatchObject([{ number: MAYA, state: 'active' }]);
  });

  it('is not declined by a request to hang up the first', async () => {
    const { endCall } = await startCallWaiting();
    await expect(endCall('active')).rejects.toMatchObject({ cause: { code: 'call_waiting' } });
  });
});
