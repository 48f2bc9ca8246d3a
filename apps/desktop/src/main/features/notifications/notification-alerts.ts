import { type Peer, runInBackground } from '@nearside/link';
import {
  dismissNotifications,
  type NotificationItem,
  type NotificationUpdate,
} from '@nearside/protocol/features/notifications';
import type { DesktopContext } from '../../context';
import type { MessagesFeature } from '../messages';
import { getAlertText } from './content';

export type NotificationAlerts = ReturnType<typeof createNotificationAlerts>;

export function createNotificationAlerts(
  { alerts, logger }: DesktopContext,
  peer: Peer,
  messages: MessagesFeature,
) {
  const { pairingId } = peer;
  /** For each key, the latest version that is shown or waits for `isCoveredByTextAlert`. */
  const latestVersions = new Map<string, NotificationItem>();
  const getAlertKey = (key: string) => `notification:${pairingId}:${key}`;

  function getClickPath({ appPackage }: NotificationItem): string {
    const canOpenApp = peer.getRefusal({ feature: 'apps', isLanOnly: true }) === null;
    return canOpenApp ? `/apps?open=${appPackage}&phone=${pairingId}` : `/?phone=${pairingId}`;
  }

  function createDismissAction(key: string) {
    const dismiss = () => peer.request(dismissNotifications, { keys: [key] });
    return {
      label: 'Dismiss on phone',
      run: () => runInBackground(logger, dismissNotifications.type, dismiss()),
    };
  }

  async function showUnlessCovered({ notification, alertMode }: NotificationUpdate) {
    const { key, appPackage, dismissible } = notification;
    latestVersions.set(key, notification);
    const isCovered = await messages.isCoveredByTextAlert(pairingId, appPackage);
    if (isCovered || latestVersions.get(key) !== notification) return;
    alerts.show({
      category: 'notifications',
      key: getAlertKey(key),
      ...getAlertText(notification),
      isSilent: alertMode === 'silent',
      path: getClickPath(notification),
      actions: dismissible ? [createDismissAction(key)] : [],
    });
  }

  return {
    showAlert: (update: NotificationUpdate) =>
      runInBackground(logger, 'notifications.alert', showUnlessCovered(update)),
    closeAlert(key: string) {
      if (latestVersions.delete(key)) alerts.close(getAlertKey(key));
    },
  };
}
