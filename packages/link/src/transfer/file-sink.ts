import { LinkError, SECOND_MS } from '@nearside/protocol';
import { CHUNK_BYTES, type FileEntry } from '@nearside/protocol/features/transfer';
import type { Scheduler } from '../ports/scheduler';
import { sanitizePath } from './file-names';
import type { SavedFile, StagingArea } from './file-storage';
import { createLayout } from './layout';
import type { ChunkWriter } from './stream';

const CHECKPOINT_INTERVAL_MS = 3 * SECOND_MS;
/** This many complete files also trigger a checkpoint, so that publishing overlaps receiving. */
const CHECKPOINT_FILE_COUNT = 64;

/** What survives a restart. */
export interface Checkpoint {
  committedBytes: number;
  /** Files below this index are complete: each is staged or already published. */
  completeCount: number;
}

export interface FileSinkOptions {
  files: FileEntry[];
  staging: StagingArea;
  scheduler: Scheduler;
  checkpoint: Checkpoint;
  publishedCount: number;
  /** Resolves once `checkpoint` is durable. */
  saveCheckpoint(checkpoint: Checkpoint): Promise<void>;
  onPublished(fileIndex: number, file: SavedFile): void;
  onComplete(): void;
  onError(error: unknown): void;
}

/** Writes one job's chunks, and publishes each file when all of its bytes have arrived. */
export interface FileSink {
  /** Every byte below this offset is written. */
  getOffset(): number;
  write: ChunkWriter;
  /** Saves a checkpoint and publishes the complete files. It reports a failure to `onError`. */
  flush(): Promise<void>;
  /** Refuses further chunks and waits for the work in progress. */
  close(): Promise<void>;
}

export async function openFileSink(options: FileSinkOptions): Promise<FileSink> {
  const { files, staging, scheduler } = options;
  const layout = createLayout(files);
  const { totalBytes } = layout;
  const recoveredCount = options.checkpoint.completeCount;
  let completeCount = recoveredCount;
  let { publishedCount } = options;

  let offset = options.checkpoint.committedBytes;
  const partialBytes = offset - layout.getFileStart(completeCount);
  if (partialBytes > 0 && ((await staging.getSize(completeCount)) ?? 0) < partialBytes)
    offset -= partialBytes;
  await staging.prepare(totalBytes - offset);

  /** The writes at or above `offset`. A repeated chunk shares the first one's write. */
  const writes = new Map<number, Promise<void>>();
  const writtenOffsets = new Set<number>();
  let isClosed = false;
  let checkpointTime = scheduler.getMonotonicTime();
  let pendingFlushCount = 0;
  let lastFlush = Promise.resolve();
  let stopWaitingForSync = () => {};

  async function publishFile(fileIndex: number, file: FileEntry) {
    const size = await staging.getSize(fileIndex);
    // The previous run published it, and stopped before it could record that.
    if (size === null && fileIndex < recoveredCount) return;
    if (size !== file.size) {
      throw new LinkError(
        'transfer_corrupt',
        `staged file ${fileIndex} has ${size} of ${file.size} bytes`,
      );
    }
    const target = { ...sanitizePath(file.path), mime: file.mime, modifiedAt: file.modifiedAt };
    options.onPublished(fileIndex, await staging.publish(fileIndex, target));
  }

  async function saveCheckpoint() {
    let committedBytes = offset;
    const nextCount = layout.countCompleteFiles(committedBytes);
    for (; completeCount < nextCount; completeCount++) {
      if (files[completeCount]?.size === 0)
        await staging.write(completeCount, 0, new Uint8Array(0));
    }
    const fileStart = layout.getFileStart(completeCount);
    if (committedBytes - fileStart < CHUNK_BYTES) {
      // Receiving less than a chunk again is cheaper than a sync.
      committedBytes = fileStart;
    } else {
      await new Promise<void>((resolve, reject) => {
        stopWaitingForSync = resolve;
        staging.sync(completeCount).then(resolve, reject);
      });
    }
    // Before a job's last file, a crash can at worst repeat that file, so it is not worth a wait.
    const isLastFile = completeCount === files.length && completeCount - publishedCount === 1;
    if (!isClosed && !isLastFile) await options.saveCheckpoint({ committedBytes, completeCount });
  }

  async function runFlush() {
    if (isClosed) return;
    await saveCheckpoint();
    for (const file of files.slice(publishedCount, completeCount)) {
      if (isClosed) return;
      await publishFile(publishedCount, file);
      publishedCount++;
    }
    checkpointTime = scheduler.getMonotonicTime();
    if (publishedCount < files.length) return;
    isClosed = true;
    options.onComplete();
  }

  function flush(): Promise<void> {
    pendingFlushCount++;
    lastFlush = lastFlush
      .then(runFlush)
      .catch(options.onError)
      .finally(() => pendingFlushCount--);
    return lastFlush;
  }

  function isCheckpointDue(): boolean {
    return (
      scheduler.getMonotonicTime() - checkpointTime >= CHECKPOINT_INTERVAL_MS ||
      layout.countCompleteFiles(offset) - publishedCount >= CHECKPOINT_FILE_COUNT
    );
  }

  async function writeChunk(chunkStart: number, bytes: Uint8Array) {
    for (const { fileIndex, fileOffset, chunkOffset, length } of layout.listSegments(chunkStart)) {
      await staging.write(fileIndex, fileOffset, bytes.subarray(chunkOffset, chunkOffset + length));
    }
    writtenOffsets.add(chunkStart);
    while (writtenOffsets.delete(offset)) {
      writes.delete(offset);
      offset = Math.min(offset + CHUNK_BYTES, totalBytes);
    }
    const isComplete = offset === totalBytes;
    if (isComplete) stopWaitingForSync();
    if (isComplete || (pendingFlushCount === 0 && isCheckpointDue())) void flush();
  }

  return {
    getOffset: () => offset,
    flush,
    async write(chunkStart, bytes) {
      if (chunkStart < offset) return;
      if (isClosed) throw new LinkError('cancelled', 'the sink is closed');
      const expectedLength = Math.min(CHUNK_BYTES, totalBytes - chunkStart);
      if ((chunkStart - offset) % CHUNK_BYTES !== 0 || bytes.length !== expectedLength) {
        throw new LinkError(
          'transfer_corrupt',
          `${bytes.length} bytes at offset ${chunkStart} do not fit the offer`,
        );
      }
      if (!writes.has(chunkStart)) writes.set(chunkStart, writeChunk(chunkStart, bytes));
      await writes.get(chunkStart);
    },
    async close() {
      isClosed = true;
      stopWaitingForSync();
      await Promise.allSettled([...writes.values(), lastFlush]);
    },
  };
}
