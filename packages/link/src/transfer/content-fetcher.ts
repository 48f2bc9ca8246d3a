import { LinkError, SECOND_MS, type ContentDefinition } from '@nearside/protocol';
import {
  CHUNK_BYTES,
  contentReleaseEvent,
  getContentRequest,
  MAX_RELEASE_COUNT,
} from '@nearside/protocol/features/transfer';
import pLimit from 'p-limit';
import type { Peer } from '../peer/types';
import type { Unsubscribe } from '../ports/scheduler';
import { createChunkClient } from './chunk-client';
import { concatenateBytes, forEachChunk, runWithTimeout } from './chunks';
import type { Content, ContentExchange } from './content-types';
import { createTicket, getObjectKey, openStream, type ChunkReader, type Stream } from './stream';
import type { ContentServices } from './types';

const MAX_CONCURRENT_FETCH_COUNT = 8;
const DEFAULT_TIMEOUT_MS = 60 * SECOND_MS;
/** Releases are collected, so that a screenful of thumbnails costs one relay write. */
const RELEASE_DELAY_MS = SECOND_MS;

/** Returns `ContentExchange.fetch`. */
export function createContentFetcher(
  peer: Peer,
  services: ContentServices,
): ContentExchange['fetch'] {
  const { scheduler, cipher, lan } = services;
  const limit = pLimit(MAX_CONCURRENT_FETCH_COUNT);
  const endedStreamIds: string[] = [];
  let cancelReleaseTimer: Unsubscribe | undefined;

  function sendReleases() {
    while (endedStreamIds.length > 0) {
      peer.send(contentReleaseEvent, { streamIds: endedStreamIds.splice(0, MAX_RELEASE_COUNT) });
    }
  }

  function scheduleRelease(streamId: string) {
    if (endedStreamIds.push(streamId) > 1) return;
    cancelReleaseTimer = scheduler.schedule(RELEASE_DELAY_MS, sendReleases);
  }
  peer.onDispose(() => cancelReleaseTimer?.());

  /** Returns null on the desktop's LAN route, where the phone uploads before it answers. */
  function getChunkReader(
    stream: Stream,
    objectKey: string | null,
    signal: AbortSignal,
  ): ChunkReader | null {
    if (objectKey === null && lan.role === 'desktop') return null;
    const path = peer.getDataPath();
    if (objectKey !== null && path?.route === 'relay') {
      return async (offset) =>
        stream.open('chunk', offset, await path.objectStore.get(getObjectKey(objectKey, offset)));
    }
    if (objectKey === null && path?.route === 'lan' && lan.role === 'phone') {
      return createChunkClient({ ...lan, ...path, scheduler, stream, signal }).download;
    }
    throw new LinkError('offline', 'the route changed during a content fetch');
  }

  async function fetchContent<Params>(
    definition: ContentDefinition<Params>,
    params: Params,
    options: { timeoutMs: number; signal: AbortSignal },
  ): Promise<Content> {
    const { signal } = options;
    const ticket = createTicket();
    const stream = await openStream(cipher, ticket);
    const chunks: Uint8Array[] = [];
    async function storeChunk(offset: number, bytes: Uint8Array) {
      if (offset % CHUNK_BYTES !== 0 || offset + bytes.length > definition.maxBytes) {
        throw new LinkError('invalid_request', `chunk offset ${offset} is out of bounds`);
      }
      chunks[offset / CHUNK_BYTES] = bytes;
    }
    const stopUploads =
      lan.role === 'desktop' ? lan.server.acceptUploads(stream, storeChunk) : undefined;
    let needsRelease = lan.role === 'phone' || peer.getDataPath()?.route === 'relay';

    try {
      const request = getContentRequest(definition);
      const { mime, size, objectKey } = await peer.request(request, { params, ticket }, options);
      needsRelease ||= objectKey !== null;
      const readChunk = getChunkReader(stream, objectKey, signal);
      if (readChunk) {
        await forEachChunk(0, size, signal, async (offset) =>
          storeChunk(offset, await readChunk(offset)),
        );
      }
      const bytes = concatenateBytes(
        chunks.slice(0, Math.ceil(size / CHUNK_BYTES)).filter(Boolean),
      );
      if (bytes.length !== size) {
        throw new LinkError('transfer_corrupt', `received ${bytes.length} of ${size} bytes`);
      }
      return { bytes, mime };
    } finally {
      stopUploads?.();
      if (needsRelease) scheduleRelease(stream.id);
    }
  }

  return (definition, params, { timeoutMs = DEFAULT_TIMEOUT_MS, signal: callerSignal } = {}) =>
    limit(() =>
      runWithTimeout(scheduler, timeoutMs, callerSignal, (signal) =>
        fetchContent(definition, params, { timeoutMs, signal }),
      ),
    );
}
