import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

const INITIAL_PARENT_PID = process.ppid;
const PARENT_CHECK_INTERVAL_MS = 250;

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** Resolves `path` against the directory in which the user ran npm. */
export function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

/** Resolves on Ctrl-C, on SIGTERM, or when the npm or Node process that started this one ends. */
export function waitForShutdown(): Promise<void> {
  return new Promise((resolveShutdown) => {
    for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'disconnect']) {
      process.on(event, () => resolveShutdown());
    }
    if (process.connected === false) resolveShutdown();
    if (!process.env.npm_lifecycle_event) return;

    // npm passes a signal only to the shell that runs the script, which ends without passing it on.
    setInterval(() => {
      if (process.ppid !== INITIAL_PARENT_PID) resolveShutdown();
    }, PARENT_CHECK_INTERVAL_MS).unref();
  });
}
