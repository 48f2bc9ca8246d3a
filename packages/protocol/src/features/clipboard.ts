import { z } from 'zod';
import { defineContent, defineEvent, defineRequest } from '../definitions';
import { encodeUtf8 } from '../encoding';
import { LinkError } from '../errors';
import { KB, MB, MINUTE_MS } from '../limits';

/** In UTF-8. */
export const MAX_CLIP_TEXT_BYTES = 100 * KB;
export const MAX_CLIP_IMAGE_BYTES = 5 * MB;
export const CLIP_IMAGE_MIME_TYPES: readonly string[] = ['image/png', 'image/jpeg'];

/** The timeout of every `setClipboard` request. The receiver derives the send time from it. */
export const SET_CLIPBOARD_TIMEOUT_MS = 2 * MINUTE_MS;

export type Clip =
  { type: 'text'; text: string } | { type: 'image'; mime: string; bytes: Uint8Array };

export function getClipByteCount(clip: Clip): number {
  return (clip.type === 'text' ? encodeUtf8(clip.text) : clip.bytes).length;
}

/** Throws `clipboard_empty` or `clipboard_too_large` for a clip that cannot be sent. */
export function assertClipSize(clip: Clip): void {
  const byteCount = getClipByteCount(clip);
  const maxBytes = clip.type === 'text' ? MAX_CLIP_TEXT_BYTES : MAX_CLIP_IMAGE_BYTES;
  if (byteCount === 0) throw new LinkError('clipboard_empty', `the ${clip.type} clip is empty`);
  if (byteCount > maxBytes) {
    throw new LinkError('clipboard_too_large', `${byteCount} bytes exceed the limit ${maxBytes}`);
  }
}

const autoSyncStateSchema = z.object({
  /** The user's setting. */
  isEnabled: z.boolean(),
  /** True while the setting is on and the app is in the foreground. */
  isActive: z.boolean(),
});
export type AutoSyncState = z.infer<typeof autoSyncStateSchema>;

/** Phone to desktop, at the start of each session and after each change. */
export const autoSyncChanged = defineEvent({
  type: 'clipboard.autoSync',
  feature: 'clipboard',
  payload: autoSyncStateSchema,
});

/** Either direction. The receiver fetches an image as `clipImageContent` before it answers. */
export const setClipboard = defineRequest({
  type: 'clipboard.set',
  feature: 'clipboard',
  params: z.object({
    content: z.discriminatedUnion('type', [
      z.object({ type: z.literal('text'), text: z.string().min(1).max(MAX_CLIP_TEXT_BYTES) }),
      z.object({ type: z.literal('image'), id: z.uuid() }),
    ]),
    /** The time from the copy to this request. */
    ageMs: z.number().nonnegative(),
    isAutomatic: z.boolean(),
  }),
  result: z.null(),
  isIdempotent: false,
});

export const clipImageContent = defineContent({
  type: 'clipboard.image',
  feature: 'clipboard',
  params: z.object({ id: z.uuid() }),
  maxBytes: MAX_CLIP_IMAGE_BYTES,
});
