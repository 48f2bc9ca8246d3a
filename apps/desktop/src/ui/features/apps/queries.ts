import { SECOND_MS } from '@nearside/protocol';
import { appIconContent } from '@nearside/protocol/features/apps';
import { getContentUrl, trpc } from '../../api';

/** Long enough that typing in the search box does not list the phone's apps for every key. */
const LIST_STALE_TIME_MS = 15 * SECOND_MS;

export function getAppListOptions(pairingId: string) {
  return trpc.apps.list.queryOptions({ pairingId }, { staleTime: LIST_STALE_TIME_MS });
}

export function getAppIconUrl(pairingId: string, packageName: string): string {
  return getContentUrl(pairingId, appIconContent, { packageName });
}
