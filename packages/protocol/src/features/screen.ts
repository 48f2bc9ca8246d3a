import { z } from 'zod';
import { defineEvent, defineRequest } from '../definitions';
import { createBytesSchema } from '../encoding';
import { MINUTE_MS } from '../limits';
import { inputSchema, packageNameSchema, rectSchema } from './control';

/** The phone connects to `<path>/<streamId>` on the desktop's LAN listener. */
export const VIDEO_SOCKET_PATH = '/video';
export const STREAM_KEY_BYTES = 32;
export const CONSENT_TIMEOUT_MS = 2 * MINUTE_MS;
export const MAX_VISIBLE_APP_COUNT = 16;

/** Two toggles can start a stream, so the phone checks the one that `startStream` names. */
const STREAM_RULES = { feature: null, isLanOnly: true } as const;

export const streamFeatureSchema = z.enum(['screen', 'apps']);
export type StreamFeature = z.infer<typeof streamFeatureSchema>;

const stopReasonSchema = z.enum([
  'declined',
  'consent_timeout',
  'stopped_on_phone',
  'stopped_on_computer',
  'viewer_closed',
  'locked',
  'paused',
  'turned_off',
  'unpaired',
  'link_lost',
  'capture_failed',
]);
export type StopReason = z.infer<typeof stopReasonSchema>;

const streamSchema = z.object({ streamId: z.uuid() });

/** Is answered at once. The phone then asks its user, and opens the video socket after consent. */
export const startStream = defineRequest({
  ...STREAM_RULES,
  type: 'screen.start',
  isIdempotent: false,
  params: streamSchema.extend({
    key: createBytesSchema(STREAM_KEY_BYTES),
    feature: streamFeatureSchema,
  }),
  result: z.object({}),
});
export type StreamParams = z.infer<typeof startStream.params>;

/** Either device sends it. */
export const streamStopped = defineEvent({
  ...STREAM_RULES,
  type: 'screen.stopped',
  payload: streamSchema.extend({ reason: stopReasonSchema.catch('stopped_on_phone') }),
});

const controlStateSchema = z.object({
  /** The error code with which touches and keys are refused now. */
  inputRefusal: z.string().max(40).nullable(),
  /** The part of the stream that shows each app. Null while the accessibility service is off. */
  visibleApps: z
    .array(z.object({ packageName: packageNameSchema, region: rectSchema }))
    .max(MAX_VISIBLE_APP_COUNT)
    .nullable(),
});
export type ControlState = z.infer<typeof controlStateSchema>;

export const controlStateChanged = defineEvent({
  ...STREAM_RULES,
  type: 'screen.controlState',
  payload: streamSchema.extend({ state: controlStateSchema }),
});

export const inputSent = defineEvent({
  ...STREAM_RULES,
  type: 'screen.input',
  payload: streamSchema.extend({
    input: inputSchema,
    /** The app that receives text and keys; null for whichever has the focus. */
    packageName: packageNameSchema.nullable(),
  }),
});

export const inputRefused = defineEvent({
  ...STREAM_RULES,
  type: 'screen.inputRefused',
  payload: streamSchema.extend({ code: z.string().max(40) }),
});

/** Names the reason when the link's state ends a stream. `refusal` is from `Peer.getRefusal`. */
export function getStopReason(refusal: string | null): StopReason {
  if (refusal === 'paused') return 'paused';
  const isTurnedOff = refusal === 'feature_disabled' || refusal === 'model_unsupported';
  return isTurnedOff ? 'turned_off' : 'link_lost';
}
