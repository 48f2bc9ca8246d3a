import type { DesktopLink } from '@nearside/link';
import { router } from './api/trpc';
import type { DesktopContext } from './context';
import { createFeatures } from './features';
import { createCompanionRouter, type CompanionRouterOptions } from './routers/app';
import { createPairingRouter } from './routers/pairing';
import { createPhonesRouter } from './routers/phones';
import { createSettingsRouter } from './routers/settings';
import type { SettingsStore } from './settings';

interface AppRouterOptions extends CompanionRouterOptions {
  context: DesktopContext;
  link: DesktopLink;
  settings: SettingsStore;
}

/** The whole API of the UI and the CLI. */
export function createAppRouter({ context, link, settings, ...options }: AppRouterOptions) {
  return router({
    app: createCompanionRouter(options),
    pairing: createPairingRouter(link.pairing),
    phones: createPhonesRouter(link),
    settings: createSettingsRouter(settings, options.services),
    ...createFeatures(context),
  });
}

export type AppRouter = ReturnType<typeof createAppRouter>;
