import {
  encodeBase64,
  formatEndpoint,
  LinkError,
  MINUTE_MS,
  SECOND_MS,
  type Endpoint,
} from '@nearside/protocol';
import { CHUNK_PATH_PREFIX, UPLOAD_PROOF_HEADER } from '@nearside/protocol/features/transfer';
import type { HttpResponse, LanClient } from '../ports/lan';
import type { Scheduler } from '../ports/scheduler';
import { STREAM_CLOSED_STATUS } from './chunk-server';
import { assertNotAborted, waitForDelay } from './chunks';
import type { ChunkReader, ChunkWriter, Stream } from './stream';

/** Lets a job's chunks in flight arrive at 0.5 Mbit/s. */
const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;
const FIRST_RETRY_DELAY_MS = 100;
const MAX_RETRY_DELAY_MS = 5 * SECOND_MS;
const NO_BYTES = new Uint8Array(0);
const HEADERS = { 'Content-Type': 'application/octet-stream' };

type Headers = Record<string, string>;

export interface ChunkClientOptions {
  client: Pick<LanClient, 'post'>;
  scheduler: Scheduler;
  endpoint: Endpoint | null;
  stream: Stream;
  signal: AbortSignal;
}

/**
 * The phone's end of one LAN stream. A failed request is repeated until `signal` aborts. Both
 * functions reject with `offline` when the desktop has closed the stream.
 */
export function createChunkClient({
  client,
  scheduler,
  endpoint,
  stream,
  signal,
}: ChunkClientOptions): {
  download: ChunkReader;
  upload: ChunkWriter;
} {
  if (!endpoint) throw new LinkError('offline', 'the LAN data path has no endpoint');
  const streamUrl = `http://${formatEndpoint(endpoint)}${CHUNK_PATH_PREFIX}${stream.id}`;

  /** Shared by the requests in flight: when one of them times out, all use new connections. */
  let controller = new AbortController();
  signal.addEventListener('abort', () => controller.abort());

  /** Resolves to null after a network failure or a timeout. */
  async function post(
    offset: number,
    body: Uint8Array,
    headers: Headers,
  ): Promise<HttpResponse | null> {
    if (controller.signal.aborted) controller = new AbortController();
    const cancelTimer = scheduler.schedule(REQUEST_TIMEOUT_MS, () => controller.abort());
    try {
      return await client.post({
        url: `${streamUrl}/${offset}`,
        headers,
        body,
        signal: controller.signal,
      });
    } catch {
      return null;
    } finally {
      cancelTimer();
    }
  }

  async function postChunk(
    offset: number,
    body: Uint8Array,
    headers: Headers,
  ): Promise<Uint8Array> {
    for (
      let delayMs = FIRST_RETRY_DELAY_MS;
      ;
      delayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS)
    ) {
      assertNotAborted(signal);
      const response = await post(offset, body, headers);
      if (response?.status === 200) return response.body;
      if (response?.status === STREAM_CLOSED_STATUS) {
        throw new LinkError('offline', 'the desktop closed the stream');
      }
      await waitForDelay(scheduler, delayMs, signal);
    }
  }

  return {
    async download(offset) {
      const proof = await stream.seal('read', offset, NO_BYTES);
      const sealed = await postChunk(offset, proof, HEADERS);
      const bytes = await stream.open('chunk', offset, sealed);
      stream.releaseBytes(sealed);
      return bytes;
    },
    async upload(offset, bytes) {
      const sealed = await stream.seal('chunk', offset, bytes);
      const proof = encodeBase64(await stream.seal('write', offset, NO_BYTES));
      await postChunk(offset, sealed, { ...HEADERS, [UPLOAD_PROOF_HEADER]: proof });
      stream.releaseBytes(sealed);
    },
  };
}
