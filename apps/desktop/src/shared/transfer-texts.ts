import { formatBytes, formatDuration } from '@nearside/design';
import type { TransferJob } from '@nearside/link/transfer';
import { SECOND_MS } from '@nearside/protocol';

/** For example "40 MB of 100 MB · 12 MB/s · 0:05 left". */
export function describeProgress({
  transferredBytes,
  bytes,
  bytesPerSecond,
  remainingMs,
}: TransferJob): string {
  const parts = [`${formatBytes(transferredBytes)} of ${formatBytes(bytes)}`];
  if (bytesPerSecond !== null) parts.push(`${formatBytes(bytesPerSecond)}/s`);
  if (remainingMs !== null)
    parts.push(`${formatDuration(Math.ceil(remainingMs / SECOND_MS) * SECOND_MS)} left`);
  return parts.join(' · ');
}
