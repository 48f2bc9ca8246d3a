import { runCli } from '@nearside/desktop/src/cli/run-cli';
import type { LibraryState } from '@nearside/desktop/src/main/features/photos/library';
import { API_PREFIX, CONTENT_PATH } from '@nearside/desktop/src/shared/api-paths';
import { takePhoto } from '@nearside/dev/sample-data/photos';
import type { DrawnPhoto } from '@nearside/dev/stand-ins/phone/photo-library';
import { KB } from '@nearside/protocol';
import type { PhotoVersion, Rendition } from '@nearside/protocol/features/photos';
import type { DevicesOptions } from './devices';
import { startTransferDevices } from './transfers';

/** Starts paired devices whose phone accepts every offer. */
export async function startPhotoDevices(options: DevicesOptions = {}) {
  const devices = await startTransferDevices(options);
  const { phone, desktop, pairingId } = devices;

  /** Requests a route of the companion's API, as its window does. */
  function fetchApi(path: string, query: Record<string, string> = {}) {
    const { origin, searchParams } = new URL(desktop.uiUrl);
    return fetch(`${origin}${API_PREFIX}${path}?${searchParams}&${new URLSearchParams(query)}`);
  }

  return {
    ...devices,
    fetchApi,
    listPhotos: async () => (await desktop.api.photos.list({ pairingId })).photos,
    addSmallPhoto: (overrides: Partial<DrawnPhoto> = {}) =>
      takePhoto(phone, 0, { width: 640, height: 480, bytes: 200 * KB, ...overrides }),
    fetchRendition: ({ type }: Rendition, { id, modifiedAt }: PhotoVersion) =>
      fetchApi(`${CONTENT_PATH}/${pairingId}/${type}`, {
        params: JSON.stringify({ id, modifiedAt }),
      }),

    /** Subscribes as the Photos tab does, and returns the growing array of received states. */
    async observeLibrary(): Promise<LibraryState[]> {
      const states: LibraryState[] = [];
      const updates = await desktop.api.photos.observe({ pairingId });
      void (async () => {
        for await (const state of updates) states.push(state);
      })();
      return states;
    },

    async runCommand(...args: string[]) {
      let output = '';
      const write = (text: string) => (output += text);
      const allArgs = [...args, '--data-directory', desktop.dataDirectory];
      return { exitStatus: await runCli(allArgs, { writeOut: write, writeErr: write }), output };
    },
  };
}
