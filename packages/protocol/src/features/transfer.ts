import { z } from 'zod';
import {
  defineContent,
  defineEvent,
  defineRequest,
  type ContentDefinition,
  type MessageRules,
} from '../definitions';
import { createBytesSchema } from '../encoding';
import type { ErrorCode } from '../errors';
import { KB, MAX_LAN_FILE_BYTES, MAX_RELAY_FILE_BYTES, MB, MINUTE_MS } from '../limits';

export const CHUNK_BYTES = 512 * KB;
/** The chunk size of a job on each route. On the LAN, the cost of each request limits the speed. */
export const JOB_CHUNK_BYTES = { lan: 4 * CHUNK_BYTES, relay: CHUNK_BYTES };
/** Bounds all of one peer's jobs together. */
export const JOB_CHUNKS_IN_FLIGHT = { lan: 3, relay: 4 };
/** Authenticates an upload's connection before its body, which a slow network delays. */
export const UPLOAD_PROOF_HEADER = 'nearside-proof';
/** Followed by `<stream id>/<offset>` on the desktop's LAN listener. */
export const CHUNK_PATH_PREFIX = '/chunks/';
export const MAX_JOB_FILE_COUNT = 20_000;
/** A longer file list travels as content, which is far cheaper to encrypt than an event. */
export const MAX_INLINE_FILE_COUNT = 16;
export const MAX_RELEASE_COUNT = 256;
export const OFFER_ANSWER_TIMEOUT_MS = 5 * MINUTE_MS;
export const RESUME_TIMEOUT_MS = 10 * MINUTE_MS;

const byteCountSchema = z.int().nonnegative();
const mimeSchema = z.string().max(255);
const streamIdSchema = z.string().regex(/^[0-9a-f]{32}$/);

/** Names and protects one run of chunks. Every content fetch and every offer has a new one. */
const ticketSchema = z.object({ streamId: streamIdSchema, key: createBytesSchema(32) });
export type StreamTicket = z.infer<typeof ticketSchema>;

/** Returns the request that fetches `definition`. It has the definition's type and rules. */
export function getContentRequest<Params>(definition: ContentDefinition<Params>) {
  const { params, maxBytes, ...rules } = definition;
  return defineRequest({
    ...rules,
    params: z.object({ params, ticket: ticketSchema }),
    /** `objectKey` is null on the LAN. */
    result: z.object({
      mime: mimeSchema,
      size: byteCountSchema.max(maxBytes),
      objectKey: streamIdSchema.nullable(),
    }),
    isIdempotent: true,
  });
}

/** Tells the provider that these fetches have ended. */
export const contentReleaseEvent = defineEvent({
  type: 'content.release',
  feature: null,
  payload: z.object({ streamIds: z.array(streamIdSchema).max(MAX_RELEASE_COUNT) }),
});

export const fileEntrySchema = z.object({
  /** The name, after those of its parent directories, with `/` between them. */
  path: z.string().max(4096),
  mime: mimeSchema,
  size: byteCountSchema,
  /** Milliseconds since the Unix epoch; null when the source has no modification time. */
  modifiedAt: z.int().nullable(),
});
export type FileEntry = z.infer<typeof fileEntrySchema>;

export const fileListSchema = z.array(fileEntrySchema).min(1).max(MAX_JOB_FILE_COUNT);

/** Returns why `files` exceed the size limit of `route`, or null when they fit. */
export function getSizeRefusal(
  files: { size: number }[],
  route: 'lan' | 'relay' | null,
): ErrorCode | null {
  if (files.some(({ size }) => size > MAX_LAN_FILE_BYTES)) return 'file_too_large';
  const needsLan = files.some(({ size }) => size > MAX_RELAY_FILE_BYTES);
  return needsLan && route === 'relay' ? 'local_network_required' : null;
}

export const finalStatusSchema = z.enum(['done', 'failed', 'declined', 'expired', 'cancelled']);
export type FinalStatus = z.infer<typeof finalStatusSchema>;

/** `revision` counts the job's retries. */
const jobKeySchema = z.object({ id: z.uuid(), revision: z.int().nonnegative() });
export type JobKey = z.infer<typeof jobKeySchema>;

const outcomeSchema = z.object({ status: finalStatusSchema, error: z.string().max(60).nullable() });

const offerSchema = jobKeySchema.extend({
  /** Null when the receiver must fetch the file list. */
  files: fileListSchema.max(MAX_INLINE_FILE_COUNT).nullable(),
  isDrag: z.boolean(),
  ticket: ticketSchema,
});
export type Offer = z.infer<typeof offerSchema>;

const offerAnswerSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('pending') }),
  z.object({ state: z.literal('accepted'), offset: byteCountSchema }),
  outcomeSchema.extend({ state: z.literal('ended') }),
]);
export type OfferAnswer = z.infer<typeof offerAnswerSchema>;

const pullSchema = jobKeySchema.extend({ reference: z.string().max(1024).nullable() });
export type Pull = z.infer<typeof pullSchema>;

export type TransferKindName = 'file' | 'photo';

/** Defines the messages of one kind of job, under the toggle and permissions in `rules`. */
export function defineTransferKind(
  name: TransferKindName,
  rules: Pick<MessageRules, 'feature' | 'permissions'>,
) {
  return {
    name,
    rules,
    offerRequest: defineRequest({
      ...rules,
      type: `transfer.${name}.offer`,
      params: offerSchema,
      result: offerAnswerSchema,
      isIdempotent: true,
    }),
    fileListContent: defineContent({
      ...rules,
      type: `transfer.${name}.fileList`,
      params: jobKeySchema,
      maxBytes: 16 * MB,
    }),
    pullRequest: defineRequest({
      ...rules,
      type: `transfer.${name}.pull`,
      params: pullSchema,
      result: z.object({}),
      isIdempotent: true,
    }),
  };
}
export type TransferKind = ReturnType<typeof defineTransferKind>;

/** Announces a relay object. The answer means that the receiver has written its chunk. */
export const chunkRequest = defineRequest({
  type: 'transfer.chunk',
  feature: null,
  params: z.object({ streamId: streamIdSchema, offset: byteCountSchema }),
  result: z.object({}),
  isIdempotent: true,
});

/** Tells a failure of the object store from a lost connection, which a job outlasts. */
export const probeRequest = defineRequest({
  type: 'transfer.probe',
  feature: null,
  params: z.object({}),
  result: z.object({}),
  isIdempotent: true,
});

/** The receiver is ready for a new offer, or for the outcome if the job has ended. */
export const readyEvent = defineEvent({
  type: 'transfer.ready',
  feature: null,
  payload: jobKeySchema,
});

export const endEvent = defineEvent({
  type: 'transfer.end',
  feature: null,
  payload: jobKeySchema.extend(outcomeSchema.shape),
});
