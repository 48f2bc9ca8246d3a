import { spawnSync } from 'node:child_process';
import { utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createTemporaryDirectory } from '../../../test/temporary-directory';
import { acquireInstanceLock } from './instance-lock';

function createLockedDirectory(pid) {
  const directory = createTemporaryDirectory();
  writeFileSync(join(directory, 'instance.lock'), String(pid));
  return directory;
}

test('the lock of a running process is not acquired', async () => {
  expect(await acquireInstanceLock(createLockedDirectory(process.ppid))).toBeNull();
});

test('the lock of an ended process is acquired', async () => {
  const { pid } = spawnSync(process.execPath, ['--version']);
  expect(await acquireInstanceLock(createLockedDirectory(pid))).not.toBeNull();
});

test('a lock from before the last boot is acquired although its pid is in use', async () => {
  const directory = createLockedDirectory(process.ppid);
  utimesSync(join(directory, 'instance.lock'), 0, 0);
  expect(await acquireInstanceLock(directory)).not.toBeNull();
});
