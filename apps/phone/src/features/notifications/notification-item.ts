import { truncateCodePoints } from '@nearside/protocol';
import {
  MAX_CONVERSATION_LINE_COUNT,
  MAX_NOTIFICATION_ACTION_COUNT,
  MAX_NOTIFICATION_LABEL_LENGTH,
  MAX_NOTIFICATION_TEXT_LENGTH,
  type NotificationAction,
  type NotificationItem,
} from '@nearside/protocol/features/notifications';
import type { PostedNotification } from '../../platform/notification-listener';

/** The length check spares the interpreter an array of code points for nearly every text. */
const limitLength = (text: string, maxLength: number) =>
  text.length <= maxLength ? text : truncateCodePoints(text, maxLength);
const limitLabel = (label: string) => limitLength(label, MAX_NOTIFICATION_LABEL_LENGTH);
const limitText = (text: string) => limitLength(text, MAX_NOTIFICATION_TEXT_LENGTH);

/**
 * Returns the actions that work from a computer, each with its index in `notification.actions`.
 * An id includes the label, so that it never names another action after an update.
 */
export function listRemoteActions(
  notification: PostedNotification,
): { index: number; action: NotificationAction }[] {
  return notification.actions
    .flatMap(({ label, input, startsActivity }, index) => {
      if (startsActivity || input === 'other' || label.trim() === '') return [];
      const id = limitLabel(`${index}:${label}`);
      return { index, action: { id, label: limitLabel(label), allowsReply: input === 'text' } };
    })
    .slice(0, MAX_NOTIFICATION_ACTION_COUNT);
}

export function createNotificationItem(notification: PostedNotification): NotificationItem {
  return {
    key: notification.key,
    appPackage: notification.appPackage,
    appLabel: limitLabel(notification.appLabel),
    title: limitLabel(notification.title),
    text: limitText(notification.text),
    postedAt: notification.postedAt,
    dismissible: notification.isClearable,
    actions: listRemoteActions(notification).map(({ action }) => action),
    lines: notification.lines
      .slice(-MAX_CONVERSATION_LINE_COUNT)
      .map(({ sender, text, sentAt }) => ({
        sender: sender === null ? null : limitLabel(sender),
        text: limitText(text),
        sentAt,
      })),
    imageId: notification.imageId,
  };
}
