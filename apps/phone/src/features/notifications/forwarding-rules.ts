import { MINUTE_MS } from '@nearside/protocol';
import { type AlertMode, MAX_NOTIFICATION_COUNT } from '@nearside/protocol/features/notifications';
import type { PostedNotification } from '../../platform/notification-listener';

const IMPORTANCE_DEFAULT = 3;
const CATEGORY_TRANSPORT = 'transport';
const CATEGORY_MISSED_CALL = 'missed_call';

/** A notification that was posted during a short disconnection still alerts. */
export const MAX_ALERT_AGE_MS = MINUTE_MS;

function isForwardable(notification: PostedNotification): boolean {
  const { title, text, lines, category, isForegroundService, isLocalOnly } = notification;
  const hasContent = title.trim() !== '' || text.trim() !== '' || lines.length > 0;
  return hasContent && !isForegroundService && !isLocalOnly && category !== CATEGORY_TRANSPORT;
}

/** Returns the notifications that may leave the phone, newest first. */
export function selectForwarded(
  notifications: PostedNotification[],
  isExcluded: (appPackage: string) => boolean,
): PostedNotification[] {
  // Android shows a summary without children as an ordinary notification.
  const groupKeysWithChildren = new Set(
    notifications.filter(({ isGroupSummary }) => !isGroupSummary).map(({ groupKey }) => groupKey),
  );
  return notifications
    .filter(
      ({ isGroupSummary, groupKey }) => !isGroupSummary || !groupKeysWithChildren.has(groupKey),
    )
    .filter((notification) => isForwardable(notification) && !isExcluded(notification.appPackage))
    .sort((first, second) => second.postedAt - first.postedAt)
    .slice(0, MAX_NOTIFICATION_COUNT);
}

export interface AlertConditions {
  now: number;
  isDoNotDisturbOn: boolean;
  /** True when an earlier version of the notification was sent in this session. */
  isUpdate: boolean;
  /** True when the computer alerts for incoming calls itself. */
  areCallsShared: boolean;
}

export function getAlertMode(
  { isOngoing, importance, isOnlyAlertOnce, lines, postedAt, category }: PostedNotification,
  { now, isDoNotDisturbOn, isUpdate, areCallsShared }: AlertConditions,
): AlertMode {
  // Messaging apps set the flag also on updates that hold a new message.
  const isQuietUpdate = isUpdate && isOnlyAlertOnce && lines.length === 0;
  const isStale = now - postedAt > MAX_ALERT_AGE_MS;
  if (isOngoing || importance < IMPORTANCE_DEFAULT || isQuietUpdate || isStale) return 'none';
  // The call has already rung on the computer, and the dialer updates the caller's name later.
  if (category === CATEGORY_MISSED_CALL && areCallsShared) return isUpdate ? 'none' : 'silent';
  return isDoNotDisturbOn ? 'silent' : 'audible';
}
