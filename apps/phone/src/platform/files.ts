import type { FileStorage, SavedFile, SourceFile } from '@nearside/link/transfer';

const GALLERY_MIME_TYPES = /^image\/(jpeg|png|gif|webp|heic|heif|avif|bmp|x-adobe-dng)$/i;

/** Returns the shared directory for a received file. The gallery lists `Pictures`. */
export function getPublicDirectory(mime: string): 'Pictures' | 'Download' {
  return GALLERY_MIME_TYPES.test(mime) ? 'Pictures' : 'Download';
}

/** The phone's files. Published ones go to `getPublicDirectory`. */
export interface Files extends FileStorage {
  /** Describes a file that the app may read at any time, such as a library photo. */
  describe(uri: string): Promise<SourceFile>;
  /**
   * Secures a picked or shared file, whose access would otherwise end with the activity, and
   * measures it. Rejects with `file_too_large` when a copy would exceed 1 GB.
   */
  retainSource(uri: string): Promise<SourceFile>;
  /** Shows the system's file picker and returns the chosen URIs; none when the user backs out. */
  pickFiles(): Promise<string[]>;
  /** Rejects with `source_missing` or `no_app_for_file`. */
  open(file: SavedFile): Promise<void>;
  openDownloads(): Promise<void>;
}
