import { constants, fdatasync } from 'node:fs';
import { link, mkdir, readdir, rename, rm, stat, statfs, unlink, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { getNumberedName, type PublishTarget, type StagingArea } from '@nearside/link/transfer';
import { LinkError } from '@nearside/protocol';
import { hasErrorCode } from '../storage/files';
import { throwWriteError } from './file-errors';
import { withDescriptor, writeRange } from './file-ranges';

/** Calls `create` with `name`, then with numbered names, until one does not exist. */
async function createWithFreeName(
  name: string,
  create: (name: string) => Promise<unknown>,
): Promise<string> {
  for (let collisionCount = 0; ; collisionCount++) {
    const candidate = getNumberedName(name, collisionCount);
    try {
      await create(candidate);
      return candidate;
    } catch (error) {
      if (!hasErrorCode(error, 'EEXIST', 'EISDIR')) throw error;
    }
  }
}

/** Rejects with `EEXIST`. A link appears complete or not at all, whenever the process ends. */
async function moveWithoutOverwriting(source: string, destination: string): Promise<void> {
  try {
    await link(source, destination);
  } catch (error) {
    if (hasErrorCode(error, 'EEXIST')) throw error;
    // FAT and some network file systems have no links. A rename overwrites, so the name is claimed first.
    await withDescriptor(destination, 'wx', async () => {});
    return rename(source, destination).catch(async (renameError: unknown) => {
      await rm(destination);
      throw renameError;
    });
  }
  await unlink(source);
}

/** Returns what follows `prefix` in the names in `directory`, which may be missing. */
export async function listStagingAreaIds(directory: string, prefix = ''): Promise<string[]> {
  const names = await readdir(directory).catch((error: unknown) =>
    hasErrorCode(error, 'ENOENT') ? [] : throwWriteError(error),
  );
  return names.filter((name) => name.startsWith(prefix)).map((name) => name.slice(prefix.length));
}

/** An existing directory is reused. A file with a directory's name makes it take a numbered one. */
async function createDirectories(root: string, names: string[]): Promise<string> {
  await mkdir(root, { recursive: true });
  let path = root;
  for (const name of names) {
    const parent = path;
    path = join(
      parent,
      await createWithFreeName(name, (free) => mkdir(join(parent, free), { recursive: true })),
    );
  }
  return path;
}

/**
 * Stages files in `directory` and publishes them under `getRoot(target)`. Both must be on one
 * file system, so that publishing copies nothing.
 */
export function createStagingArea(
  directory: string,
  getRoot: (target: PublishTarget) => string,
): StagingArea {
  const getPath = (fileIndex: number) => join(directory, `${fileIndex}.part`);

  async function prepare(byteCount: number) {
    await mkdir(directory, { recursive: true });
    const { bavail, bsize, blocks } = await statfs(directory);
    // Some network file systems report no size at all.
    if (blocks > 0 && bavail * bsize < byteCount) {
      throw new LinkError('storage_full', `${byteCount} bytes exceed the free ${bavail * bsize}`);
    }
  }

  async function publish(fileIndex: number, target: PublishTarget) {
    const { modifiedAt, mime } = target;
    if (modifiedAt !== null) await utimes(getPath(fileIndex), new Date(), new Date(modifiedAt));
    const parent = await createDirectories(getRoot(target), target.directories);
    const name = await createWithFreeName(target.name, (free) =>
      moveWithoutOverwriting(getPath(fileIndex), join(parent, free)),
    );
    const uri = join(parent, name);
    return { uri, name, mime };
  }

  return {
    prepare: (byteCount) => prepare(byteCount).catch(throwWriteError),
    publish: (fileIndex, target) => publish(fileIndex, target).catch(throwWriteError),
    write: (fileIndex, offset, bytes) =>
      withDescriptor(getPath(fileIndex), constants.O_WRONLY | constants.O_CREAT, (descriptor) =>
        writeRange(descriptor, offset, bytes),
      ).catch(throwWriteError),
    sync: (fileIndex) =>
      withDescriptor(getPath(fileIndex), 'r+', promisify(fdatasync)).catch(throwWriteError),
    getSize: (fileIndex) =>
      stat(getPath(fileIndex)).then(
        ({ size }) => size,
        (error: unknown) =>
          hasErrorCode(error, 'ENOENT', 'ENOTDIR') ? null : throwWriteError(error),
      ),
    remove: () => rm(directory, { recursive: true, force: true }).catch(throwWriteError),
  };
}
