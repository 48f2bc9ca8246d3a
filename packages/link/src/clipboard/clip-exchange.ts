import { getErrorCode, LinkError, type ErrorCode } from '@nearside/protocol';
import {
  assertClipSize,
  CLIP_IMAGE_MIME_TYPES,
  clipImageContent,
  SET_CLIPBOARD_TIMEOUT_MS,
  setClipboard,
  type Clip,
} from '@nearside/protocol/features/clipboard';
import { v4 as createUuid } from 'uuid';
import type { Peer } from '../peer/types';
import type { Scheduler } from '../ports/scheduler';
import { createSerialQueue } from '../tasks/serial-queue';
import type { Content, ContentExchange } from '../transfer/content-types';
import type { ClipExchange, ClipReport, TrackedClipboard } from './types';

/** After these errors, sending the same copy again cannot succeed. */
const FINAL_ERRORS: ErrorCode[] = [
  'clipboard_empty',
  'clipboard_sensitive',
  'clipboard_too_large',
  'clipboard_superseded',
  'clipboard_unavailable',
];

interface ClipExchangeOptions {
  peer: Peer;
  content: ContentExchange;
  scheduler: Scheduler;
  clipboard: TrackedClipboard;
  isAutoSyncActive(): boolean;
  /** Runs after each attempt to send a clip, also a failed one. */
  onSent(report: ClipReport): void;
  onReceived(report: ClipReport): void;
}

export function createClipExchange({
  peer,
  content,
  scheduler,
  clipboard,
  isAutoSyncActive,
  onSent,
  onReceived,
}: ClipExchangeOptions): ClipExchange {
  /** Each image can be fetched only while its request is in flight. */
  const outgoingImages = new Map<string, Content>();
  const enqueueSync = createSerialQueue();
  const enqueueWrite = createSerialQueue();
  let syncedCopyId: number | null = null;

  async function sendClip(clip: Clip, copiedAt: number, isAutomatic: boolean) {
    const id = createUuid();
    try {
      assertClipSize(clip);
      if (clip.type === 'image') outgoingImages.set(id, clip);
      const params = {
        content: clip.type === 'text' ? clip : { type: clip.type, id },
        ageMs: Math.max(0, scheduler.getMonotonicTime() - copiedAt),
        isAutomatic,
      };
      await peer.request(setClipboard, params, { timeoutMs: SET_CLIPBOARD_TIMEOUT_MS });
      onSent({ clip, isAutomatic });
    } catch (error) {
      onSent({ clip, isAutomatic, error: getErrorCode(error) });
      throw error;
    } finally {
      outgoingImages.delete(id);
    }
  }

  async function syncLatestCopy() {
    if (!isAutoSyncActive() || peer.getRefusal(setClipboard) !== null) return;
    const version = await clipboard.getVersion();
    if (!version || version.copyId === null || version.copyId === syncedCopyId) return;
    try {
      await sendClip(await clipboard.read(), version.copiedAt, true);
    } catch (error) {
      if (!FINAL_ERRORS.includes(getErrorCode(error))) throw error;
    }
    syncedCopyId = version.copyId;
  }

  async function assertAcceptable(copiedAt: number, isAutomatic: boolean) {
    const version = await clipboard.getVersion();
    if (isAutomatic && !isAutoSyncActive()) {
      throw new LinkError('unavailable', 'isAutomatic is true, but auto-sync is not active');
    }
    if (version && version.copiedAt > copiedAt) {
      throw new LinkError('clipboard_superseded', 'the clipboard changed after copiedAt');
    }
  }

  async function fetchImage(id: string): Promise<Clip> {
    const timeoutMs = SET_CLIPBOARD_TIMEOUT_MS;
    const { bytes, mime } = await content.fetch(clipImageContent, { id }, { timeoutMs });
    if (!CLIP_IMAGE_MIME_TYPES.includes(mime)) {
      throw new LinkError('invalid_request', 'mime is not in CLIP_IMAGE_MIME_TYPES');
    }
    return { type: 'image', bytes, mime };
  }

  content.provide(clipImageContent, async ({ id }) => {
    const image = outgoingImages.get(id);
    if (!image) throw new LinkError('not_found', `no outgoing image has the id ${id}`);
    return image;
  });

  peer.handle(setClipboard, async ({ content: offered, ageMs, isAutomatic }, { deadline }) => {
    // Unlike the time of arrival, this is still right when a request is repeated after a reconnect.
    const copiedAt = deadline - SET_CLIPBOARD_TIMEOUT_MS - ageMs;
    if (offered.type === 'image') await assertAcceptable(copiedAt, isAutomatic);
    const clip = offered.type === 'image' ? await fetchImage(offered.id) : offered;
    assertClipSize(clip);
    await enqueueWrite(async () => {
      await assertAcceptable(copiedAt, isAutomatic);
      await clipboard.write(clip, copiedAt);
    });
    onReceived({ clip, isAutomatic });
    return null;
  });

  return {
    sendClip: (clip) => sendClip(clip, scheduler.getMonotonicTime(), false),
    syncLatestCopy: () => enqueueSync(syncLatestCopy),
  };
}
