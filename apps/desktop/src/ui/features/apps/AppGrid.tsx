import type { App } from '@nearside/protocol/features/apps';
import type { KeyboardEvent } from 'react';
import { IoStar, IoStarOutline } from 'react-icons/io5';
import { api } from '../../api';
import { showErrorToast, type PhoneProps } from '../../app';
import { Avatar, IconButton, SectionLabel, Skeleton } from '../../components';
import styles from './Apps.module.css';
import { openAppWindow } from './open-app-window';
import { getAppIconUrl } from './queries';

const ICON_SIZE = 56;
const SKELETON_TILE_COUNT = 18;

/** Moves the focus between the grid's tiles with the arrow keys. */
function moveFocus(event: KeyboardEvent<HTMLElement>) {
  const tiles = [...event.currentTarget.children];
  const columnCount = getComputedStyle(event.currentTarget).gridTemplateColumns.split(' ').length;
  const offsets: Record<string, number> = {
    ArrowLeft: -1,
    ArrowRight: 1,
    ArrowUp: -columnCount,
    ArrowDown: columnCount,
  };
  const offset = offsets[event.key];
  if (offset === undefined) return;
  event.preventDefault();
  tiles[tiles.findIndex((tile) => tile.contains(document.activeElement)) + offset]
    ?.querySelector('button')
    ?.focus();
}

interface AppGridProps extends PhoneProps {
  title: string;
  apps: App[];
  pinnedPackageNames: string[];
}

export function AppGrid({ pairingId, title, apps, pinnedPackageNames }: AppGridProps) {
  if (apps.length === 0) return null;
  return (
    <section aria-label={title} className={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      <ul className={styles.grid} onKeyDown={moveFocus}>
        {apps.map(({ packageName, label }) => {
          const isPinned = pinnedPackageNames.includes(packageName);
          return (
            <li key={packageName} className={styles.tile}>
              <button
                type="button"
                title={label}
                className={styles.launchButton}
                onClick={() => openAppWindow(pairingId, packageName)}
              >
                <Avatar
                  name={label}
                  imageUrl={getAppIconUrl(pairingId, packageName)}
                  size={ICON_SIZE}
                  shape="square"
                />
                <bdi>{label}</bdi>
              </button>
              <IconButton
                icon={isPinned ? IoStar : IoStarOutline}
                label={`${isPinned ? 'Unpin' : 'Pin'} ${label}`}
                size="small"
                className={styles.pinButton}
                onClick={() =>
                  void api.apps.setPinned
                    .mutate({ pairingId, packageName, isPinned: !isPinned })
                    .catch(showErrorToast)
                }
              />
            </li>
          );
        })}
      </ul>
    </section>
  );
}

export function AppGridSkeleton() {
  return (
    <div role="status" aria-label="Loading your apps" className={styles.grid}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <div key={index} className={styles.launchButton}>
          <Skeleton width={ICON_SIZE} height={ICON_SIZE} borderRadius="26%" />
          <Skeleton width={ICON_SIZE} />
        </div>
      ))}
    </div>
  );
}
