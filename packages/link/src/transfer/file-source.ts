import { LinkError } from '@nearside/protocol';
import { CHUNK_BYTES } from '@nearside/protocol/features/transfer';
import { concatenateBytes } from './chunks';
import type { FileStorage, SourceFile } from './file-storage';
import { createLayout, type Segment } from './layout';
import type { ChunkReader } from './stream';

/**
 * Reads chunks of `files`. A file's last bytes are released only while its size and modification
 * time still equal the offer's, so the receiver never completes a mixture of two versions.
 */
export function createFileSource(
  files: SourceFile[],
  storage: FileStorage,
  chunkBytes = CHUNK_BYTES,
): ChunkReader {
  const layout = createLayout(files);

  async function readSegment({ file, fileIndex, fileOffset, length }: Segment<SourceFile>) {
    const bytes = await storage.read(file.uri, fileOffset, length);
    const version = fileOffset + length === file.size ? await storage.getVersion(file.uri) : file;
    if (
      bytes.length !== length ||
      version.size !== file.size ||
      version.modifiedAt !== file.modifiedAt
    ) {
      throw new LinkError('source_changed', `file ${fileIndex} differs from the offer`);
    }
    return bytes;
  }

  return async (offset) => {
    const parts: Uint8Array[] = [];
    // One at a time: a chunk can span thousands of tiny files.
    for (const segment of layout.listSegments(offset, chunkBytes))
      parts.push(await readSegment(segment));
    return concatenateBytes(parts);
  };
}
