import { create } from 'zustand';
// The API module removes its token from the address, which must happen before the first read.
import '../api';
import { selectPhone } from './phones';

export type RouteParams = Record<string, string>;

/** The address `/messages?thread=7` is the page `messages` with the parameter `thread`. */
export interface Route {
  page: string;
  params: RouteParams;
}

export const WINDOW_PAGE_PREFIX = 'window/';

/** Selects a phone; every page accepts it. */
const PHONE_PARAMETER = 'phone';

function readLocation(): Route {
  const params = Object.fromEntries(new URLSearchParams(location.search));
  const pairingId = params[PHONE_PARAMETER];
  if (pairingId) selectPhone(pairingId);
  return { page: location.pathname.slice(1), params };
}

/** Each navigation gives a new object, even to the same address. */
export const useRoute = create<Route>(readLocation);

addEventListener('popstate', () => useRoute.setState(readLocation(), true));

export function formatPath(page: string, params: RouteParams = {}): string {
  const query = new URLSearchParams(params).toString();
  return query ? `/${page}?${query}` : `/${page}`;
}

export function navigateToPath(path: string, { shouldReplace = false } = {}) {
  const isCurrent = path === location.pathname + location.search;
  history[shouldReplace || isCurrent ? 'replaceState' : 'pushState'](null, '', path);
  useRoute.setState(readLocation(), true);
}

/** `page` is a tab id, `settings` or `pair`. */
export function navigate(
  page: string,
  params?: RouteParams,
  options?: { shouldReplace?: boolean },
) {
  navigateToPath(formatPath(page, params), options);
}

/** Opens a feature's standalone window. Call it from a click or key handler. */
export function openWindow(
  windowId: string,
  pairingId: string,
  params: RouteParams = {},
  { width, height } = { width: 460, height: 900 },
): Window | null {
  const path = formatPath(WINDOW_PAGE_PREFIX + windowId, {
    ...params,
    [PHONE_PARAMETER]: pairingId,
  });
  return window.open(path, path, `popup,width=${width},height=${height}`);
}
