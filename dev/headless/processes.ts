import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import type { Endpoint } from '@nearside/protocol';
import { ROOT_DIRECTORY } from '../process';

/** Without its optimizing compilers, V8 runs JavaScript about as fast as Hermes does. */
export const INTERPRETER_FLAGS = ['--no-opt', '--no-sparkplug'];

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
}

export type HeadlessProcess = ReturnType<typeof spawnHeadless>;

/** Runs the entry file `entry` of this directory. It ends when this process does. */
export function spawnHeadless(
  entry: 'desktop' | 'phone',
  args: string[],
  options: SpawnOptions = {},
) {
  const { commandPrefix = [], nodeFlags = [] } = options;
  const entryPath = fileURLToPath(new URL(`${entry}.ts`, import.meta.url));
  const [command = process.execPath, ...commandArgs] = [
    ...commandPrefix,
    process.execPath,
    ...nodeFlags,
    ...['--import', 'tsx', entryPath, ...args],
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
