import type { ServerResponse } from 'node:http';
import { isDeepStrictEqual } from 'node:util';
import type { Content } from '@nearside/link/transfer';
import { LinkError, MB, parseJson, type ContentDefinition } from '@nearside/protocol';
import { LRUCache } from 'lru-cache';
import { CONTENT_PATH } from '../../shared/api-paths';
import type { ContentCache, DesktopContext } from '../context';
import type { Routes } from '../http/routes';

const MAX_CACHE_BYTES = 24 * MB;

/** Types that a browser displays without running a script. */
const SAFE_CONTENT_TYPE =
  /^(image\/(png|jpeg|gif|webp|avif|bmp|heic|heif)|(audio|video)\/[\w.-]+)$/;

/** A phone chooses `mime`, so any type that could hold a script is served as plain bytes. */
export function getSafeContentType(mime: string): string {
  const type = mime.toLowerCase();
  return SAFE_CONTENT_TYPE.test(type) ? type : 'application/octet-stream';
}

export function sendContent(response: ServerResponse, { bytes, mime }: Content): void {
  response.writeHead(200, {
    'Content-Type': getSafeContentType(mime),
    'Content-Length': bytes.length,
  });
  response.end(bytes);
}

interface Download {
  result: Promise<Content>;
  abortController: AbortController;
  waiterCount: number;
}

/** Serves `GET /content/<pairingId>/<type>?params=<JSON>`. */
export function createContentCache(routes: Routes, attach: DesktopContext['attach']): ContentCache {
  const definitions = new Map<string, ContentDefinition<unknown>>();
  const downloads = new Map<string, Download>();
  const cache = new LRUCache<string, Content>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ bytes }, key) => bytes.length + key.length,
  });

  const phones = attach((phone) => {
    const { peer } = phone;
    function removeContent() {
      const isOwn = (key: string) => key.startsWith(peer.pairingId);
      for (const key of [...cache.keys()].filter(isOwn)) cache.delete(key);
      for (const key of [...downloads.keys()].filter(isOwn)) downloads.delete(key);
    }
    // The phone then decides again about each item, with its new toggles and permissions.
    peer.store.subscribe(({ profile }, previous) => {
      if (!isDeepStrictEqual(profile, previous.profile)) removeContent();
    });
    peer.onDispose(removeContent);
    return phone;
  });

  function startDownload(key: string, load: (signal: AbortSignal) => Promise<Content>): Download {
    const abortController = new AbortController();
    const download = { result: load(abortController.signal), abortController, waiterCount: 0 };
    downloads.set(key, download);
    return download;
  }

  const fetchContent: ContentCache['fetch'] = async (pairingId, definition, params, signal) => {
    const { transfers } = phones.get(pairingId);
    const key = `${pairingId} ${definition.type} ${JSON.stringify(params)}`;
    const cachedContent = cache.get(key);
    if (cachedContent) return cachedContent;

    // Concurrent requests share one download, which is cancelled when the last of them leaves.
    const download =
      downloads.get(key) ??
      startDownload(key, (downloadSignal) =>
        transfers.content.fetch(definition, params, { signal: downloadSignal }),
      );
    const removeDownload = () => downloads.get(key) === download && downloads.delete(key);
    const leave = () => {
      download.waiterCount -= 1;
      if (download.waiterCount > 0) return;
      removeDownload();
      download.abortController.abort();
    };
    download.waiterCount += 1;
    signal?.addEventListener('abort', leave);
    try {
      const content = await download.result;
      if (downloads.get(key) === download) cache.set(key, content);
      return content;
    } finally {
      signal?.removeEventListener('abort', leave);
      removeDownload();
    }
  };

  routes.handleRequest(
    'GET',
    CONTENT_PATH,
    async ({ segments: [pairingId = '', type = ''], url, response, signal }) => {
      const definition = definitions.get(type);
      if (!definition) throw new LinkError('not_found', 'content type is not registered');
      const params = definition.params.safeParse(parseJson(url.searchParams.get('params') ?? ''));
      if (!params.success) throw new LinkError('invalid_request', `params do not match ${type}`);
      sendContent(response, await fetchContent(pairingId, definition, params.data, signal));
    },
  );

  return {
    register(definition) {
      definitions.set(definition.type, definition);
    },
    fetch: fetchContent,
  };
}
