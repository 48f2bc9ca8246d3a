import { useStore } from 'zustand';
import type { Settings } from '../runtime/settings';
import { useAction } from './use-action';
import { useRuntime } from './use-runtime';

/** Returns one stored setting and the function that saves a new value. */
export function useSetting<Key extends keyof Settings>(key: Key) {
  const { settings } = useRuntime();
  const value = useStore(settings.store, (state) => state[key]);
  const save = useAction((nextValue: Settings[Key]) =>
    settings.update((current) => ({ ...current, [key]: nextValue })),
  );
  return [value, save.run] as const;
}

export function useIsModelSupported(): boolean {
  const { supportedModels } = useRuntime();
  return useStore(supportedModels.store, () => supportedModels.isSupported());
}

/** Whether Android may stop the link while the app is in the background. */
export function useIsBatteryRestricted(): boolean {
  const status = useStore(useRuntime().permissions.store, (statuses) => statuses.background);
  return status === 'denied' || status === 'blocked';
}
