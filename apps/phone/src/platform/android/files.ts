import type { SourceFile, StagingArea } from '@nearside/link/transfer';
import { LinkError, MAX_LAN_FILE_BYTES, parseErrorCode } from '@nearside/protocol';
import { NearsideFiles } from '../../../modules/nearside-files';
import { getPublicDirectory, type Files } from '../files';

function throwLinkError(cause: Error & { code?: string }): never {
  const code = parseErrorCode(cause.code?.replace(/^ERR_/, '').toLowerCase());
  throw new LinkError(code, cause.message, { cause });
}

async function describe(uri: string): Promise<SourceFile> {
  const { name, ...details } = await NearsideFiles.describe(uri).catch(throwLinkError);
  // A provider's display name may hold a slash, which a path reserves for directories.
  return { ...details, uri, path: name.replaceAll('/', '_') };
}

async function getVersion(uri: string) {
  const { size, modifiedAt } = await describe(uri);
  return { size, modifiedAt };
}

async function retainSource(uri: string): Promise<SourceFile> {
  const source = await describe(uri);
  if (source.size > MAX_LAN_FILE_BYTES) {
    throw new LinkError('file_too_large', `size ${source.size} exceeds ${MAX_LAN_FILE_BYTES}`);
  }
  const retainedUri = await NearsideFiles.retainSource(uri, MAX_LAN_FILE_BYTES).catch(
    throwLinkError,
  );
  return { ...source, ...(await getVersion(retainedUri)), uri: retainedUri };
}

function getStagingArea(jobId: string): StagingArea {
  return {
    prepare: (byteCount) => NearsideFiles.prepareStaging(jobId, byteCount).catch(throwLinkError),
    write: (fileIndex, offset, bytes) =>
      NearsideFiles.writeStaged(jobId, fileIndex, offset, bytes).catch(throwLinkError),
    sync: (fileIndex) => NearsideFiles.syncStaged(jobId, fileIndex).catch(throwLinkError),
    getSize: (fileIndex) => NearsideFiles.getStagedSize(jobId, fileIndex).catch(throwLinkError),
    async publish(fileIndex, { directories, name, mime, modifiedAt }) {
      const relativePath = [getPublicDirectory(mime), ...directories].join('/');
      const target = { relativePath, name, mime, modifiedAt };
      return {
        ...(await NearsideFiles.publishStaged(jobId, fileIndex, target).catch(throwLinkError)),
        mime,
      };
    },
    remove: () => NearsideFiles.removeStaging(jobId).catch(throwLinkError),
  };
}

export function createFiles(): Files {
  return {
    describe,
    getVersion,
    retainSource,
    getStagingArea,
    listStagingAreaIds: () => NearsideFiles.listStaging().catch(throwLinkError),
    read: (uri, offset, length) => NearsideFiles.read(uri, offset, length).catch(throwLinkError),
    releaseSource: (uri) => NearsideFiles.releaseSource(uri).catch(throwLinkError),
    pickFiles: () => NearsideFiles.pickFiles().catch(throwLinkError),
    async open({ uri, mime }) {
      // Fails with `source_missing` here, instead of with a vague message in the other app.
      await describe(uri);
      await NearsideFiles.openFile(uri, mime).catch(throwLinkError);
    },
    openDownloads: () => NearsideFiles.openDownloads().catch(throwLinkError),
  };
}
