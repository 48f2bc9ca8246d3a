import { runInBackground, type Logger } from '@nearside/link';
import {
  canRetryJob,
  getJobTitle,
  isFinalStatus,
  type TransferJob,
  type TransferJobs,
} from '@nearside/link/transfer';
import type { Activity, ActivityAction, ActivityEntry } from '../../runtime/activity';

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
export function mirrorJobsToActivity(jobs: TransferJobs, activity: Activity, logger: Logger): void {
  const savedEntries = new Map<string, string>();

  jobs.onChange((job) => {
    const { id, progress } = job;
    const entry = toEntry(job);
    const json = JSON.stringify(entry);
    if (savedEntries.get(id) === json) {
      activity.setProgress(id, { progress, bytesPerSecond: job.bytesPerSecond ?? undefined });
    } else {
      runInBackground(logger, 'activity.save', activity.save({ ...entry, progress }));
    }
    if (isFinalStatus(job.status)) savedEntries.delete(id);
    else savedEntries.set(id, json);
  });
}
