import { LinkError, parseErrorCode } from '@nearside/protocol';
import { type SendReport, sendStatusSchema } from '@nearside/protocol/features/messages';
import { z } from 'zod';

export const outboxEntrySchema = z.object({
  id: z.uuid(),
  to: z.array(z.string()),
  body: z.string(),
  simId: z.int().nullable(),
  /** JPEGs in base64. */
  pictures: z.array(z.string()),
  createdAt: z.number(),
  expiresAt: z.number(),
  status: sendStatusSchema,
  error: z.unknown().transform((code) => (code === null ? null : parseErrorCode(code))),
  /** True once the phone may know of the text. From then on only the phone decides its outcome. */
  isTransmitted: z.boolean(),
  /** Of the phone's latest report; null before the first. */
  revision: z.int().nullable(),
  startedAt: z.number().nullable(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

export type NewText = Pick<OutboxEntry, 'to' | 'body' | 'simId' | 'pictures'>;

export function isInProgress({ status }: OutboxEntry): boolean {
  return status === 'queued' || status === 'sending';
}

/** True while the text waits on this computer. */
export function isQueuedLocally(entry: OutboxEntry): boolean {
  return entry.status === 'queued' && !entry.isTransmitted;
}

export function assertResendable(entry: OutboxEntry): void {
  if (isInProgress(entry) || entry.status === 'sent') {
    throw new LinkError('unavailable', `entry ${entry.id} is ${entry.status}`);
  }
}

export function assertDiscardable(entry: OutboxEntry): void {
  if (isInProgress(entry) && !isQueuedLocally(entry)) {
    throw new LinkError('unavailable', `entry ${entry.id} is already on the phone`);
  }
}

/** Without a session, whatever the phone was still working on has an unknown outcome. */
export function markUnconfirmed(entry: OutboxEntry): OutboxEntry {
  return entry.isTransmitted && isInProgress(entry)
    ? { ...entry, status: 'unconfirmed', error: null }
    : entry;
}

export function applyReport(
  entry: OutboxEntry,
  { status, error, startedAt, revision }: SendReport,
): OutboxEntry {
  if (revision < (entry.revision ?? 0)) return entry;
  return {
    ...entry,
    status,
    error: error === null ? null : parseErrorCode(error),
    startedAt,
    revision,
    isTransmitted: true,
  };
}
