import { SECOND_MS } from '@nearside/protocol';
import { MAX_CALL_NUMBER_LENGTH, type RecentCall } from '@nearside/protocol/features/calls';
import { type NativeCallLogRow, NearsideCalls } from '../../../modules/nearside-calls';
import type { Telephony } from '../telephony';
import { rethrowAsLinkError } from './messaging-errors';
import { toUnsubscribe } from './subscription';

// Constants of `CallLog.Calls`.
const PRESENTATION_ALLOWED = 1;
const PRESENTATION_RESTRICTED = 2;
const OUTGOING_TYPE = 2;
const MISSED_TYPE = 3;
const REJECTED_TYPE = 5;
const BLOCKED_TYPE = 6;

const KINDS_BY_TYPE: Record<number, RecentCall['kind']> = {
  [OUTGOING_TYPE]: 'outgoing',
  [MISSED_TYPE]: 'missed',
  [REJECTED_TYPE]: 'rejected',
  [BLOCKED_TYPE]: 'rejected',
};

function getPresentedNumber({ presentation, number }: NativeCallLogRow): string | null {
  if (presentation === PRESENTATION_RESTRICTED) return '';
  return presentation === PRESENTATION_ALLOWED && number
    ? number.slice(0, MAX_CALL_NUMBER_LENGTH)
    : null;
}

function convertRow(row: NativeCallLogRow): RecentCall {
  return {
    id: row.id,
    number: getPresentedNumber(row),
    kind: KINDS_BY_TYPE[row.type] ?? 'incoming',
    startedAt: row.date,
    durationMs: Math.max(0, row.durationSeconds) * SECOND_MS,
    isNew: row.isNew,
  };
}

export function createTelephony(): Telephony {
  return {
    onLineChange(listener) {
      const subscription = NearsideCalls.addListener('onLineChange', listener);
      listener({ state: NearsideCalls.getLineState(), number: null });
      return toUnsubscribe(subscription);
    },
    isEmergencyNumber: (digits) =>
      NearsideCalls.isEmergencyNumber(digits).catch(rethrowAsLinkError),
    placeCall: (number) => NearsideCalls.placeCall(number).catch(rethrowAsLinkError),
    acceptRingingCall: () => NearsideCalls.acceptRingingCall().catch(rethrowAsLinkError),
    endCall: () => NearsideCalls.endCall().catch(rethrowAsLinkError),
    listRecentCalls: async (limit) =>
      (await NearsideCalls.readCallLog(limit).catch(rethrowAsLinkError)).map(convertRow),
    onRecentCallsChange: (listener) =>
      toUnsubscribe(NearsideCalls.addListener('onCallLogChange', listener)),
    isDoNotDisturbOn: () => NearsideCalls.isDoNotDisturbOn(),
  };
}
