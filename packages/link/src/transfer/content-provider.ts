import { LinkError, MINUTE_MS } from '@nearside/protocol';
import {
  CHUNK_BYTES,
  contentReleaseEvent,
  getContentRequest,
} from '@nearside/protocol/features/transfer';
import type { Peer } from '../peer/types';
import type { ObjectStore } from '../ports/backend';
import type { Unsubscribe } from '../ports/scheduler';
import { createChunkClient } from './chunk-client';
import { forEachChunk, runWithTimeout } from './chunks';
import type { ContentExchange } from './content-types';
import { createObjectDeleter } from './object-deleter';
import { createStreamId, getObjectKey, openStream, type Stream } from './stream';
import type { ContentServices } from './types';

/** How long content stays available to a fetcher whose release never arrives. */
const RETENTION_MS = 3 * MINUTE_MS;

/** Returns `ContentExchange.provide`. */
export function createContentProvider(
  peer: Peer,
  services: ContentServices,
): ContentExchange['provide'] {
  const { scheduler, cipher, lan } = services;
  const deleteObject = createObjectDeleter(peer, scheduler);
  const releasesByStreamId = new Map<string, Unsubscribe>();

  function retain(streamId: string, free: Unsubscribe) {
    releasesByStreamId.get(streamId)?.();
    const cancelTimer = scheduler.schedule(RETENTION_MS, release);
    releasesByStreamId.set(streamId, release);
    function release() {
      releasesByStreamId.delete(streamId);
      cancelTimer();
      free();
    }
  }

  peer.subscribe(contentReleaseEvent, ({ streamIds }) => {
    streamIds.forEach((streamId) => releasesByStreamId.get(streamId)?.());
  });
  peer.onDispose(() => releasesByStreamId.forEach((release) => release()));

  const getChunk = (bytes: Uint8Array, offset: number) =>
    bytes.subarray(offset, offset + CHUNK_BYTES);

  async function putObjects(
    objectStore: ObjectStore,
    stream: Stream,
    bytes: Uint8Array,
    signal: AbortSignal,
  ) {
    // A request may be repeated with the same ticket, and an object is never overwritten.
    const prefix = createStreamId();
    const keys: string[] = [];
    try {
      await forEachChunk(0, bytes.length, signal, async (offset) => {
        const key = getObjectKey(prefix, offset);
        keys.push(key);
        await objectStore.put(key, await stream.seal('chunk', offset, getChunk(bytes, offset)));
      });
    } finally {
      retain(stream.id, () => keys.forEach((key) => deleteObject(objectStore, key)));
    }
    return prefix;
  }

  /** Resolves to the prefix of the object keys on the relay, and to null on the LAN. */
  async function deliver(
    stream: Stream,
    bytes: Uint8Array,
    signal: AbortSignal,
  ): Promise<string | null> {
    const path = peer.getDataPath();
    if (!path) throw new LinkError('offline', 'the session ended before the content was ready');
    if (path.route === 'relay') return putObjects(path.objectStore, stream, bytes, signal);

    if (lan.role === 'desktop') {
      retain(
        stream.id,
        lan.server.serveDownloads(stream, async (offset) => getChunk(bytes, offset)),
      );
    } else {
      const { upload } = createChunkClient({ ...lan, ...path, scheduler, stream, signal });
      await forEachChunk(0, bytes.length, signal, (offset) =>
        upload(offset, getChunk(bytes, offset)),
      );
    }
    return null;
  }

  return (definition, provider) => {
    peer.handle(getContentRequest(definition), async ({ params, ticket }, { deadline }) => {
      const { bytes, mime } = await provider(params);
      if (bytes.length > definition.maxBytes) {
        throw new LinkError('too_large', `${definition.type} exceeds ${definition.maxBytes} bytes`);
      }
      const stream = await openStream(cipher, ticket);
      const timeoutMs = Math.max(0, deadline - scheduler.getMonotonicTime());
      const objectKey = await runWithTimeout(scheduler, timeoutMs, undefined, (signal) =>
        deliver(stream, bytes, signal),
      );
      return { mime, size: bytes.length, objectKey };
    });
  };
}
