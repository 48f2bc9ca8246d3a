import type { Shell } from '@nearside/desktop/src/main/os/types';
import { LinkError } from '@nearside/protocol';

/** Records what the companion hands to other programs, and starts none. */
export function createShellStandIn() {
  const records = {
    openedWindows: [] as string[],
    openedUrls: [] as string[],
    openedPaths: [] as string[],
    revealedPaths: [] as string[],
  };

  const shell: Shell = {
    openWindow: async (url) => void records.openedWindows.push(url),
    async openUrl(url) {
      if (!/^https?:\/\//i.test(url))
        throw new LinkError('invalid_request', 'url is not http or https');
      records.openedUrls.push(url);
    },
    openPath: async (path) => void records.openedPaths.push(path),
    showInFileManager: async (path) => void records.revealedPaths.push(path),
  };

  return { ...shell, ...records };
}
