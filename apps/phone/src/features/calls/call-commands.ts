import { LinkError, SECOND_MS } from '@nearside/protocol';
import {
  type CallSession,
  isCallLive,
  type PlaceCallParams,
  type PlaceCallResult,
} from '@nearside/protocol/features/calls';
import { extractDigits, isServiceCode } from '@nearside/protocol/features/dial-string';
import { parsePhoneNumber } from '@nearside/protocol/features/phone-number';
import type { FeatureContext } from '../../runtime/context';
import { checkAudio } from './call-audio';
import { findRingingCall } from './call-sessions';
import type { CallTracker } from './call-tracker';

/** Long enough to choose a SIM on the phone, and shorter than the request's timeout. */
export const DIAL_TIMEOUT_MS = 20 * SECOND_MS;

/** What a computer can do with the phone's line. One instance serves every computer. */
export function createCallCommands(context: FeatureContext, tracker: CallTracker) {
  const { telephony, scheduler, device } = context.services;
  let isDialing = false;

  async function parseDialableNumber(text: string): Promise<string> {
    if (isServiceCode(text)) throw new LinkError('call_service_code');
    // Before parsing, which would call 000 or 15 incomplete.
    if (await telephony.isEmergencyNumber(extractDigits(text))) {
      throw new LinkError('call_emergency');
    }
    const number = parsePhoneNumber(text, device.getRegion());
    if (number === null) throw new LinkError('number_invalid');
    return number;
  }

  /** Resolves with the call's id when the line goes off hook. */
  async function dialNumber(number: string): Promise<string> {
    if (isDialing || tracker.getCalls().some(isCallLive)) throw new LinkError('call_in_progress');
    isDialing = true;
    tracker.setDialedNumber(number);
    const cleanups: (() => void)[] = [];
    try {
      return await new Promise<string>((resolve, reject) => {
        cleanups.push(
          tracker.store.subscribe(({ calls }) => {
            const call = calls.find((other) => other.direction === 'out' && isCallLive(other));
            if (call) resolve(call.id);
          }),
          scheduler.schedule(DIAL_TIMEOUT_MS, () => reject(new LinkError('call_failed'))),
        );
        telephony.placeCall(number).catch(reject);
      });
    } finally {
      cleanups.forEach((cleanup) => cleanup());
      tracker.setDialedNumber(null);
      isDialing = false;
    }
  }

  function getLiveCall(callId: string): CallSession {
    const call = tracker.getCalls().find(({ id }) => id === callId);
    if (!call || !isCallLive(call)) throw new LinkError('call_ended');
    return call;
  }

  return {
    async placeCall({ number, audio, computer }: PlaceCallParams): Promise<PlaceCallResult> {
      const dialableNumber = await parseDialableNumber(number);
      const reason = audio === 'computer' ? (await checkAudio(context, computer)).reason : null;
      if (reason) return { type: 'call.unavailable', reason };
      return { type: 'call.placed', callId: await dialNumber(dialableNumber) };
    },

    async answerCall(callId: string): Promise<void> {
      if (getLiveCall(callId).state === 'ringing') await telephony.acceptRingingCall();
    },

    /** Android chooses the call that it ends, so a request for any other call is refused. */
    async endCall(callId: string): Promise<void> {
      const { state, isOnHold } = getLiveCall(callId);
      if (state === 'ringing' && tracker.isOutcomePending()) throw new LinkError('call_ended');
      if (state === 'active' && findRingingCall(tracker.getCalls())) {
        throw new LinkError('call_waiting');
      }
      if (isOnHold || !(await telephony.endCall())) throw new LinkError('call_control_failed');
      if (state === 'ringing') tracker.markRejected(callId);
    },
  };
}
