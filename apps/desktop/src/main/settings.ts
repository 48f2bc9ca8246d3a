import { join } from 'node:path';
import type { ReadonlyStore } from '@nearside/link';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { DesktopServices } from './os/services';
import { openDocument } from './storage/document';

const settingsSchema = z.object({
  downloadDirectory: z.string().trim().max(4096),
  theme: z.enum(['system', 'light', 'dark']),
  alertsForNotifications: z.boolean(),
  alertsForTexts: z.boolean(),
  alertsForCalls: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const settingsChangeSchema = settingsSchema.partial();

export interface SettingsStore {
  readonly store: ReadonlyStore<Settings>;
  update(change: Partial<Settings>): Promise<void>;
}

/** Only the user's changes are stored, so that a new setting needs no migration. */
export function openSettings(dataDirectory: string, services: DesktopServices): SettingsStore {
  const changes = openDocument({
    path: join(dataDirectory, 'settings.json'),
    schema: settingsChangeSchema,
    initialValue: {},
    logger: services.logger,
  });
  const store = createStore<Settings>(() => ({
    downloadDirectory: services.defaultDownloadDirectory,
    theme: 'system',
    alertsForNotifications: true,
    alertsForTexts: true,
    alertsForCalls: true,
    ...changes.get(),
  }));
  return {
    store,
    async update(change) {
      await changes.set({ ...changes.get(), ...change });
      store.setState(change);
    },
  };
}
