import type { AppCache } from '@nearside/phone/src/platform/app-cache';

/** No stand-in writes to a cache, so this one only counts the calls. */
export function createAppCacheStandIn() {
  const counters = { clearCount: 0 };
  const appCache: AppCache = {
    async clear() {
      counters.clearCount += 1;
    },
  };
  return { ...appCache, counters };
}
