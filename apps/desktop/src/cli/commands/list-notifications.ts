import { formatRelativeTime } from '@nearside/design';
import type { NotificationItem } from '@nearside/protocol/features/notifications';
import { defineCommand } from '../command';

function describeNotification({ appLabel, title, text, lines, postedAt }: NotificationItem) {
  const content = [title, lines.at(-1)?.text ?? text].filter(Boolean).join(': ');
  return `${appLabel}, ${formatRelativeTime(postedAt, Date.now())}: ${content}`;
}

export const listNotificationsCommand = defineCommand({
  name: 'list-notifications',
  description: 'List the notifications on the phone, newest first',
  async run({ api, selectPhone, print }) {
    const { pairingId } = await selectPhone();
    const notifications = await api.notifications.list.query({ pairingId });
    print(
      notifications.map((notification) => ({
        ...notification,
        postedAt: new Date(notification.postedAt).toISOString(),
      })),
      notifications.length > 0 ? notifications.map(describeNotification) : ['No notifications'],
    );
  },
});
