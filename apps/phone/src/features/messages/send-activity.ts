import { runInBackground } from '@nearside/link';
import type { FeatureContext } from '../../runtime/context';
import type { SendRecord, SendRecords } from './send-records';

/** Activity only mirrors the stored record, so a failure here does not concern the text. */
export function showInActivity(
  { activity, logger }: FeatureContext,
  pairingId: string,
  { id, title, status, error, createdAt }: SendRecord,
): void {
  const entry = { id, pairingId, title, status, error: error ?? undefined, createdAt };
  const saving = activity.save({ ...entry, kind: 'text', direction: 'toPhone' });
  runInBackground(logger, 'activity.save', saving);
}

/** Updates the entries that a crash or a full disk left behind their records. */
export async function repairActivity(
  context: FeatureContext,
  pairingId: string,
  records: SendRecords,
): Promise<void> {
  const ids = context.activity.store
    .getState()
    .entries.filter(({ kind, status }) => kind === 'text' && ['queued', 'sending'].includes(status))
    .map(({ id }) => id);
  for (const record of await records.listByIds(ids)) showInActivity(context, pairingId, record);
}
