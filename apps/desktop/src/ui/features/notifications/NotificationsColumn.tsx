import { getErrorText } from '@nearside/protocol';
import { useSubscription } from '@trpc/tanstack-react-query';
import { trpc } from '../../api';
import { FeatureGate, type PhoneProps, useRefusal } from '../../app';
import { Button, CountBadge, EmptyState, SkeletonList } from '../../components';
import { AppGroup } from './AppGroup';
import { COLUMN_ID } from './column-focus';
import styles from './NotificationsColumn.module.css';
import type { NotificationView } from './types';
import { useDismiss } from './use-dismiss';

/** The app with the newest notification comes first. */
function groupByApp(notifications: NotificationView[]) {
  const groups = new Map<string, { appLabel: string; notifications: NotificationView[] }>();
  for (const notification of notifications) {
    const { appPackage, appLabel } = notification;
    const group = groups.get(appPackage) ?? { appLabel, notifications: [] };
    group.notifications.push(notification);
    groups.set(appPackage, group);
  }
  return Array.from(groups, ([appPackage, group]) => ({ appPackage, ...group }));
}

const EMPTY_STATES = {
  loading: <SkeletonList label="Loading notifications" rowCount={3} />,
  ready: (
    <EmptyState
      isCompact
      illustration="notifications"
      title="You’re all caught up"
      description="New notifications from your phone appear here."
    />
  ),
  listenerDisconnected: (
    <EmptyState
      isCompact
      illustration="permission"
      title="Waiting for your phone"
      description={getErrorText('listener_disconnected')}
    />
  ),
};

export function NotificationsColumn({ pairingId }: PhoneProps) {
  const refusal = useRefusal(pairingId, 'notifications');
  const { data } = useSubscription(trpc.notifications.observe.subscriptionOptions({ pairingId }));
  const status = data?.status ?? 'loading';
  const notifications = status === 'listenerDisconnected' ? [] : (data?.notifications ?? []);
  const isLive = refusal === null;
  const clearAll = useDismiss(pairingId, notifications);

  return (
    <section id={COLUMN_ID} tabIndex={-1} aria-label="Notifications" className={styles.column}>
      <div className={styles.header}>
        <h2>Notifications</h2>
        <CountBadge count={notifications.length} label="notifications" />
        {isLive && clearAll.canDismiss && (
          <Button
            variant="ghost"
            size="small"
            className={styles.clearAll}
            isLoading={clearAll.isPending}
            onClick={clearAll.dismiss}
          >
            Clear all
          </Button>
        )}
      </div>

      {notifications.length === 0 ? (
        <FeatureGate pairingId={pairingId} feature="notifications" isCompact>
          {EMPTY_STATES[status]}
        </FeatureGate>
      ) : (
        <div className={styles.groups}>
          {!isLive && (
            <p role="status" className={styles.note}>
              {refusal === 'paused' ? 'Nearside is paused' : 'Your phone is offline'}, so these may
              be out of date.
            </p>
          )}
          {groupByApp(notifications).map((group) => (
            <AppGroup key={group.appPackage} pairingId={pairingId} isLive={isLive} {...group} />
          ))}
        </div>
      )}
    </section>
  );
}
