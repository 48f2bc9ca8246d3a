import { LinkError } from '@nearside/protocol';
import { CHUNK_BYTES, JOB_CHUNKS_IN_FLIGHT } from '@nearside/protocol/features/transfer';
import pLimit, { type Limit } from 'p-limit';
import type { Route } from '../ports/channel';
import type { Scheduler } from '../ports/scheduler';
import type { ChunkWriter } from './stream';

/** Enough to keep a fast network busy, and few enough that events do not queue behind chunks. */
export const MAX_CHUNKS_IN_FLIGHT = 4;

export function createChunkLimits(): Record<Route, Limit> {
  return { lan: pLimit(JOB_CHUNKS_IN_FLIGHT.lan), relay: pLimit(JOB_CHUNKS_IN_FLIGHT.relay) };
}

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new LinkError('cancelled', 'the transfer was aborted');
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(
  scheduler: Scheduler,
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve();
    const cancelTimer = scheduler.schedule(delayMs, finish);
    signal.addEventListener('abort', finish);
    function finish() {
      cancelTimer();
      signal.removeEventListener('abort', finish);
      resolve();
    }
  });
}

/** Runs `task` with a signal that aborts after `timeoutMs`, or when `parent` aborts. */
export async function runWithTimeout<Result>(
  scheduler: Scheduler,
  timeoutMs: number,
  parent: AbortSignal | undefined,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (parent) assertNotAborted(parent);
  const controller = new AbortController();
  const abort = () => controller.abort();
  const cancelTimer = scheduler.schedule(timeoutMs, abort);
  parent?.addEventListener('abort', abort);
  try {
    return await task(controller.signal);
  } catch (cause) {
    if (!controller.signal.aborted || parent?.aborted) throw cause;
    throw new LinkError('timeout', `no result within ${timeoutMs} ms`, { cause });
  } finally {
    cancelTimer();
    parent?.removeEventListener('abort', abort);
  }
}

/**
 * Calls `moveChunk` with each chunk offset from `start` up to `end`, several at a time. It starts
 * no further call after a rejection.
 */
export async function forEachChunk(
  start: number,
  end: number,
  signal: AbortSignal,
  moveChunk: (offset: number) => Promise<void>,
  chunkBytes = CHUNK_BYTES,
): Promise<void> {
  let nextOffset = start;
  async function runWorker() {
    while (nextOffset < end) {
      assertNotAborted(signal);
      const offset = nextOffset;
      nextOffset += chunkBytes;
      await moveChunk(offset);
    }
  }
  try {
    await Promise.all(Array.from({ length: MAX_CHUNKS_IN_FLIGHT }, runWorker));
  } finally {
    nextOffset = end;
  }
}

/** Passes a job's chunk of either size to `writeChunk`, in parts of at most `CHUNK_BYTES`. */
export async function writeInParts(
  offset: number,
  bytes: Uint8Array,
  writeChunk: ChunkWriter,
): Promise<void> {
  let start = 0;
  do {
    await writeChunk(offset + start, bytes.subarray(start, start + CHUNK_BYTES));
    start += CHUNK_BYTES;
  } while (start < bytes.length);
}

export function concatenateBytes(parts: Uint8Array[]): Uint8Array {
  if (parts.length === 1 && parts[0]) return parts[0];
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
