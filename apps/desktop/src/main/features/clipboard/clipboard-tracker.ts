import { createHash } from 'node:crypto';
import { createRetryLoop, createSerialQueue, logFailure, runInBackground } from '@nearside/link';
import type { ClipVersion, TrackedClipboard } from '@nearside/link/clipboard';
import { getErrorCode } from '@nearside/protocol';
import type { DesktopContext } from '../../context';

export interface ClipboardTracker extends TrackedClipboard {
  /** Copies are noticed only while watching. */
  setWatching(isWatching: boolean): void;
}

/** Dates the user's copies, and recognizes a received clip by the hash of its content. */
export function createClipboardTracker(
  { services: { clipboard }, scheduler, logger }: DesktopContext,
  onCopy: () => void,
): ClipboardTracker {
  const enqueue = createSerialQueue();
  let watchController: AbortController | null = null;
  let version: ClipVersion | null = null;
  let receivedFingerprint: string | null = null;
  let copyCount = 0;

  /** The hash of the content, or the code of the error that reading it gives. */
  function readFingerprint(): Promise<string> {
    return clipboard.read().then(
      (clip) =>
        createHash('sha256')
          .update(clip.type === 'text' ? clip.text : clip.bytes)
          .digest('hex'),
      getErrorCode,
    );
  }

  function handleChange() {
    const copiedAt = scheduler.getMonotonicTime();
    const recorded = enqueue(async () => {
      if (receivedFingerprint !== null && receivedFingerprint === (await readFingerprint())) return;
      receivedFingerprint = null;
      copyCount += 1;
      version = { copiedAt, copyId: copyCount };
      onCopy();
    });
    runInBackground(logger, 'clipboard.change', recorded);
  }

  /** Rejects when the watcher has failed and a new one can succeed. */
  async function watchClipboard(signal: AbortSignal) {
    // Content of unknown age counts as just copied: it is not sent, and no older clip replaces it.
    version = { copiedAt: scheduler.getMonotonicTime(), copyId: null };
    try {
      await clipboard.watch(handleChange, signal);
    } catch (error) {
      logFailure(logger, 'clipboard.watch', error);
      if (await clipboard.isAvailable()) throw error;
    }
  }

  return {
    read: () => clipboard.read(),
    write: (clip, copiedAt) =>
      enqueue(async () => {
        await clipboard.write(clip);
        version = { copiedAt, copyId: null };
        // The system may convert an image, so the hash is taken from the clipboard.
        receivedFingerprint = watchController ? await readFingerprint() : null;
      }),
    getVersion: () => enqueue(async () => version),
    setWatching(isWatching) {
      if (isWatching === (watchController !== null)) return;
      watchController?.abort();
      watchController = isWatching ? new AbortController() : null;
      receivedFingerprint = null;
      version = null;
      if (!watchController) return;
      const { signal } = watchController;
      const watchLoop = createRetryLoop(scheduler, () => watchClipboard(signal));
      signal.addEventListener('abort', watchLoop.stop);
      watchLoop.run();
    },
  };
}
