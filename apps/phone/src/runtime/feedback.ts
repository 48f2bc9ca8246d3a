import { createSerialQueue, type Backend } from '@nearside/link';
import {
  countCodePoints,
  createRandomBytes,
  encodeBase64,
  LinkError,
  MAX_FEEDBACK_LENGTH,
} from '@nearside/protocol';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import type { StoredValue } from '../db/stored-value';

const FEEDBACK_KEY_BYTES = 32;

export const feedbackStateSchema = z.object({
  feedbackKey: z.string().nullable().default(null),
  unsentItems: z
    .array(
      z.object({ id: z.string(), body: z.string(), includeLogs: z.boolean(), logs: z.string() }),
    )
    .default([]),
});
export type FeedbackState = z.infer<typeof feedbackStateSchema>;

/** The text that the user has typed and not yet submitted. */
export const feedbackDraftSchema = z.object({ body: z.string().default('') });

export interface FeedbackOutbox {
  /**
   * Stores the feedback, then tries to send it. `logs` is the text that the user previewed, or
   * null to attach none. Rejects with `too_large` above 1,000 characters.
   */
  submit(body: string, logs: string | null): Promise<'sent' | 'queued'>;
  /** Rejects when an item could not be sent; it stays stored. */
  flush(): Promise<void>;
}

export function createFeedbackOutbox(
  state: StoredValue<FeedbackState>,
  backend: Backend | null,
  scheduleRetry: () => void,
): FeedbackOutbox {
  const enqueue = createSerialQueue();

  const flush = () =>
    enqueue(async () => {
      const { feedbackKey, unsentItems } = state.store.getState();
      if (!backend || !feedbackKey) return;
      for (const item of unsentItems) {
        await backend.submitFeedback({ ...item, feedbackKey });
        await state.update((current) => ({
          ...current,
          unsentItems: current.unsentItems.filter(({ id }) => id !== item.id),
        }));
      }
    });

  return {
    flush,
    async submit(text, logs) {
      const body = text.trim();
      if (!backend) throw new LinkError('unavailable', 'this build has no Firebase configuration');
      if (body === '') throw new LinkError('invalid_request', 'feedback body is empty');
      if (countCodePoints(body) > MAX_FEEDBACK_LENGTH) {
        throw new LinkError(
          'too_large',
          `feedback body exceeds ${MAX_FEEDBACK_LENGTH} code points`,
        );
      }
      const item = { id: createUuid(), body, includeLogs: logs !== null, logs: logs ?? '' };
      await state.update((current) => ({
        feedbackKey: current.feedbackKey ?? encodeBase64(createRandomBytes(FEEDBACK_KEY_BYTES)),
        unsentItems: [...current.unsentItems, item],
      }));
      try {
        await flush();
        return 'sent';
      } catch {
        scheduleRetry();
        return 'queued';
      }
    },
  };
}
