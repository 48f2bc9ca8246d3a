import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import type { Endpoint } from '@nearside/protocol';
import rootPackage from '../../package.json' with { type: 'json' };
import { ROOT_DIRECTORY } from '../process';
import { bundleEntry } from './bundle';

/** Without its optimizing compilers, V8 runs JavaScript about as fast as Hermes does. */
export const INTERPRETER_FLAGS = ['--no-opt', '--no-sparkplug'];

/** The flags with which `npm start` runs the companion. */
export const COMPANION_FLAGS = rootPackage.scripts.start
  .split(' ')
  .filter((word) => word.startsWith('--'));

export interface ListeningReport {
  endpoint: Endpoint;
  uiUrl: string;
  /** Null when the companion already has a pairing. */
  qrCode: string | null;
}

export interface SpawnOptions {
  /** A command that runs Node, such as `['ip', 'netns', 'exec', 'phone']`. */
  commandPrefix?: string[];
  nodeFlags?: string[];
  /** The result of `bundleHeadless`. Without it, the sources run through tsx. */
  bundlePath?: string;
}

export type HeadlessProcess = ReturnType<typeof spawnHeadless>;

type Entry = 'desktop' | 'phone';

const getEntryPath = (entry: Entry) => fileURLToPath(new URL(`${entry}.ts`, import.meta.url));

/** Resolves with a bundle's path. Its process has the speed and memory of a production build. */
export async function bundleHeadless(entry: Entry): Promise<string> {
  const directory = join(ROOT_DIRECTORY, '.cache/headless', `${entry}-${process.pid}`);
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  return bundleEntry(getEntryPath(entry), directory);
}

/** Runs the entry file `entry` of this directory. It ends when this process does. */
export function spawnHeadless(entry: Entry, args: string[], options: SpawnOptions = {}) {
  const { commandPrefix = [], nodeFlags = [], bundlePath } = options;
  const [command = process.execPath, ...commandArgs] = [
    ...commandPrefix,
    process.execPath,
    ...nodeFlags,
    ...(bundlePath ? [bundlePath] : ['--import', 'tsx', getEntryPath(entry)]),
    ...args,
  ];
  const child = spawn(command, commandArgs, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  const lines = on(createInterface(child.stdout!), 'line', { close: ['close'] });

  return {
    child,
    exited,

    /** Skips to the next output line that starts with `keyword`, and returns the rest of it. */
    async waitForLine(keyword: 'listening' | 'ready'): Promise<string> {
      for (let next = await lines.next(); !next.done; next = await lines.next()) {
        const [line] = next.value as [string];
        if (line.startsWith(keyword)) return line.slice(keyword.length);
      }
      throw new Error(`the ${entry} process ended before it printed "${keyword}"`);
    },

    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
      child.kill(signal);
      await exited;
    },
  };
}

export async function readListeningReport(desktop: HeadlessProcess): Promise<ListeningReport> {
  return JSON.parse(await desktop.waitForLine('listening')) as ListeningReport;
}

/** The arguments with which the phone finds, and if needed pairs with, the reporting companion. */
export function getPairingArgs({ endpoint, qrCode }: ListeningReport): string[] {
  return ['--endpoint', JSON.stringify(endpoint), ...(qrCode ? ['--qr-code', qrCode] : [])];
}
