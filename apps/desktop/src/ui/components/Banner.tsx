import clsx from 'clsx';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import styles from './Banner.module.css';
import { TONE_ICONS, type Tone } from './tone';

interface BannerProps {
  tone?: Tone;
  icon?: IconType;
  title?: string;
  action?: ReactNode;
  className?: string;
  children?: ReactNode;
}

export function Banner({
  tone = 'info',
  icon: Icon = TONE_ICONS[tone],
  title,
  action,
  className,
  children,
}: BannerProps) {
  return (
    <div
      role={tone === 'error' ? 'alert' : 'status'}
      data-tone={tone}
      className={clsx(styles.banner, className)}
    >
      <Icon aria-hidden />
      <div className={styles.text}>
        {title && <strong>{title}</strong>}
        {children}
      </div>
      {action}
    </div>
  );
}
