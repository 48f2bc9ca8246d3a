import { getOtherRole, LinkError, parseJson, SECOND_MS } from '@nearside/protocol';
import { createStore } from 'zustand/vanilla';
import { runInBackground } from '../tasks/run-in-background';
import type { Peer } from '../peer/types';
import type { Unsubscribe } from '../ports/scheduler';
import { getIncomingDirection, isFinalStatus, jobRecordSchema, type JobRecord } from './job-record';
import type { TransferJob } from './job-types';
import { createSpeedMeter, type SpeedMeter } from './speed-meter';
import type { TransferServices } from './types';

const PROGRESS_INTERVAL_MS = 250;
/** Changes within this time share one write, which keeps storage out of a short job's latency. */
const SAVE_DELAY_MS = 100;

export type JobTable = ReturnType<typeof createJobTable>;

/** Holds one peer's job records, stores them, and publishes them as `TransferJob`s. */
export function createJobTable(peer: Peer, { scheduler, logger, repository }: TransferServices) {
  const records = new Map<string, JobRecord>();
  const store = createStore(() => ({ jobs: [] as TransferJob[] }));
  const listeners = new Set<(job: TransferJob) => void>();
  const meters = new Map<string, SpeedMeter>();
  const saveTimers = new Map<string, Unsubscribe>();
  let cancelProgressTimer: Unsubscribe | null = null;
  let isClosed = false;

  function toJob(record: JobRecord): TransferJob {
    const { id, kind, name, mime, fileCount, itemCount, bytes, route, objectKey, status, error } =
      record;
    const transferredBytes = status === 'done' ? bytes : record.transferredBytes;
    const bytesPerSecond = meters.get(id)?.getBytesPerSecond() ?? null;
    return {
      ...{ id, kind, name, mime, fileCount, itemCount, bytes, route, objectKey, status, error },
      pairingId: peer.pairingId,
      direction: getIncomingDirection(
        record.isOutgoing ? getOtherRole(peer.localRole) : peer.localRole,
      ),
      transferredBytes,
      progress: status === 'done' ? 1 : transferredBytes / Math.max(bytes, 1),
      bytesPerSecond,
      remainingMs: bytesPerSecond
        ? ((bytes - transferredBytes) / bytesPerSecond) * SECOND_MS
        : null,
      savedFiles: record.savedFiles,
      createdAt: record.createdAt,
    };
  }

  function publish(record: JobRecord) {
    const job = toJob(record);
    const { jobs } = store.getState();
    const isListed = jobs.some(({ id }) => id === job.id);
    store.setState({
      jobs: isListed ? jobs.map((other) => (other.id === job.id ? job : other)) : [job, ...jobs],
    });
    // A listener may change the job, so each one receives the latest state.
    for (const listener of [...listeners]) listener(toJob(record));
  }

  function publishProgress() {
    cancelProgressTimer = null;
    for (const record of records.values()) {
      const meter = meters.get(record.id);
      meter?.addSample(scheduler.getMonotonicTime(), record.transferredBytes);
      if (meter) publish(record);
    }
    scheduleProgress();
  }

  function scheduleProgress() {
    if (meters.size > 0)
      cancelProgressTimer ??= scheduler.schedule(PROGRESS_INTERVAL_MS, publishProgress);
  }

  function cancelSave(id: string) {
    saveTimers.get(id)?.();
    saveTimers.delete(id);
  }

  async function save(record: JobRecord): Promise<void> {
    cancelSave(record.id);
    if (!isClosed && records.has(record.id))
      await repository.save(record.id, JSON.stringify(record));
  }

  /** Applies `change` to `record` in place, publishes it, and stores it shortly afterwards. */
  function update(record: JobRecord, change: Partial<JobRecord> = {}) {
    if (isClosed) return;
    records.set(record.id, Object.assign(record, change));
    if (record.status !== 'transferring') meters.delete(record.id);
    else if (!meters.has(record.id)) {
      meters.set(
        record.id,
        createSpeedMeter(scheduler.getMonotonicTime(), record.transferredBytes),
      );
    }
    scheduleProgress();
    if (!saveTimers.has(record.id)) {
      const saveRecord = () => runInBackground(logger, 'transfer.save', save(record));
      saveTimers.set(record.id, scheduler.schedule(SAVE_DELAY_MS, saveRecord));
    }
    publish(record);
  }

  function onChange(listener: (job: TransferJob) => void): Unsubscribe {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return {
    store,
    update,
    save,
    onChange,
    get: (id: string) => records.get(id),
    list: () => [...records.values()],

    /** Adds the stored records. A job that was moving waits for the next session. */
    async load(): Promise<void> {
      const storedRecords = (await repository.list())
        .flatMap((json) => jobRecordSchema.safeParse(parseJson(json)).data ?? [])
        .filter(({ id }) => !records.has(id))
        .sort((left, right) => right.createdAt - left.createdAt);
      for (const record of storedRecords) {
        if (record.status === 'transferring') record.status = 'queued';
        records.set(record.id, record);
      }
      store.setState(({ jobs }) => ({ jobs: [...jobs, ...storedRecords.map(toJob)] }));
      storedRecords.filter(({ status }) => !isFinalStatus(status)).forEach(publish);
    },

    async remove(id: string): Promise<void> {
      cancelSave(id);
      records.delete(id);
      store.setState(({ jobs }) => ({ jobs: jobs.filter((job) => job.id !== id) }));
      await repository.remove(id);
    },

    waitForJob: (id: string) =>
      new Promise<TransferJob>((resolve, reject) => {
        const record = records.get(id);
        if (!record) return reject(new LinkError('not_found', `no job has the id ${id}`));
        if (isFinalStatus(record.status)) return resolve(toJob(record));
        const unsubscribe = onChange((job) => {
          if (job.id !== id || !isFinalStatus(job.status)) return;
          unsubscribe();
          resolve(job);
        });
      }),

    /** Stores the pending changes and ignores later ones. */
    async close(): Promise<void> {
      const saves = [...records.values()].filter(({ id }) => saveTimers.has(id)).map(save);
      isClosed = true;
      cancelProgressTimer?.();
      await Promise.all(saves);
    },
  };
}
