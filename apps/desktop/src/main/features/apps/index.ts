import { appIconContent, canShowMultipleApps, listApps } from '@nearside/protocol/features/apps';
import { packageNameSchema } from '@nearside/protocol/features/control';
import { z } from 'zod';
import { observeStore } from '../../api/observe';
import { phoneProcedure, router } from '../../api/trpc';
import type { DesktopContext } from '../../context';
import { createAppLauncher } from './launcher';
import { openAppShortcuts } from './shortcuts';

export type { AppLauncher } from './launcher';
export type AppsFeature = ReturnType<typeof createAppsFeature>;

export function createAppsFeature(context: DesktopContext) {
  const { totalMemoryBytes } = context.services;
  const phones = context.attach((phone) => {
    const shortcuts = openAppShortcuts(phone, context.logger);
    return {
      peer: phone.peer,
      shortcuts,
      launch: createAppLauncher(phone.peer, shortcuts, totalMemoryBytes),
    };
  });
  context.content.register(appIconContent);

  return {
    getLauncher: (pairingId: string) => phones.get(pairingId).launch,
    router: router({
      list: phoneProcedure.query(async ({ input }) => {
        const { apps } = await phones.get(input.pairingId).peer.request(listApps, {});
        return {
          apps: apps.sort((first, second) => first.label.localeCompare(second.label)),
          canShowMultiple: canShowMultipleApps(totalMemoryBytes),
        };
      }),
      observeShortcuts: phoneProcedure.subscription(({ input, signal }) =>
        observeStore(phones.get(input.pairingId).shortcuts.store, signal),
      ),
      setPinned: phoneProcedure
        .input(z.object({ packageName: packageNameSchema, isPinned: z.boolean() }))
        .mutation(({ input }) =>
          phones.get(input.pairingId).shortcuts.setPinned(input.packageName, input.isPinned),
        ),
    }),
  };
}
