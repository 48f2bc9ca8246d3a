import { z } from 'zod';
import { countCodePoints, createBytesSchema } from '../encoding';
import { linkEventSchema } from '../envelope';
import { KB, MAX_FEEDBACK_LENGTH, MAX_FEEDBACK_LOG_LENGTH } from '../limits';
import { manualCodeSchema, offerLocatorSchema, type OfferLocator } from '../pairing-code';
import { pairingRecordSchema, roleSchema, roomIdSchema, type Role } from '../pairing-record';
import { publicKeySchema, signatureSchema, type Statement } from '../signing';

/** The base64 form of an object of this size fits a Firestore document. */
export const MAX_RELAY_OBJECT_BYTES = 720 * KB;
export const MAX_REVOCATIONS_PER_CALL = 20;
export const PROOF_NONCE_BYTES = 16;

/** Shows possession of a pairing key. The backend accepts each proof once. */
const proofSchema = z.object({
  /** Milliseconds since the Unix epoch, by the server's clock. */
  issuedAt: z.int().nonnegative(),
  nonce: createBytesSchema(PROOF_NONCE_BYTES),
  signature: signatureSchema,
});
export type Proof = z.infer<typeof proofSchema>;

/** Binds a proof to one callable and its parameters. */
export const proofSubjects = {
  openOffer: (manualCode: string): Statement => ['open-offer', manualCode],
  claimOffer: (locator: OfferLocator): Statement => [
    'claim-offer',
    'roomId' in locator ? locator.roomId : locator.manualCode,
  ],
  register: (roomId: string, role: Role): Statement => ['register', roomId, role],
};

export function getProofStatement(
  subject: Statement,
  { issuedAt, nonce }: Omit<Proof, 'signature'>,
): Statement {
  return ['proof', ...subject, issuedAt, nonce];
}

const grantSchema = z.object({ token: z.string().max(4 * KB), serverTime: z.int() });
/** A Firebase custom token for one role in one room. */
export type Grant = z.infer<typeof grantSchema>;

export const revocationSchema = linkEventSchema.refine(
  (event) => event.type === 'pair.revoked' && event.payload.data === '',
);
const signedRevocationSchema = z.object({
  record: pairingRecordSchema,
  revocation: revocationSchema,
});

const feedbackKeySchema = createBytesSchema(32);
const emptySchema = z.object({});

export const supportedModelsSchema = z.object({ models: z.array(z.string().max(100)).max(2000) });

/** The parameters and result of each callable function, by its deployed name. */
export const callables = {
  openPairingOffer: {
    params: z.object({
      desktopPubKey: publicKeySchema,
      manualCode: manualCodeSchema,
      proof: proofSchema,
    }),
    result: grantSchema,
  },
  claimPairingOffer: {
    params: z.object({
      locator: offerLocatorSchema,
      phonePubKey: publicKeySchema,
      proof: proofSchema,
    }),
    result: grantSchema.extend({ roomId: roomIdSchema, desktopPubKey: publicKeySchema }),
  },
  pairCustomToken: {
    params: z.object({ record: pairingRecordSchema, role: roleSchema, proof: proofSchema }),
    result: grantSchema,
  },
  revokePairing: { params: signedRevocationSchema, result: emptySchema },
  deleteMyData: {
    params: z.object({
      revocations: z.array(signedRevocationSchema).max(MAX_REVOCATIONS_PER_CALL),
      feedbackKey: feedbackKeySchema.nullable(),
    }),
    result: emptySchema,
  },
  getSupportedModels: { params: emptySchema, result: supportedModelsSchema },
  submitFeedback: {
    params: z.object({
      id: z.uuid(),
      body: z
        .string()
        .trim()
        .min(1)
        .refine((body) => countCodePoints(body) <= MAX_FEEDBACK_LENGTH),
      includeLogs: z.boolean(),
      logs: z.string().max(MAX_FEEDBACK_LOG_LENGTH),
      feedbackKey: feedbackKeySchema,
    }),
    result: emptySchema,
  },
};
export type CallableName = keyof typeof callables;
export type CallableParams<Name extends CallableName> = z.infer<(typeof callables)[Name]['params']>;
export type CallableResult<Name extends CallableName> = z.infer<(typeof callables)[Name]['result']>;

/** The `details` of a callable's error. */
export const refusalSchema = z.discriminatedUnion('code', [
  z.object({
    code: z.enum([
      'invalid_request',
      'rate_limited',
      'not_found',
      'code_expired',
      'pairing_rejected',
    ]),
  }),
  z.object({ code: z.literal('pairing_revoked'), revocation: revocationSchema }),
  z.object({ code: z.literal('proof_expired'), serverTime: z.int() }),
]);
export type Refusal = z.infer<typeof refusalSchema>;
