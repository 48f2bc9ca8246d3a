import type { Stats } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import type { FileVersion, SourceFile } from '@nearside/link/transfer';
import { LinkError } from '@nearside/protocol';
import { MAX_JOB_FILE_COUNT } from '@nearside/protocol/features/transfer';
import mime from 'mime';
import { throwReadError } from './file-errors';
import { readRange, withDescriptor } from './file-ranges';

function toVersion({ size, mtimeMs }: Stats): FileVersion {
  return { size, modifiedAt: Math.round(mtimeMs) };
}

export function getFileVersion(path: string): Promise<FileVersion> {
  return stat(path).then(toVersion, throwReadError);
}

export function getMimeType(name: string): string {
  return mime.getType(name) ?? 'application/octet-stream';
}

export function readFileRange(path: string, offset: number, length: number): Promise<Uint8Array> {
  return withDescriptor(path, 'r', (descriptor) => readRange(descriptor, offset, length)).catch(
    throwReadError,
  );
}

/**
 * Describes each file in `paths`, and the regular files below each directory. Links inside a
 * directory are not followed, because they may lead outside of what the user chose.
 */
export async function listSourceFiles(paths: string[]): Promise<SourceFile[]> {
  const files: SourceFile[] = [];

  async function addPath(uri: string, path: string) {
    const stats = await stat(uri);
    if (stats.isDirectory()) return addDirectory(uri, path);
    if (!stats.isFile()) throw new LinkError('source_unreadable', `${uri} is not a regular file`);
    if (
      files.push({ uri, path, mime: getMimeType(path), ...toVersion(stats) }) > MAX_JOB_FILE_COUNT
    ) {
      throw new LinkError('too_many_files', `paths hold more than ${MAX_JOB_FILE_COUNT} files`);
    }
  }

  async function addDirectory(uri: string, path: string) {
    for (const entry of await readdir(uri, { withFileTypes: true })) {
      if (entry.isFile() || entry.isDirectory())
        await addPath(join(uri, entry.name), `${path}/${entry.name}`);
    }
  }

  for (const path of paths)
    await addPath(resolve(path), basename(resolve(path))).catch(throwReadError);
  return files;
}
