import type { TransferJob } from '@nearside/link/transfer';
import { getErrorText } from '@nearside/protocol';
import { describeProgress } from '../../../shared/transfer-texts';
import type { Tone } from '../../components/tone';

interface StatusText {
  label: string;
  tone: Tone;
  explanation?: string;
}

export function describeStatus(job: TransferJob): StatusText {
  const isOutgoing = job.direction === 'toPhone';
  const errorText = job.error ? getErrorText(job.error) : undefined;
  switch (job.status) {
    case 'queued':
      return {
        label: 'Waiting',
        tone: 'neutral',
        explanation: errorText ?? 'Waiting for the phone',
      };
    case 'offered':
      return { label: 'Waiting', tone: 'info', explanation: 'Tap Save on the phone' };
    case 'transferring':
      return {
        label: `${Math.floor(job.progress * 100)}%`,
        tone: 'info',
        explanation: describeProgress(job),
      };
    case 'done':
      return { label: isOutgoing ? 'Sent' : 'Received', tone: 'success' };
    case 'failed':
      return { label: 'Failed', tone: 'error', explanation: errorText };
    case 'declined':
      return { label: 'Declined', tone: 'neutral' };
    case 'expired':
      return {
        label: 'Expired',
        tone: 'warning',
        explanation: 'Nobody tapped Save on the phone in time',
      };
    case 'cancelled':
      return { label: 'Cancelled', tone: 'neutral' };
  }
}
