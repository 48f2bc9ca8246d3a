import type { SavedFile, StagingArea } from '@nearside/link/transfer';
import type { Files } from '@nearside/phone/src/platform/files';
import { LinkError } from '@nearside/protocol';
import { createStore } from 'zustand/vanilla';
import { createSignal } from '../signal';
import type { PhoneDisk } from './disk';

const MAX_LISTED_FILE_COUNT = 20;

/** The phone's storage, file picker and viewer apps. */
export function createFilesStandIn(disk: PhoneDisk) {
  const store = createStore(() => ({
    isStorageFull: false,
    /** Set while the system's picker is open. It takes the chosen URIs. */
    answerPicker: null as ((uris: string[]) => void) | null,
    /** The latest received files, newest first. */
    savedFiles: [] as SavedFile[],
    /** What the app last handed to another app. */
    openedName: null as string | null,
  }));
  const published = createSignal<[file: SavedFile]>();

  function assertFreeSpace() {
    if (store.getState().isStorageFull) throw new LinkError('storage_full', 'the storage is full');
  }

  function getStagingArea(jobId: string): StagingArea {
    const area = disk.getStagingArea(jobId, null);
    return {
      ...area,
      async prepare(byteCount) {
        assertFreeSpace();
        await area.prepare(byteCount);
      },
      async write(fileIndex, offset, bytes) {
        assertFreeSpace();
        await area.write(fileIndex, offset, bytes);
      },
      async publish(fileIndex, target) {
        const file = await area.publish(fileIndex, target);
        store.setState(({ savedFiles }) => ({
          savedFiles: [file, ...savedFiles].slice(0, MAX_LISTED_FILE_COUNT),
        }));
        published.emit(file);
        return file;
      },
    };
  }

  const files: Files = {
    ...disk,
    getStagingArea,
    // Simulated files stay readable, so there is no grant or copy to keep.
    retainSource: disk.describe,
    releaseSource: async () => {},
    pickFiles: () =>
      new Promise((resolve) => {
        store.setState({
          answerPicker(uris) {
            store.setState({ answerPicker: null });
            resolve(uris);
          },
        });
      }),
    async open({ uri, name }) {
      await disk.getVersion(uri);
      store.setState({ openedName: name });
    },
    openDownloads: async () => store.setState({ openedName: 'Downloads' }),
  };

  return { ...files, store, addFile: disk.addFile, onPublished: published.subscribe };
}
