import { parseErrorCode } from '@nearside/protocol';
import { endEvent, probeRequest } from '@nearside/protocol/features/transfer';
import { runInBackground } from '../tasks/run-in-background';
import type { JobContext } from './job-context';
import { isFinalStatus, type JobRecord } from './job-record';

function hasUndeliveredFailure({ status, isFailureDelivered }: JobRecord): boolean {
  return isFinalStatus(status) && status !== 'done' && !isFailureDelivered;
}

/**
 * Applies the peer's outcomes. A job can be done on one device and end otherwise on the other, as
 * after a late cancellation or a crash. `done` then wins, because the files have arrived.
 */
export function exchangeOutcomes(
  context: JobContext,
  loading: Promise<void>,
  finishJob: (record: JobRecord, outcome: Pick<JobRecord, 'status' | 'error'>) => void,
): void {
  const { peer, table, logger } = context;

  peer.subscribe(endEvent, async ({ id, revision, status, error }) => {
    await loading;
    const record = table.get(id);
    if (!record) return;
    if (record.status === 'done') {
      if (status !== 'done') context.reportOutcome(record);
    } else if (status === 'done') {
      // A sender only repeats the `done` that this device reported before it crashed.
      if (record.isOutgoing || record.isAccepted) finishJob(record, { status, error: null });
    } else if (revision >= record.revision && !isFinalStatus(record.status)) {
      record.revision = revision;
      finishJob(record, { status, error: error === null ? null : parseErrorCode(error) });
    }
  });

  async function repeatFailures(signal: AbortSignal) {
    await loading;
    const records = table.list().filter(hasUndeliveredFailure);
    if (records.length === 0 || signal.aborted) return;
    records.forEach(context.reportOutcome);
    // Frames arrive in order, so an answer in this session acknowledges the events.
    await peer.request(probeRequest, {}, { signal });
    for (const record of records.filter(hasUndeliveredFailure)) {
      record.isFailureDelivered = true;
      await table.save(record);
    }
  }

  peer.runWhileAvailable(null, () => {
    const controller = new AbortController();
    runInBackground(logger, 'transfer.repeatFailures', repeatFailures(controller.signal));
    return () => controller.abort();
  });
}
