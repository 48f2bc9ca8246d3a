import { isFinalStatus } from '@nearside/link/transfer';
import type { PhoneProps } from '../../app/feature-ui';
import { CountBadge } from '../../components';
import { useJobs } from './use-jobs';

export function TransfersBadge({ pairingId }: PhoneProps) {
  const activeJobs = useJobs(pairingId)?.filter(({ status }) => !isFinalStatus(status));
  return <CountBadge count={activeJobs?.length ?? 0} label="in progress" />;
}
