import { access, constants, mkdir } from 'node:fs/promises';
import { isAbsolute, resolve } from 'node:path';
import { LinkError } from '@nearside/protocol';
import { z } from 'zod';
import { observeStore } from '../api/observe';
import { procedure, router } from '../api/trpc';
import type { DesktopServices } from '../os/services';
import { parseTypedPath } from '../os/typed-path';
import { settingsChangeSchema, type SettingsStore } from '../settings';

/** Creates the directory, and returns its path. */
async function prepareDirectory(typedPath: string): Promise<string> {
  const path = parseTypedPath(typedPath);
  if (!isAbsolute(path))
    throw new LinkError('directory_unusable', 'downloadDirectory is not absolute');
  try {
    await mkdir(path, { recursive: true });
    await access(path, constants.W_OK);
  } catch (error) {
    throw new LinkError('directory_unusable', 'downloadDirectory is not writable', {
      cause: error,
    });
  }
  return resolve(path);
}

export function createSettingsRouter(
  settings: SettingsStore,
  { loginItem, shell }: DesktopServices,
) {
  return router({
    get: procedure.query(() => settings.store.getState()),
    observe: procedure.subscription(({ signal }) => observeStore(settings.store, signal)),
    update: procedure.input(settingsChangeSchema).mutation(async ({ input }) => {
      const change = { ...input };
      if (input.downloadDirectory !== undefined)
        change.downloadDirectory = await prepareDirectory(input.downloadDirectory);
      await settings.update(change);
    }),
    openDownloadDirectory: procedure.mutation(async () => {
      await shell.openPath(await prepareDirectory(settings.store.getState().downloadDirectory));
    }),
    getStartAtLogin: procedure.query(() => loginItem.isEnabled()),
    setStartAtLogin: procedure
      .input(z.object({ isEnabled: z.boolean() }))
      .mutation(({ input }) => loginItem.setEnabled(input.isEnabled)),
  });
}
