import { useSubscription } from '@trpc/tanstack-react-query';
import type { CallView, LineView } from '../../../main/features/calls/views';
import { trpc } from '../../api';

export type { CallView };
export type Line = ReturnType<typeof useLine>;

const IDLE_LINE: LineView = { calls: [], audio: null, hasHandsFreeControl: false };

export function useLine(pairingId: string) {
  const { data } = useSubscription(trpc.calls.observeLine.subscriptionOptions({ pairingId }));
  const { calls, audio, hasHandsFreeControl } = data ?? IDLE_LINE;
  const ongoingCalls = calls.filter(({ state }) => state !== 'ringing');
  const currentCall = ongoingCalls.find(({ state }) => state !== 'held') ?? ongoingCalls[0];
  return {
    audio,
    hasHandsFreeControl,
    unavailableReason: audio === 'computer' ? null : audio,
    ringingCall: calls.find(({ state }) => state === 'ringing'),
    /** The call that has the line, or the held one when it is alone. */
    currentCall,
    otherCalls: ongoingCalls.filter((call) => call !== currentCall),
  };
}
