import { getPublicDirectory } from '@nearside/phone/src/platform/files';
import type { PhotoLibrary } from '@nearside/phone/src/platform/photo-library';
import { LinkError } from '@nearside/protocol';
import type { Photo } from '@nearside/protocol/features/photos';
import { createStore } from 'zustand/vanilla';
import type { createFilesStandIn } from '../files/files';
import { createSignal } from '../signal';
import type { StandInContext } from './context';

/** How many photos the simulated user picks in each selection dialog. */
const SELECTION_STEP = 12;

/** A picture that is rendered only when it is read, so that a large library costs nothing. */
export interface DrawnPhoto {
  name: string;
  takenAt: number;
  width: number;
  height: number;
  /** The size of the original, which is the JPEG followed by padding. It must hold the JPEG. */
  bytes: number;
  drawSvg(): string;
}

interface Entry {
  photo: Photo;
  getUri(): Promise<string>;
  readSource(): Promise<Uint8Array | string>;
}

/** MediaStore's images, with Android 14's partial access. */
export function createPhotoLibraryStandIn(
  { environment: { imageRenderer }, permissions, lifecycle }: StandInContext,
  files: ReturnType<typeof createFilesStandIn>,
) {
  /** `selectedIds` is null with full access. */
  const store = createStore(() => ({ photoCount: 0, selectedIds: null as string[] | null }));
  const entries = new Map<string, Entry>();
  const idsByUri = new Map<string, string>();
  const changed = createSignal<[]>();
  let lastId = 0;

  const isVisible = (id: string) =>
    permissions.isGranted('photos') && (store.getState().selectedIds?.includes(id) ?? true);
  const listAll = () =>
    [...entries.values()]
      .map(({ photo }) => photo)
      .sort((left, right) => right.takenAt - left.takenAt);

  function getEntry(id: string): Entry {
    const entry = entries.get(id);
    if (!entry || !isVisible(id))
      throw new LinkError('source_missing', `photo ${id} is not visible`);
    return entry;
  }

  function reportChange() {
    store.setState({ photoCount: entries.size });
    changed.emit();
  }

  function addDrawnPhoto({ drawSvg, ...details }: DrawnPhoto): Photo {
    const id = String(++lastId);
    const photo = { ...details, id, mime: 'image/jpeg', modifiedAt: details.takenAt };
    let writing: Promise<string> | undefined;
    async function writeOriginal() {
      const bytes = new Uint8Array(photo.bytes);
      bytes.set(await imageRenderer.renderJpeg(drawSvg(), Math.max(details.width, details.height)));
      return files.addFile(`DCIM/${id}/${photo.name}`, bytes, photo);
    }
    entries.set(id, {
      photo,
      getUri: () => (writing ??= writeOriginal()),
      readSource: async () => drawSvg(),
    });
    reportChange();
    return photo;
  }

  /** Adds or updates the entry of a stored file, as the media scanner does. */
  async function scanFile(uri: string): Promise<void> {
    const { path: name, mime, size: bytes, ...version } = await files.describe(uri);
    if (getPublicDirectory(mime) !== 'Pictures') return;
    const id = idsByUri.get(uri) ?? String(++lastId);
    const modifiedAt = version.modifiedAt ?? 0;
    idsByUri.set(uri, id);
    entries.set(id, {
      photo: { id, name, mime, bytes, takenAt: modifiedAt, modifiedAt, width: null, height: null },
      getUri: async () => uri,
      readSource: () => files.read(uri, 0, bytes),
    });
    reportChange();
  }

  function deletePhoto(id: string) {
    if (entries.delete(id)) reportChange();
  }

  function selectMorePhotos() {
    const selectedIds = store.getState().selectedIds ?? [];
    const otherIds = listAll()
      .map(({ id }) => id)
      .filter((id) => !selectedIds.includes(id));
    store.setState({ selectedIds: [...selectedIds, ...otherIds.slice(0, SELECTION_STEP)] });
  }

  // A file that is deleted before the scan is not listed.
  files.onPublished(({ uri }) => void scanFile(uri).catch(() => {}));

  const library: PhotoLibrary = {
    listNewest: async (limit) =>
      listAll()
        .filter(({ id }) => isVisible(id))
        .slice(0, limit),
    getUri: async (id) => getEntry(id).getUri(),
    async renderJpeg({ id }, maxEdge) {
      try {
        return await imageRenderer.renderJpeg(await getEntry(id).readSource(), maxEdge);
      } catch (cause) {
        throw new LinkError('picture_unreadable', `cannot render photo ${id}`, { cause });
      }
    },
    hasPartialAccess: async () =>
      permissions.isGranted('photos') && store.getState().selectedIds !== null,
    async selectMore() {
      if (!lifecycle.isInForeground()) throw new Error('the selection dialog needs an activity');
      selectMorePhotos();
    },
    onChange: changed.subscribe,
  };

  return {
    ...library,
    store,
    addDrawnPhoto,
    scanFile,
    deletePhoto,
    /** Removes the entries of a deleted file, or of the files below a deleted directory. */
    forgetFiles(isDeleted: (uri: string) => boolean) {
      for (const [uri, id] of idsByUri) if (isDeleted(uri)) deletePhoto(id);
    },
    /** Stores an image file in `Pictures`, as another app would. */
    async addImageFile(
      name: string,
      bytes: Uint8Array,
      details?: { mime?: string; modifiedAt?: number },
    ) {
      await scanFile(await files.addFile(`Pictures/${name}`, bytes, details));
    },
    /** Changes the access as App info does. Partial access starts with the newest photos. */
    setPartialAccess(isPartial: boolean) {
      store.setState({ selectedIds: null });
      if (isPartial) selectMorePhotos();
      permissions.setStatus('photos', 'granted');
    },
  };
}
