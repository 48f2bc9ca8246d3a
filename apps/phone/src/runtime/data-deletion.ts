import type { PhoneLink } from '@nearside/link';
import { z } from 'zod';
import { loadStoredValue } from '../db/stored-value';
import type { Database } from '../platform/database';
import type { BackendDeletion } from './backend-deletion';
import type { UserStorage } from './storage';

const progressSchema = z.object({ isInProgress: z.boolean().default(false) });

interface DataDeletionOptions {
  database: Database;
  link: PhoneLink;
  storage: UserStorage;
  backendDeletion: BackendDeletion;
  getFeedbackKey(): string | null;
  /** Runs when the phone's part is complete. */
  onDeleted(): void;
}

/** Delete my data. Every step can be repeated, so the next start finishes an interrupted run. */
export async function loadDataDeletion(options: DataDeletionOptions) {
  const { database, link, storage, backendDeletion, getFeedbackKey, onDeleted } = options;
  const progress = await loadStoredValue(database, 'dataDeletion', progressSchema);
  const isInProgress = () => progress.store.getState().isInProgress;

  async function deleteData(): Promise<void> {
    await progress.update(() => ({ isInProgress: true }));
    link.pairing.reset();
    const { peers } = link.store.getState();
    // A failure is reported last, so that it keeps no other data on the phone.
    const results = await Promise.allSettled(peers.map((peer) => link.unpair(peer.pairingId)));
    await backendDeletion.add({
      revocations: link.listRevocations(),
      feedbackKey: getFeedbackKey(),
    });
    await storage.wipe();
    await progress.reset();
    onDeleted();
    for (const result of results) if (result.status === 'rejected') throw result.reason;
  }

  return { isInProgress, deleteData };
}
