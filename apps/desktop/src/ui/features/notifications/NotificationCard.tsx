import { formatClockTime, formatDayLabel } from '@nearside/design';
import { HOUR_MS, MINUTE_MS } from '@nearside/protocol';
import { notificationImage } from '@nearside/protocol/features/notifications';
import { type KeyboardEvent, useLayoutEffect, useRef } from 'react';
import { IoClose } from 'react-icons/io5';
import { getContentUrl } from '../../api';
import { useNow, useRefusal } from '../../app';
import { Avatar, IconButton } from '../../components';
import { openAppWindow } from '../apps/open-app-window';
import { findAdjacentCard, moveFocusFromCard } from './column-focus';
import { NotificationActions } from './NotificationActions';
import styles from './NotificationCard.module.css';
import { NotificationText } from './NotificationText';
import type { NotificationProps } from './types';
import { useDismiss } from './use-dismiss';

function formatPostTime(postedAt: number, now: number): string {
  const ageMs = now - postedAt;
  if (ageMs < MINUTE_MS) return 'now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min`;
  const isToday = new Date(postedAt).toDateString() === new Date(now).toDateString();
  return isToday ? formatClockTime(postedAt) : formatDayLabel(postedAt, now);
}

export function NotificationCard(props: NotificationProps) {
  const { pairingId, notification, isLive } = props;
  const { appPackage, appLabel, imageId, postedAt } = notification;
  const title = notification.title || appLabel;
  const now = useNow();
  const cardRef = useRef<HTMLElement>(null);
  const canOpenApp = useRefusal(pairingId, 'apps', { isLanOnly: true }) === null;
  const { canDismiss, isPending, dismiss } = useDismiss(pairingId, [notification]);

  // A layout effect's cleanup runs while the card is still in the document.
  useLayoutEffect(() => {
    const card = cardRef.current;
    return () => {
      if (card) moveFocusFromCard(card);
    };
  }, []);

  function handleKeyDown({ key, target, currentTarget, nativeEvent }: KeyboardEvent<HTMLElement>) {
    if (target !== currentTarget) return;
    if (key === 'ArrowDown' || key === 'ArrowUp') {
      nativeEvent.preventDefault();
      findAdjacentCard(currentTarget, key === 'ArrowDown' ? 1 : -1)?.focus();
    } else if ((key === 'Delete' || key === 'Backspace') && isLive && canDismiss) {
      dismiss();
    }
  }

  return (
    <article
      ref={cardRef}
      tabIndex={0}
      aria-label={title}
      className={styles.card}
      onKeyDown={handleKeyDown}
    >
      <div className={styles.content}>
        {imageId && (
          <Avatar
            name={title}
            imageUrl={getContentUrl(pairingId, notificationImage, { imageId })}
            size={34}
            shape={notification.lines.length > 0 ? 'circle' : 'square'}
          />
        )}
        <div className={styles.texts}>
          <div className={styles.heading}>
            <h4 title={title}>
              {canOpenApp ? (
                <button
                  type="button"
                  title={`Open ${appLabel}`}
                  className={styles.opener}
                  onClick={() => openAppWindow(pairingId, appPackage)}
                >
                  <bdi>{title}</bdi>
                </button>
              ) : (
                <bdi>{title}</bdi>
              )}
            </h4>
            <time dateTime={new Date(postedAt).toISOString()}>{formatPostTime(postedAt, now)}</time>
            {isLive && canDismiss && (
              <IconButton
                icon={IoClose}
                label={`Dismiss ${title}`}
                size="small"
                className={styles.dismiss}
                isLoading={isPending}
                onClick={dismiss}
              />
            )}
          </div>
          <NotificationText notification={notification} />
        </div>
      </div>
      <NotificationActions {...props} />
    </article>
  );
}
