import type { Peer } from '@nearside/link';
import { LinkError } from '@nearside/protocol';
import {
  answerCall,
  endCall,
  placeCall,
  type PlaceCallParams,
} from '@nearside/protocol/features/calls';
import type { GatewayCommand, HandsFree } from '../../os/hands-free/types';
import type { CallSync } from './call-sync';

export type CallControls = ReturnType<typeof createCallControls>;

/** Sends each command over the hands-free connection when the call is known there. */
export function createCallControls(handsFree: HandsFree, peer: Peer, sync: CallSync) {
  const findGatewayCall = (callId: string) =>
    sync.getState().gateway?.calls.find(({ id }) => id === callId);

  async function runCommand(command: GatewayCommand): Promise<void> {
    const { gateway } = sync.getState();
    if (!gateway) throw new LinkError('call_unavailable');
    await handsFree.runCommand(gateway.id, command);
  }

  return {
    /** The phone dials, so that its toggle, its refusals and its Activity apply to every call. */
    async placeCall(params: Omit<PlaceCallParams, 'computer'>) {
      const { computer } = sync.getState();
      if (!computer) throw new LinkError(peer.getRefusal(placeCall) ?? 'unavailable');
      return peer.request(placeCall, { ...params, computer });
    },
    async answerCall(callId: string): Promise<void> {
      const call = findGatewayCall(callId);
      if (!call) await peer.request(answerCall, { callId });
      else if (call.state === 'waiting') await runCommand({ type: 'holdAndAnswer' });
      else await runCommand({ type: 'answer', callId });
    },
    async endCall(callId: string): Promise<void> {
      if (findGatewayCall(callId)) await runCommand({ type: 'hangUp', callId });
      else await peer.request(endCall, { callId });
    },
    swapCalls: () => runCommand({ type: 'swapCalls' }),
    sendTones: (tones: string) => runCommand({ type: 'sendTones', tones }),
  };
}
