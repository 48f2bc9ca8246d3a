import { parseErrorCode, type Role } from '@nearside/protocol';
import {
  fileEntrySchema,
  finalStatusSchema,
  type FileEntry,
  type FinalStatus,
} from '@nearside/protocol/features/transfer';
import { z } from 'zod';
import type { TransferJob, TransferStatus } from './job-types';

/** What a device stores about a job. Each default is the value for a new job. */
export const jobRecordSchema = z.object({
  id: z.uuid(),
  revision: z.int().default(0),
  kind: z.enum(['file', 'photo']),
  isOutgoing: z.boolean(),
  createdAt: z.number(),
  name: z.string(),
  mime: z.string(),
  fileCount: z.int(),
  itemCount: z.int(),
  bytes: z.number(),
  status: z
    .enum(['queued', 'offered', 'transferring', ...finalStatusSchema.options])
    .default('queued'),
  error: z.string().transform(parseErrorCode).nullable().default(null),
  route: z.enum(['lan', 'relay']).nullable().default(null),
  objectKey: z.string().nullable().default(null),
  transferredBytes: z.number().default(0),
  isDrag: z.boolean().default(false),
  /** True once the peer has certainly heard that the job ended without success. */
  isFailureDelivered: z.boolean().default(false),

  // The sender's fields. `sources` is empty once the job is done.
  areSourcesReleased: z.boolean().default(false),
  sources: z.array(fileEntrySchema.extend({ uri: z.string() })).default([]),

  // The receiver's fields. `files` is empty until the offer arrives, and after the job has ended.
  files: z.array(fileEntrySchema).default([]),
  reference: z.string().nullable().default(null),
  outputDirectory: z.string().nullable().default(null),
  isAccepted: z.boolean().default(false),
  committedBytes: z.number().default(0),
  completeCount: z.int().default(0),
  publishedCount: z.int().default(0),
  savedFiles: z
    .array(z.object({ uri: z.string(), name: z.string(), mime: z.string() }))
    .default([]),
});
export type JobRecord = z.infer<typeof jobRecordSchema>;

export function isFinalStatus(status: TransferStatus): status is FinalStatus {
  return status !== 'queued' && status !== 'offered' && status !== 'transferring';
}

export function getIncomingDirection(role: Role): TransferJob['direction'] {
  return role === 'phone' ? 'toPhone' : 'toPc';
}

/** A receiver cannot restart what it declined, or what the sender may have cancelled. */
export function canRetryJob(
  { status, direction }: Pick<TransferJob, 'status' | 'direction'>,
  role: Role,
): boolean {
  if (status === 'failed' || status === 'expired') return true;
  return (
    (status === 'cancelled' || status === 'declined') && direction !== getIncomingDirection(role)
  );
}

export function summarizeFiles(files: FileEntry[]) {
  const itemNames = files.map(({ path }) => path.split('/', 1)[0] ?? path);
  const directoryNames = new Set(itemNames.filter((name, index) => name !== files[index]?.path));
  const topLevelFileCount = files.filter(({ path }) => !path.includes('/')).length;
  return {
    name: itemNames[0] ?? '',
    mime: files[0]?.mime ?? '',
    fileCount: files.length,
    itemCount: directoryNames.size + topLevelFileCount,
    bytes: files.reduce((sum, { size }) => sum + size, 0),
  };
}
