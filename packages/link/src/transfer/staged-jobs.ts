import { getErrorCode, LinkError } from '@nearside/protocol';
import { openFileSink, type FileSink } from './file-sink';
import type { JobContext } from './job-context';
import { isFinalStatus, type JobRecord } from './job-record';

const MAX_SAVED_FILE_COUNT = 100;

/** The pairing is part of the id, so that each peer's engine recognizes its own areas. */
const getAreaId = ({ peer }: JobContext, jobId: string) => `${peer.pairingId}-${jobId}`;

/** Deletes the areas of jobs that a crash left finished or unrecorded. No offer may be in progress. */
export async function removeOrphanedAreas(context: JobContext): Promise<void> {
  const { table, storage } = context;
  const prefix = getAreaId(context, '');
  for (const areaId of await storage.listStagingAreaIds()) {
    if (!areaId.startsWith(prefix)) continue;
    const record = table.get(areaId.slice(prefix.length));
    if (!record || isFinalStatus(record.status))
      await storage.getStagingArea(areaId, null).remove();
  }
}

/** Connects incoming jobs to their sinks and staging areas. */
export function createStagedJobs(context: JobContext) {
  const { table, storage, scheduler } = context;
  const sinks = new Map<string, FileSink>();
  const getStagingArea = (record: JobRecord) =>
    storage.getStagingArea(getAreaId(context, record.id), record.outputDirectory);

  async function closeSink(record: JobRecord) {
    await sinks.get(record.id)?.close();
    sinks.delete(record.id);
  }

  return {
    closeSink,

    async openSink(record: JobRecord): Promise<FileSink> {
      const sink =
        sinks.get(record.id) ??
        (await openFileSink({
          files: record.files,
          staging: getStagingArea(record),
          scheduler,
          checkpoint: record,
          publishedCount: record.publishedCount,
          saveCheckpoint: (checkpoint) =>
            table.save(Object.assign(record, checkpoint)).catch((cause: unknown) => {
              throw new LinkError('storage_unwritable', `cannot store job ${record.id}`, { cause });
            }),
          onPublished(fileIndex, file) {
            record.publishedCount = fileIndex + 1;
            if (record.savedFiles.length < MAX_SAVED_FILE_COUNT)
              record.savedFiles = [...record.savedFiles, file];
          },
          onComplete: () => context.endJob(record, 'done'),
          onError: (error) => context.endJob(record, 'failed', getErrorCode(error)),
        }));
      sinks.set(record.id, sink);
      return sink;
    },

    async saveCheckpoint(record: JobRecord): Promise<void> {
      await sinks.get(record.id)?.flush();
    },

    /** Deletes every byte that is not published. */
    async discard(record: JobRecord): Promise<void> {
      await closeSink(record);
      await getStagingArea(record).remove();
    },
  };
}
