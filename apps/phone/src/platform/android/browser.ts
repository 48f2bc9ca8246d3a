import { LinkError } from '@nearside/protocol';
import { Linking } from 'react-native';
import type { Browser } from '../browser';

export function createBrowser(): Browser {
  return {
    async openUrl(url) {
      try {
        await Linking.openURL(url);
      } catch (cause) {
        throw new LinkError('no_browser', 'no activity handles the URL', { cause });
      }
    },
  };
}
