import { z } from 'zod';
import type { InstalledApp } from '../../platform/apps';
import type { FeatureContext } from '../../runtime/context';

const excludedAppsSchema = z.object({
  /** The label lets Settings list an app that has no launcher icon. */
  apps: z.array(z.object({ packageName: z.string(), label: z.string() })).default([]),
});

export type ExcludedApps = Awaited<ReturnType<typeof loadExcludedApps>>;

/** The apps whose notifications and media stay on the phone, for every computer. */
export async function loadExcludedApps({ loadValue, services }: FeatureContext) {
  const { store, update } = await loadValue('excludedApps', excludedAppsSchema);
  const inclusionTimes = new Map<string, number>();

  return {
    store,
    isExcluded: (packageName: string) =>
      store.getState().apps.some((app) => app.packageName === packageName),

    /** True when the user included `packageName` again at or after the wall time `time`. */
    wasIncludedSince: (packageName: string, time: number) =>
      (inclusionTimes.get(packageName) ?? -Infinity) >= time,

    setExcluded({ packageName, label }: InstalledApp, isExcluded: boolean): Promise<void> {
      if (!isExcluded) inclusionTimes.set(packageName, services.scheduler.getWallTime());
      return update(({ apps }) => {
        const otherApps = apps.filter((app) => app.packageName !== packageName);
        return { apps: isExcluded ? [...otherApps, { packageName, label }] : otherApps };
      });
    },
  };
}
