import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { SECOND_MS } from '@nearside/protocol';

const RUN_TIMEOUT_MS = 20 * SECOND_MS;

/** The environment variable from which a script reads its input, as JSON. */
export const SCRIPT_INPUT_VARIABLE = 'NEARSIDE_INPUT';

/** Starts other programs, never through a shell. */
export interface Programs {
  /** Resolves when `command` exits with status 0. */
  run(command: string, args: string[], environment?: Record<string, string>): Promise<void>;
  /** Resolves when `command` has started. It may outlive the companion. */
  launch(command: string, args: string[]): Promise<void>;
}

export const systemPrograms: Programs = {
  async run(command, args, environment) {
    const env = { ...process.env, ...environment };
    await promisify(execFile)(command, args, { env, timeout: RUN_TIMEOUT_MS, windowsHide: true });
  },
  async launch(command, args) {
    const child = spawn(command, args, { detached: true, stdio: 'ignore' });
    await once(child, 'spawn');
    child.unref();
  },
};

/** Runs the constant `script` with `input` in `$data`, so that no value is ever parsed as code. */
export function runPowerShell(programs: Programs, script: string, input: object): Promise<void> {
  const prelude = `$ErrorActionPreference = 'Stop'; $data = $env:${SCRIPT_INPUT_VARIABLE} | ConvertFrom-Json`;
  const encodedScript = Buffer.from(`${prelude}\n${script}`, 'utf16le').toString('base64');
  return programs.run(
    'powershell.exe',
    ['-NoProfile', '-NonInteractive', '-EncodedCommand', encodedScript],
    {
      [SCRIPT_INPUT_VARIABLE]: JSON.stringify(input),
    },
  );
}
