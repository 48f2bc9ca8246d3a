import type { Browser } from '@nearside/phone/src/platform/browser';
import { LinkError } from '@nearside/protocol';
import { createStore } from 'zustand/vanilla';
import type { StandInContext } from './context';

export function createBrowserStandIn({ lifecycle }: StandInContext) {
  const store = createStore(() => ({ isInstalled: true, openedUrls: [] as string[] }));

  const browser: Browser = {
    async openUrl(url) {
      if (!store.getState().isInstalled) throw new LinkError('no_browser');
      // Android blocks an activity launch from the background, and reports no error.
      if (!lifecycle.isInForeground()) return;
      store.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
    },
  };

  return { ...browser, store };
}
