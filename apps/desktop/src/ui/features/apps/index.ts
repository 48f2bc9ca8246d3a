import { lazy } from 'react';
import { IoAppsOutline } from 'react-icons/io5';
import { queryClient } from '../../api';
import { getRefusal, usePhonesStore, type FeatureUi, type SearchSource } from '../../app';
import { APP_WINDOW_ID, openAppWindow } from './open-app-window';
import { getAppIconUrl, getAppListOptions } from './queries';
import { searchApps } from './search-apps';

const appSource: SearchSource = {
  label: 'Apps',
  feature: 'apps',
  async search(query, { pairingId }) {
    const phone = usePhonesStore
      .getState()
      .phones?.find((candidate) => candidate.pairingId === pairingId);
    if (getRefusal(phone ?? null, 'apps', { isLanOnly: true })) return [];
    const { apps } = await queryClient.fetchQuery(getAppListOptions(pairingId));
    return searchApps(apps, query).map(({ packageName, label }) => ({
      id: packageName,
      title: label,
      subtitle: 'Open in its own window',
      imageUrl: getAppIconUrl(pairingId, packageName),
      imageShape: 'square',
      onSelect: () => openAppWindow(pairingId, packageName),
    }));
  },
};

export const appsUi: FeatureUi = {
  id: 'apps',
  tab: {
    id: 'apps',
    label: 'Apps',
    icon: IoAppsOutline,
    order: 40,
    Component: lazy(async () => ({ default: (await import('./AppsTab')).AppsTab })),
  },
  windows: [
    {
      id: APP_WINDOW_ID,
      title: 'App',
      Component: lazy(async () => ({ default: (await import('./AppWindow')).AppWindow })),
    },
  ],
  searchSources: [appSource],
};
