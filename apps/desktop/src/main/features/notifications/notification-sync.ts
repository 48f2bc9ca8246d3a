import type { Peer, ReadonlyStore } from '@nearside/link';
import {
  listenerDisconnected,
  type NotificationChange,
  notificationsChanged,
} from '@nearside/protocol/features/notifications';
import { createStore } from 'zustand/vanilla';
import { onFeatureRevoked } from '../on-feature-revoked';
import { createNotificationView, hasNewContent, type NotificationView } from './content';
import type { NotificationAlerts } from './notification-alerts';

export interface NotificationsState {
  /** `loading` until the snapshot of the current session is complete. */
  status: 'loading' | 'ready' | 'listenerDisconnected';
  /** Newest first. While the phone is offline or paused, the last known ones. */
  notifications: NotificationView[];
}

/** Mirrors the phone's notifications in memory, and forgets them when it stops sharing them. */
export function syncNotifications(
  peer: Peer,
  alerts: NotificationAlerts,
): ReadonlyStore<NotificationsState> {
  const store = createStore<NotificationsState>(() => ({ status: 'loading', notifications: [] }));
  const viewsByKey = new Map<string, NotificationView>();
  /** False until a first snapshot has shown which notifications are old. */
  let hasBaseline = false;

  function removeNotifications(keys: string[]) {
    for (const key of keys) {
      viewsByKey.delete(key);
      alerts.closeAlert(key);
    }
  }

  function applyChange({ updates, removedKeys, activeKeys }: NotificationChange) {
    for (const update of updates) {
      const { notification, alertMode } = update;
      const isNew = hasBaseline && hasNewContent(notification, viewsByKey.get(notification.key));
      viewsByKey.set(notification.key, createNotificationView(notification));
      if (isNew && alertMode !== 'none') alerts.showAlert(update);
    }
    removeNotifications(removedKeys);
    if (activeKeys) {
      const activeKeySet = new Set(activeKeys);
      removeNotifications([...viewsByKey.keys()].filter((key) => !activeKeySet.has(key)));
      hasBaseline = true;
    }
    store.setState(({ status }) => ({
      status: activeKeys ? 'ready' : status,
      notifications: [...viewsByKey.values()].sort(
        (first, second) => second.postedAt - first.postedAt,
      ),
    }));
  }

  function forgetNotifications() {
    removeNotifications([...viewsByKey.keys()]);
    hasBaseline = false;
    store.setState(store.getInitialState());
  }

  peer.subscribe(notificationsChanged, applyChange);
  peer.subscribe(listenerDisconnected, () => store.setState({ status: 'listenerDisconnected' }));
  peer.runWhileAvailable('notifications', () => () => store.setState({ status: 'loading' }));
  onFeatureRevoked(peer, 'notifications', forgetNotifications);
  return store;
}
