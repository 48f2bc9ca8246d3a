import { logFailure } from '@nearside/link';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../hooks/use-runtime';
import type { InstalledApp } from '../../platform/apps';

type AppList = { status: 'loading' | 'failed' } | { status: 'loaded'; apps: InstalledApp[] };

/** Excluded apps come first. The order is fixed at load, so that a row stays under the finger. */
export function useExcludableApps() {
  const { features, log } = useRuntime();
  const [appList, setAppList] = useState<AppList>({ status: 'loading' });
  const isLoading = appList.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    const { listExcludableApps, excludedApps } = features.notifications;
    const isExcluded = (app: InstalledApp) => excludedApps.isExcluded(app.packageName);
    listExcludableApps().then(
      (apps) =>
        setAppList({
          status: 'loaded',
          apps: [...apps.filter(isExcluded), ...apps.filter((app) => !isExcluded(app))],
        }),
      (error: unknown) => {
        logFailure(log, 'apps.list', error);
        setAppList({ status: 'failed' });
      },
    );
  }, [features, log, isLoading]);

  return { appList, reload: () => setAppList({ status: 'loading' }) };
}
