import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/use-runtime';
import { Row } from '../ui';

function describeExclusions(appCount: number): string {
  if (appCount === 0) return 'Notifications from every app are shared';
  return appCount === 1 ? '1 app stays on this phone' : `${appCount} apps stay on this phone`;
}

export function ExcludedAppsRow() {
  const { excludedApps } = useRuntime().features.notifications;
  const appCount = useStore(excludedApps.store, ({ apps }) => apps.length);
  return (
    <Row
      icon="notifications-off-outline"
      title="Excluded apps"
      subtitle={describeExclusions(appCount)}
      onPress={() => router.push('/excluded-apps')}
    />
  );
}
