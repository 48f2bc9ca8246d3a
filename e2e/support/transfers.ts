import { createHash, randomBytes } from 'node:crypto';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { expect } from 'vitest';
import { startPairedDevices, type DevicesOptions } from './devices';

export const hashFile = async (path: string) =>
  createHash('sha256')
    .update(await readFile(path))
    .digest('hex');

/** Lists the files below `directory`, including hidden ones, as sorted relative paths. */
export async function listFiles(directory: string): Promise<string[]> {
  // A staging directory can be deleted at any moment.
  const entries = await readdir(directory, { withFileTypes: true }).catch((error) => {
    if (error.code === 'ENOENT') return [];
    throw error;
  });
  const pathLists = await Promise.all(
    entries.map(async (entry) =>
      entry.isDirectory()
        ? (await listFiles(join(directory, entry.name))).map((path) => `${entry.name}/${path}`)
        : [entry.name],
    ),
  );
  return pathLists.flat().sort();
}

export type Direction = 'toPhone' | 'toPc';

/** Starts paired devices, with helpers that work in either direction. */
export async function startTransferDevices(
  options: DevicesOptions & { isAccepting?: boolean } = {},
) {
  const devices = await startPairedDevices(options);
  const { phone, desktop, pairingId } = devices;
  const getPhoneJobs = () => phone.runtime.features.files.getJobs(pairingId);
  const getOffers = () => phone.runtime.features.files.offers.getState().offers;
  if (options.isAccepting ?? true)
    phone.runtime.features.files.offers.subscribe(() => getOffers()[0]?.accept());

  const getJobs = async (id: string) => ({
    onPhone: getPhoneJobs()
      .store.getState()
      .jobs.find((job) => job.id === id),
    onDesktop: (await desktop.api.files.list({ pairingId })).find((job) => job.id === id),
  });

  return {
    ...devices,
    getPhoneJobs,
    getOffers,
    getJobs,
    getOutputDirectory: (direction: Direction) =>
      direction === 'toPc'
        ? desktop.services.defaultDownloadDirectory
        : join(phone.directory, 'Download'),

    /** Creates a file outside both devices' directories. A number stands for that many random bytes. */
    async createSource(path: string, content: string | Uint8Array | number): Promise<string> {
      const absolutePath = join(devices.directory, 'sources', path);
      await mkdir(dirname(absolutePath), { recursive: true });
      await writeFile(absolutePath, typeof content === 'number' ? randomBytes(content) : content);
      return absolutePath;
    },

    send: (direction: Direction, paths: string[]) =>
      direction === 'toPc'
        ? phone.runtime.features.files.sendFiles(pairingId, paths)
        : desktop.api.files.sendPaths({ pairingId, paths }),

    /** Waits until the job matches `expected` on both devices. */
    waitForJobs: (id: string, expected: object) =>
      expect
        .poll(() => getJobs(id), { timeout: 30_000, interval: 20 })
        .toMatchObject({ onPhone: expected, onDesktop: expected }),
  };
}
