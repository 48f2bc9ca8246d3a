import { mkdir, utimes, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import {
  getFileVersion,
  getMimeType,
  readFileRange,
} from '@nearside/desktop/src/main/transfers/source-files';
import {
  createStagingArea,
  listStagingAreaIds,
} from '@nearside/desktop/src/main/transfers/staging-area';
import { getPublicDirectory } from '@nearside/phone/src/platform/files';
import type { PhoneDisk } from './disk';

/** Keeps `Download` and `Pictures` in `directory`. A URI is an absolute path. */
export function createNodeDisk(directory: string): PhoneDisk {
  return {
    getVersion: getFileVersion,
    read: readFileRange,
    describe: async (uri) => ({
      uri,
      path: basename(uri),
      mime: getMimeType(uri),
      ...(await getFileVersion(uri)),
    }),
    listStagingAreaIds: () => listStagingAreaIds(join(directory, 'staging')),
    getStagingArea: (jobId) =>
      createStagingArea(join(directory, 'staging', jobId), ({ mime }) =>
        join(directory, getPublicDirectory(mime)),
      ),
    async addFile(path, bytes, { modifiedAt } = {}) {
      const uri = join(directory, path);
      await mkdir(dirname(uri), { recursive: true });
      await writeFile(uri, bytes);
      if (modifiedAt !== undefined) await utimes(uri, new Date(), new Date(modifiedAt));
      return uri;
    },
  };
}
