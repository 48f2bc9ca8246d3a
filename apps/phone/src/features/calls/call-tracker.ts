import { createSerialQueue, runInBackground, type Unsubscribe } from '@nearside/link';
import { SECOND_MS } from '@nearside/protocol';
import {
  type CallSession,
  MAX_CALL_NUMBER_LENGTH,
  MAX_CALL_SESSION_COUNT,
} from '@nearside/protocol/features/calls';
import { createStore } from 'zustand/vanilla';
import type { LineChange } from '../../platform/telephony';
import type { FeatureContext } from '../../runtime/context';
import {
  answerRingingCall,
  applyLogEntry,
  findRingingCall,
  finishCall,
  finishLiveCalls,
  hasActiveCall,
  startCall,
} from './call-sessions';

/** A waiting call that stopped ringing was answered, unless the call log lists it in this time. */
export const WAITING_CALL_TIMEOUT_MS = 2 * SECOND_MS;

export type CallTracker = ReturnType<typeof createCallTracker>;

/**
 * Derives call sessions from the line state and the call log while the `phone` permission is
 * granted. It outlives link sessions, so a call keeps its id and duration across a reconnect.
 */
export function createCallTracker({ services, permissions, logger, onStop }: FeatureContext) {
  const { telephony, scheduler, device } = services;
  const store = createStore(() => ({ calls: [] as CallSession[] }));
  const getCalls = () => store.getState().calls;
  const enqueue = createSerialQueue();
  let subscriptions: Unsubscribe[] = [];
  let cancelWaitingTimeout: Unsubscribe | null = null;
  let appliedEntryIds = new Set<string>();
  let dialedNumber: string | null = null;

  function updateCalls(getNextCalls: (calls: CallSession[], now: number) => CallSession[]) {
    const calls = getNextCalls(getCalls(), scheduler.getWallTime());
    if (calls !== getCalls()) store.setState({ calls });
  }

  function clearWaitingTimeout() {
    cancelWaitingTimeout?.();
    cancelWaitingTimeout = null;
  }

  function handleOffHook(number: string | null) {
    const isRinging = findRingingCall(getCalls()) !== undefined;
    if (!hasActiveCall(getCalls())) {
      const call = { number: dialedNumber ?? (number || null), direction: 'out' } as const;
      updateCalls(isRinging ? answerRingingCall : (calls, now) => startCall(calls, call, now));
    } else if (isRinging) {
      clearWaitingTimeout();
      cancelWaitingTimeout = scheduler.schedule(WAITING_CALL_TIMEOUT_MS, () => {
        cancelWaitingTimeout = null;
        updateCalls(answerRingingCall);
      });
    }
  }

  function handleLineChange(change: LineChange) {
    const number = change.number?.slice(0, MAX_CALL_NUMBER_LENGTH) ?? null;
    if (change.state === 'offHook') return handleOffHook(number);
    clearWaitingTimeout();
    if (change.state === 'idle') return updateCalls(finishLiveCalls);
    if (findRingingCall(getCalls())) return;
    updateCalls((calls, now) => startCall(calls, { number, direction: 'in' }, now));
  }

  async function applyCallLog() {
    const entries = await telephony.listRecentCalls(MAX_CALL_SESSION_COUNT);
    for (const entry of entries.filter(({ id }) => !appliedEntryIds.has(id))) {
      updateCalls((calls, now) => applyLogEntry(calls, entry, device.getRegion(), now));
    }
    appliedEntryIds = new Set(entries.map(({ id }) => id));
  }

  function stopTracking() {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
    clearWaitingTimeout();
  }

  function applyPermission() {
    stopTracking();
    if (permissions.store.getState().phone !== 'granted') return updateCalls(finishLiveCalls);
    subscriptions = [
      telephony.onLineChange(handleLineChange),
      telephony.onRecentCallsChange(() =>
        runInBackground(logger, 'calls.readLog', enqueue(applyCallLog)),
      ),
    ];
  }

  applyPermission();
  onStop(
    permissions.store.subscribe(({ phone }, previous) => {
      if (phone !== previous.phone) applyPermission();
    }),
  );
  onStop(stopTracking);

  return {
    store,
    getCalls,
    /** Names the next outgoing call, whose number Android may not report. */
    setDialedNumber(number: string | null) {
      dialedNumber = number;
    },
    markRejected: (callId: string) =>
      updateCalls((calls, now) => finishCall(calls, callId, 'rejected', now)),
    /** True while a waiting call has stopped ringing and its outcome is not known yet. */
    isOutcomePending: () => cancelWaitingTimeout !== null,
    clearCalls: () => store.setState({ calls: [] }),
  };
}
