import { getNumberedName, type StagingArea } from '@nearside/link/transfer';
import { getPublicDirectory } from '@nearside/phone/src/platform/files';
import { LinkError } from '@nearside/protocol';
import type { PhoneDisk } from './disk';

/** A staged file's written ranges, by offset. */
type StagedFile = Map<number, Uint8Array>;

const toBlob = (parts: Uint8Array[], type: string) =>
  new Blob(parts as Uint8Array<ArrayBuffer>[], { type });

/** Keeps files as blobs until the page reloads. A URI is a path such as `Download/a.pdf`. */
export function createMemoryDisk(): PhoneDisk {
  const files = new Map<string, { blob: Blob; modifiedAt: number }>();
  const stagedFilesByJobId = new Map<string, Map<number, StagedFile>>();

  function getFile(uri: string) {
    const file = files.get(uri);
    if (!file) throw new LinkError('source_missing', `${uri} does not exist`);
    return file;
  }

  function getStagingArea(jobId: string): StagingArea {
    const stagedFiles = stagedFilesByJobId.get(jobId) ?? new Map<number, StagedFile>();
    return {
      prepare: async () => void stagedFilesByJobId.set(jobId, stagedFiles),
      async write(fileIndex, offset, bytes) {
        stagedFiles.set(fileIndex, (stagedFiles.get(fileIndex) ?? new Map()).set(offset, bytes));
      },
      sync: async () => {},
      async getSize(fileIndex) {
        const ranges = stagedFiles.get(fileIndex);
        return ranges
          ? Math.max(...[...ranges].map(([offset, bytes]) => offset + bytes.length))
          : null;
      },
      async publish(fileIndex, { directories, name, mime, modifiedAt }) {
        const getUri = (fileName: string) =>
          [getPublicDirectory(mime), ...directories, fileName].join('/');
        let freeName = name;
        for (let count = 1; files.has(getUri(freeName)); count++)
          freeName = getNumberedName(name, count);
        const ranges = [...(stagedFiles.get(fileIndex) ?? [])].sort(
          ([left], [right]) => left - right,
        );
        const blob = toBlob(
          ranges.map(([, bytes]) => bytes),
          mime,
        );
        files.set(getUri(freeName), { blob, modifiedAt: modifiedAt ?? Date.now() });
        stagedFiles.delete(fileIndex);
        return { uri: getUri(freeName), name: freeName, mime };
      },
      remove: async () => void stagedFilesByJobId.delete(jobId),
    };
  }

  async function getVersion(uri: string) {
    const { blob, modifiedAt } = getFile(uri);
    return { size: blob.size, modifiedAt };
  }

  return {
    getStagingArea,
    listStagingAreaIds: async () => [...stagedFilesByJobId.keys()],
    getVersion,
    read: async (uri, offset, length) =>
      new Uint8Array(
        await getFile(uri)
          .blob.slice(offset, offset + length)
          .arrayBuffer(),
      ),
    describe: async (uri) => ({
      uri,
      path: uri.slice(uri.lastIndexOf('/') + 1),
      mime: getFile(uri).blob.type || 'application/octet-stream',
      ...(await getVersion(uri)),
    }),
    async addFile(path, bytes, { mime = '', modifiedAt = Date.now() } = {}) {
      files.set(path, { blob: toBlob([bytes], mime), modifiedAt });
      return path;
    },
  };
}
