import { createRetryLoop, logFailure, type Peer, runInBackground } from '@nearside/link';
import { type ErrorCode, getErrorCode } from '@nearside/protocol';
import {
  getSendReports,
  MAX_STATUS_QUERY_COUNT,
  type SendReport,
  sendReported,
  sendText,
} from '@nearside/protocol/features/messages';
import type { DesktopContext } from '../../context';
import type { OutboxEntries } from './outbox-entries';
import { applyReport, isQueuedLocally, markUnconfirmed, type OutboxEntry } from './outbox-entry';

const CONNECTION_ERRORS: ErrorCode[] = [
  'offline',
  'paused',
  'timeout',
  'outcome_unknown',
  'cancelled',
];

interface Session {
  signal: AbortSignal;
  /** True while a report from the phone may have been missed. */
  needsReconciling: boolean;
}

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

function isAwaitingPhone({ isTransmitted, status }: OutboxEntry): boolean {
  return isTransmitted && status !== 'sent' && status !== 'failed';
}

/**
 * Hands queued texts to the phone in order, and asks it about each one whose outcome is unknown.
 * A step that fails is retried with backoff. Returns the function to call after adding an entry.
 */
export function startOutboxDelivery(
  peer: Peer,
  entries: OutboxEntries,
  { scheduler, logger }: Pick<DesktopContext, 'scheduler' | 'logger'>,
): () => void {
  let currentSession: Session | null = null;

  async function saveReport(report: SendReport) {
    await entries.update(report.id, (entry) => applyReport(entry, report));
  }

  async function reconcile(ids: string[], error: ErrorCode | null, { signal }: Session) {
    const { reports } = await peer.request(getSendReports, { ids }, { signal });
    for (const id of ids) {
      const report = reports.find((candidate) => candidate.id === id);
      await (report
        ? saveReport(report)
        : entries.commit(id, (entry) => resolveUnreceived(entry, error)));
    }
  }

  async function transmitEntry({ id, to, body, simId, pictures }: OutboxEntry, session: Session) {
    const { signal } = session;
    // The expiry timer runs late after the computer has slept.
    if (entries.getRemainingTime(id) <= 0) return entries.expire(id);
    // Stored before the request: after a crash from here on, the phone is asked first.
    const isCommitted = await entries.commit(id, (entry) =>
      isQueuedLocally(entry) && !signal.aborted
        ? { ...entry, status: 'sending', isTransmitted: true }
        : entry,
    );
    if (!isCommitted) return;
    try {
      const text = { id, to, body, simId, pictureCount: pictures.length };
      const timeoutMs = entries.getRemainingTime(id);
      await saveReport(await peer.request(sendText, text, { timeoutMs, signal }));
    } catch (error) {
      // Even a refusal can concern a repeat of a request that ran in an earlier session.
      await reconcile([id], getErrorCode(error), session).catch(async (reconcileError: unknown) => {
        session.needsReconciling = true;
        await entries.update(id, markUnconfirmed);
        throw reconcileError;
      });
      // The text may be queued again, and later ones must not overtake it.
      if (CONNECTION_ERRORS.includes(getErrorCode(error))) throw error;
    }
  }

  async function deliverEntries(session: Session) {
    if (session.needsReconciling) {
      const ids = entries
        .list()
        .filter(isAwaitingPhone)
        .map(({ id }) => id);
      for (let start = 0; start < ids.length; start += MAX_STATUS_QUERY_COUNT) {
        await reconcile(ids.slice(start, start + MAX_STATUS_QUERY_COUNT), null, session);
      }
      session.needsReconciling = false;
    }
    for (const entry of entries.list().filter(isQueuedLocally)) await transmitEntry(entry, session);
  }

  const loop = createRetryLoop(scheduler, async () => {
    try {
      if (currentSession) await deliverEntries(currentSession);
    } catch (error) {
      logFailure(logger, 'outbox.deliver', error);
      throw error;
    }
  });

  peer.subscribe(sendReported, saveReport);
  peer.onDispose(loop.stop);
  peer.runWhileAvailable(null, () => {
    const controller = new AbortController();
    currentSession = { signal: controller.signal, needsReconciling: true };
    loop.run();
    return () => {
      currentSession = null;
      controller.abort();
      for (const { id } of entries.list())
        runInBackground(logger, 'outbox.save', entries.update(id, markUnconfirmed));
    };
  });

  return loop.run;
}
