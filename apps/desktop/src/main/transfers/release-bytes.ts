import { MessageChannel } from 'node:worker_threads';
import { KB, MB } from '@nearside/protocol';

/** Smaller buffers are not worth a call, and may belong to the pool that `Buffer` shares. */
const MIN_RELEASE_BYTES = 16 * KB;

/** A closed port takes over a transferred buffer, and drops it. */
const { port1: closedPort } = new MessageChannel();
closedPort.close();

const freeBuffer = (buffer: ArrayBufferLike) =>
  closedPort.postMessage(null, [buffer as ArrayBuffer]);

/**
 * glibc keeps free memory up to twice the largest block that it has freed, and returns the rest to
 * the kernel. A block of this size lets chunks reuse their pages instead of faulting in new ones.
 */
const TRIM_THRESHOLD_BLOCK_BYTES = 12 * MB;
let hasRaisedTrimThreshold = false;

function raiseTrimThreshold() {
  hasRaisedTrimThreshold = true;
  freeBuffer(Buffer.allocUnsafeSlow(TRIM_THRESHOLD_BLOCK_BYTES).buffer);
}

/**
 * Frees the memory of `bytes` now, which leaves it empty. The caller must be its only user. V8
 * otherwise runs a full garbage collection for about every 20 MB of buffers, and a transfer then
 * spends more time collecting than encrypting. A view of part of a buffer is left alone.
 */
export function releaseBytes({ buffer, byteLength }: Uint8Array): void {
  if (byteLength < MIN_RELEASE_BYTES || byteLength !== buffer.byteLength) return;
  if (!hasRaisedTrimThreshold) raiseTrimThreshold();
  freeBuffer(buffer);
}

/** Joins `parts`, which the caller must not use again. */
export function joinAndRelease(parts: Buffer[]): Buffer {
  if (parts.length === 1 && parts[0]) return parts[0];
  const bytes = Buffer.concat(parts);
  parts.forEach(releaseBytes);
  return bytes;
}
