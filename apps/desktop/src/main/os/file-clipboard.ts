import { pathToFileURL } from 'node:url';
import { createClipboardRunner } from './clipboard/runner';

/** Puts files on the system clipboard, for pasting into a file manager or a message. */
export interface FileClipboard {
  /** Rejects with `clipboard_unavailable` where the system has no clipboard. */
  copyFiles(paths: string[]): Promise<void>;
}

export function createFileClipboard(host: Pick<NodeJS.Process, 'platform' | 'env'>): FileClipboard {
  const { runWriteTask } = createClipboardRunner(host);
  return {
    copyFiles(paths) {
      // X11 takes `text/uri-list`; the other systems take paths.
      const files =
        host.platform === 'linux' ? paths.map((path) => pathToFileURL(path).href) : paths;
      return runWriteTask(({ call }) => call('setFiles', files));
    },
  };
}
