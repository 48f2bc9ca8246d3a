import type { Peer, Unsubscribe } from '@nearside/link';
import {
  listenerDisconnected,
  notificationsChanged,
} from '@nearside/protocol/features/notifications';
import type { NotificationShade } from '../../platform/notification-listener';
import type { FeatureContext } from '../../runtime/context';
import { syncOnChange } from '../sync-on-change';
import { createChangeTracker } from './change-tracker';
import type { ExcludedApps } from './excluded-apps';
import { getAlertMode, selectForwarded } from './forwarding-rules';

/** Sends `peer` a snapshot of the notifications, and then their changes. */
export function startForwarding(
  context: FeatureContext,
  peer: Peer,
  excludedApps: ExcludedApps,
): Unsubscribe {
  const { notificationListener, scheduler } = context.services;
  const tracker = createChangeTracker();

  function sendShade(shade: NotificationShade | null) {
    if (!shade) {
      tracker.reset();
      peer.send(listenerDisconnected, {});
      return;
    }
    const { notifications, isDoNotDisturbOn } = shade;
    const now = scheduler.getWallTime();
    const areCallsShared = peer.getRefusal({ feature: 'calls' }) === null;
    const changes = tracker.takeChanges(
      selectForwarded(notifications, excludedApps.isExcluded),
      (notification, isUpdate) =>
        excludedApps.wasIncludedSince(notification.appPackage, notification.postedAt)
          ? 'none'
          : getAlertMode(notification, { now, isDoNotDisturbOn, isUpdate, areCallsShared }),
    );
    for (const change of changes) peer.send(notificationsChanged, change);
  }

  return syncOnChange(context, peer, {
    logEvent: 'notifications.sync',
    sources: [notificationListener.onChange, excludedApps.store.subscribe],
    readState: notificationListener.readShade,
    sendState: sendShade,
  });
}
