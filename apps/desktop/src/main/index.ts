import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FirebaseConfig } from '@nearside/link/firebase/config';
import { getErrorCode, SECOND_MS } from '@nearside/protocol';
import { Command, InvalidArgumentError } from 'commander';
import { getDefaultDataDirectory } from './instance/instance-file';
import { acquireInstanceLock } from './instance/instance-lock';
import { createDesktopServices } from './os/create-services';
import { startCompanion } from './start-companion';

/** Defined by the build. */
declare const FIREBASE_CONFIG: FirebaseConfig | null;

const DEFAULT_LAN_PORT = 28517;
const HANDOVER_ATTEMPT_COUNT = 40;
const HANDOVER_RETRY_MS = SECOND_MS / 4;

interface LaunchOptions {
  dataDirectory: string;
  background: boolean;
  host?: string;
  port: number;
}

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65535)
    throw new InvalidArgumentError('Use a number from 0 to 65535.');
  return Number(text);
}

function parseOptions(): LaunchOptions {
  const options = new Command('nearside')
    .description('Starts Nearside, or shows its window when it is already running')
    .option(
      '--data-directory <directory>',
      'where pairings and settings are kept',
      getDefaultDataDirectory(),
    )
    .option('--background', 'do not open the window', false)
    .option('--host <address>', 'accept phones on this IP address only')
    .option('--port <number>', 'the port for phones, on first start', parsePort, DEFAULT_LAN_PORT)
    .parse()
    .opts<LaunchOptions>();
  return { ...options, dataDirectory: resolve(options.dataDirectory) };
}

async function runCompanion(
  { dataDirectory, background, host, port }: LaunchOptions,
  releaseLock: () => Promise<void>,
) {
  const hostArguments = host === undefined ? [] : ['--host', host];
  const services = createDesktopServices({
    dataDirectory,
    firebaseConfig: FIREBASE_CONFIG,
    lanHost: host,
    loginCommand: [
      process.execPath,
      ...process.execArgv,
      import.meta.filename,
      '--background',
      '--data-directory',
      dataDirectory,
      ...hostArguments,
    ],
  });
  // One failed background task must not disconnect every phone.
  process.on('unhandledRejection', (error) =>
    services.logger.log('process.unhandled_rejection', { code: getErrorCode(error) }),
  );

  const exit = () => void releaseLock().finally(() => process.exit());
  const uiDirectory = join(import.meta.dirname, '..', 'ui');
  const companion = await startCompanion({
    dataDirectory,
    uiDirectory,
    lan: { host, port },
    services,
    onQuit: exit,
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.once(signal, () => void companion.stop().then(exit));

  console.log(`Nearside is running. Phones connect to port ${companion.lanPort}.`);
  if (background) return;
  await companion.api.app
    .openWindow({})
    .catch(() => console.log(`Open this address in a browser: ${companion.uiUrl}`));
}

/** Returns false when the process that holds the lock is still starting, or is stopping. */
async function showRunningCompanion({
  dataDirectory,
  background,
}: LaunchOptions): Promise<boolean> {
  const { CompanionUnavailableError, withCompanion } = await import('./instance/connect');
  try {
    await withCompanion<unknown>(dataDirectory, (api) =>
      background ? api.app.getInfo.query() : api.app.openWindow.mutate({}),
    );
    console.log('Nearside is already running.');
  } catch (error) {
    if (error instanceof CompanionUnavailableError) return false;
    throw new Error('Nearside is already running, but its window could not be opened.', {
      cause: error,
    });
  }
  return true;
}

async function launch(options: LaunchOptions): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < HANDOVER_ATTEMPT_COUNT; attemptIndex += 1) {
    const releaseLock = await acquireInstanceLock(options.dataDirectory);
    if (releaseLock) return runCompanion(options, releaseLock);
    if (await showRunningCompanion(options)) return;
    await sleep(HANDOVER_RETRY_MS);
  }
  throw new Error(
    `Another Nearside process uses ${options.dataDirectory} but does not answer. End it and try again.`,
  );
}

try {
  await launch(parseOptions());
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
