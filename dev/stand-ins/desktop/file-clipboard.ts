import type { FileClipboard } from '@nearside/desktop/src/main/os/file-clipboard';

export function createFileClipboardStandIn() {
  const copiedPaths: string[] = [];
  const clipboard: FileClipboard = {
    copyFiles: async (paths) => void copiedPaths.splice(0, Infinity, ...paths),
  };
  return { ...clipboard, copiedPaths };
}
