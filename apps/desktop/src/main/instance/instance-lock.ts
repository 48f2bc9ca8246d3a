import { mkdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { uptime } from 'node:os';
import { SECOND_MS } from '@nearside/protocol';
import { hasErrorCode, PRIVATE_DIRECTORY_MODE } from '../storage/files';
import { isProcessRunning } from './instance-file';

/** The longest time between the creation of the lock file and the write of its pid. */
const WRITE_TIMEOUT_MS = 2 * SECOND_MS;

async function isLockStale(path: string): Promise<boolean> {
  const [text, { mtimeMs }] = await Promise.all([readFile(path, 'utf8'), stat(path)]);
  const ageMs = Date.now() - mtimeMs;
  if (text === '') return ageMs > WRITE_TIMEOUT_MS;
  // After a reboot the pid may belong to an unrelated process.
  return (
    ageMs > uptime() * SECOND_MS || Number(text) === process.pid || !isProcessRunning(Number(text))
  );
}

/** Returns the function that releases the lock, or null when a running process holds it. */
export async function acquireInstanceLock(
  dataDirectory: string,
): Promise<(() => Promise<void>) | null> {
  const path = join(dataDirectory, 'instance.lock');
  const release = () => rm(path, { force: true });
  await mkdir(dataDirectory, { recursive: true, mode: PRIVATE_DIRECTORY_MODE });
  try {
    await writeFile(path, String(process.pid), { flag: 'wx' });
    return release;
  } catch (error) {
    if (!hasErrorCode(error, 'EEXIST')) throw error;
  }
  try {
    if (!(await isLockStale(path))) return null;
    await release();
  } catch (error) {
    // The holder has just released the lock.
    if (!hasErrorCode(error, 'ENOENT')) throw error;
  }
  return acquireInstanceLock(dataDirectory);
}
