import { MessageChannel } from 'node:worker_threads';
import { KB } from '@nearside/protocol';

/** Smaller buffers are not worth a call, and may belong to the pool that `Buffer` shares. */
const MIN_RELEASE_BYTES = 16 * KB;

/** A closed port takes over a transferred buffer, and drops it. */
const { port1: closedPort } = new MessageChannel();
closedPort.close();

/**
 * Frees the memory of `bytes` now, which leaves it empty. The caller must be its only user. V8
 * otherwise runs a full garbage collection for about every 20 MB of buffers, and a transfer then
 * spends more time collecting than encrypting. A view of part of a buffer is left alone.
 */
export function releaseBytes({ buffer, byteLength }: Uint8Array): void {
  if (byteLength >= MIN_RELEASE_BYTES && byteLength === buffer.byteLength)
    closedPort.postMessage(null, [buffer as ArrayBuffer]);
}

/** Joins `parts`, which the caller must not use again. */
export function joinAndRelease(parts: Buffer[]): Buffer {
  if (parts.length === 1 && parts[0]) return parts[0];
  const bytes = Buffer.concat(parts);
  parts.forEach(releaseBytes);
  return bytes;
}
