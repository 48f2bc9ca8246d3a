import { z } from 'zod';
import { defineContent, defineEvent, defineRequest } from '../definitions';
import { KB, MB } from '../limits';
import { defineTransferKind } from './transfer';

export const MAX_PHOTO_COUNT = 2000;
export const MAX_PHOTO_NAME_LENGTH = 255;
/** The most photo ids in the reference of one pull. */
export const MAX_PULL_PHOTO_COUNT = 50;

export const photoIdSchema = z.string().regex(/^\d{1,19}$/);

const photoSchema = z.object({
  id: photoIdSchema,
  name: z.string().max(MAX_PHOTO_NAME_LENGTH),
  mime: z.string().max(100),
  bytes: z.int().nonnegative(),
  /** The capture time, or `modifiedAt` when the file records none. */
  takenAt: z.int(),
  modifiedAt: z.int(),
  /** Of the upright picture; null when unknown. */
  width: z.int().nullable(),
  height: z.int().nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

export const photoListSchema = z.object({
  /** Newest first. */
  photos: z.array(photoSchema).max(MAX_PHOTO_COUNT),
  /** True when Android shows Nearside only the photos that the user selected. */
  hasPartialAccess: z.boolean(),
});
export type PhotoList = z.infer<typeof photoListSchema>;

/** A `PhotoList` as JSON. It is content because content is far cheaper to encrypt than a result. */
export const photoListContent = defineContent({
  type: 'photos.list',
  feature: 'photos',
  params: z.object({ limit: z.int().min(1).max(MAX_PHOTO_COUNT) }),
  maxBytes: 4 * MB,
});

export const photosChanged = defineEvent({
  type: 'photos.changed',
  feature: 'photos',
  payload: z.object({}),
});

/** Asks the phone's user to extend a partial access. It does not wait for the selection. */
export const requestPhotoSelection = defineRequest({
  type: 'photos.requestSelection',
  feature: 'photos',
  isIdempotent: false,
  params: z.object({}),
  result: z.object({}),
});

/** `modifiedAt` makes the params of an edited photo differ, so that caches miss. */
const renditionParamsSchema = z.object({ id: photoIdSchema, modifiedAt: z.int() });
export type PhotoVersion = z.infer<typeof renditionParamsSchema>;

/** A rendition is an upright JPEG whose longer edge is at most `maxEdge` pixels. */
function defineRendition(name: string, maxEdge: number, maxBytes: number) {
  const type = `photos.${name}`;
  const content = defineContent({
    type,
    feature: 'photos',
    params: renditionParamsSchema,
    maxBytes,
  });
  return { ...content, maxEdge };
}
export type Rendition = ReturnType<typeof defineRendition>;

export const thumbnailRendition = defineRendition('thumbnail', 320, 256 * KB);
export const previewRendition = defineRendition('preview', 2048, 8 * MB);
export const largeRendition = defineRendition('large', 4096, 20 * MB);

/** Originals that the desktop pulls, and edited copies that it offers. */
export const photoTransfer = defineTransferKind('photo', { feature: 'photos' });

export const formatPhotoReference = (ids: string[]) => ids.join(',');

export const photoReferenceSchema = z
  .string()
  .transform((reference) => reference.split(','))
  .pipe(z.array(photoIdSchema).max(MAX_PULL_PHOTO_COUNT));
