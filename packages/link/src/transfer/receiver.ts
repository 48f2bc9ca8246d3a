import { decodeUtf8, getErrorCode, LinkError, parseJson, SECOND_MS } from '@nearside/protocol';
import {
  fileListSchema,
  readyEvent,
  type FileEntry,
  type Offer,
  type OfferAnswer,
  type TransferKind,
} from '@nearside/protocol/features/transfer';
import { createSerialQueue } from '../tasks/serial-queue';
import { createAttempts } from './attempts';
import { waitForDelay } from './chunks';
import { createStreamReceiver } from './inbound-streams';
import {
  getRetryDelay,
  getRouteRefusal,
  getStartRefusal,
  type JobContext,
  type JobRunner,
} from './job-context';
import { isFinalStatus, jobRecordSchema, summarizeFiles, type JobRecord } from './job-record';
import type { KindHandlers, PullOptions } from './job-types';
import { createLayout } from './layout';
import { createStagedJobs } from './staged-jobs';
import { openStream } from './stream';

/** A sender repeats its offer at the start of a session, so the receiver asks only after this. */
const OFFER_WAIT_MS = 5 * SECOND_MS;

export interface Receiver extends JobRunner {
  pull(kind: TransferKind, id: string, options: PullOptions): void;
  handleOffer(kind: TransferKind, handlers: KindHandlers, offer: Offer): Promise<OfferAnswer>;
  accept(record: JobRecord): void;
}

/** Answers offers and drives incoming jobs. */
export function createReceiver(context: JobContext): Receiver {
  const { peer, table, scheduler } = context;
  const stagedJobs = createStagedJobs(context);
  const receiveStream = createStreamReceiver(context);
  /** Each job's open stream, or its wait for an offer. */
  const { abortAttempt, beginAttempt } = createAttempts();
  /** Orders offers and clean-ups, which both change the staging areas. */
  const enqueue = createSerialQueue();
  /** The job whose offer is being answered. An `accept` for it needs no event. */
  let answeringId: string | null = null;

  const sendReady = ({ id, revision }: JobRecord) => peer.send(readyEvent, { id, revision });

  async function requestOffer(kind: TransferKind, record: JobRecord, signal: AbortSignal) {
    const { id, revision, reference } = record;
    try {
      if (record.files.length === 0) {
        await peer.request(kind.pullRequest, { id, revision, reference }, { signal });
      } else {
        await waitForDelay(scheduler, OFFER_WAIT_MS, signal);
        if (!signal.aborted) sendReady(record);
      }
    } catch (error) {
      if (signal.aborted) return;
      const delayMs = getRetryDelay(record, getErrorCode(error));
      if (delayMs === null) return context.endJob(record, 'failed', getErrorCode(error));
      await waitForDelay(scheduler, delayMs, signal);
      if (!signal.aborted) resume(record);
    }
  }

  function resume(record: JobRecord) {
    const kind = context.getAvailableKind(record);
    if (kind && !isFinalStatus(record.status))
      void requestOffer(kind, record, beginAttempt(record));
  }

  function start(kind: TransferKind, record: JobRecord) {
    const refusal = getStartRefusal(
      context,
      kind,
      record.fileCount === 1 ? [{ size: record.bytes }] : [],
    );
    if (refusal) context.endJob(record, 'failed', refusal);
    else if (context.peer.getDataPath()) resume(record);
    else table.update(record, { error: 'offline' });
  }

  function createRecord(kind: TransferKind, fields: Partial<JobRecord>): JobRecord {
    const outputDirectory = fields.outputDirectory ?? context.getOutputDirectory();
    return jobRecordSchema.parse({
      ...fields,
      outputDirectory,
      kind: kind.name,
      isOutgoing: false,
      createdAt: scheduler.getWallTime(),
    });
  }

  async function getFileList(
    kind: TransferKind,
    { id, revision, files }: Offer,
  ): Promise<FileEntry[]> {
    if (files) return files;
    const { bytes } = await context.content.fetch(kind.fileListContent, { id, revision });
    const { data } = fileListSchema.safeParse(parseJson(decodeUtf8(bytes)));
    if (!data) throw new LinkError('invalid_request', `the file list of job ${id} is invalid`);
    return data;
  }

  /** Returns the record for `offer`, which it creates or brings up to the offer's revision. */
  async function admitOffer(kind: TransferKind, offer: Offer): Promise<JobRecord> {
    const { id, revision, isDrag } = offer;
    const known = table.get(id);
    if (known && (known.isOutgoing || known.kind !== kind.name)) {
      throw new LinkError('invalid_request', `job ${id} is not an incoming ${kind.name}`);
    }
    if (known && revision < known.revision)
      throw new LinkError('cancelled', `revision ${revision} is superseded`);
    const isCurrent = (record: JobRecord) =>
      record.status === 'done' ||
      (record.revision === revision && (record.files.length > 0 || isFinalStatus(record.status)));
    if (known && isCurrent(known)) return known;

    const files = await getFileList(kind, offer);
    if (known && known.revision < revision) await stagedJobs.discard(known);
    if (known && isCurrent(known)) return known;
    const record = known ?? createRecord(kind, { id, ...summarizeFiles(files) });
    const publishedCount = record.fileCount === files.length ? record.publishedCount : 0;
    table.update(record, {
      ...summarizeFiles(files),
      ...{ files, revision, isDrag, publishedCount },
      status: 'queued',
      error: null,
      // The user's consent covers one revision, unless this device asked for the item.
      isAccepted: record.isAccepted && (record.revision === revision || record.reference !== null),
      completeCount: publishedCount,
      committedBytes: createLayout(files).getFileStart(publishedCount),
      transferredBytes: 0,
    });
    return record;
  }

  function reviewOffer(record: JobRecord, handlers: KindHandlers) {
    const decision = handlers.reviewOffer?.({ isDrag: record.isDrag });
    if (!decision) context.endJob(record, 'declined');
    else if (decision === 'accept') table.update(record, { isAccepted: true });
    else table.update(record, { status: 'offered' });
  }

  async function openInboundStream(
    record: JobRecord,
    offer: Offer,
    signal: AbortSignal,
  ): Promise<number> {
    const path = peer.getDataPath();
    const sink = await stagedJobs.openSink(record);
    const stream = await openStream(context.cipher, offer.ticket);
    if (!path || signal.aborted)
      throw new LinkError('offline', 'the job was interrupted during its offer');
    const offset = sink.getOffset();
    receiveStream({ record, sink, stream, path, signal });
    table.update(record, {
      status: 'transferring',
      error: null,
      route: path.route,
      objectKey: path.route === 'relay' ? stream.id : null,
      transferredBytes: offset,
    });
    // Empty files, or a batch that was interrupted while it was being published.
    if (offset === record.bytes) void sink.flush();
    return offset;
  }

  async function answerOffer(
    kind: TransferKind,
    handlers: KindHandlers,
    offer: Offer,
  ): Promise<OfferAnswer> {
    const record = await admitOffer(kind, offer);
    if (!isFinalStatus(record.status)) {
      const signal = beginAttempt(record);
      const refusal = getRouteRefusal(context, record.files);
      if (refusal) {
        table.update(record, { status: 'queued', error: refusal });
        throw new LinkError(refusal);
      }
      if (!record.isAccepted && record.status !== 'offered') {
        answeringId = record.id;
        reviewOffer(record, handlers);
        answeringId = null;
      }
      if (record.isAccepted)
        return { state: 'accepted', offset: await openInboundStream(record, offer, signal) };
    }
    const { status, error } = record;
    return isFinalStatus(status) ? { state: 'ended', status, error } : { state: 'pending' };
  }

  return {
    resume,
    handleOffer: (kind, handlers, offer) => enqueue(() => answerOffer(kind, handlers, offer)),

    pull(kind, id, { reference, name, mime, bytes, outputDirectory }) {
      const fields = { id, reference, name, mime, bytes, outputDirectory };
      const record = createRecord(kind, {
        ...fields,
        fileCount: 1,
        itemCount: 1,
        isAccepted: true,
      });
      table.update(record);
      start(kind, record);
    },

    accept(record) {
      table.update(record, { isAccepted: true, status: 'queued' });
      if (answeringId !== record.id) sendReady(record);
    },

    retry(record) {
      const revision = record.revision + 1;
      table.update(record, {
        revision,
        files: [],
        isAccepted: true,
        status: 'queued',
        error: null,
        transferredBytes: 0,
      });
      start(context.getKind(record), record);
    },

    async suspend(record) {
      abortAttempt(record);
      await stagedJobs.saveCheckpoint(record);
    },

    async cleanUp(record) {
      abortAttempt(record);
      record.files = [];
      await enqueue(() => stagedJobs.discard(record));
    },
  };
}
