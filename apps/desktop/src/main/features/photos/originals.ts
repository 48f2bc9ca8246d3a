import { existsSync } from 'node:fs';
import type { TransferJobs } from '@nearside/link/transfer';
import { LinkError } from '@nearside/protocol';
import {
  formatPhotoReference,
  MAX_PULL_PHOTO_COUNT,
  photoTransfer,
  type Photo,
} from '@nearside/protocol/features/photos';

/** Pulls original files, and remembers where each was saved. */
export function createOriginals(jobs: TransferJobs) {
  const savedPaths = new Map<string, string>();
  const pendingSaves = new Map<string, Promise<string[]>>();
  const getKey = ({ id, modifiedAt }: Photo, directory: string) =>
    `${id} ${modifiedAt} ${directory}`;

  /** Starts one job for at most `MAX_PULL_PHOTO_COUNT` photos, and returns its id. */
  function startPull(photos: Photo[], outputDirectory: string): string {
    const [firstPhoto] = photos;
    if (!firstPhoto) throw new LinkError('no_files', 'photos is empty');
    const { name, mime, bytes } = firstPhoto;
    const reference = formatPhotoReference(photos.map(({ id }) => id));
    return jobs.pull(photoTransfer, { reference, name, mime, bytes, outputDirectory });
  }

  async function pullBatch(photos: Photo[], directory: string) {
    const { status, error, savedFiles } = await jobs.waitForJob(startPull(photos, directory));
    if (status !== 'done') throw new LinkError(error ?? 'cancelled', `the pull is ${status}`);
    photos.forEach((photo, index) => {
      const file = savedFiles[index];
      if (file) savedPaths.set(getKey(photo, directory), file.uri);
    });
  }

  function findSavedPath(photo: Photo, directory: string): string | null {
    const path = savedPaths.get(getKey(photo, directory));
    return path !== undefined && existsSync(path) ? path : null;
  }

  function getSavedPath(photo: Photo, directory: string): string {
    const path = findSavedPath(photo, directory);
    if (path === null) throw new LinkError('source_missing', `photo ${photo.id} is not saved`);
    return path;
  }

  /** Saves each of `photos` in `directory`, beside any earlier copy, and returns the paths. */
  async function savePhotos(photos: Photo[], directory: string): Promise<string[]> {
    for (let start = 0; start < photos.length; start += MAX_PULL_PHOTO_COUNT)
      await pullBatch(photos.slice(start, start + MAX_PULL_PHOTO_COUNT), directory);
    return photos.map((photo) => getSavedPath(photo, directory));
  }

  /** Pulls only the photos that have no copy in `directory`, and none on its way there. */
  async function saveMissingPhotos(photos: Photo[], directory: string): Promise<void> {
    const getPendingSave = (photo: Photo) => pendingSaves.get(getKey(photo, directory));
    const missingPhotos = photos.filter(
      (photo) => !getPendingSave(photo) && findSavedPath(photo, directory) === null,
    );
    const keys = missingPhotos.map((photo) => getKey(photo, directory));
    const save = savePhotos(missingPhotos, directory).finally(() =>
      keys.forEach((key) => pendingSaves.delete(key)),
    );
    keys.forEach((key) => pendingSaves.set(key, save));
    await Promise.all(photos.flatMap((photo) => getPendingSave(photo) ?? []));
  }

  return { startPull, savePhotos, saveMissingPhotos, getSavedPath };
}
