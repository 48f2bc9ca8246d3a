import { mkdir } from 'node:fs/promises';
import { createDesktopLink, runInBackground, type DesktopLink } from '@nearside/link';
import { MAX_ENDPOINT_COUNT } from '@nearside/protocol';
import { createAlerts } from './alerts';
import { createApiServer } from './api/api-server';
import { createContentCache } from './api/content-route';
import { addTrpcRoute } from './api/trpc-route';
import { createAppRouter, type AppRouter } from './app-router';
import type { DesktopContext } from './context';
import { removeInstance, writeInstance } from './instance/instance-file';
import { createLanServer, type LanOptions } from './lan/lan-server';
import { addLinkRoutes } from './lan/link-routes';
import type { DesktopServices } from './os/services';
import { createPhoneAttacher } from './phones';
import { openSettings } from './settings';
import { PRIVATE_DIRECTORY_MODE } from './storage/files';
import { createPairingRepository } from './storage/pairing-repository';
import { openPhoneStorage } from './storage/phone-storage';
import { removeTemporaryFiles } from './storage/temporary-files';
import { createTransferHost } from './transfers/transfer-host';
import { createAppWindow, createUiUrl } from './window';

export interface CompanionOptions {
  dataDirectory: string;
  /** The built UI. Null serves only the API. */
  uiDirectory: string | null;
  lan: LanOptions;
  /** The loopback port of the UI and the API. Omit it for a free one. */
  apiPort?: number;
  services: DesktopServices;
  /** Runs when the user's Quit has stopped the companion. */
  onQuit?(): void;
}

export interface Companion {
  /** Holds the API token. */
  uiUrl: string;
  lanPort: number;
  link: DesktopLink;
  /** Calls the API without a connection. */
  api: ReturnType<AppRouter['createCaller']>;
  stop(): Promise<void>;
}

type Cleanup = () => void | Promise<void>;

/** Starts the parts in dependency order. Each adds the step that stops it to `cleanups`. */
async function startParts(
  options: CompanionOptions,
  cleanups: Cleanup[],
  quit: () => void,
): Promise<Omit<Companion, 'stop'>> {
  const { dataDirectory, services } = options;
  const { scheduler, logger, network } = services;

  await mkdir(dataDirectory, { recursive: true, mode: PRIVATE_DIRECTORY_MODE });
  await removeTemporaryFiles(dataDirectory);
  const settings = openSettings(dataDirectory, services);
  const pairings = createPairingRepository(dataDirectory, logger);
  const phoneStorage = await openPhoneStorage(dataDirectory, services.secrets, logger);
  cleanups.push(phoneStorage.close);
  const activePairings = (await pairings.list()).filter(({ state }) => state === 'active');
  await phoneStorage.removeAllExcept(activePairings.map(({ id }) => id));

  const apiServer = createApiServer(options.uiDirectory, logger);
  const apiListener = await apiServer.listen(options.apiPort);
  const lanServer = createLanServer(dataDirectory, services);
  cleanups.push(apiListener.close);
  const lanListener = await lanServer.listen(options.lan);
  cleanups.push(lanListener.close);
  const getListener = () => ({
    addresses: network.listAddresses().slice(0, MAX_ENDPOINT_COUNT),
    port: lanListener.port,
  });

  const appWindow = createAppWindow(services.shell, (path) => createUiUrl(apiListener, path));
  const alerts = createAlerts(services, settings.store, appWindow.open);
  cleanups.push(alerts.stop);

  const link = createDesktopLink({ ...services, pairings, getListener });
  const getDownloadDirectory = () => settings.store.getState().downloadDirectory;
  const transferHost = createTransferHost({
    dataDirectory,
    getDownloadDirectory,
    scheduler,
    logger,
  });
  const attach = createPhoneAttacher(link, (peer) => ({
    peer,
    transfers: transferHost.attach(peer),
    openDocument: phoneStorage.createDocumentOpener(peer),
  }));
  const context: DesktopContext = {
    scheduler,
    logger,
    services,
    dataDirectory,
    settings: settings.store,
    alerts,
    content: createContentCache(apiServer.routes, attach),
    lan: lanServer.routes,
    api: apiServer.routes,
    attach,
  };
  const appRouter = createAppRouter({
    context,
    link,
    settings,
    services,
    appWindow,
    getListener,
    quit,
  });

  cleanups.push(() => link.stop());
  await link.start();
  addLinkRoutes(lanServer.routes, link, transferHost);
  addTrpcRoute(apiServer.routes, appRouter, logger);
  cleanups.push(network.announce(lanListener.port));

  await writeInstance(dataDirectory, {
    pid: process.pid,
    origin: apiListener.origin,
    token: apiListener.token,
  });
  cleanups.push(() => removeInstance(dataDirectory));
  logger.log('companion.started');
  return {
    uiUrl: createUiUrl(apiListener),
    lanPort: lanListener.port,
    link,
    api: appRouter.createCaller({}),
  };
}

export async function startCompanion(options: CompanionOptions): Promise<Companion> {
  const { logger } = options.services;
  const cleanups: Cleanup[] = [];
  let stopped: Promise<void> | undefined;

  async function runCleanups() {
    for (const cleanup of cleanups.toReversed()) {
      try {
        await cleanup();
      } catch {
        logger.log('companion.cleanup_failed');
      }
    }
  }
  const stop = () => (stopped ??= runCleanups());
  const quit = () => runInBackground(logger, 'companion.quit', stop().then(options.onQuit));

  try {
    return { ...(await startParts(options, cleanups, quit)), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
