import type { FileStorage, SourceFile } from '@nearside/link/transfer';

/** The simulated phone's storage: a directory in Node, and memory in the browser. */
export interface PhoneDisk extends Omit<FileStorage, 'releaseSource'> {
  describe(uri: string): Promise<SourceFile>;
  /** Stores a file as another app would, and returns its URI. `path` is like `Documents/a.pdf`. */
  addFile(
    path: string,
    bytes: Uint8Array,
    details?: { mime?: string; modifiedAt?: number },
  ): Promise<string>;
}
