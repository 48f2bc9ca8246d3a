import { LinkError } from '@nearside/protocol';
import type { Clip } from '@nearside/protocol/features/clipboard';
import { startClipboardProcess, type ClipboardProcess } from './process';
import { createClipboardRunner } from './runner';
import { hasSensitiveFormat } from './sensitive-formats';

/** The name of PNG on X11, Windows and macOS. */
const PNG_FORMATS = ['image/png', 'PNG', 'public.png'];

/** Methods reject with `clipboard_unavailable` where there is no display or no native binary. */
export interface SystemClipboard {
  isAvailable(): Promise<boolean>;
  /** Rejects with `clipboard_empty` or `clipboard_sensitive` when there is nothing to send. */
  read(): Promise<Clip>;
  write(clip: Clip): Promise<void>;
  /**
   * Runs `listener` after each change, including a `write`. Resolves when `signal` aborts, and
   * rejects when the watcher fails before that.
   */
  watch(listener: () => void, signal: AbortSignal): Promise<void>;
}

async function assertNotSensitive({ call }: ClipboardProcess): Promise<void> {
  const formats = await call('availableFormats');
  if (await hasSensitiveFormat(formats, (format) => call('getBuffer', format))) {
    throw new LinkError('clipboard_sensitive', 'the clip offers a password manager format');
  }
}

async function readImage({ call }: ClipboardProcess): Promise<Clip> {
  const pngFormat = (await call('availableFormats')).find((name) => PNG_FORMATS.includes(name));
  // `getImageBase64` encodes again, with a compression that can push an image past the limit.
  const bytes = pngFormat
    ? await call('getBuffer', pngFormat)
    : Buffer.from(await call('getImageBase64'), 'base64');
  return { type: 'image', mime: 'image/png', bytes };
}

/** Text wins over an image, since office programs offer a picture of the copied text. */
async function readClip(child: ClipboardProcess): Promise<Clip> {
  const hasText = await child.call('hasText');
  if (!hasText && !(await child.call('hasImage'))) {
    throw new LinkError('clipboard_empty', 'the clipboard offers neither text nor an image');
  }
  await assertNotSensitive(child);
  const clip: Clip = hasText
    ? { type: 'text', text: await child.call('getText') }
    : await readImage(child);
  // A secret may have been copied since the first check.
  await assertNotSensitive(child);
  return clip;
}

function writeClip({ call }: ClipboardProcess, clip: Clip): Promise<void> {
  if (clip.type === 'text') return call('setText', clip.text);
  // The native decoder rejects padding.
  return call('setImageBase64', Buffer.from(clip.bytes).toString('base64').replace(/=+$/, ''));
}

export function createSystemClipboard(
  host: Pick<NodeJS.Process, 'platform' | 'env'>,
): SystemClipboard {
  const { runTask, runWriteTask } = createClipboardRunner(host);
  return {
    isAvailable: () =>
      runTask(({ call }) => call('hasText')).then(
        () => true,
        () => false,
      ),
    read: () => runTask(readClip),
    write: (clip) => runWriteTask((child) => writeClip(child, clip)),
    async watch(listener, signal) {
      const child = startClipboardProcess(host.env);
      signal.addEventListener('abort', child.stop);
      child.onChange(listener);
      try {
        await child.call('startWatch');
        await child.waitForExit();
        throw new LinkError('clipboard_unavailable', 'the watcher process ended');
      } catch (error) {
        if (!signal.aborted) throw error;
      } finally {
        signal.removeEventListener('abort', child.stop);
        child.stop();
      }
    },
  };
}
