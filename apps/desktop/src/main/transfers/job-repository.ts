import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createSerialQueue } from '@nearside/link';
import type { JobRepository } from '@nearside/link/transfer';
import writeFileAtomic from 'write-file-atomic';
import { PRIVATE_DIRECTORY_MODE, PRIVATE_FILE_MODE } from '../storage/files';
import { removeTemporaryFiles } from '../storage/temporary-files';

/** Keeps each job in its own file in `directory`. */
export function createJobRepository(directory: string): JobRepository {
  const enqueue = createSerialQueue();
  const getPath = (jobId: string) => join(directory, `${jobId}.json`);

  return {
    list: () =>
      enqueue(async () => {
        await mkdir(directory, { recursive: true, mode: PRIVATE_DIRECTORY_MODE });
        await removeTemporaryFiles(directory);
        const texts: string[] = [];
        for (const name of await readdir(directory)) {
          if (name.endsWith('.json')) texts.push(await readFile(join(directory, name), 'utf8'));
        }
        return texts;
      }),
    save: (jobId, json) =>
      enqueue(() => writeFileAtomic(getPath(jobId), json, { mode: PRIVATE_FILE_MODE })),
    remove: (jobId) => enqueue(() => rm(getPath(jobId), { force: true })),
  };
}
