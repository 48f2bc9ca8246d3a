import type { Peer } from '@nearside/link';
import type { SourceFile } from '@nearside/link/transfer';
import { encodeUtf8, LinkError } from '@nearside/protocol';
import {
  largeRendition,
  photoListContent,
  photoReferenceSchema,
  photosChanged,
  photoTransfer,
  previewRendition,
  requestPhotoSelection,
  thumbnailRendition,
  type PhotoList,
} from '@nearside/protocol/features/photos';
import type { FeatureContext } from '../../runtime/context';
import { coalesceCalls } from '../coalesce-calls';
import { createPhotoAccess } from './photo-access';

const CHANGE_DELAY_MS = 100;

/** Serves the photo library: its list, renditions and originals. */
export function createPhotosFeature(context: FeatureContext) {
  const { photoLibrary, files, network, scheduler } = context.services;
  const changes = coalesceCalls(scheduler, CHANGE_DELAY_MS, () => {
    for (const peer of context.link.store.getState().peers) peer.send(photosChanged, {});
  });
  context.onStop(changes.cancel);
  const access = createPhotoAccess(context, changes.trigger);

  async function listPhotos(limit: number): Promise<PhotoList> {
    const [photos, hasPartialAccess] = await Promise.all([
      photoLibrary.listNewest(limit),
      photoLibrary.hasPartialAccess(),
    ]);
    return { photos, hasPartialAccess };
  }

  async function resolveReference(reference: string): Promise<SourceFile[]> {
    const { data: ids } = photoReferenceSchema.safeParse(reference);
    if (!ids) throw new LinkError('invalid_request', 'reference is not a list of photo ids');
    return Promise.all(ids.map(async (id) => files.describe(await photoLibrary.getUri(id))));
  }

  function assertFullSizeAllowed(peer: Peer) {
    const isMetered = peer.store.getState().route === 'relay' && network.getState().isMetered;
    if (isMetered && !context.settings.store.getState().isMobileDataAllowed)
      throw new LinkError('mobile_data_disabled', 'only thumbnails may cross a metered network');
  }

  context.onComputer(({ peer, transfers: { content, jobs } }) => {
    jobs.registerKind(photoTransfer, { resolveReference, reviewOffer: () => 'ask' });
    content.provide(photoListContent, async ({ limit }) => ({
      bytes: encodeUtf8(JSON.stringify(await listPhotos(limit))),
      mime: 'application/json',
    }));
    for (const rendition of [thumbnailRendition, previewRendition, largeRendition]) {
      content.provide(rendition, async (photo) => {
        if (rendition !== thumbnailRendition) assertFullSizeAllowed(peer);
        return {
          bytes: await photoLibrary.renderJpeg(photo, rendition.maxEdge),
          mime: 'image/jpeg',
        };
      });
    }
    peer.handle(requestPhotoSelection, async () => {
      await access.promptForSelection(peer.store.getState().name);
      return {};
    });
    peer.runWhileAvailable('photos', () => photoLibrary.onChange(changes.trigger));
  });

  return { accessStore: access.store, selectMore: access.selectMore };
}
