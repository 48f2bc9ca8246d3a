import type { ErrorCode } from '@nearside/protocol';
import type { LanClient } from '../ports/lan';
import type { Logger } from '../ports/logger';
import type { Scheduler } from '../ports/scheduler';
import type { ChunkServer } from './chunk-server';
import type { Cipher } from './cipher';
import type { ContentExchange } from './content-types';
import type { FileStorage } from './file-storage';
import type { JobRepository, TransferJobs } from './job-types';

/** The phone is always the HTTP client on the LAN. */
export type LanAccess =
  { role: 'phone'; client: Pick<LanClient, 'post'> } | { role: 'desktop'; server: ChunkServer };

export interface TransferServices {
  scheduler: Scheduler;
  logger: Logger;
  cipher: Cipher;
  lan: LanAccess;
  storage: FileStorage;
  repository: JobRepository;
  /** Where a new incoming job saves its files; null when the storage decides. */
  getOutputDirectory(): string | null;
  /** Returns why this device will not move files through the relay now, or null when it will. */
  getRelayRefusal(): ErrorCode | null;
}

/** All binary traffic with one peer. */
export interface Transfers {
  content: ContentExchange;
  jobs: TransferJobs;
}

export type ContentServices = Pick<TransferServices, 'scheduler' | 'logger' | 'cipher' | 'lan'>;
