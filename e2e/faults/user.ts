import type { Companion } from '@nearside/desktop/src/main/start-companion';
import { canRetryJob, isFinalStatus, type TransferJob } from '@nearside/link/transfer';
import type { PhoneRuntime } from '@nearside/phone/src/runtime/create-runtime';
import type { Role } from '@nearside/protocol';
import type { Direction, FileLedger } from './file-ledger';
import type { TextLedger } from './text-ledger';

export const RECIPIENT = '+12025550143';

export interface UserOptions {
  pairingId: string;
  texts: TextLedger;
  files: FileLedger;
  /** Both return null while the app is not running. */
  getCompanion(): Pick<Companion, 'api'> | null;
  getRuntime(): PhoneRuntime | null;
}

export type User = ReturnType<typeof createUser>;

/** Acts through the apps' own interfaces, and records in the ledgers what they answer. */
export function createUser({ pairingId, texts, files, getCompanion, getRuntime }: UserOptions) {
  const bodiesById = new Map<string, string>();
  const getPhoneJobs = () => getRuntime()?.features.files.getJobs(pairingId);

  async function readOutbox() {
    const items = (await getCompanion()?.api.messages.listOutbox({ pairingId })) ?? [];
    for (const { id, body, status } of items) {
      bodiesById.set(id, body);
      texts.recordStatus(body, 'desktop', status);
    }
    return items;
  }

  function readActivity() {
    for (const { id, status } of getRuntime()?.activity.store.getState().entries ?? []) {
      const body = bodiesById.get(id);
      if (body) texts.recordStatus(body, 'phone', status);
    }
  }

  async function listJobs(role: Role): Promise<TransferJob[]> {
    const jobs =
      role === 'phone'
        ? getPhoneJobs()?.store.getState().jobs
        : await getCompanion()?.api.files.list({ pairingId });
    return jobs ?? [];
  }

  async function changeJob(
    role: Role,
    command: 'cancel' | 'retry',
    isEligible: (job: TransferJob) => boolean,
  ) {
    const id = (await listJobs(role)).find(isEligible)?.id;
    if (id && role === 'phone') getPhoneJobs()?.[command](id);
    else if (id) await getCompanion()?.api.files[command]({ pairingId, id });
  }

  /** Runs `call`, and resolves to null when the companion died before the user saw its answer. */
  async function callCompanion(call: (api: Companion['api']) => Promise<unknown>) {
    const api = getCompanion()?.api;
    if (!api) return null;
    const hasSucceeded = await call(api).then(
      () => true,
      () => false,
    );
    return getCompanion()?.api === api ? hasSucceeded : null;
  }

  return {
    readOutbox,
    readActivity,
    listJobs,
    cancelJob: (role: Role) => changeJob(role, 'cancel', ({ status }) => !isFinalStatus(status)),
    retryJob: (role: Role) => changeJob(role, 'retry', (job) => canRetryJob(job, role)),

    async sendText(): Promise<void> {
      const body = texts.createBody();
      const isAccepted = await callCompanion(async (api) => {
        bodiesById.set((await api.messages.send({ pairingId, to: [RECIPIENT], body })).id, body);
      });
      if (isAccepted) texts.recordAcceptance(body);
      if (isAccepted === false) texts.recordNotSentClaim(body, 'refused');
    },

    async cancelText(): Promise<void> {
      const item = (await readOutbox()).findLast(({ status }) => status === 'queued');
      if (!item) return;
      const isCancelled = await callCompanion((api) =>
        api.messages.discard({ pairingId, id: item.id }),
      );
      if (isCancelled) texts.recordNotSentClaim(item.body, 'cancelled');
      if (isCancelled === null) texts.recordUnknownCancellation(item.body);
    },

    async sendFiles(direction: Direction, sizes: number[]): Promise<void> {
      const paths = files.createBatch(direction, sizes);
      if (direction === 'toPhone')
        await callCompanion((api) => api.files.sendPaths({ pairingId, paths }));
      // The runtime can die before it has read the paths.
      else await Promise.allSettled([getRuntime()?.features.files.sendFiles(pairingId, paths)]);
    },

    async listViolations(): Promise<string[]> {
      readActivity();
      return [
        ...texts.listViolations(await readOutbox()),
        ...files.listViolations(await listJobs('phone'), await listJobs('desktop')),
      ];
    },
  };
}
