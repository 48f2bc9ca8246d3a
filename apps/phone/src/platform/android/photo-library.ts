import { LinkError } from '@nearside/protocol';
import type { Photo, PhotoVersion } from '@nearside/protocol/features/photos';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  addListener,
  AssetField,
  getPermissionsAsync,
  MediaType,
  presentPermissionsPicker,
  Query,
  type AssetMetadata,
} from 'expo-media-library';
import { NearsidePhotos } from '../../../modules/nearside-photos';
import type { PhotoLibrary } from '../photo-library';
import { toUnsubscribe } from './subscription';

/** An asset's id is this URI followed by its row id. */
const IMAGES_URI = 'content://media/external/images/media/';
const JPEG_QUALITY = 0.88;

const getRowId = (asset: AssetMetadata) => asset.id.slice(asset.id.lastIndexOf('/') + 1);
const getTakenAt = (asset: AssetMetadata) => asset.creationTime ?? asset.modificationTime ?? 0;

/**
 * Downloaded and received pictures have no creation time. SQLite sorts them first in ascending
 * order, so a second query finds the newest of those.
 */
async function queryNewestAssets(limit: number): Promise<AssetMetadata[]> {
  const queryAssets = (ascending: boolean) =>
    new Query()
      .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
      .orderBy({ key: AssetField.CREATION_TIME, ascending })
      .orderBy({ key: AssetField.MODIFICATION_TIME, ascending: false })
      .limit(limit)
      .exeForMetadata();
  const [descendingAssets, ascendingAssets] = await Promise.all([
    queryAssets(false),
    queryAssets(true),
  ]);
  return [
    ...descendingAssets.filter(({ creationTime }) => creationTime !== null),
    ...ascendingAssets.filter(({ creationTime }) => creationTime === null),
  ]
    .sort((left, right) => getTakenAt(right) - getTakenAt(left))
    .slice(0, limit);
}

async function listNewest(limit: number): Promise<Photo[]> {
  const assets = await queryNewestAssets(limit);
  const files = await NearsidePhotos.listFiles(assets.map(getRowId));
  const filesById = new Map(files.map((file) => [file.id, file]));
  return assets.flatMap((asset) => {
    const file = filesById.get(getRowId(asset));
    // The photo was deleted between the queries.
    if (!file) return [];
    return {
      ...file,
      name: asset.filename ?? file.id,
      takenAt: getTakenAt(asset),
      modifiedAt: asset.modificationTime ?? 0,
      width: asset.width,
      height: asset.height,
    };
  });
}

/**
 * The manipulator decodes a URI at full size, which takes 48 MB for 12 megapixels. expo-image
 * subsamples while it decodes, and both apply the EXIF orientation.
 */
async function renderJpeg({ id, modifiedAt }: PhotoVersion, maxEdge: number): Promise<Uint8Array> {
  // MediaStore ignores the query, which keeps an edited photo out of expo-image's cache entry.
  const uri = `${IMAGES_URI}${id}?modified=${modifiedAt}`;
  const nativeObjects: { release(): void }[] = [];
  try {
    const source = await Image.loadAsync(uri, { maxWidth: maxEdge, maxHeight: maxEdge });
    nativeObjects.push(source);
    // An animation is not a bitmap, so the manipulator loads its first frame from the URI.
    const context = ImageManipulator.manipulate(source.isAnimated ? uri : source);
    nativeObjects.push(context);
    if (Math.max(source.width, source.height) > maxEdge || source.isAnimated) {
      const edge = Math.min(maxEdge, Math.max(source.width, source.height));
      context.resize(source.width >= source.height ? { width: edge } : { height: edge });
    }
    const image = await context.renderAsync();
    nativeObjects.push(image);
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const file = new File(result.uri);
    return await file.bytes().finally(() => file.delete());
  } catch (cause) {
    throw new LinkError('picture_unreadable', `cannot render photo ${id}`, { cause });
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

export function createPhotoLibrary(): PhotoLibrary {
  return {
    listNewest,
    renderJpeg,
    getUri: async (id) => IMAGES_URI + id,
    hasPartialAccess: async () =>
      (await getPermissionsAsync(false, ['photo'])).accessPrivileges === 'limited',
    selectMore: () => presentPermissionsPicker(['photo']),
    onChange: (listener) => toUnsubscribe(addListener(listener)),
  };
}
