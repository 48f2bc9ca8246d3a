import { z } from 'zod';
import { MAX_ENDPOINT_COUNT } from './limits';
import { endpointSchema } from './pairing-code';
import { phoneProfileSchema } from './profile';

const identifierSchema = z.string().max(80);

const statusFields = {
  /** The sender's monotonic clock, in milliseconds. */
  clock: z.number(),
  isPaused: z.boolean(),
};

export const frameSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('ready'),
    ...statusFields,
    /** Changes when the sender's process restarts and forgets the requests it has answered. */
    instanceId: identifierSchema,
    /** Grows with each session that this instance starts; the higher one wins a race. */
    sessionNumber: z.int(),
    /** The ids of the features that the sender's version has. */
    capabilities: z.array(identifierSchema).max(100),
    /** From the phone. */
    profile: phoneProfileSchema.optional(),
    /** From the desktop. */
    endpoints: z.array(endpointSchema).max(MAX_ENDPOINT_COUNT).optional(),
  }),
  /** A probe is answered at once with a heartbeat. */
  z.object({ kind: z.literal('heartbeat'), ...statusFields, isProbe: z.boolean() }),
  z.object({ kind: z.literal('profile'), profile: phoneProfileSchema }),
  z.object({ kind: z.literal('event'), type: identifierSchema, payload: z.unknown().optional() }),
  z.object({
    kind: z.literal('request'),
    id: identifierSchema,
    type: identifierSchema,
    /** In the receiver's monotonic clock. */
    deadline: z.number(),
    params: z.unknown().optional(),
  }),
  z.object({ kind: z.literal('response'), id: identifierSchema, result: z.unknown().optional() }),
  z.object({ kind: z.literal('failure'), id: identifierSchema, code: identifierSchema }),
  z.object({ kind: z.literal('close') }),
]);
export type Frame = z.infer<typeof frameSchema>;
export type FrameOf<Kind extends Frame['kind']> = Extract<Frame, { kind: Kind }>;

/** The plaintext of a sealed event, as JSON. A frame of an unknown kind still uses up its `seq`. */
export const sequencedFrameSchema = z.object({
  /** Counts from 1 in each direction of a session. */
  seq: z.int().positive(),
  /** The highest `seq` up to which the sender has received every frame. */
  ack: z.int().nonnegative(),
  frame: z.unknown(),
});
export type SequencedFrame = z.infer<typeof sequencedFrameSchema>;
