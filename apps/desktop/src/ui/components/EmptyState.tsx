import clsx from 'clsx';
import type { ReactNode } from 'react';
import styles from './EmptyState.module.css';
import { Illustration, type IllustrationName } from './Illustration';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  description?: ReactNode;
  /** For the sidebar and other narrow containers. */
  isCompact?: boolean;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  description,
  isCompact = false,
  children,
}: EmptyStateProps) {
  return (
    <div className={clsx(styles.state, isCompact && styles.compact)}>
      <Illustration name={illustration} width={isCompact ? 96 : undefined} />
      <h2>{title}</h2>
      {description && <p>{description}</p>}
      {children && <div className={styles.actions}>{children}</div>}
    </div>
  );
}
