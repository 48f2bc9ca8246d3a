import { getErrorCode } from '@nearside/protocol';
import { openFileSink, type FileSink } from './file-sink';
import type { JobContext } from './job-context';
import type { JobRecord } from './job-record';

const MAX_SAVED_FILE_COUNT = 100;

/** Connects incoming jobs to their sinks and staging areas. */
export function createStagedJobs(context: JobContext) {
  const { table, storage, scheduler } = context;
  const sinks = new Map<string, FileSink>();
  const getStagingArea = (record: JobRecord) =>
    storage.getStagingArea(record.id, record.outputDirectory);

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
          saveCheckpoint: (checkpoint) => table.save(Object.assign(record, checkpoint)),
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
