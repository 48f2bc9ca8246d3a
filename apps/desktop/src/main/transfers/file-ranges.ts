import { closeSync, openSync, read, write } from 'node:fs';
import { promisify } from 'node:util';

const readAt = promisify(read);
const writeAt = promisify(write);

/**
 * Opens and closes `path` synchronously. It happens once per chunk, and takes microseconds, which
 * is far less than the two trips through the thread pool that a `FileHandle` needs.
 */
export async function withDescriptor<Result>(
  path: string,
  flags: string | number,
  action: (descriptor: number) => Promise<Result>,
): Promise<Result> {
  const descriptor = openSync(path, flags);
  try {
    return await action(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** Returns fewer than `length` bytes only at the end of the file. */
export async function readRange(
  descriptor: number,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const bytes = Buffer.allocUnsafe(length);
  let count = 0;
  while (count < length) {
    const { bytesRead } = await readAt(descriptor, bytes, count, length - count, offset + count);
    if (bytesRead === 0) break;
    count += bytesRead;
  }
  return bytes.subarray(0, count);
}

export async function writeRange(
  descriptor: number,
  offset: number,
  bytes: Uint8Array,
): Promise<void> {
  let count = 0;
  while (count < bytes.length) {
    const { bytesWritten } = await writeAt(
      descriptor,
      bytes,
      count,
      bytes.length - count,
      offset + count,
    );
    count += bytesWritten;
  }
}
