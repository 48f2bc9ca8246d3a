import { useEffect } from 'react';
import { navigate, useRoute, type FeatureTab, type RouteParams } from '../app';

const paramsByTab = new Map<string, RouteParams>();

/** Records the current values of the tab's `restoredParams`. */
export function useTabHistory(pairingId: string, tab: FeatureTab | undefined) {
  const params = useRoute((route) => route.params);
  useEffect(() => {
    if (!tab) return;
    const entries = Object.entries(params).filter(([name]) => tab.restoredParams?.includes(name));
    paramsByTab.set(`${pairingId}/${tab.id}`, Object.fromEntries(entries));
  }, [pairingId, tab, params]);
}

/** Opens a tab with the parameters that it last had for this phone. */
export function openTab(pairingId: string, tabId: string) {
  navigate(tabId, paramsByTab.get(`${pairingId}/${tabId}`));
}
