import type { Backend, ReadonlyStore } from '@nearside/link';
import { getErrorCode, linkEventSchema, pairingRecordSchema } from '@nearside/protocol';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import type { StoredValue } from '../db/stored-value';

/** The key of the one stored value that Delete my data keeps. */
export const PENDING_DELETIONS_KEY = 'pendingDeletions';

const deletionRequestSchema = z.object({
  revocations: z.array(z.object({ record: pairingRecordSchema, revocation: linkEventSchema })),
  feedbackKey: z.string().nullable(),
});
type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const pendingDeletionsSchema = z.object({
  requests: z.array(deletionRequestSchema.extend({ id: z.string() })).default([]),
});
type PendingDeletions = z.infer<typeof pendingDeletionsSchema>;

/** Deletion requests, signed before the keys were deleted, that the backend has yet to accept. */
export interface BackendDeletion {
  readonly store: ReadonlyStore<PendingDeletions>;
  add(request: DeletionRequest): Promise<void>;
  /** Rejects when a request could not be sent; it stays stored. */
  flush(): Promise<void>;
}

export function createBackendDeletion(
  pending: StoredValue<PendingDeletions>,
  backend: Backend | null,
): BackendDeletion {
  return {
    store: pending.store,
    async add(request) {
      if (!backend) return;
      await pending.update(({ requests }) => ({
        requests: [...requests, { ...request, id: createUuid() }],
      }));
    },
    async flush() {
      for (const { id, ...request } of pending.store.getState().requests) {
        await backend?.deleteMyData(request).catch((error: unknown) => {
          // The backend has then applied every valid part, so a repeat would change nothing.
          if (getErrorCode(error) !== 'pairing_rejected') throw error;
        });
        await pending.update(({ requests }) => ({
          requests: requests.filter((other) => other.id !== id),
        }));
      }
    },
  };
}
