import { createSerialQueue, type Logger, type Peer, runInBackground } from '@nearside/link';
import { type ErrorCode, getErrorCode } from '@nearside/protocol';
import {
  getSendReports,
  MAX_STATUS_QUERY_COUNT,
  type SendReport,
  sendReported,
  sendText,
} from '@nearside/protocol/features/messages';
import type { OutboxEntries } from './outbox-entries';
import { applyReport, isQueuedLocally, markUnconfirmed, type OutboxEntry } from './outbox-entry';

const CONNECTION_ERRORS: ErrorCode[] = [
  'offline',
  'paused',
  'timeout',
  'outcome_unknown',
  'cancelled',
];

/** Resolves a text that the phone says it never received, after the link's `error`, if any. */
function resolveUnreceived(entry: OutboxEntry, error: ErrorCode | null): OutboxEntry {
  // A phone that once reported the text has lost its record, and may have sent it.
  if (entry.revision !== null) return entry;
  const isRefused = error !== null && !CONNECTION_ERRORS.includes(error);
  return {
    ...entry,
    isTransmitted: false,
    status: isRefused ? 'failed' : 'queued',
    error: isRefused ? error : null,
  };
}

/**
 * Hands queued texts to the phone in order, and asks it about each one whose outcome is unknown.
 * Returns the function to call after adding an entry.
 */
export function startOutboxDelivery(
  peer: Peer,
  entries: OutboxEntries,
  logger: Logger,
): () => void {
  const enqueue = createSerialQueue();
  let sessionSignal = AbortSignal.abort();

  const saveReport = (report: SendReport) =>
    entries.update(report.id, (entry) => applyReport(entry, report));

  async function reconcile(ids: string[], error: ErrorCode | null, signal: AbortSignal) {
    const { reports } = await peer.request(getSendReports, { ids }, { signal });
    for (const id of ids) {
      const report = reports.find((candidate) => candidate.id === id);
      await (report
        ? saveReport(report)
        : entries.update(id, (entry) => resolveUnreceived(entry, error)));
    }
  }

  async function transmitEntry(
    { id, to, body, simId, pictures }: OutboxEntry,
    signal: AbortSignal,
  ) {
    if (entries.getRemainingTime(id) <= 0) return entries.expire(id);
    try {
      // Stored before the request: after a crash from here on, the phone is asked first.
      await entries.update(id, (entry) => ({ ...entry, status: 'sending', isTransmitted: true }));
      const text = { id, to, body, simId, pictureCount: pictures.length };
      await saveReport(
        await peer.request(sendText, text, { timeoutMs: entries.getRemainingTime(id), signal }),
      );
    } catch (error) {
      // Even a refusal can concern a repeat of a request that ran in an earlier session.
      await reconcile([id], getErrorCode(error), signal).catch(() =>
        entries.update(id, markUnconfirmed),
      );
    }
  }

  async function reconcileUnconfirmed(signal: AbortSignal) {
    const ids = entries
      .list()
      .filter(({ status }) => status === 'unconfirmed')
      .map(({ id }) => id);
    for (let start = 0; start < ids.length; start += MAX_STATUS_QUERY_COUNT) {
      await reconcile(ids.slice(start, start + MAX_STATUS_QUERY_COUNT), null, signal);
    }
  }

  async function transmitQueued(signal: AbortSignal) {
    for (const { id } of entries.list()) {
      const entry = entries.find(id);
      if (entry && isQueuedLocally(entry) && !signal.aborted) await transmitEntry(entry, signal);
    }
  }

  function runInSession(task: (signal: AbortSignal) => Promise<void>) {
    const signal = sessionSignal;
    runInBackground(
      logger,
      'outbox.deliver',
      enqueue(() => task(signal)),
    );
  }

  peer.subscribe(sendReported, saveReport);
  peer.runWhileAvailable(null, () => {
    const controller = new AbortController();
    sessionSignal = controller.signal;
    runInSession(reconcileUnconfirmed);
    runInSession(transmitQueued);
    return () => {
      controller.abort();
      for (const { id } of entries.list())
        runInBackground(logger, 'outbox.save', entries.update(id, markUnconfirmed));
    };
  });
  return () => runInSession(transmitQueued);
}
