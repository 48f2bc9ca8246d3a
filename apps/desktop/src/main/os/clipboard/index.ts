import { LinkError } from '@nearside/protocol';
import type { Clip } from '@nearside/protocol/features/clipboard';
import { startClipboardProcess, type ClipboardProcess } from './process';
import { hasSensitiveFormat } from './sensitive-formats';

/** The name of PNG on X11, Windows and macOS. */
const PNG_FORMATS = ['image/png', 'PNG', 'public.png'];

/** Methods reject with `clipboard_unavailable` where there is no display or no native binary. */
export interface SystemClipboard {
  isAvailable(): Promise<boolean>;
  /** Rejects with `clipboard_empty` or `clipboard_sensitive` when there is nothing to send. */
  read(): Promise<Clip>;
  write(clip: Clip): Promise<void>;
  /** Runs `listener` after each change, including a `write`, until `signal` aborts. */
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

export function createSystemClipboard({
  platform,
  env,
}: Pick<NodeJS.Process, 'platform' | 'env'>): SystemClipboard {
  /** On X11, the process that wrote a clip serves it to other programs. */
  let selectionOwner: ClipboardProcess | undefined;

  async function runInProcess<Result>(task: (child: ClipboardProcess) => Promise<Result>) {
    const child = startClipboardProcess(env);
    try {
      return await task(child);
    } finally {
      if (child !== selectionOwner) child.stop();
    }
  }

  return {
    isAvailable: () =>
      runInProcess(({ call }) => call('hasText')).then(
        () => true,
        () => false,
      ),
    read: () => runInProcess(readClip),
    write: (clip) =>
      runInProcess(async (child) => {
        await writeClip(child, clip);
        if (platform !== 'linux') return;
        selectionOwner?.stop();
        selectionOwner = child;
      }),
    async watch(listener, signal) {
      const child = startClipboardProcess(env);
      signal.addEventListener('abort', child.stop);
      child.onChange(listener);
      await child.call('startWatch');
    },
  };
}
