import { SECOND_MS } from '@nearside/protocol';
import {
  type CallSession,
  isCallLive,
  MAX_CALL_SESSION_COUNT,
  type RecentCall,
} from '@nearside/protocol/features/calls';
import { isSameAddress } from '@nearside/protocol/features/phone-number';
import { v4 as createUuid } from 'uuid';

// Transitions of the list of sessions, newest first. A session that does not change keeps its
// identity.

/** How far the call log's start time can be from the line change that started a session. */
const LOG_TIME_TOLERANCE_MS = 5 * SECOND_MS;

export const findRingingCall = (calls: CallSession[]) =>
  calls.find(({ state }) => state === 'ringing');

export const hasActiveCall = (calls: CallSession[]) =>
  calls.some(({ state }) => state === 'active');

export function startCall(
  calls: CallSession[],
  { number, direction }: Pick<CallSession, 'number' | 'direction'>,
  now: number,
): CallSession[] {
  const call: CallSession = {
    id: createUuid(),
    number,
    direction,
    state: direction === 'in' ? 'ringing' : 'active',
    isOnHold: false,
    startedAt: now,
    answeredAt: direction === 'in' ? null : now,
    endedAt: null,
  };
  const liveCalls = calls.filter(isCallLive);
  const finishedCalls = calls.filter((other) => !isCallLive(other));
  return [call, ...liveCalls, ...finishedCalls].slice(0, MAX_CALL_SESSION_COUNT);
}

/** Makes the ringing call the only one that is active and not on hold. */
export function answerRingingCall(calls: CallSession[], now: number): CallSession[] {
  if (!findRingingCall(calls)) return calls;
  return calls.map((call) => {
    if (call.state === 'ringing') return { ...call, state: 'active', answeredAt: now };
    return call.state === 'active' ? { ...call, isOnHold: true } : call;
  });
}

/** Finishes the call `callId`. A call that then has the line alone is no longer on hold. */
export function finishCall(
  calls: CallSession[],
  callId: string,
  state: 'ended' | 'rejected',
  now: number,
): CallSession[] {
  const nextCalls = calls.map((call) =>
    call.id === callId ? { ...call, state, isOnHold: false, endedAt: call.endedAt ?? now } : call,
  );
  const [activeCall, ...others] = nextCalls.filter((call) => call.state === 'active');
  if (!activeCall?.isOnHold || others.length > 0) return nextCalls;
  return nextCalls.map((call) => (call === activeCall ? { ...call, isOnHold: false } : call));
}

export function finishLiveCalls(calls: CallSession[], now: number): CallSession[] {
  return calls.map((call) =>
    isCallLive(call) ? { ...call, state: 'ended', isOnHold: false, endedAt: now } : call,
  );
}

function findLoggedCall(calls: CallSession[], entry: RecentCall, region: string | null) {
  const getTimeDistance = ({ startedAt }: CallSession) => Math.abs(startedAt - entry.startedAt);
  return calls
    .filter(
      (call) =>
        (call.direction === 'out') === (entry.kind === 'outgoing') &&
        getTimeDistance(call) <= LOG_TIME_TOLERANCE_MS &&
        (!call.number || isSameAddress(call.number, entry.number ?? '', region)),
    )
    .sort((first, second) => getTimeDistance(first) - getTimeDistance(second))[0];
}

/**
 * Applies what the line state hides: which of two calls has ended, and whether the user declined
 * an unanswered call on the phone.
 */
export function applyLogEntry(
  calls: CallSession[],
  entry: RecentCall,
  region: string | null,
  now: number,
): CallSession[] {
  const call = findLoggedCall(calls, entry, region);
  if (!call) return calls;
  if (entry.kind === 'rejected' && call.state !== 'rejected') {
    return finishCall(calls, call.id, 'rejected', now);
  }
  const isOneOfSeveral = isCallLive(call) && calls.filter(isCallLive).length > 1;
  return isOneOfSeveral ? finishCall(calls, call.id, 'ended', now) : calls;
}
