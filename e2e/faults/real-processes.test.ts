import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { withCompanion } from '@nearside/desktop/src/main/instance/connect';
import {
  getPairingArgs,
  readListeningReport,
  spawnHeadless,
} from '@nearside/dev/headless/processes';
import { isFinalStatus } from '@nearside/link/transfer';
import { KB, MB } from '@nearside/protocol';
import { expect, onTestFinished, test } from 'vitest';
import { FileLedger, listNames } from './file-ledger';
import { createRandom } from './random';
import { TextLedger } from './text-ledger';
import { RECIPIENT } from './user';

const KILL_COUNT = Number(process.env.NEARSIDE_KILL_COUNT ?? 2);
const MAX_KILL_DELAY_MS = 150;

/** The two processes of `dev:headless`, each of which can be killed and started again. */
async function startProcesses() {
  const directory = mkdtempSync(join(tmpdir(), 'nearside-kills-'));
  const spawnDevice = (role, args = []) =>
    spawnHeadless(role, ['--data-directory', join(directory, role), ...args]);
  const desktop = spawnDevice('desktop');
  const processes = { desktop };
  onTestFinished(async () => {
    await Promise.all(Object.values(processes).map(({ stop }) => stop('SIGKILL')));
    rmSync(directory, { recursive: true, force: true });
  });
  processes.phone = spawnDevice('phone', getPairingArgs(await readListeningReport(desktop)));
  await Promise.all(Object.values(processes).map(({ waitForLine }) => waitForLine('ready')));
  return {
    directory,
    callApi: (operation) => withCompanion(join(directory, 'desktop'), operation),
    killProcess: (role) => processes[role].stop('SIGKILL'),
    async startProcess(role) {
      processes[role] = spawnDevice(role);
      // The phone may be in its backoff when the companion returns.
      await processes[role].waitForLine('ready');
    },
  };
}

function listSentBodies(directory) {
  const path = join(directory, 'phone', 'sent-sms.jsonl');
  const lines = existsSync(path) ? readFileSync(path, 'utf8').split('\n').filter(Boolean) : [];
  return lines.map((line) => JSON.parse(line).body);
}

test(
  'texts and files survive SIGKILL of either process',
  { timeout: 120_000 + KILL_COUNT * 60_000 },
  async () => {
    const { directory, callApi, killProcess, startProcess } = await startProcesses();
    const outputDirectory = join(directory, 'phone', 'Download');
    const files = new FileLedger(directory, { toPhone: outputDirectory });
    const texts = new TextLedger();
    const random = createRandom(1);
    const [{ pairingId }] = await callApi((api) => api.phones.list.query());
    const listOutbox = () => callApi((api) => api.messages.listOutbox.query({ pairingId }));
    const listJobs = () => callApi((api) => api.files.list.query({ pairingId }));

    for (let index = 0; index < KILL_COUNT; index++) {
      await callApi(async (api) => {
        const paths = files.createBatch('toPhone', [KB, 6 * MB, 0]);
        await api.files.sendPaths.mutate({ pairingId, paths });
        for (const body of [texts.createBody(), texts.createBody()]) {
          await api.messages.send.mutate({ pairingId, to: [RECIPIENT], body });
          texts.recordAcceptance(body);
        }
      });
      await sleep(random.getInteger(0, MAX_KILL_DELAY_MS));
      const role = index % 2 === 0 ? 'phone' : 'desktop';
      await killProcess(role);
      expect(files.listCorruptFiles()).toEqual([]);
      await startProcess(role);
    }

    const isIdle = async () =>
      (await listJobs()).every(({ status }) => isFinalStatus(status)) &&
      (await listOutbox()).every(({ status }) => status !== 'queued' && status !== 'sending');
    await expect.poll(isIdle, { timeout: 60_000, interval: 200 }).toBe(true);

    const outbox = await listOutbox();
    for (const body of listSentBodies(directory)) texts.recordTransmission(body, true);
    for (const { body, status } of outbox) texts.recordStatus(body, 'desktop', status);
    expect([
      ...texts.listViolations(outbox),
      ...files.listViolations([], await listJobs()),
    ]).toEqual([]);
    await expect
      .poll(() => listNames(join(directory, 'phone', 'staging')), { timeout: 30_000 })
      .toEqual([]);
  },
);
