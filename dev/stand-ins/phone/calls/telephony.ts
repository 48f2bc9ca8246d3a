import type { LineChange, Telephony } from '@nearside/phone/src/platform/telephony';
import { LinkError } from '@nearside/protocol';
import { createStore } from 'zustand/vanilla';
import type { StandInContext } from '../context';
import { isRinging, type Modem, type ModemCall } from './modem';

const EMERGENCY_NUMBERS = ['112', '911', '999', '000'];

function getLineChange(calls: ModemCall[]): LineChange {
  const ringingCall = calls.find(isRinging);
  if (ringingCall) return { state: 'ringing', number: ringingCall.number };
  return { state: calls.length > 0 ? 'offHook' : 'idle', number: calls[0]?.number ?? '' };
}

export function createTelephonyStandIn(
  { permissions, doNotDisturb }: StandInContext,
  modem: Modem,
) {
  const store = createStore(() => ({ hasService: true, placedNumbers: [] as string[] }));

  function assertPermission() {
    if (!permissions.isGranted('phone')) throw new LinkError('permission_needed');
  }

  const telephony: Telephony = {
    onLineChange(listener) {
      assertPermission();
      listener({ ...getLineChange(modem.store.getState().calls), number: null });
      return modem.store.subscribe(({ calls }, previous) => {
        const change = getLineChange(calls);
        if (change.state !== getLineChange(previous.calls).state) listener(change);
      });
    },
    isEmergencyNumber: async (digits) => EMERGENCY_NUMBERS.includes(digits),
    async placeCall(number) {
      assertPermission();
      // Android shows its own dialog and reports nothing to the app.
      if (!store.getState().hasService) return;
      store.setState(({ placedNumbers }) => ({ placedNumbers: [...placedNumbers, number] }));
      modem.dialOnPhone(number);
    },
    async acceptRingingCall() {
      assertPermission();
      modem.answerOnPhone();
    },
    async endCall() {
      assertPermission();
      const { calls } = modem.store.getState();
      if (calls.length === 0 || calls.some(({ number }) => EMERGENCY_NUMBERS.includes(number))) {
        return false;
      }
      modem.endOnPhone();
      return true;
    },
    async listRecentCalls(limit) {
      assertPermission();
      return modem.store.getState().log.slice(0, limit);
    },
    onRecentCallsChange: (listener) =>
      modem.store.subscribe(({ log }, previous) => {
        if (log !== previous.log) listener();
      }),
    isDoNotDisturbOn: async () => doNotDisturb.isOn(),
  };

  return {
    ...telephony,
    store,
    setService: (hasService: boolean) => store.setState({ hasService }),
    listPlacedNumbers: () => store.getState().placedNumbers,
  };
}
