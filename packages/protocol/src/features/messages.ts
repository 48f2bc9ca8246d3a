import { z } from 'zod';
import { defineContent, defineEvent, defineRequest } from '../definitions';
import { MB, MINUTE_MS } from '../limits';

/** In code points. */
export const MAX_BODY_LENGTH = 1600;
/** What the wire carries, so that the phone can record why it refuses an over-long body. */
export const MAX_WIRE_BODY_LENGTH = 32_000;
export const MAX_RECIPIENT_COUNT = 20;
export const MAX_OUTGOING_PICTURE_COUNT = 4;
export const MAX_OUTGOING_PICTURE_BYTES = 5 * MB;
/** Covers the desktop's queue and the phone's together. */
export const SEND_TIMEOUT_MS = 10 * MINUTE_MS;

export const MAX_ADDRESS_LENGTH = 100;
export const MAX_PARTICIPANT_COUNT = 100;
export const MAX_SNIPPET_LENGTH = 120;
export const MAX_ATTACHMENT_COUNT = 20;
export const MAX_THREAD_PAGE_SIZE = 200;
export const MAX_MERGED_THREAD_COUNT = 20;
export const MESSAGE_PAGE_SIZE = 40;
export const RECENT_MESSAGE_COUNT = 20;
export const MAX_STATUS_QUERY_COUNT = 100;

const idSchema = z.string().min(1).max(64);
const addressSchema = z.string().max(MAX_ADDRESS_LENGTH);
const countSchema = z.int().nonnegative();

const threadSchema = z.object({
  id: idSchema,
  /** The other participants, spelled as the phone stores them. */
  addresses: z.array(addressSchema).max(MAX_PARTICIPANT_COUNT),
  /** Empty when the newest message has no text. */
  snippet: z.string().max(2 * MAX_SNIPPET_LENGTH),
  lastAt: z.number(),
  messageCount: countSchema,
  unreadCount: countSchema,
});
export type Thread = z.infer<typeof threadSchema>;

const messageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  status: z.enum(['received', 'sending', 'sent', 'failed']),
  /** Null unless `status` is `received`. */
  sender: addressSchema.nullable(),
  body: z.string().max(MAX_WIRE_BODY_LENGTH),
  createdAt: z.number(),
  isRead: z.boolean(),
  simId: z.int().nullable(),
  attachments: z
    .array(z.object({ id: idSchema, mime: z.string().max(255) }))
    .max(MAX_ATTACHMENT_COUNT),
});
export type Message = z.infer<typeof messageSchema>;

const simSchema = z.object({ id: z.int(), name: z.string().max(100), isDefault: z.boolean() });
export type Sim = z.infer<typeof simSchema>;

const threadCursorSchema = threadSchema.pick({ id: true, lastAt: true });
export type ThreadCursor = z.infer<typeof threadCursorSchema>;

/** Selects messages at or before `createdAt`, except the first `skipCount` of them. */
const messageCursorSchema = z.object({ createdAt: z.number(), skipCount: countSchema.max(10_000) });
export type MessageCursor = z.infer<typeof messageCursorSchema>;

const outgoingTextSchema = z.object({
  id: z.uuid(),
  to: z.array(addressSchema).min(1).max(MAX_RECIPIENT_COUNT),
  body: z.string().max(MAX_WIRE_BODY_LENGTH),
  /** Null selects the SIM of the conversation, or else the phone's default. */
  simId: z.int().nullable(),
  pictureCount: countSchema.max(MAX_OUTGOING_PICTURE_COUNT),
});
export type OutgoingText = z.infer<typeof outgoingTextSchema>;

/** `failed`: it certainly did not go out. `unconfirmed`: it may have. */
export const sendStatusSchema = z.enum(['queued', 'sending', 'sent', 'failed', 'unconfirmed']);
export type SendStatus = z.infer<typeof sendStatusSchema>;

const sendReportSchema = z.object({
  id: z.uuid(),
  status: sendStatusSchema,
  /** An error code. */
  error: z.string().max(40).nullable(),
  /** When the text reached the radio, in the phone's wall clock. */
  startedAt: z.number().nullable(),
  /** Increases with each change, so that a report that arrives late can be ignored. */
  revision: countSchema,
});
export type SendReport = z.infer<typeof sendReportSchema>;

const messagingSetupSchema = z.object({
  sims: z.array(simSchema).max(8),
  defaultSmsPackage: z.string().max(255).nullable(),
});
export type MessagingSetup = z.infer<typeof messagingSetupSchema>;

export const getMessagingSetup = defineRequest({
  type: 'messages.getSetup',
  feature: 'messages',
  isIdempotent: true,
  params: z.object({}),
  result: messagingSetupSchema,
});

export const listThreads = defineRequest({
  type: 'messages.listThreads',
  feature: 'messages',
  isIdempotent: true,
  params: z.object({
    after: threadCursorSchema.nullable(),
    limit: z.int().min(1).max(MAX_THREAD_PAGE_SIZE),
  }),
  result: z.object({
    threads: z.array(threadSchema).max(MAX_THREAD_PAGE_SIZE),
    hasMore: z.boolean(),
  }),
});

const messagePageSchema = z.object({
  /** Newest first. */
  messages: z.array(messageSchema).max(MESSAGE_PAGE_SIZE),
  nextCursor: messageCursorSchema.nullable(),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

export const listMessages = defineRequest({
  type: 'messages.list',
  feature: 'messages',
  isIdempotent: true,
  params: z.object({
    threadIds: z.array(idSchema).min(1).max(MAX_MERGED_THREAD_COUNT),
    cursor: messageCursorSchema.nullable(),
  }),
  result: messagePageSchema,
});

export const threadsChanged = defineEvent({
  type: 'messages.threadsChanged',
  feature: 'messages',
  payload: z.object({
    /** Threads that are new or whose messages changed. */
    threads: z.array(threadSchema).max(MAX_THREAD_PAGE_SIZE),
    removedIds: z.array(idSchema).max(MAX_THREAD_PAGE_SIZE),
  }),
});

export const messageReceived = defineEvent({
  type: 'messages.received',
  feature: 'messages',
  payload: z.object({ message: messageSchema, isDoNotDisturbOn: z.boolean() }),
});

export const messageAttachment = defineContent({
  type: 'messages.attachment',
  feature: 'messages',
  params: z.object({ attachmentId: idSchema }),
  maxBytes: 10 * MB,
});

/**
 * The phone checks the SMS permission itself, so that Activity lists the refusal. It runs each
 * `id` once, which makes a repeat harmless. The request's deadline is the text's.
 */
export const sendText = defineRequest({
  type: 'messages.send',
  feature: 'messages',
  permissions: [],
  isIdempotent: true,
  params: outgoingTextSchema,
  result: sendReportSchema,
});

/** The result omits each id that the phone never received. */
export const getSendReports = defineRequest({
  type: 'messages.getSendReports',
  feature: null,
  isIdempotent: true,
  params: z.object({ ids: z.array(z.uuid()).max(MAX_STATUS_QUERY_COUNT) }),
  result: z.object({ reports: z.array(sendReportSchema).max(MAX_STATUS_QUERY_COUNT) }),
});

export const sendReported = defineEvent({
  type: 'messages.sendReported',
  feature: null,
  payload: sendReportSchema,
});

/** Provided by the desktop. */
export const outgoingPicture = defineContent({
  type: 'messages.outgoingPicture',
  feature: 'messages',
  params: z.object({ textId: z.uuid(), index: countSchema }),
  maxBytes: MAX_OUTGOING_PICTURE_BYTES,
});

/** A text with several recipients or a picture travels as one MMS. */
export function isMms({ to, pictureCount }: Pick<OutgoingText, 'to' | 'pictureCount'>): boolean {
  return to.length > 1 || pictureCount > 0;
}

/**
 * Returns the time left before `expiresAt` for a text that was stored across a restart. A wall
 * clock that is behind `createdAt` was set back, so the text's age is unknown and no time is left.
 */
export function getRemainingSendTime(
  { createdAt, expiresAt }: { createdAt: number; expiresAt: number },
  wallTime: number,
): number {
  return wallTime < createdAt ? 0 : expiresAt - wallTime;
}
