import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { openNodeDatabase } from '@nearside/dev/stand-ins/node/database';
import { expect, onTestFinished, test } from 'vitest';

/** Runs `dev:headless` until it prints `ready`, stops it, and returns its exit code. */
async function runUntilReady(directory) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/commands/headless.ts', '--data-directory', directory],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  onTestFinished(() => void child.kill());
  createInterface(child.stdout).on('line', (line) => line === 'ready' && child.kill());
  const [exitCode] = await once(child, 'exit');
  return exitCode;
}

test(
  'dev:headless restarts on the same directory with the same pairing',
  { timeout: 120_000 },
  async () => {
    const directory = await mkdtemp(join(tmpdir(), 'nearside-headless-'));
    onTestFinished(() => rm(directory, { recursive: true, force: true }));

    const exitCodes = [await runUntilReady(directory), await runUntilReady(directory)];

    const database = openNodeDatabase(join(directory, 'phone/nearside.db'));
    onTestFinished(database.close);
    expect(exitCodes).toEqual([0, 0]);
    expect(await database.getAll('SELECT state FROM pairings')).toEqual([{ state: 'active' }]);
  },
);
