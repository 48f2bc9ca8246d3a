import { runInBackground, type Unsubscribe } from '@nearside/link';
import { canRetryJob, getJobTitle, isFinalStatus, type TransferJob } from '@nearside/link/transfer';
import type { ActivityAction, ActivityEntry } from '../../runtime/activity';
import type { Computer, FeatureContext } from '../../runtime/context';

/** A job that ends within this time costs one database write instead of three. */
const SAVE_DELAY_MS = 100;

function listActions(job: TransferJob): ActivityAction[] {
  if (!isFinalStatus(job.status)) return ['cancel'];
  if (canRetryJob(job, 'phone')) return ['retry'];
  return job.savedFiles.length > 0 ? ['open'] : [];
}

function toEntry(job: TransferJob): ActivityEntry {
  const { id, pairingId, kind, direction, bytes, createdAt } = job;
  return {
    ...{ id, pairingId, kind, direction, bytes, createdAt },
    title: getJobTitle(job),
    status: job.status === 'offered' ? 'queued' : job.status,
    error: job.error ?? undefined,
    route: job.route ?? undefined,
    actions: listActions(job),
  };
}

/** Shows each job as one Activity entry. Progress alone is never written to the database. */
export function mirrorJobsToActivity(
  { activity, logger, services }: FeatureContext,
  { peer, transfers }: Computer,
): void {
  const activeJobs = new Map<string, { json: string; cancelSave: Unsubscribe }>();

  transfers.jobs.onChange((job) => {
    const { id, progress } = job;
    const entry = toEntry(job);
    const json = JSON.stringify(entry);
    const previous = activeJobs.get(id);
    if (previous?.json === json) {
      activity.setProgress(id, { progress, bytesPerSecond: job.bytesPerSecond ?? undefined });
      return;
    }

    previous?.cancelSave();
    const save = () =>
      runInBackground(logger, 'activity.save', activity.save({ ...entry, progress }));
    if (isFinalStatus(job.status)) {
      activeJobs.delete(id);
      save();
    } else {
      activeJobs.set(id, { json, cancelSave: services.scheduler.schedule(SAVE_DELAY_MS, save) });
    }
  });

  // The next start publishes each unfinished job again.
  peer.onDispose(() => activeJobs.forEach(({ cancelSave }) => cancelSave()));
}
