import { z } from 'zod';
import { defineEvent, defineRequest } from '../definitions';

export const MAX_CALL_NUMBER_LENGTH = 100;
export const MAX_CALL_SESSION_COUNT = 10;
export const MAX_RECENT_CALL_COUNT = 200;
export const MAX_ADAPTER_COUNT = 8;
export const MAX_BLUETOOTH_NAME_LENGTH = 248;

const idSchema = z.string().max(40);
const numberSchema = z.string().max(MAX_CALL_NUMBER_LENGTH);

const callSessionSchema = z.object({
  id: idSchema,
  /** Empty when the caller withholds it, and null when Android does not report it. */
  number: numberSchema.nullable(),
  direction: z.enum(['in', 'out']),
  /** A missed call is `ended` with a null `answeredAt`. */
  state: z.enum(['ringing', 'active', 'ended', 'rejected', 'failed']),
  /** True for an `active` call while a second one has the line. */
  isOnHold: z.boolean(),
  startedAt: z.number(),
  /** For an outgoing call, when dialing began: Android does not report the other side's answer. */
  answeredAt: z.number().nullable(),
  endedAt: z.number().nullable(),
});
export type CallSession = z.infer<typeof callSessionSchema>;

export function isCallLive({ state }: CallSession): boolean {
  return state === 'ringing' || state === 'active';
}

const recentCallSchema = z.object({
  id: idSchema,
  /** As in a `CallSession`. */
  number: numberSchema.nullable(),
  kind: z.enum(['incoming', 'outgoing', 'missed', 'rejected']),
  startedAt: z.number(),
  durationMs: z.number().nonnegative(),
  /** True until the user has seen the entry on the phone. */
  isNew: z.boolean(),
});
export type RecentCall = z.infer<typeof recentCallSchema>;

/** The label of a call that has no number to show. */
export function getAnonymousLabel(number: string | null): string {
  return number === '' ? 'Private number' : 'Unknown number';
}

const COMPUTER_AUDIO_REASONS = [
  'windows_unsupported',
  'macos_unsupported',
  'computer_bluetooth_absent',
  'computer_bluetooth_off',
  'hands_free_service_missing',
] as const;

const unavailableReasonSchema = z.enum([
  ...COMPUTER_AUDIO_REASONS,
  'phone_bluetooth_absent',
  'bluetooth_permission_needed',
  'phone_bluetooth_off',
  'not_paired',
  'not_connected',
]);
/** Why call audio cannot reach the computer. */
export type UnavailableReason = z.infer<typeof unavailableReasonSchema>;

const computerAudioSchema = z.object({
  status: z.enum(['ready', ...COMPUTER_AUDIO_REASONS]),
  /** Of the computer's powered Bluetooth adapters, as `AA:BB:CC:DD:EE:FF`. */
  adapterAddresses: z.array(z.string().length(17)).max(MAX_ADAPTER_COUNT),
});
export type ComputerAudio = z.infer<typeof computerAudioSchema>;

/** The live calls and the latest finished ones: at session start and after each change. */
export const callsChanged = defineEvent({
  type: 'calls.changed',
  feature: 'calls',
  payload: z.object({
    calls: z.array(callSessionSchema).max(MAX_CALL_SESSION_COUNT),
    /** The phone's wall time, from which the receiver corrects the times for clock skew. */
    sentAt: z.number(),
    isDoNotDisturbOn: z.boolean(),
  }),
});

/** The top of the call log, newest first: at session start and after each change. */
export const recentCallsChanged = defineEvent({
  type: 'calls.recentChanged',
  feature: 'calls',
  payload: z.object({ calls: z.array(recentCallSchema).max(MAX_RECENT_CALL_COUNT) }),
});

/** The result of `checkCallAudio` may have changed. */
export const bluetoothChanged = defineEvent({
  type: 'calls.bluetoothChanged',
  feature: 'calls',
  payload: z.object({}),
});

export const checkCallAudio = defineRequest({
  type: 'calls.checkAudio',
  feature: 'calls',
  isIdempotent: true,
  params: z.object({ computer: computerAudioSchema }),
  result: z.object({
    reason: unavailableReasonSchema.nullable(),
    /** Tells this phone from others that are connected to the computer. */
    bluetoothName: z.string().max(MAX_BLUETOOTH_NAME_LENGTH).nullable(),
  }),
});

const placeCallParamsSchema = z.object({
  /** As the user typed it. */
  number: numberSchema,
  /** With `phone`, Bluetooth is not checked. */
  audio: z.enum(['computer', 'phone']),
  computer: computerAudioSchema,
});
export type PlaceCallParams = z.infer<typeof placeCallParamsSchema>;

const placeCallResultSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('call.placed'), callId: idSchema }),
  z.object({ type: z.literal('call.unavailable'), reason: unavailableReasonSchema }),
]);
export type PlaceCallResult = z.infer<typeof placeCallResultSchema>;

export const placeCall = defineRequest({
  type: 'calls.place',
  feature: 'calls',
  isIdempotent: false,
  params: placeCallParamsSchema,
  result: placeCallResultSchema,
});

export const answerCall = defineRequest({
  type: 'calls.answer',
  feature: 'calls',
  isIdempotent: false,
  params: z.object({ callId: idSchema }),
  result: z.object({}),
});

/** Declines a ringing call, or hangs up an active one. */
export const endCall = defineRequest({
  type: 'calls.end',
  feature: 'calls',
  isIdempotent: false,
  params: z.object({ callId: idSchema }),
  result: z.object({}),
});
