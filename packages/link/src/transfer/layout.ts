import { LinkError } from '@nearside/protocol';
import { CHUNK_BYTES, type FileEntry } from '@nearside/protocol/features/transfer';

/** The part of one file that lies in one chunk. */
export interface Segment<File> {
  file: File;
  fileIndex: number;
  fileOffset: number;
  chunkOffset: number;
  length: number;
}

/** A job's files laid end to end. Chunks cut across them, so small files share a chunk. */
export interface Layout<File> {
  readonly totalBytes: number;
  /** Returns `totalBytes` for an index past the last file. */
  getFileStart(fileIndex: number): number;
  /** Counts the files that end at or before `offset`. */
  countCompleteFiles(offset: number): number;
  /** Throws `invalid_request` unless `offset` is below `totalBytes`. */
  listSegments(offset: number, chunkBytes?: number): Segment<File>[];
}

export function createLayout<File extends Pick<FileEntry, 'size'>>(files: File[]): Layout<File> {
  let totalBytes = 0;
  const starts = files.map(({ size }) => (totalBytes += size) - size);
  const getFileStart = (fileIndex: number) => starts[fileIndex] ?? totalBytes;

  function countCompleteFiles(offset: number): number {
    let low = 0;
    let high = files.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (getFileStart(middle + 1) <= offset) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  function listSegments(offset: number, chunkBytes = CHUNK_BYTES): Segment<File>[] {
    if (offset >= totalBytes) {
      throw new LinkError('invalid_request', `offset ${offset} is not below ${totalBytes}`);
    }
    const chunkEnd = Math.min(offset + chunkBytes, totalBytes);
    const firstIndex = countCompleteFiles(offset);
    return files
      .slice(firstIndex, countCompleteFiles(chunkEnd - 1) + 1)
      .map((file, index) => {
        const fileIndex = firstIndex + index;
        const start = Math.max(offset, getFileStart(fileIndex));
        const length = Math.min(chunkEnd, getFileStart(fileIndex + 1)) - start;
        return {
          file,
          fileIndex,
          fileOffset: start - getFileStart(fileIndex),
          chunkOffset: start - offset,
          length,
        };
      })
      .filter(({ length }) => length > 0);
  }

  return { totalBytes, getFileStart, countCompleteFiles, listSegments };
}
