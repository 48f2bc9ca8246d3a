import type { TransferJob } from '@nearside/link/transfer';
import { getErrorText, LinkError } from '@nearside/protocol';
import type { CompanionApi } from '../main/instance/connect';
import { describeProgress } from '../shared/transfer-texts';
import { CliError } from './errors';

const BAR_WIDTH = 24;
const INTERRUPTED_EXIT_STATUS = 130;

function formatProgressLine(job: TransferJob): string {
  if (job.status === 'offered') return 'Waiting for you to tap Save on the phone';
  if (job.status === 'queued')
    return job.error ? `Waiting: ${getErrorText(job.error)}` : 'Starting';
  const bar = '█'.repeat(Math.floor(job.progress * BAR_WIDTH)).padEnd(BAR_WIDTH, '░');
  return `${bar} ${String(Math.floor(job.progress * 100)).padStart(3)}%  ${describeProgress(job)}`;
}

function drawLine(line: string) {
  const { stderr } = process;
  if (!stderr.isTTY) return;
  stderr.cursorTo(0);
  stderr.write(stderr.columns ? line.slice(0, stderr.columns - 1) : line);
  stderr.clearLine(1);
}

/** Shows a job's progress on a terminal, and throws unless it ends as done. Ctrl-C cancels it. */
export async function followJob(
  api: CompanionApi,
  locator: { pairingId: string; id: string },
): Promise<TransferJob> {
  const cancelJob = () =>
    void api.files.cancel.mutate(locator).catch(() => process.exit(INTERRUPTED_EXIT_STATUS));
  process.once('SIGINT', cancelJob);
  try {
    for (;;) {
      const job = await api.files.pollJob.query(locator);
      switch (job.status) {
        case 'done':
          return job;
        case 'failed':
          throw new LinkError(job.error ?? 'internal');
        case 'cancelled':
          throw new LinkError('cancelled');
        case 'declined':
          throw new CliError('Declined on the phone', job.status);
        case 'expired':
          throw new CliError('Nobody tapped Save on the phone in time', job.status);
        default:
          drawLine(formatProgressLine(job));
      }
    }
  } finally {
    process.off('SIGINT', cancelJob);
    drawLine('');
  }
}
