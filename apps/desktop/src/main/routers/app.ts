import type { DesktopLinkServices } from '@nearside/link';
import { z } from 'zod';
import packageJson from '../../../package.json' with { type: 'json' };
import { procedure, router } from '../api/trpc';
import type { DesktopServices } from '../os/services';
import type { AppWindow } from '../window';

export interface CompanionRouterOptions {
  services: DesktopServices;
  appWindow: AppWindow;
  getListener: DesktopLinkServices['getListener'];
  quit(): void;
}

export function createCompanionRouter({
  services,
  appWindow,
  getListener,
  quit,
}: CompanionRouterOptions) {
  return router({
    getInfo: procedure.query(() => ({
      version: packageJson.version,
      deviceName: services.deviceName,
      platform: process.platform,
      totalMemoryBytes: services.totalMemoryBytes,
      isBackendConfigured: services.backend !== null,
      listener: getListener(),
    })),
    observeNavigation: procedure.subscription(({ signal }) => appWindow.navigation.observe(signal)),
    openWindow: procedure
      .input(z.object({ path: z.string().optional() }))
      .mutation(({ input }) => appWindow.open(input.path)),
    openUrl: procedure
      .input(z.object({ url: z.string() }))
      .mutation(({ input }) => services.shell.openUrl(input.url)),
    quit: procedure.mutation(() => {
      // Deferred, so that the caller receives its answer first.
      setImmediate(quit);
    }),
  });
}
