import { createReadStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { extname, isAbsolute, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { logFailure } from '@nearside/link';
import { LinkError } from '@nearside/protocol';
import {
  largeRendition,
  MAX_PHOTO_COUNT,
  photoIdSchema,
  photoTransfer,
  previewRendition,
  requestPhotoSelection,
  thumbnailRendition,
} from '@nearside/protocol/features/photos';
import { z } from 'zod';
import { getEditedName, ORIGINAL_PHOTO_PATH } from '../../../shared/photos-api';
import { getSafeContentType } from '../../api/content-route';
import { observeStore } from '../../api/observe';
import { phoneProcedure, router } from '../../api/trpc';
import type { DesktopContext } from '../../context';
import { getFileVersion, getMimeType } from '../../transfers/source-files';
import { getUploadDirectory } from '../../transfers/transfer-host';
import { onFeatureRevoked } from '../on-feature-revoked';
import { createLibrary } from './library';
import { createOriginals } from './originals';

const photoProcedure = phoneProcedure.input(z.object({ id: photoIdSchema }));
const photosProcedure = phoneProcedure.input(
  z.object({ ids: z.array(photoIdSchema).min(1).max(MAX_PHOTO_COUNT) }),
);

interface PhotoLocator {
  pairingId: string;
  id: string;
}

export function createPhotosFeature(context: DesktopContext) {
  const { shell, fileClipboard } = context.services;
  const getDownloadDirectory = () => context.settings.getState().downloadDirectory;
  for (const rendition of [thumbnailRendition, previewRendition, largeRendition])
    context.content.register(rendition);

  /** Holds the originals that were copied or dragged out, while their phone shares photos. */
  const cacheRoot = join(context.dataDirectory, 'photos');
  const clearCache = (directory: string) =>
    rm(directory, { recursive: true, force: true }).catch((error: unknown) =>
      logFailure(context.logger, 'photos.clearCache', error),
    );
  void clearCache(cacheRoot);

  const phones = context.attach((phone) => {
    const { peer } = phone;
    const { jobs } = phone.transfers;
    jobs.registerKind(photoTransfer, {});
    const cacheDirectory = join(cacheRoot, peer.pairingId);
    onFeatureRevoked(peer, 'photos', () => clearCache(cacheDirectory));
    const library = createLibrary(phone, context.logger);
    return { peer, jobs, cacheDirectory, library, originals: createOriginals(jobs) };
  });

  /** Returns the path of the original in `directory`, and pulls it unless it is already there. */
  async function ensureSaved({ pairingId, id }: PhotoLocator, directory: string): Promise<string> {
    const { library, originals } = phones.get(pairingId);
    const photo = library.getPhoto(id);
    await originals.saveMissingPhotos([photo], directory);
    return originals.getSavedPath(photo, directory);
  }

  /** Offers the file at `uri` as a copy of the photo, and returns the job's id. Throws a refusal. */
  async function sendCopy({ pairingId, id }: PhotoLocator, uri: string, extension: string) {
    const { library, jobs } = phones.get(pairingId);
    const path = getEditedName(library.getPhoto(id).name, extension);
    const file = { uri, path, mime: getMimeType(path), ...(await getFileVersion(uri)) };
    jobs.checkSend(photoTransfer, { fileCount: 1, largestFileBytes: file.size });
    return jobs.send(photoTransfer, [file]);
  }

  context.api.handleRequest('GET', ORIGINAL_PHOTO_PATH, async ({ segments, response }) => {
    const [pairingId = '', id = ''] = segments;
    const path = await ensureSaved({ pairingId, id }, phones.get(pairingId).cacheDirectory);
    response.writeHead(200, {
      'Content-Type': getSafeContentType(getMimeType(path)),
      'Content-Length': (await getFileVersion(path)).size,
    });
    await pipeline(createReadStream(path), response);
  });

  return router({
    observe: phoneProcedure.subscription(async function* ({ input, signal }) {
      const { library } = phones.get(input.pairingId);
      const stopWatching = library.watchChanges();
      try {
        yield* observeStore(library.store, signal);
      } finally {
        stopWatching();
      }
    }),
    list: phoneProcedure.query(({ input }) => phones.get(input.pairingId).library.getList()),
    refresh: phoneProcedure.mutation(({ input }) =>
      phones.get(input.pairingId).library.startRefresh(),
    ),
    requestSelection: phoneProcedure.mutation(({ input }) =>
      phones.get(input.pairingId).peer.request(requestPhotoSelection, {}),
    ),

    /** Returns the job's id at once. */
    pull: photoProcedure
      .input(z.object({ outputDirectory: z.string().refine(isAbsolute).optional() }))
      .mutation(({ input: { pairingId, id, outputDirectory } }) => {
        const { library, originals } = phones.get(pairingId);
        return originals.startPull(
          [library.getPhoto(id)],
          outputDirectory ?? getDownloadDirectory(),
        );
      }),
    /** Returns the paths once every photo is in the download directory. */
    save: photosProcedure.mutation(({ input }) => {
      const { library, originals } = phones.get(input.pairingId);
      return originals.savePhotos(input.ids.map(library.getPhoto), getDownloadDirectory());
    }),
    copyFiles: photosProcedure.mutation(async ({ input }) => {
      const { library, originals, cacheDirectory } = phones.get(input.pairingId);
      const photos = input.ids.map(library.getPhoto);
      await originals.saveMissingPhotos(photos, cacheDirectory);
      await fileClipboard.copyFiles(
        photos.map((photo) => originals.getSavedPath(photo, cacheDirectory)),
      );
    }),
    showInFileManager: photoProcedure.mutation(async ({ input }) =>
      shell.showInFileManager(await ensureSaved(input, getDownloadDirectory())),
    ),
    openExternally: photoProcedure.mutation(async ({ input }) => {
      const path = await ensureSaved(input, getDownloadDirectory());
      // The phone chooses the name, and the system would run a program or a script.
      if (!getSafeContentType(getMimeType(path)).startsWith('image/'))
        throw new LinkError('no_app_for_file', `${extname(path)} is not an image extension`);
      await shell.openPath(path);
    }),

    /** Sends the file that `openExternally` opened, as it is now. */
    sendSavedCopy: photoProcedure.mutation(({ input }) => {
      const { library, originals } = phones.get(input.pairingId);
      const path = originals.getSavedPath(library.getPhoto(input.id), getDownloadDirectory());
      return sendCopy(input, path, extname(path));
    }),
    /** Sends a JPEG that the window uploaded. */
    sendUploadedCopy: photoProcedure
      .input(z.object({ uploadId: z.uuid() }))
      .mutation(({ input }) =>
        sendCopy(input, join(getUploadDirectory(context.dataDirectory), input.uploadId), '.jpg'),
      ),
  });
}
