import { SECOND_MS, type ErrorCode } from '@nearside/protocol';
import {
  getSizeRefusal,
  type FinalStatus,
  type TransferKind,
} from '@nearside/protocol/features/transfer';
import type { Limit } from 'p-limit';
import type { Peer } from '../peer/types';
import type { Route } from '../ports/channel';
import type { ContentExchange } from './content-types';
import type { JobRecord } from './job-record';
import type { JobTable } from './job-table';
import type { ObjectDeleter } from './object-deleter';
import type { TransferServices } from './types';

/** What the sending and the receiving half of the engine share. */
export interface JobContext extends TransferServices {
  peer: Peer;
  table: JobTable;
  content: ContentExchange;
  deleteObject: ObjectDeleter;
  /** Bounds the chunks in flight over all of the peer's jobs. */
  chunkLimits: Record<Route, Limit>;
  /** Throws `unsupported` when no feature registered the job's kind. */
  getKind(record: JobRecord): TransferKind;
  /** Returns the job's kind while its messages can cross the link, and null otherwise. */
  getAvailableKind(record: JobRecord): TransferKind | null;
  reportProgress(record: JobRecord, transferredBytes: number): void;
  /** Gives the job its final status and tells the peer. It has no effect on a finished job. */
  endJob(record: JobRecord, status: FinalStatus, error?: ErrorCode | null): void;
  /** Tells the peer the status of a finished job. */
  reportOutcome(record: JobRecord): void;
}

/** One direction's part in the life of a job. */
export interface JobRunner {
  /** Starts or continues the job, if the link allows it. */
  resume(record: JobRecord): void;
  /** Stops moving bytes, and keeps what a later `resume` needs. */
  suspend(record: JobRecord): Promise<void>;
  /** Frees what the job no longer needs in its final status. */
  cleanUp(record: JobRecord): Promise<void>;
  retry(record: JobRecord): void;
}

const LINK_ERRORS: ErrorCode[] = ['offline', 'timeout', 'outcome_unknown', 'cancelled', 'paused'];
const ROUTE_ERRORS: ErrorCode[] = ['local_network_required', 'mobile_data_disabled'];

/**
 * Returns how long a job waits after `error` before it tries again, or null when it fails. A job
 * that has moved bytes outlasts an unsuitable route, because a better one may return.
 */
export function getRetryDelay(record: JobRecord, error: ErrorCode): number | null {
  if (LINK_ERRORS.includes(error)) return 2 * SECOND_MS;
  return ROUTE_ERRORS.includes(error) && record.transferredBytes > 0 ? 30 * SECOND_MS : null;
}

/** Returns why `files` may not use the current route, or null when they may. */
export function getRouteRefusal(context: JobContext, files: { size: number }[]): ErrorCode | null {
  const route = context.peer.getDataPath()?.route ?? null;
  return getSizeRefusal(files, route) ?? (route === 'relay' ? context.getRelayRefusal() : null);
}

/** Returns why a new or retried job fails at once. While merely offline, it waits instead. */
export function getStartRefusal(
  context: JobContext,
  kind: TransferKind,
  files: { size: number }[],
): ErrorCode | null {
  const { peer } = context;
  const refusal = getRouteRefusal(context, files) ?? peer.getRefusal(kind.rules);
  if (refusal !== 'offline') return refusal;
  const isLocalOnly = peer.store.getState().profile?.isRelayAllowed === false;
  return peer.localRole === 'desktop' && isLocalOnly ? 'local_network_required' : null;
}
