import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

/** `write-file-atomic` appends a number to the name of the file that it replaces. */
const TEMPORARY_FILE_NAME = /\.(json|bin)\.\d+$/;

/**
 * Deletes what writes that a crash interrupted left in `directory`, which can be an old copy of a
 * key or a text. No write may be in progress there.
 */
export async function removeTemporaryFiles(directory: string): Promise<void> {
  for (const name of await readdir(directory)) {
    if (TEMPORARY_FILE_NAME.test(name)) await rm(join(directory, name), { force: true });
  }
}
