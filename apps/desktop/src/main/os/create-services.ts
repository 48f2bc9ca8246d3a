import { homedir, hostname, totalmem } from 'node:os';
import { join } from 'node:path';
import { systemScheduler as scheduler } from '@nearside/link';
import type { FirebaseConfig } from '@nearside/link/firebase/config';
import { MAX_DEVICE_NAME_LENGTH, truncateCodePoints } from '@nearside/protocol';
import { createFileLogger } from '../storage/file-logger';
import { createLinuxAlertPresenter } from './alerts/linux';
import { createMacAlertPresenter } from './alerts/macos';
import { createWindowsAlertPresenter } from './alerts/windows';
import { createSecretStore, systemKeychain } from './keychain';
import { createLazyBackend } from './lazy-backend';
import { createLocalNetwork } from './local-network';
import { createLoginItem } from './login-item';
import { systemPrograms as programs } from './programs';
import type { DesktopServices } from './services';
import { createShell } from './shell';
import type { AlertPresenter } from './types';
import { createFileClipboard } from './file-clipboard';
import { createSystemClipboard } from './clipboard';
import { createHandsFree } from './hands-free';

export interface ServiceOptions {
  dataDirectory: string;
  firebaseConfig: FirebaseConfig | null;
  /** The LAN listener's only address, or undefined for every interface. */
  lanHost: string | undefined;
  /** The executable and arguments that start the companion at login. */
  loginCommand: string[];
}

function createAlertPresenter(): AlertPresenter {
  if (process.platform === 'win32') return createWindowsAlertPresenter(programs);
  if (process.platform === 'darwin') return createMacAlertPresenter(programs);
  return createLinuxAlertPresenter();
}

function getDeviceName(): string {
  return (
    truncateCodePoints(hostname().replace(/\.(local|lan|home)$/, ''), MAX_DEVICE_NAME_LENGTH) ||
    'Computer'
  );
}

/** Builds the production services of this operating system. */
export function createDesktopServices({
  dataDirectory,
  firebaseConfig,
  lanHost,
  loginCommand,
}: ServiceOptions): DesktopServices {
  const { platform, env: environment } = process;
  const logger = createFileLogger(dataDirectory, scheduler);
  return {
    deviceName: getDeviceName(),
    totalMemoryBytes: totalmem(),
    defaultDownloadDirectory: join(homedir(), 'Downloads', 'Nearside'),
    scheduler,
    logger,
    secrets: createSecretStore(dataDirectory, systemKeychain, logger),
    backend:
      firebaseConfig &&
      createLazyBackend(async () => {
        const { createFirebaseBackend } = await import('@nearside/link/firebase');
        return createFirebaseBackend(firebaseConfig, { scheduler, logger });
      }),
    network: createLocalNetwork(lanHost, scheduler, logger),
    alertPresenter: createAlertPresenter(),
    handsFree: createHandsFree(platform, logger),
    shell: createShell({ platform, environment, dataDirectory, programs }),
    clipboard: createSystemClipboard(process),
    fileClipboard: createFileClipboard(process),
    loginItem: createLoginItem({
      platform,
      environment,
      homeDirectory: homedir(),
      command: loginCommand,
      programs,
    }),
  };
}
