import { getErrorCode, LinkError, MINUTE_MS, parseErrorCode, SECOND_MS } from '@nearside/protocol';
import {
  chunkRequest,
  JOB_CHUNK_BYTES,
  MAX_INLINE_FILE_COUNT,
  probeRequest,
  type FileEntry,
  type TransferKind,
} from '@nearside/protocol/features/transfer';
import type { ObjectStore } from '../ports/backend';
import { createChunkClient } from './chunk-client';
import { assertNotAborted, forEachChunk } from './chunks';
import { createFileSource } from './file-source';
import { getRouteRefusal, type JobContext } from './job-context';
import type { JobRecord } from './job-record';
import {
  createTicket,
  getObjectKey,
  openStream,
  releaseAfterSealing,
  type ChunkWriter,
  type Stream,
} from './stream';

const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;
const PROBE_TIMEOUT_MS = 10 * SECOND_MS;

/** Leaves out each source's `uri`, which stays on this device. */
export function listFileEntries({ sources }: JobRecord): FileEntry[] {
  return sources.map(({ path, mime, size, modifiedAt }) => ({ path, mime, size, modifiedAt }));
}

function createRelayUpload(
  context: JobContext,
  objectStore: ObjectStore,
  stream: Stream,
  signal: AbortSignal,
): ChunkWriter {
  const upload: ChunkWriter = async (offset, bytes) => {
    // The phone can move from Wi-Fi to mobile data within one relay session.
    const refusal = context.getRelayRefusal();
    if (refusal) throw new LinkError(refusal);
    const key = getObjectKey(stream.id, offset);
    try {
      // A write that rejects can have committed.
      await objectStore.put(key, await stream.seal('chunk', offset, bytes));
      await context.peer.request(
        chunkRequest,
        { streamId: stream.id, offset },
        { signal, timeoutMs: REQUEST_TIMEOUT_MS },
      );
    } finally {
      context.deleteObject(objectStore, key);
    }
  };

  return (offset, bytes) =>
    upload(offset, bytes).catch(async (error: unknown) => {
      // Without a connection the probe rejects, and its error lets the job wait instead of fail.
      if (getErrorCode(error) === 'unavailable') {
        await context.peer.request(probeRequest, {}, { signal, timeoutMs: PROBE_TIMEOUT_MS });
      }
      throw error;
    });
}

/**
 * Offers the job under a new key and sends what the receiver lacks. Resolving does not end the
 * job: the receiver reports the outcome. The desktop serves its LAN stream until `signal` aborts.
 */
export async function runSendAttempt(
  context: JobContext,
  kind: TransferKind,
  record: JobRecord,
  signal: AbortSignal,
): Promise<void> {
  const { peer, table, lan, scheduler } = context;
  const path = peer.getDataPath();
  if (!path) throw new LinkError('offline');
  const refusal = getRouteRefusal(context, record.sources);
  if (refusal) throw new LinkError(refusal);

  const ticket = createTicket();
  const stream = releaseAfterSealing(await openStream(context.cipher, ticket));
  assertNotAborted(signal);
  const chunkBytes = JOB_CHUNK_BYTES[path.route];
  const readChunk = createFileSource(record.sources, context.storage, chunkBytes);

  // The phone starts to download before its answer arrives here.
  if (path.route === 'lan' && lan.role === 'desktop') {
    const stopServing = lan.server.serveDownloads(stream, async (offset) => {
      try {
        const bytes = await readChunk(offset);
        context.reportProgress(record, offset + bytes.length);
        return bytes;
      } catch (error) {
        if (!signal.aborted) context.endJob(record, 'failed', getErrorCode(error));
        throw error;
      }
    });
    signal.addEventListener('abort', stopServing);
  }

  const { id, revision, isDrag } = record;
  const files = record.sources.length <= MAX_INLINE_FILE_COUNT ? listFileEntries(record) : null;
  const offer = { id, revision, files, isDrag, ticket };
  const answer = await peer.request(kind.offerRequest, offer, {
    signal,
    timeoutMs: REQUEST_TIMEOUT_MS,
  });
  assertNotAborted(signal);
  if (answer.state === 'ended') {
    return context.endJob(
      record,
      answer.status,
      answer.error === null ? null : parseErrorCode(answer.error),
    );
  }
  if (answer.state === 'pending') return table.update(record, { status: 'offered', error: null });

  table.update(record, {
    status: 'transferring',
    error: null,
    route: path.route,
    objectKey: path.route === 'relay' ? stream.id : null,
    transferredBytes: answer.offset,
  });

  let upload: ChunkWriter;
  if (path.route === 'relay') upload = createRelayUpload(context, path.objectStore, stream, signal);
  else if (lan.role === 'phone')
    upload = createChunkClient({ ...lan, ...path, scheduler, stream, signal }).upload;
  else return;

  let sentBytes = answer.offset;
  await forEachChunk(
    answer.offset,
    record.bytes,
    signal,
    (offset) =>
      context.chunkLimits[path.route](async () => {
        assertNotAborted(signal);
        const bytes = await readChunk(offset);
        const byteCount = bytes.length;
        await upload(offset, bytes);
        sentBytes += byteCount;
        if (!signal.aborted) context.reportProgress(record, sentBytes);
      }),
    chunkBytes,
  );
}
