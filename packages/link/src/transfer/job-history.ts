import { DAY_MS } from '@nearside/protocol';
import { runInBackground } from '../tasks/run-in-background';
import type { JobContext } from './job-context';
import { isFinalStatus, type JobRecord } from './job-record';

const MAX_FINISHED_JOB_COUNT = 500;
/** How long an unsuccessful job keeps private copies of its sources for a retry. */
const SOURCE_RETENTION_MS = DAY_MS;

/** Bounds what finished jobs occupy. */
export function createJobHistory({ table, storage, scheduler, logger }: JobContext) {
  async function releaseSources({ sources }: JobRecord) {
    for (const { uri } of sources) await storage.releaseSource(uri);
  }

  async function remove(id: string): Promise<void> {
    const record = table.get(id);
    if (!record || !isFinalStatus(record.status)) return;
    await table.remove(id);
    await releaseSources(record);
  }

  /** Leaves the job `keptId` alone, which has only just finished. */
  function prune(keptId?: string): void {
    const records = table
      .list()
      .filter(({ id, status }) => isFinalStatus(status) && id !== keptId)
      .sort((left, right) => right.createdAt - left.createdAt);
    for (const { id } of records.splice(MAX_FINISHED_JOB_COUNT)) {
      runInBackground(logger, 'transfer.remove', remove(id));
    }

    const expiryTime = scheduler.getWallTime() - SOURCE_RETENTION_MS;
    for (const record of records) {
      if (record.sources.length === 0 || record.areSourcesReleased || record.createdAt > expiryTime)
        continue;
      record.areSourcesReleased = true;
      runInBackground(
        logger,
        'transfer.releaseSources',
        releaseSources(record).then(() => table.save(record)),
      );
    }
  }

  return { remove, prune };
}
