import type { SystemClipboard } from '@nearside/desktop/src/main/os/clipboard';
import { hasSensitiveFormat } from '@nearside/desktop/src/main/os/clipboard/sensitive-formats';
import { LinkError } from '@nearside/protocol';
import type { Clip } from '@nearside/protocol/features/clipboard';
import { createStore } from 'zustand/vanilla';

export function createSystemClipboardStandIn() {
  const store = createStore(() => ({
    clip: null as Clip | null,
    /** The extra formats that the clip offers, such as a password manager's marker. */
    formats: [] as string[],
    isAvailable: true,
  }));
  const counters = { watcherCount: 0, writeCount: 0 };
  let failWatcher = () => {};

  function assertAvailable() {
    if (!store.getState().isAvailable) throw new LinkError('clipboard_unavailable');
  }

  const clipboard: SystemClipboard = {
    isAvailable: async () => store.getState().isAvailable,
    async read() {
      assertAvailable();
      const { clip, formats } = store.getState();
      if (!clip) throw new LinkError('clipboard_empty');
      if (await hasSensitiveFormat(formats, async () => new Uint8Array(4))) {
        throw new LinkError('clipboard_sensitive');
      }
      return clip;
    },
    async write(clip) {
      assertAvailable();
      counters.writeCount += 1;
      store.setState({ clip, formats: [] });
    },
    async watch(listener, signal) {
      assertAvailable();
      const unsubscribe = store.subscribe(() => listener());
      counters.watcherCount += 1;
      try {
        await new Promise<void>((resolve, reject) => {
          signal.addEventListener('abort', () => resolve());
          failWatcher = () => reject(new LinkError('clipboard_unavailable'));
        });
      } finally {
        counters.watcherCount -= 1;
        unsubscribe();
      }
    },
  };

  return {
    ...clipboard,
    store,
    counters,
    /** The watcher's process crashes. */
    failWatcher: () => failWatcher(),
    /** The user copies `clip` in another program; null clears the clipboard. */
    copy: (clip: Clip | null, formats: string[] = []) => store.setState({ clip, formats }),
  };
}
