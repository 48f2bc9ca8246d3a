import { LinkError } from '@nearside/protocol';
import {
  dismissNotifications,
  muteApp,
  NOTIFICATION_ICON_EDGE_PIXELS,
  notificationAppIcon,
  notificationImage,
  runNotificationAction,
} from '@nearside/protocol/features/notifications';
import { type InstalledApp, OWN_PACKAGE_NAME } from '../../platform/apps';
import type { PostedNotification } from '../../platform/notification-listener';
import type { FeatureContext } from '../../runtime/context';
import { loadExcludedApps } from './excluded-apps';
import { startForwarding } from './forwarding';
import { selectForwarded } from './forwarding-rules';
import { listRemoteActions } from './notification-item';

export async function createNotificationsFeature(context: FeatureContext) {
  const { notificationListener, apps } = context.services;
  const excludedApps = await loadExcludedApps(context);

  /** A computer can act only on what it is allowed to see. */
  async function listForwarded(): Promise<PostedNotification[]> {
    const shade = await notificationListener.readShade();
    if (!shade) throw new LinkError('listener_disconnected');
    return selectForwarded(shade.notifications, excludedApps.isExcluded);
  }

  async function getForwarded(isMatch: (notification: PostedNotification) => boolean) {
    const notification = (await listForwarded()).find(isMatch);
    if (!notification) throw new LinkError('not_found', 'no forwarded notification matches');
    return notification;
  }

  context.onComputer(({ peer, transfers }) => {
    peer.runWhileAvailable('notifications', () => startForwarding(context, peer, excludedApps));

    peer.handle(dismissNotifications, async ({ keys }) => {
      const requestedKeys = new Set(keys);
      const targets = (await listForwarded()).filter(
        ({ key, isClearable }) => isClearable && requestedKeys.has(key),
      );
      await notificationListener.dismiss(targets.map(({ key }) => key));
      return {};
    });

    peer.handle(runNotificationAction, async ({ key, actionId, replyText }) => {
      const notification = await getForwarded((candidate) => candidate.key === key);
      const target = listRemoteActions(notification).find(({ action }) => action.id === actionId);
      if (!target) throw new LinkError('not_found', 'the notification has no action with actionId');
      if (target.action.allowsReply !== (replyText !== null)) {
        throw new LinkError('invalid_request', 'replyText does not match allowsReply');
      }
      const result = await notificationListener.runAction(key, target.index, replyText);
      if (result === 'gone') throw new LinkError('not_found', 'the app cancelled the action');
      if (result === 'locked') throw new LinkError('phone_locked');
      return {};
    });

    peer.handle(muteApp, async ({ appPackage, appLabel }) => {
      await excludedApps.setExcluded({ packageName: appPackage, label: appLabel }, true);
      return {};
    });

    transfers.content.provide(notificationAppIcon, async ({ appPackage }) => {
      await getForwarded((notification) => notification.appPackage === appPackage);
      const icon = await apps.getIcon(appPackage, NOTIFICATION_ICON_EDGE_PIXELS);
      if (!icon) throw new LinkError('not_found', 'appPackage has no icon');
      return icon;
    });

    transfers.content.provide(notificationImage, async ({ imageId }) => {
      await getForwarded((notification) => notification.imageId === imageId);
      const image = await notificationListener.readImage(imageId);
      if (!image) throw new LinkError('not_found', 'imageId has no image');
      return image;
    });
  });

  return {
    excludedApps,

    /** Launcher apps, apps with an active notification and excluded apps, sorted by label. */
    async listExcludableApps(): Promise<InstalledApp[]> {
      const [launcherApps, shade] = await Promise.all([
        apps.listApps(),
        notificationListener.readShade(),
      ]);
      const candidates = [
        ...excludedApps.store.getState().apps,
        ...(shade?.notifications ?? []).map(({ appPackage, appLabel }) => ({
          packageName: appPackage,
          label: appLabel,
        })),
        ...launcherApps,
      ];
      const appsByPackage = new Map(candidates.map((app) => [app.packageName, app]));
      appsByPackage.delete(OWN_PACKAGE_NAME);
      const { compare } = new Intl.Collator();
      return [...appsByPackage.values()].sort((first, second) =>
        compare(first.label, second.label),
      );
    },
  };
}
