import { runInBackground, type Logger } from '@nearside/link';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Phone } from '../../context';

const MAX_RECENT_APP_COUNT = 12;

/** Package names: pins in the order of pinning, recents newest first. */
const shortcutsSchema = z.object({ pinned: z.array(z.string()), recent: z.array(z.string()) });
type Shortcuts = z.infer<typeof shortcutsSchema>;

export type AppShortcuts = ReturnType<typeof openAppShortcuts>;

export function openAppShortcuts(phone: Phone, logger: Logger) {
  const document = phone.openDocument('apps', shortcutsSchema, { pinned: [], recent: [] });
  const store = createStore(() => document.get());

  function saveChange(change: Partial<Shortcuts>): Promise<void> {
    store.setState(change);
    return document.set(store.getState());
  }

  return {
    store,
    setPinned(packageName: string, isPinned: boolean): Promise<void> {
      const others = store.getState().pinned.filter((other) => other !== packageName);
      return saveChange({ pinned: isPinned ? [...others, packageName] : others });
    },
    addRecent(packageName: string): void {
      const recent = [...new Set([packageName, ...store.getState().recent])].slice(
        0,
        MAX_RECENT_APP_COUNT,
      );
      runInBackground(logger, 'apps.saveRecent', saveChange({ recent }));
    },
  };
}
