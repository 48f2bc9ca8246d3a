import { useSubscription } from '@trpc/tanstack-react-query';
import { trpc } from '../../api';
import type { PhoneProps } from '../../app';
import { CountBadge } from '../../components';

export function UnreadBadge({ pairingId }: PhoneProps) {
  const { data } = useSubscription(
    trpc.messages.observeUnreadCount.subscriptionOptions({ pairingId }),
  );
  return <CountBadge count={data?.unreadCount ?? 0} label="unread" />;
}
