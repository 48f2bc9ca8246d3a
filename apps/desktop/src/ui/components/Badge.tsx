import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import styles from './Badge.module.css';
import type { Tone } from './tone';

const MAX_SHOWN_COUNT = 99;

/** Renders nothing for a `count` of 0. Screen readers hear `count`, then `label`. */
export function CountBadge({ count, label }: { count: number; label: string }) {
  if (count === 0) return null;
  return (
    <span className={styles.count}>
      {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      <span className="visually-hidden"> {label}</span>
    </span>
  );
}

interface PillProps {
  tone?: Tone;
  icon?: IconType;
  children: ReactNode;
}

export function Pill({ tone = 'neutral', icon: Icon, children }: PillProps) {
  return (
    <span data-tone={tone} className={styles.pill}>
      {Icon && <Icon aria-hidden />}
      {children}
    </span>
  );
}
