import type { FileEntry } from '@nearside/protocol/features/transfer';

export type FileVersion = Pick<FileEntry, 'size' | 'modifiedAt'>;

/** A file to send. `uri` is a path on the desktop and a content or file URI on the phone. */
export interface SourceFile extends FileEntry {
  uri: string;
}

export interface SavedFile {
  uri: string;
  /** Differs from the offered name after sanitizing or a collision. */
  name: string;
  mime: string;
}

export interface PublishTarget {
  /** Sanitized names of the parent directories, outermost first. */
  directories: string[];
  /** Sanitized. */
  name: string;
  mime: string;
  modifiedAt: number | null;
}

/** One incoming job's temporary files, identified by their index in the offer. */
export interface StagingArea {
  /** Creates the area if it is missing. Rejects with `storage_full` when `byteCount` cannot fit. */
  prepare(byteCount: number): Promise<void>;
  /** Creates the file if it is missing. Writes may overlap in time and arrive in any order. */
  write(fileIndex: number, offset: number, bytes: Uint8Array): Promise<void>;
  /** Forces the file's completed writes to the disk. */
  sync(fileIndex: number): Promise<void>;
  /** Resolves to null when the file is missing. */
  getSize(fileIndex: number): Promise<number | null>;
  /** Moves the file to where the user finds it, never over an existing file. */
  publish(fileIndex: number, target: PublishTarget): Promise<SavedFile>;
  /** Deletes the area with every unpublished file. */
  remove(): Promise<void>;
}

/**
 * A device's files. Methods reject with a `LinkError`: `source_missing`, `source_unreadable`,
 * `storage_full` or `storage_unwritable`.
 */
export interface FileStorage {
  getVersion(uri: string): Promise<FileVersion>;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(uri: string, offset: number, length: number): Promise<Uint8Array>;
  /** Frees the private copy or access grant behind `uri`, if it has one. */
  releaseSource(uri: string): Promise<void>;
  /** A null `outputDirectory` selects the device's default. */
  getStagingArea(areaId: string, outputDirectory: string | null): StagingArea;
  /** Lists the areas that exist for the default output directory. */
  listStagingAreaIds(): Promise<string[]>;
}
