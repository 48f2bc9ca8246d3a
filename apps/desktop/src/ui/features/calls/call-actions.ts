import type { UnavailableReason } from '@nearside/protocol/features/calls';
import { create } from 'zustand';
import { api } from '../../api';
import { showErrorToast } from '../../app';

export const ANSWER_SHORTCUT = '$mod+Shift+Enter';
export const END_SHORTCUT = '$mod+Shift+Backspace';

export interface SetupRequest {
  pairingId: string;
  reason: UnavailableReason;
  /** The number of the call that was not placed; null when the user only asked for the steps. */
  number: string | null;
}

export const useSetupDialog = create<{ request: SetupRequest | null }>(() => ({ request: null }));

export const openSetupDialog = (request: SetupRequest) => useSetupDialog.setState({ request });
export const closeSetupDialog = () => useSetupDialog.setState({ request: null });

/** Opens the set-up steps when the phone answers `call.unavailable`. */
export async function placeCall(
  pairingId: string,
  number: string,
  audio: 'computer' | 'phone' = 'computer',
): Promise<void> {
  const result = await api.calls.place.mutate({ pairingId, number, audio });
  if (result.type === 'call.unavailable')
    openSetupDialog({ pairingId, reason: result.reason, number });
}

export function answerCall(pairingId: string, callId: string) {
  api.calls.answer.mutate({ pairingId, callId }).catch(showErrorToast);
}

export function endCall(pairingId: string, callId: string) {
  api.calls.end.mutate({ pairingId, callId }).catch(showErrorToast);
}

export function swapCalls(pairingId: string) {
  api.calls.swap.mutate({ pairingId }).catch(showErrorToast);
}

export function sendTones(pairingId: string, tones: string) {
  api.calls.sendTones.mutate({ pairingId, tones }).catch(showErrorToast);
}
