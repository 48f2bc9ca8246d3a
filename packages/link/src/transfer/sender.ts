import { encodeUtf8, getErrorCode, LinkError } from '@nearside/protocol';
import {
  MAX_JOB_FILE_COUNT,
  type JobKey,
  type Pull,
  type TransferKind,
} from '@nearside/protocol/features/transfer';
import { createAttempts } from './attempts';
import { waitForDelay } from './chunks';
import type { Content } from './content-types';
import type { SourceFile } from './file-storage';
import { getRetryDelay, getStartRefusal, type JobContext, type JobRunner } from './job-context';
import { isFinalStatus, jobRecordSchema, summarizeFiles, type JobRecord } from './job-record';
import type { KindHandlers } from './job-types';
import { listFileEntries, runSendAttempt } from './send-attempt';

export interface Sender extends JobRunner {
  send(kind: TransferKind, key: JobKey, sources: SourceFile[], isDrag: boolean): void;
  handlePull(kind: TransferKind, handlers: KindHandlers, pull: Pull): Promise<void>;
  getFileList(kind: TransferKind, key: JobKey): Content;
}

export function assertFileCount(fileCount: number): void {
  if (fileCount === 0) throw new LinkError('no_files', 'fileCount is 0');
  if (fileCount > MAX_JOB_FILE_COUNT) {
    throw new LinkError('too_many_files', `fileCount ${fileCount} exceeds ${MAX_JOB_FILE_COUNT}`);
  }
}

/** Drives outgoing jobs. Each has at most one attempt, which a new session replaces. */
export function createSender(context: JobContext): Sender {
  const { table, storage, scheduler } = context;
  const { abortAttempt, beginAttempt } = createAttempts();
  /** Jobs whose sources are being measured again for a retry. */
  const refreshingIds = new Set<string>();

  async function recoverFromError(record: JobRecord, error: unknown) {
    const code = getErrorCode(error);
    const delayMs = getRetryDelay(record, code);
    if (delayMs === null) return context.endJob(record, 'failed', code);
    const signal = beginAttempt(record);
    table.update(record, { status: 'queued', error: code === 'cancelled' ? 'offline' : code });
    await waitForDelay(scheduler, delayMs, signal);
    if (!signal.aborted) resume(record);
  }

  function resume(record: JobRecord) {
    const kind = context.getAvailableKind(record);
    if (!kind || isFinalStatus(record.status) || refreshingIds.has(record.id)) return;
    const signal = beginAttempt(record);
    void runSendAttempt(context, kind, record, signal).catch(async (error: unknown) => {
      if (!signal.aborted) await recoverFromError(record, error);
    });
  }

  function start(kind: TransferKind, record: JobRecord) {
    const refusal = getStartRefusal(context, kind, record.sources);
    if (refusal) context.endJob(record, 'failed', refusal);
    else if (context.peer.getDataPath()) resume(record);
    else table.update(record, { error: 'offline' });
  }

  function send(kind: TransferKind, key: JobKey, sources: SourceFile[], isDrag: boolean) {
    assertFileCount(sources.length);
    const record = jobRecordSchema.parse({
      ...key,
      ...summarizeFiles(sources),
      kind: kind.name,
      isOutgoing: true,
      isDrag,
      createdAt: scheduler.getWallTime(),
    });
    table.update(record, { sources });
    start(kind, record);
  }

  /** Starts `revision` with the sources as they are now. An unreadable one fails when it is read. */
  async function restart(kind: TransferKind, record: JobRecord, revision: number) {
    abortAttempt(record);
    refreshingIds.add(record.id);
    table.update(record, { revision, status: 'queued', error: null, transferredBytes: 0 });
    const sources: SourceFile[] = [];
    for (const source of record.sources) {
      sources.push({ ...source, ...(await storage.getVersion(source.uri).catch(() => null)) });
    }
    refreshingIds.delete(record.id);
    if (isFinalStatus(record.status)) return;
    table.update(record, { ...summarizeFiles(sources), sources });
    start(kind, record);
  }

  return {
    send,
    resume,
    suspend: async (record) => abortAttempt(record),
    retry: (record) => void restart(context.getKind(record), record, record.revision + 1),

    async cleanUp(record) {
      abortAttempt(record);
      if (record.status !== 'done') return;
      const { sources } = record;
      table.update(record, { sources: [] });
      for (const { uri } of sources) await storage.releaseSource(uri);
    },

    async handlePull(kind, handlers, { id, revision, reference }) {
      const record = table.get(id);
      if (!record) {
        if (reference === null || !handlers.resolveReference) {
          throw new LinkError('not_found', `no job has the id ${id}`);
        }
        const sources = await handlers.resolveReference(reference);
        if (!table.get(id)) send(kind, { id, revision }, sources, false);
        return;
      }
      if (!record.isOutgoing || record.kind !== kind.name) {
        throw new LinkError('invalid_request', `job ${id} is not an outgoing ${kind.name}`);
      }
      const isWithdrawn = record.status === 'cancelled' && reference === null;
      if (isWithdrawn) throw new LinkError('not_found', `job ${id} is cancelled`);
      if (revision > record.revision && record.status !== 'done')
        return restart(kind, record, revision);
      if (isFinalStatus(record.status)) context.reportOutcome(record);
    },

    getFileList(kind, { id, revision }) {
      const record = table.get(id);
      if (!record?.isOutgoing || record.kind !== kind.name || record.revision !== revision) {
        throw new LinkError('not_found', `job ${id} has no revision ${revision}`);
      }
      return {
        bytes: encodeUtf8(JSON.stringify(listFileEntries(record))),
        mime: 'application/json',
      };
    },
  };
}
