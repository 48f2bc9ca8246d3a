import type { Unsubscribe } from '@nearside/link';
import type { ComputerAudio } from '@nearside/protocol/features/calls';

export const GATEWAY_CALL_STATES = [
  'incoming',
  'waiting',
  'dialing',
  'alerting',
  'active',
  'held',
] as const;

export interface GatewayCall {
  /** A later call can have the same id. */
  id: string;
  /** Empty when the caller withholds it or the phone has not reported it yet. */
  number: string;
  state: (typeof GATEWAY_CALL_STATES)[number];
}

/** A phone that is connected over the hands-free profile, which calls it an audio gateway. */
export interface Gateway {
  id: string;
  /** Its Bluetooth name. */
  name: string | null;
  calls: GatewayCall[];
}

export interface HandsFreeState extends ComputerAudio {
  gateways: Gateway[];
}

export type GatewayCommand =
  | { type: 'answer' | 'hangUp'; callId: string }
  /** `swapCalls` holds the active call and resumes the held one; either may be absent. */
  | { type: 'holdAndAnswer' | 'swapCalls' }
  | { type: 'sendTones'; tones: string };

/** The computer as a Bluetooth hands-free unit. The system's sound server carries the audio. */
export interface HandsFree {
  /** Reports the state once it is known, and again after each change. */
  observe(listener: (state: HandsFreeState) => void): Unsubscribe;
  /** Works while the state is observed. Rejects with `call_control_failed`. */
  runCommand(gatewayId: string, command: GatewayCommand): Promise<void>;
}
