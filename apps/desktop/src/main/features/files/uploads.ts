import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rm, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { runInBackground } from '@nearside/link';
import type { SourceFile } from '@nearside/link/transfer';
import { DAY_MS, LinkError, MAX_LAN_FILE_BYTES } from '@nearside/protocol';
import { fileEntrySchema } from '@nearside/protocol/features/transfer';
import { z } from 'zod';
import { UPLOAD_PATH } from '../../../shared/files-api';
import type { DesktopContext } from '../../context';
import { sendJson } from '../../http/body';
import { PRIVATE_DIRECTORY_MODE, PRIVATE_FILE_MODE } from '../../storage/files';
import { throwReadError, throwWriteError } from '../../transfers/file-errors';
import { getFileVersion, getMimeType } from '../../transfers/source-files';
import { getUploadDirectory } from '../../transfers/transfer-host';

/** A copy that no job has consumed by then is deleted at the next start. */
const UPLOAD_LIFETIME_MS = 2 * DAY_MS;

export const uploadSchema = z.object({
  uploadId: z.uuid(),
  path: fileEntrySchema.shape.path,
  modifiedAt: z.int(),
});

/** A browser reveals no path for a dropped file, so the window uploads a copy to the companion. */
export function createUploads({ api, dataDirectory, scheduler, logger }: DesktopContext) {
  const directory = getUploadDirectory(dataDirectory);
  const createDirectory = () => mkdir(directory, { recursive: true, mode: PRIVATE_DIRECTORY_MODE });
  const remove = (uploadId: string) => rm(join(directory, uploadId), { force: true });

  async function removeExpiredUploads() {
    await createDirectory();
    for (const uploadId of await readdir(directory)) {
      const { ctimeMs } = await stat(join(directory, uploadId));
      if (scheduler.getWallTime() - ctimeMs > UPLOAD_LIFETIME_MS) await remove(uploadId);
    }
  }
  runInBackground(logger, 'uploads.expire', removeExpiredUploads());

  api.handleRequest('POST', UPLOAD_PATH, async ({ request, response }) => {
    if (!(Number(request.headers['content-length']) <= MAX_LAN_FILE_BYTES)) {
      throw new LinkError(
        'file_too_large',
        `Content-Length is missing or above ${MAX_LAN_FILE_BYTES}`,
      );
    }
    const uploadId = randomUUID();
    try {
      await createDirectory();
      const file = createWriteStream(join(directory, uploadId), { mode: PRIVATE_FILE_MODE });
      // The request stays open after a write error, so that the window learns the cause.
      await pipeline(request.iterator({ destroyOnReturn: false }), file);
    } catch (error) {
      await remove(uploadId);
      throwWriteError(error);
    }
    sendJson(response, { uploadId });
  });

  return {
    remove,
    async describe({
      uploadId,
      path,
      modifiedAt,
    }: z.infer<typeof uploadSchema>): Promise<SourceFile> {
      const uri = join(directory, uploadId);
      await utimes(uri, new Date(), new Date(modifiedAt)).catch(throwReadError);
      return { uri, path, mime: getMimeType(path), ...(await getFileVersion(uri)) };
    },
  };
}
