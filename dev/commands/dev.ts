import { join } from 'node:path';
import { createSystemClipboard } from '@nearside/desktop/src/main/os/clipboard';
import { systemPrograms } from '@nearside/desktop/src/main/os/programs';
import { createShell } from '@nearside/desktop/src/main/os/shell';
import { systemScheduler } from '@nearside/link';
import { createFirebaseBackend } from '@nearside/link/firebase';
import { Command } from 'commander';
import { ensureBuild } from '../builds';
import { getComputerReport } from '../devices/computer-report';
import { startDesktop } from '../devices/desktop';
import { startEmulators } from '../emulators';
import { startPreviewServer, type PreviewServerOptions } from '../preview-server';
import { resolveUserPath, ROOT_DIRECTORY, waitForShutdown } from '../process';

/** The browser keeps the simulated phone's data for each origin, so the port stays the same. */
const PREVIEW_PORT = 8181;

const { dataDirectory, host } = new Command('npm run dev --')
  .description('Runs the emulators, the companion and the phone preview.')
  .option(
    '--data-directory <path>',
    'the companion’s data',
    resolveUserPath,
    join(ROOT_DIRECTORY, '.cache/dev-companion'),
  )
  .option(
    '--host <address>',
    'this computer’s LAN address, so that a real phone can pair',
    '127.0.0.1',
  )
  .parse()
  .opts<{ dataDirectory: string; host: string }>();

async function startPreview(options: PreviewServerOptions) {
  try {
    return await startPreviewServer({ ...options, port: PREVIEW_PORT });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return startPreviewServer(options);
  }
}

const cleanups: (() => Promise<void>)[] = [];
async function shutDown() {
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) await cleanup();
  process.exit(0);
}
void waitForShutdown().then(shutDown);

console.log('Starting the Firebase emulators. The first start takes a minute or two.');
const [{ config, stop: stopEmulators }, phoneBuild, desktopBuild] = await Promise.all([
  startEmulators(),
  ensureBuild('phone'),
  ensureBuild('desktop'),
]);
cleanups.push(stopEmulators);

// The shell and the clipboard are real; the keychain, alerts, login item and mDNS stay stand-ins.
const shell = createShell({
  platform: process.platform,
  environment: process.env,
  dataDirectory,
  programs: systemPrograms,
});
const desktop = await startDesktop(
  {
    dataDirectory,
    clock: systemScheduler,
    createBackend: (services) => createFirebaseBackend(config, services),
  },
  {
    host,
    addresses: [host],
    uiDirectory: desktopBuild,
    prepare(services) {
      Object.assign(services.shell, shell);
      Object.assign(services.clipboard, createSystemClipboard(process));
    },
    onQuit: () => void shutDown(),
  },
);
cleanups.push(desktop.stop);

const preview = await startPreview({
  buildDirectory: phoneBuild,
  handsFree: desktop.services.handsFree,
  config: { firebase: config, hasSampleData: true, phoneOptions: { permissionStatus: 'denied' } },
  getComputerReport: () => getComputerReport(desktop),
});
cleanups.push(preview.stop);

console.log(`
Nearside is running. Open both pages in a browser; Ctrl-C stops everything.

  Computer   ${desktop.uiUrl}
  Phone      ${preview.origin}/panel

  LAN listener         ${host}:${desktop.lanPort}
  Auth emulator        ${config.emulators?.auth}
  Firestore emulator   ${config.emulators?.firestore}
  Functions emulator   ${config.emulators?.functions}
  Command line         npm run cli -- get-status --data-directory "${dataDirectory}"
`);
