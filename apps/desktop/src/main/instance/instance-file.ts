import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { parseJson } from '@nearside/protocol';
import envPaths from 'env-paths';
import writeFileAtomic from 'write-file-atomic';
import { z } from 'zod';
import { hasErrorCode, PRIVATE_FILE_MODE } from '../storage/files';

const instanceSchema = z.object({ pid: z.int().positive(), origin: z.url(), token: z.string() });

/** How the CLI and a second launch reach the running companion. */
export type Instance = z.infer<typeof instanceSchema>;

const getInstancePath = (dataDirectory: string) => join(dataDirectory, 'instance.json');

export function getDefaultDataDirectory(): string {
  return envPaths('nearside', { suffix: '' }).data;
}

/** False also when `pid` belongs to another user. */
export function isProcessRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

export function writeInstance(dataDirectory: string, instance: Instance): Promise<void> {
  return writeFileAtomic(getInstancePath(dataDirectory), JSON.stringify(instance), {
    mode: PRIVATE_FILE_MODE,
    fsync: false,
  });
}

export function removeInstance(dataDirectory: string): Promise<void> {
  return rm(getInstancePath(dataDirectory), { force: true });
}

/** Returns null when there is no file, or the process that wrote it has ended. */
export async function readInstance(dataDirectory: string): Promise<Instance | null> {
  try {
    const { data } = instanceSchema.safeParse(
      parseJson(await readFile(getInstancePath(dataDirectory), 'utf8')),
    );
    return data && isProcessRunning(data.pid) ? data : null;
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT', 'ENOTDIR')) return null;
    throw error;
  }
}
