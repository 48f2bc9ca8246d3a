import clsx from 'clsx';
import type { CSSProperties } from 'react';
import styles from './Skeleton.module.css';

type SkeletonProps = Pick<CSSProperties, 'width' | 'height' | 'borderRadius'> & {
  className?: string;
};

export function Skeleton({ className, ...style }: SkeletonProps) {
  return <span className={clsx(styles.skeleton, className)} style={style} />;
}

/** Stands in for a list whose rows have an avatar and two lines. */
export function SkeletonList({ label, rowCount = 6 }: { label: string; rowCount?: number }) {
  return (
    <div role="status" aria-label={label} className={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} className={styles.row} style={{ opacity: 1 - index / (rowCount + 1) }}>
          <Skeleton width={40} height={40} borderRadius="50%" />
          <div className={styles.lines}>
            <Skeleton width="45%" />
            <Skeleton width="80%" />
          </div>
        </div>
      ))}
    </div>
  );
}
