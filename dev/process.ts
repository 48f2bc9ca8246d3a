import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** Resolves `path` against the directory in which the user ran npm. */
export function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

/** Resolves on Ctrl-C, on SIGTERM, or when a parent process with an IPC channel ends. */
export function waitForShutdown(): Promise<void> {
  return new Promise((resolveShutdown) => {
    for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'disconnect']) {
      process.on(event, () => resolveShutdown());
    }
  });
}
