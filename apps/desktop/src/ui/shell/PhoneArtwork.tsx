import type { ConnectionStatus } from '@nearside/design';
import { useId } from 'react';
import type { IconType } from 'react-icons';
import { IoCloud, IoCloudOffline, IoPause, IoWifi } from 'react-icons/io5';
import type { Tone } from '../components';
import styles from './PhoneArtwork.module.css';

export const CONNECTION_STYLES: Record<ConnectionStatus, { icon: IconType; tone: Tone }> = {
  lan: { icon: IoWifi, tone: 'success' },
  relay: { icon: IoCloud, tone: 'info' },
  paused: { icon: IoPause, tone: 'warning' },
  offline: { icon: IoCloudOffline, tone: 'neutral' },
};

interface PhoneArtworkProps {
  /** Without it, the screen is lit and there is no emblem. */
  status?: ConnectionStatus;
  width: number;
}

/** A phone whose screen is lit while it is connected, with an emblem for `status`. */
export function PhoneArtwork({ status, width }: PhoneArtworkProps) {
  const id = useId();
  const emblem = status && CONNECTION_STYLES[status];
  return (
    <svg
      aria-hidden
      viewBox={emblem ? '0 0 58 92' : '0 0 48 90'}
      width={width}
      data-status={status}
      className={styles.artwork}
    >
      <linearGradient id={`${id}-sky`} x2="0.3" y2="1">
        <stop className={styles.skyTop} />
        <stop offset="0.7" className={styles.skyBottom} />
      </linearGradient>
      <clipPath id={`${id}-screen`}>
        <rect x="3.5" y="3.5" width="40" height="83" rx="7.5" />
      </clipPath>
      <rect x="45" y="22" width="3" height="12" rx="1.5" className={styles.key} />
      <rect x="0.75" y="0.75" width="45.5" height="88.5" rx="10" className={styles.body} />
      <g clipPath={`url(#${id}-screen)`} className={styles.screen}>
        <rect width="47" height="90" fill={`url(#${id}-sky)`} />
        <circle cx="30" cy="42" r="8" className={styles.sun} />
        <path d="M0 52q12-12 24-2t23 0v40H0Z" className={styles.hill} />
        <path d="M0 68q14 2 25-6t22-4v32H0Z" className={styles.hill} />
        <path d="M0 72q16-6 28 3t19 3v12H0Z" className={styles.hill} />
      </g>
      <circle cx="23.5" cy="8.5" r="1.7" className={styles.camera} />
      {emblem && (
        <g data-tone={emblem.tone}>
          <circle cx="45" cy="79" r="11.5" className={styles.emblem} />
          <emblem.icon x={39} y={73} size={12} className={styles.emblemIcon} />
        </g>
      )}
    </svg>
  );
}
