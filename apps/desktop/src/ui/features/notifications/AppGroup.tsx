import { notificationAppIcon } from '@nearside/protocol/features/notifications';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
  IoCheckmarkDoneOutline,
  IoChevronDown,
  IoChevronUp,
  IoEllipsisHorizontal,
  IoNotificationsOffOutline,
} from 'react-icons/io5';
import { getContentUrl, trpc } from '../../api';
import { type PhoneProps, showErrorToast } from '../../app';
import { Avatar, IconButton, Menu, requestConfirmation, showToast } from '../../components';
import styles from './AppGroup.module.css';
import { NotificationCard } from './NotificationCard';
import type { NotificationView } from './types';
import { useDismiss } from './use-dismiss';

const COLLAPSED_COUNT = 2;

interface AppGroupProps extends PhoneProps {
  appPackage: string;
  appLabel: string;
  notifications: NotificationView[];
  isLive: boolean;
}

function AppMenu({ pairingId, appPackage, appLabel, notifications }: AppGroupProps) {
  const { canDismiss, dismiss } = useDismiss(pairingId, notifications);
  const mute = useMutation(
    trpc.notifications.muteApp.mutationOptions({
      onSuccess: () => showToast(`${appLabel} is muted`),
      onError: showErrorToast,
    }),
  );

  async function confirmMute() {
    const isConfirmed = await requestConfirmation({
      title: `Mute ${appLabel}?`,
      description:
        'Its notifications and media will stay on your phone. To undo this, open Nearside on your phone and go to Settings, then Excluded apps.',
      confirmLabel: 'Mute',
    });
    if (isConfirmed) mute.mutate({ pairingId, appPackage, appLabel });
  }

  const label = `Options for ${appLabel}`;
  return (
    <Menu
      label={label}
      renderTrigger={(props) => (
        <IconButton icon={IoEllipsisHorizontal} label={label} size="small" {...props} />
      )}
      items={[
        ...(canDismiss
          ? [{ label: 'Clear from this app', icon: IoCheckmarkDoneOutline, onSelect: dismiss }]
          : []),
        {
          label: 'Mute this app',
          icon: IoNotificationsOffOutline,
          onSelect: () => void confirmMute(),
        },
      ]}
    />
  );
}

export function AppGroup(props: AppGroupProps) {
  const { pairingId, appPackage, appLabel, notifications, isLive } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = notifications.length - COLLAPSED_COUNT;
  const shownNotifications = isExpanded ? notifications : notifications.slice(0, COLLAPSED_COUNT);
  const iconUrl = getContentUrl(pairingId, notificationAppIcon, { appPackage });

  return (
    <div role="group" aria-label={appLabel} className={styles.group}>
      <div className={styles.header}>
        <Avatar name={appLabel} imageUrl={iconUrl} size={20} shape="square" />
        <h3 className="truncate" title={appLabel}>
          <bdi>{appLabel}</bdi>
        </h3>
        {isLive && <AppMenu {...props} />}
      </div>
      {shownNotifications.map((notification) => (
        <NotificationCard
          key={notification.key}
          pairingId={pairingId}
          notification={notification}
          isLive={isLive}
        />
      ))}
      {hiddenCount > 0 && (
        <button
          type="button"
          aria-expanded={isExpanded}
          className={styles.expander}
          onClick={() => setIsExpanded(!isExpanded)}
        >
          {isExpanded ? 'Show fewer' : `Show ${hiddenCount} more`}
          {isExpanded ? <IoChevronUp aria-hidden /> : <IoChevronDown aria-hidden />}
        </button>
      )}
    </div>
  );
}
