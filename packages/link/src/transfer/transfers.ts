import type { Peer } from '../peer/types';
import { createContentFetcher } from './content-fetcher';
import { createContentProvider } from './content-provider';
import type { ContentExchange } from './content-types';
import { createJobs } from './jobs';
import type { ContentServices, Transfers, TransferServices } from './types';

export function createContentExchange(peer: Peer, services: ContentServices): ContentExchange {
  return {
    provide: createContentProvider(peer, services),
    fetch: createContentFetcher(peer, services),
  };
}

/** Call it once for each peer, before the first session. It stops when the peer is disposed. */
export function createTransfers(peer: Peer, services: TransferServices): Transfers {
  const content = createContentExchange(peer, services);
  return { content, jobs: createJobs(peer, services, content) };
}
