import { createSerialQueue } from '@nearside/link';
import type { TrackedClipboard } from '@nearside/link/clipboard';
import { z } from 'zod';
import type { FeatureContext } from '../../runtime/context';

/** The wall times around Nearside's latest write. A clip stamped between them is not the user's. */
const lastWriteSchema = z.object({
  startedAt: z.number().default(0),
  endedAt: z.number().default(0),
});

/** Recognizes received clips by their timestamp, since Android re-encodes a written image. */
export async function loadTrackedClipboard(context: FeatureContext): Promise<TrackedClipboard> {
  const { clipboard, scheduler } = context.services;
  const lastWrite = await context.loadValue('clipboardLastWrite', lastWriteSchema);
  // The change event of a write arrives before `lastWrite` is updated.
  const enqueue = createSerialQueue();
  let receivedCopiedAt = -Infinity;

  return {
    read: () => clipboard.read(),
    write: (clip, copiedAt) =>
      enqueue(async () => {
        const startedAt = scheduler.getWallTime();
        await clipboard.write(clip);
        const endedAt = scheduler.getWallTime();
        receivedCopiedAt = copiedAt;
        await lastWrite.update(() => ({ startedAt, endedAt }));
      }),
    getVersion: () =>
      enqueue(async () => {
        const timestamp = clipboard.getTimestamp();
        const { startedAt, endedAt } = lastWrite.store.getState();
        if (timestamp === null || (timestamp >= startedAt && timestamp <= endedAt)) {
          return { copiedAt: receivedCopiedAt, copyId: null };
        }
        const ageMs = Math.max(0, scheduler.getWallTime() - timestamp);
        return { copiedAt: scheduler.getMonotonicTime() - ageMs, copyId: timestamp };
      }),
  };
}
