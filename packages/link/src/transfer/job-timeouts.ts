import { OFFER_ANSWER_TIMEOUT_MS, RESUME_TIMEOUT_MS } from '@nearside/protocol/features/transfer';
import type { Unsubscribe } from '../ports/scheduler';
import type { JobContext } from './job-context';
import { isFinalStatus, type JobRecord } from './job-record';

interface Timeout {
  isOffered: boolean;
  cancel: Unsubscribe;
}

/**
 * Expires unanswered offers, and fails a job once no chunk has moved for `RESUME_TIMEOUT_MS`. A
 * chunk of any job counts, because jobs share the link and may wait their turn for longer.
 */
export function watchJobTimeouts(context: JobContext, getLastChunkTime: () => number): Unsubscribe {
  const { table, scheduler } = context;
  const timeouts = new Map<string, Timeout>();

  function checkProgress(record: JobRecord) {
    const idleMs = scheduler.getMonotonicTime() - getLastChunkTime();
    if (idleMs < RESUME_TIMEOUT_MS) return scheduleTimeout(record, RESUME_TIMEOUT_MS - idleMs);
    const isRouteRefused =
      record.error === 'local_network_required' || record.error === 'mobile_data_disabled';
    context.endJob(record, 'failed', isRouteRefused ? record.error : 'transfer_stalled');
  }

  function scheduleTimeout(record: JobRecord, delayMs: number) {
    const isOffered = record.status === 'offered';
    const onTimeout = () => (isOffered ? context.endJob(record, 'expired') : checkProgress(record));
    timeouts.set(record.id, { isOffered, cancel: scheduler.schedule(delayMs, onTimeout) });
  }

  const unsubscribe = table.onChange(({ id, status }) => {
    const timeout = timeouts.get(id);
    const isOffered = status === 'offered';
    if (timeout?.isOffered === isOffered && !isFinalStatus(status)) return;
    timeout?.cancel();
    timeouts.delete(id);
    const record = table.get(id);
    if (!record || isFinalStatus(status)) return;
    // The receiver expires an offer first, so that a late answer never meets a sender that gave up.
    scheduleTimeout(
      record,
      isOffered && !record.isOutgoing ? OFFER_ANSWER_TIMEOUT_MS : RESUME_TIMEOUT_MS,
    );
  });

  return () => {
    unsubscribe();
    timeouts.forEach(({ cancel }) => cancel());
  };
}
