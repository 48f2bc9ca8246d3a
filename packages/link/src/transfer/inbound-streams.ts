import { getErrorCode, LinkError } from '@nearside/protocol';
import { chunkRequest, JOB_CHUNK_BYTES, probeRequest } from '@nearside/protocol/features/transfer';
import type { DataPath } from '../peer/types';
import { createChunkClient } from './chunk-client';
import { assertNotAborted, forEachChunk, writeInParts } from './chunks';
import type { FileSink } from './file-sink';
import { getRetryDelay, type JobContext } from './job-context';
import type { JobRecord } from './job-record';
import { getObjectKey, type ChunkWriter, type Stream } from './stream';

export interface InboundStream {
  record: JobRecord;
  sink: FileSink;
  stream: Stream;
  path: DataPath;
  signal: AbortSignal;
}

/** Returns the function that feeds an accepted stream into its sink until `signal` aborts. */
export function createStreamReceiver(context: JobContext): (inbound: InboundStream) => void {
  const { peer, lan, scheduler } = context;
  const relayHandlers = new Map<string, (offset: number) => Promise<void>>();

  peer.handle(probeRequest, () => ({}));
  peer.handle(chunkRequest, async ({ streamId, offset }) => {
    const receiveChunk = relayHandlers.get(streamId);
    if (!receiveChunk) throw new LinkError('offline', 'the stream is closed');
    await receiveChunk(offset);
    return {};
  });

  return ({ record, sink, stream, path, signal }) => {
    /** After an error that does not fail the job, the sender makes a new offer. */
    function reportError(error: unknown) {
      const code = getErrorCode(error);
      if (!signal.aborted && getRetryDelay(record, code) === null)
        context.endJob(record, 'failed', code);
    }

    function reportAndRethrow(error: unknown): never {
      reportError(error);
      throw error;
    }

    const writeChunk: ChunkWriter = async (offset, bytes) => {
      await writeInParts(offset, bytes, sink.write);
      stream.releaseBytes(bytes);
      context.reportProgress(record, sink.getOffset());
    };

    if (path.route === 'relay') {
      relayHandlers.set(stream.id, async (offset) => {
        const refusal = context.getRelayRefusal();
        if (refusal) throw new LinkError(refusal);
        // The sender judges a missing object, because it deletes those of an attempt that it abandons.
        const sealed = await path.objectStore.get(getObjectKey(stream.id, offset));
        const bytes = await stream.open('chunk', offset, sealed);
        await writeChunk(offset, bytes).catch(reportAndRethrow);
      });
      signal.addEventListener('abort', () => relayHandlers.delete(stream.id));
    } else if (lan.role === 'desktop') {
      const stopUploads = lan.server.acceptUploads(stream, (offset, bytes) =>
        writeChunk(offset, bytes).catch(reportAndRethrow),
      );
      signal.addEventListener('abort', stopUploads);
    } else {
      const { download } = createChunkClient({ ...lan, ...path, scheduler, stream, signal });
      forEachChunk(
        sink.getOffset(),
        record.bytes,
        signal,
        (offset) =>
          context.chunkLimits.lan(async () => {
            assertNotAborted(signal);
            await writeChunk(offset, await download(offset));
          }),
        JOB_CHUNK_BYTES.lan,
      ).catch(reportError);
    }
  };
}
