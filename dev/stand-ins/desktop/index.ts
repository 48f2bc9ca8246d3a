import { join } from 'node:path';
import type { DesktopServices } from '@nearside/desktop/src/main/os/services';
import { createFileLogger } from '@nearside/desktop/src/main/storage/file-logger';
import { createFileSecretStore } from '@nearside/desktop/src/main/storage/file-secret-store';
import type { Scheduler } from '@nearside/link';
import { GB } from '@nearside/protocol';
import type { BackendFactory } from '../backend-factory';
import { createSchedulerStandIn } from '../clock';
import { createAlertPresenterStandIn } from './alert-presenter';
import { createLocalNetworkStandIn } from './local-network';
import { createLoginItemStandIn } from './login-item';
import { createShellStandIn } from './shell';
import { createFileClipboardStandIn } from './file-clipboard';
import { createSystemClipboardStandIn } from './clipboard';
import { createHandsFreeStandIn } from './hands-free';

export interface ComputerOptions {
  name?: string;
  totalMemoryBytes?: number;
  /** What the QR code and mDNS report. Defaults to the loopback address. */
  addresses?: string[];
}

export interface ComputerEnvironment {
  dataDirectory: string;
  clock: Scheduler;
  createBackend: BackendFactory | null;
}

export type SimulatedComputer = ReturnType<typeof createSimulatedComputer>;

/** Builds every stand-in. The result is the companion's services, and outlives the companion. */
export function createSimulatedComputer(
  environment: ComputerEnvironment,
  options: ComputerOptions = {},
) {
  const { dataDirectory, clock, createBackend } = environment;
  const scheduler = createSchedulerStandIn(clock);
  const logger = createFileLogger(dataDirectory, scheduler);

  return {
    deviceName: options.name ?? 'Studio Laptop',
    totalMemoryBytes: options.totalMemoryBytes ?? 16 * GB,
    defaultDownloadDirectory: join(dataDirectory, 'Downloads'),
    scheduler,
    logger,
    backend: createBackend?.({ scheduler, logger }) ?? null,
    secrets: createFileSecretStore(dataDirectory, logger),
    network: createLocalNetworkStandIn(options.addresses ?? ['127.0.0.1']),
    alertPresenter: createAlertPresenterStandIn(),
    shell: createShellStandIn(),
    handsFree: createHandsFreeStandIn(),
    clipboard: createSystemClipboardStandIn(),
    fileClipboard: createFileClipboardStandIn(),
    loginItem: createLoginItemStandIn(),
  } satisfies DesktopServices & Record<string, unknown>;
}
