import { LinkError, type ErrorCode } from '@nearside/protocol';
import {
  endEvent,
  readyEvent,
  type TransferKind,
  type TransferKindName,
} from '@nearside/protocol/features/transfer';
import { v4 as createUuid } from 'uuid';
import { logFailure, runInBackground } from '../tasks/run-in-background';
import type { Peer } from '../peer/types';
import { createChunkLimits } from './chunks';
import type { ContentExchange } from './content-types';
import { getStartRefusal, type JobContext, type JobRunner } from './job-context';
import { createJobHistory } from './job-history';
import { canRetryJob, isFinalStatus, type JobRecord } from './job-record';
import { createJobTable } from './job-table';
import { watchJobTimeouts } from './job-timeouts';
import type { KindHandlers, TransferJobs } from './job-types';
import { createObjectDeleter } from './object-deleter';
import { exchangeOutcomes } from './outcome-exchange';
import { createReceiver } from './receiver';
import { assertFileCount, createSender } from './sender';
import { removeOrphanedAreas } from './staged-jobs';
import type { TransferServices } from './types';

const FEATURE_REFUSALS: (ErrorCode | null)[] = ['feature_disabled', 'permission_needed'];

export function createJobs(
  peer: Peer,
  services: TransferServices,
  content: ContentExchange,
): TransferJobs {
  const { logger, scheduler } = services;
  const table = createJobTable(peer, services);
  const kinds = new Map<TransferKindName, TransferKind>();
  const availableKinds = new Map<TransferKindName, TransferKind>();
  const cleanUps = new Set<Promise<void>>();
  let lastChunkTime = -Infinity;

  const context: JobContext = {
    ...services,
    peer,
    table,
    content,
    deleteObject: createObjectDeleter(peer, scheduler),
    chunkLimits: createChunkLimits(),
    getKind(record) {
      const kind = kinds.get(record.kind);
      if (!kind)
        throw new LinkError('unsupported', `transfer kind "${record.kind}" is not registered`);
      return kind;
    },
    getAvailableKind: (record) => availableKinds.get(record.kind) ?? null,
    reportProgress(record, transferredBytes) {
      lastChunkTime = scheduler.getMonotonicTime();
      record.transferredBytes = Math.max(record.transferredBytes, transferredBytes);
    },
    endJob(record, status, error = null) {
      if (isFinalStatus(record.status)) return;
      // The peer hears first, because listeners may write to a database.
      context.reportOutcome({ ...record, status, error });
      finishJob(record, { status, error });
    },
    reportOutcome({ id, revision, status, error }) {
      if (isFinalStatus(status)) peer.send(endEvent, { id, revision, status, error });
    },
  };
  const sender = createSender(context);
  const receiver = createReceiver(context);
  const stopTimeouts = watchJobTimeouts(context, () => lastChunkTime);
  const history = createJobHistory(context);
  const loading = table.load().then(async () => {
    history.prune();
    await removeOrphanedAreas(context).catch((error) =>
      logFailure(logger, 'transfer.sweep', error),
    );
  });
  runInBackground(logger, 'transfer.load', loading);

  const getRunner = (record: JobRecord): JobRunner => (record.isOutgoing ? sender : receiver);
  const listActiveRecords = () => table.list().filter(({ status }) => !isFinalStatus(status));

  function finishJob(record: JobRecord, outcome: Pick<JobRecord, 'status' | 'error'>) {
    logger.log('transfer.end', { status: outcome.status, error: outcome.error ?? 'none' });
    Object.assign(record, outcome, { isFailureDelivered: false });
    const cleanUp = getRunner(record)
      .cleanUp(record)
      .finally(() => cleanUps.delete(cleanUp));
    cleanUps.add(cleanUp);
    runInBackground(logger, 'transfer.cleanUp', cleanUp);
    table.update(record);
    history.prune(record.id);
  }

  function suspendJob(kind: TransferKind, record: JobRecord) {
    const refusal = peer.getRefusal(kind.rules);
    if (FEATURE_REFUSALS.includes(refusal)) return context.endJob(record, 'failed', refusal);
    runInBackground(logger, 'transfer.suspend', getRunner(record).suspend(record));
    if (record.status === 'transferring')
      table.update(record, { status: 'queued', error: refusal ?? 'offline' });
  }

  function registerKind(kind: TransferKind, handlers: KindHandlers) {
    kinds.set(kind.name, kind);
    content.provide(kind.fileListContent, async (key) => sender.getFileList(kind, key));
    peer.handle(kind.offerRequest, async (offer) => {
      await loading;
      return receiver.handleOffer(kind, handlers, offer);
    });
    peer.handle(kind.pullRequest, async (pull) => {
      await loading;
      await sender.handlePull(kind, handlers, pull);
      return {};
    });

    const listRecords = () => listActiveRecords().filter((record) => record.kind === kind.name);
    peer.runWhileAvailable(kind.rules.feature, () => {
      let isAvailable = true;
      const resumeJobs = () => {
        if (!isAvailable) return;
        availableKinds.set(kind.name, kind);
        listRecords().forEach((record) => getRunner(record).resume(record));
      };
      runInBackground(logger, 'transfer.resume', loading.then(resumeJobs));
      return () => {
        isAvailable = false;
        availableKinds.delete(kind.name);
        listRecords().forEach((record) => suspendJob(kind, record));
      };
    });
  }

  peer.subscribe(readyEvent, async ({ id, revision }) => {
    await loading;
    const record = table.get(id);
    if (!record?.isOutgoing)
      peer.send(endEvent, { id, revision, status: 'failed', error: 'not_found' });
    else if (isFinalStatus(record.status)) context.reportOutcome(record);
    else sender.resume(record);
  });

  exchangeOutcomes(context, loading, finishJob);

  peer.onDispose(async (reason) => {
    await loading;
    availableKinds.clear();
    if (reason === 'unpaired') {
      listActiveRecords().forEach((record) =>
        finishJob(record, { status: 'failed', error: 'pairing_revoked' }),
      );
    }
    await Promise.allSettled([
      ...listActiveRecords().map((record) => getRunner(record).suspend(record)),
      ...cleanUps,
    ]);
    stopTimeouts();
    await table.close();
    if (reason === 'unpaired')
      await Promise.allSettled(table.list().map(({ id }) => history.remove(id)));
  });

  /** Runs `action` unless the job is gone. A stale control in a UI thereby does nothing. */
  function withRecord(action: (record: JobRecord) => void): (id: string) => void {
    return (id) => {
      const record = table.get(id);
      if (record) action(record);
    };
  }
  const isAwaitingUser = (record: JobRecord) => !record.isOutgoing && record.status === 'offered';

  return {
    store: table.store,
    onChange: table.onChange,
    waitForJob: table.waitForJob,
    registerKind,
    checkSend(kind, { fileCount, largestFileBytes }) {
      assertFileCount(fileCount);
      const refusal = getStartRefusal(context, kind, [{ size: largestFileBytes }]);
      if (refusal) throw new LinkError(refusal);
    },
    send(kind, files, { isDrag = false } = {}) {
      const id = createUuid();
      sender.send(kind, { id, revision: 0 }, files, isDrag);
      return id;
    },
    pull(kind, options) {
      const id = createUuid();
      receiver.pull(kind, id, options);
      return id;
    },
    accept: withRecord((record) => isAwaitingUser(record) && receiver.accept(record)),
    decline: withRecord((record) => isAwaitingUser(record) && context.endJob(record, 'declined')),
    cancel: withRecord((record) => context.endJob(record, 'cancelled')),
    retry: withRecord((record) => {
      const job = table.store.getState().jobs.find(({ id }) => id === record.id);
      if (job && canRetryJob(job, peer.localRole)) getRunner(record).retry(record);
    }),
    remove: (id) => runInBackground(logger, 'transfer.remove', history.remove(id)),
  };
}
