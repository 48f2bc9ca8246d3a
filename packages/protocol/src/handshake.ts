import { z } from 'zod';
import { createBytesSchema } from './encoding';
import { publicKeySchema, signatureSchema } from './signing';

const ephemeralKeySchema = createBytesSchema(32);
const digestSchema = createBytesSchema(32);
const sealedNameSchema = z.base64().max(512);

/** The `payload.data` of a handshake event, as JSON. */
export const handshakeSchema = z.discriminatedUnion('step', [
  // A session, in order.
  z.object({ step: z.literal('hello'), ephemeralKey: ephemeralKeySchema }),
  z.object({
    step: z.literal('welcome'),
    ephemeralKey: ephemeralKeySchema,
    helloKey: ephemeralKeySchema,
  }),
  // The desktop holds this pairing and is ready for a hello.
  z.object({ step: z.literal('announce') }),

  // A pairing, in order. It ends with the desktop's `announce`.
  z.object({
    step: z.literal('commit'),
    phonePubKey: publicKeySchema,
    commitment: digestSchema,
    proof: digestSchema,
  }),
  z.object({ step: z.literal('challenge'), ephemeralKey: ephemeralKeySchema }),
  z.object({
    step: z.literal('reveal'),
    ephemeralKey: ephemeralKeySchema,
    sealedName: sealedNameSchema,
  }),
  z.object({ step: z.literal('introduce'), sealedName: sealedNameSchema }),
  z.object({ step: z.literal('confirm'), signature: signatureSchema }),
  z.object({ step: z.literal('complete') }),
  z.object({ step: z.literal('abort'), code: z.string().max(40) }),
]);
export type Handshake = z.infer<typeof handshakeSchema>;
export type HandshakeStep = Handshake['step'];
export type HandshakeOf<Step extends HandshakeStep> = Extract<Handshake, { step: Step }>;
