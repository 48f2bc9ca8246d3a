import { pathToFileURL } from 'node:url';
import { LinkError } from '@nearside/protocol';

/** Puts files on the system clipboard, for pasting into a file manager or a message. */
export interface FileClipboard {
  /** Rejects with `unavailable` where the system has no clipboard. */
  copyFiles(paths: string[]): Promise<void>;
}

export function createFileClipboard({
  platform,
  env,
}: Pick<NodeJS.Process, 'platform' | 'env'>): FileClipboard {
  return {
    async copyFiles(paths) {
      // The native module panics without an X server.
      if (platform === 'linux' && !env.DISPLAY)
        throw new LinkError('unavailable', 'DISPLAY is not set');
      try {
        const { setFiles } = await import('@crosscopy/clipboard');
        // X11 takes `text/uri-list`; the other systems take paths.
        await setFiles(
          platform === 'linux' ? paths.map((path) => pathToFileURL(path).href) : paths,
        );
      } catch (cause) {
        throw new LinkError('unavailable', 'the system clipboard refused the files', { cause });
      }
    },
  };
}
