import type { Peer } from '../peer/types';
import { createContentFetcher } from './content-fetcher';
import { createContentProvider } from './content-provider';
import { createJobs } from './jobs';
import type { Transfers, TransferServices } from './types';

/** Call it once for each peer, before the first session. It stops when the peer is disposed. */
export function createTransfers(peer: Peer, services: TransferServices): Transfers {
  const content = {
    provide: createContentProvider(peer, services),
    fetch: createContentFetcher(peer, services),
  };
  return { content, jobs: createJobs(peer, services, content) };
}
