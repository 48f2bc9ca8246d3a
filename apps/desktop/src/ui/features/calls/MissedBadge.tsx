import { useSubscription } from '@trpc/tanstack-react-query';
import { trpc } from '../../api';
import type { PhoneProps } from '../../app';
import { CountBadge } from '../../components';

export function MissedBadge({ pairingId }: PhoneProps) {
  const { data: missedCount = 0 } = useSubscription(
    trpc.calls.observeMissedCount.subscriptionOptions({ pairingId }),
  );
  return <CountBadge count={missedCount} label="missed" />;
}
