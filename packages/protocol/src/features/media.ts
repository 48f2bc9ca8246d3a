import { z } from 'zod';
import { defineContent, defineEvent, defineRequest } from '../definitions';
import { KB } from '../limits';
import { packageNameSchema } from './control';

/** In code points. */
export const MAX_MEDIA_TEXT_LENGTH = 200;

export const MEDIA_COMMANDS = ['play', 'pause', 'previous', 'next'] as const;
export type MediaCommand = (typeof MEDIA_COMMANDS)[number];

const idSchema = z.string().min(1).max(64);
const textSchema = z.string().max(2 * MAX_MEDIA_TEXT_LENGTH);

const mediaSessionSchema = z.object({
  id: idSchema,
  appPackage: packageNameSchema,
  appLabel: textSchema,
  title: textSchema,
  artist: textSchema,
  /** New artwork has a new id. */
  artworkId: idSchema.nullable(),
  isPlaying: z.boolean(),
  /** At the time of the event. Null when the app reports none. */
  positionMs: z.number().nonnegative().nullable(),
  /** Null for a live stream. */
  durationMs: z.number().positive().nullable(),
  /** Milliseconds of media for each millisecond of time; 0 while paused or buffering. */
  speed: z.number(),
  canPlayPause: z.boolean(),
  canSkipToPrevious: z.boolean(),
  canSkipToNext: z.boolean(),
  canSeek: z.boolean(),
  /** Null when the output has a fixed volume. */
  volume: z.object({ level: z.int().nonnegative(), maxLevel: z.int().positive() }).nullable(),
});
export type MediaSession = z.infer<typeof mediaSessionSchema>;

/** Returns the position of `session` when `elapsedMs` have passed since it was reported. */
export function extrapolatePosition(
  { positionMs, durationMs, speed }: Pick<MediaSession, 'positionMs' | 'durationMs' | 'speed'>,
  elapsedMs: number,
): number | null {
  if (positionMs === null) return null;
  return Math.min(durationMs ?? Infinity, Math.max(0, positionMs + elapsedMs * speed));
}

export const mediaChanged = defineEvent({
  type: 'media.changed',
  feature: 'media',
  payload: z.object({ session: mediaSessionSchema.nullable() }),
});

export const mediaCommandParamsSchema = z.object({
  sessionId: idSchema,
  command: z.enum(MEDIA_COMMANDS),
});

export const sendMediaCommand = defineRequest({
  type: 'media.command',
  feature: 'media',
  isIdempotent: false,
  params: mediaCommandParamsSchema,
  result: z.object({}),
});

export const seekParamsSchema = z.object({
  sessionId: idSchema,
  positionMs: z.int().nonnegative(),
});

export const seekMedia = defineRequest({
  type: 'media.seek',
  feature: 'media',
  isIdempotent: false,
  params: seekParamsSchema,
  result: z.object({}),
});

export const volumeParamsSchema = z.object({ sessionId: idSchema, level: z.int().nonnegative() });

export const setMediaVolume = defineRequest({
  type: 'media.setVolume',
  feature: 'media',
  isIdempotent: false,
  params: volumeParamsSchema,
  result: z.object({}),
});

export const mediaArtwork = defineContent({
  type: 'media.artwork',
  feature: 'media',
  params: z.object({ artworkId: idSchema }),
  maxBytes: 256 * KB,
});
