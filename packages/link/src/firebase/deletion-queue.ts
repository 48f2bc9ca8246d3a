import { MB, SECOND_MS } from '@nearside/protocol';
import { writeBatch, type DocumentReference, type Firestore } from 'firebase/firestore';
import type { Scheduler, Unsubscribe } from '../ports/scheduler';

export const DELETION_DELAY_MS = 10 * SECOND_MS;
/** Both stay well below the limits of one Firestore commit. */
const MAX_BATCH_DOCUMENT_COUNT = 200;
const MAX_BATCH_BYTES = 4 * MB;

export interface SentDocument {
  /** Null when the document's id is unknown; the next opening or the TTL policy deletes it. */
  ref: Promise<DocumentReference | null>;
  byteCount: number;
}

export interface DeletionQueue {
  add(document: SentDocument): void;
  /** Commits the queued deletions now. */
  flush(): void;
  /** Forgets the queued deletions. */
  clear(): void;
}

/**
 * Deletes documents in delayed batches. Single deletions would delay the events behind them in the
 * write stream, and each can make the peer's listener look the document up.
 */
export function createDeletionQueue(
  firestore: Firestore,
  scheduler: Scheduler,
  onCommit: (commit: Promise<void>) => void,
): DeletionQueue {
  let documents: SentDocument[] = [];
  let cancelFlush: Unsubscribe | undefined;

  async function deleteDocuments(batchDocuments: SentDocument[]) {
    const refs = await Promise.all(batchDocuments.map(({ ref }) => ref));
    const batch = writeBatch(firestore);
    refs.forEach((ref) => ref && batch.delete(ref));
    await batch.commit();
  }

  function clear() {
    cancelFlush?.();
    cancelFlush = undefined;
    documents = [];
  }

  function flush() {
    if (documents.length > 0) onCommit(deleteDocuments(documents));
    clear();
  }

  return {
    add(document) {
      documents.push(document);
      const byteCount = documents.reduce((sum, queued) => sum + queued.byteCount, 0);
      if (documents.length >= MAX_BATCH_DOCUMENT_COUNT || byteCount >= MAX_BATCH_BYTES) flush();
      else cancelFlush ??= scheduler.schedule(DELETION_DELAY_MS, flush);
    },
    flush,
    clear,
  };
}
