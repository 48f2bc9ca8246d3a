import type { ConversationLine, NotificationItem } from '@nearside/protocol/features/notifications';
import { findOneTimeCode } from '@nearside/protocol/features/one-time-code';

export interface NotificationView extends NotificationItem {
  oneTimeCode: string | null;
}

function findLatestIncomingLine({ lines }: NotificationItem): ConversationLine | undefined {
  return lines.findLast(({ sender }) => sender !== null);
}

export function createNotificationView(notification: NotificationItem): NotificationView {
  const { title, text, lines } = notification;
  // A conversation's title is its sender, which can be a short code of digits.
  const oneTimeCode =
    lines.length > 0
      ? findOneTimeCode(findLatestIncomingLine(notification)?.text ?? '')
      : (findOneTimeCode(text) ?? findOneTimeCode(`${title}\n${text}`));
  return { ...notification, oneTimeCode };
}

/** False for a repost of the same text, as after an unlock, and for the user's own reply. */
export function hasNewContent(
  notification: NotificationItem,
  previous: NotificationItem | undefined,
): boolean {
  const lastLine = notification.lines.at(-1);
  if (lastLine) {
    const isKnown = previous?.lines.some(
      ({ text, sentAt }) => text === lastLine.text && sentAt === lastLine.sentAt,
    );
    return lastLine.sender !== null && !isKnown;
  }
  return notification.title !== previous?.title || notification.text !== previous.text;
}

export function getAlertText({ appLabel, title, text, lines }: NotificationItem) {
  const lastLine = lines.at(-1);
  const senderPrefix = lastLine?.sender && lastLine.sender !== title ? `${lastLine.sender}: ` : '';
  return {
    title: title && title !== appLabel ? `${title} · ${appLabel}` : appLabel,
    body: lastLine ? senderPrefix + lastLine.text : text,
  };
}
