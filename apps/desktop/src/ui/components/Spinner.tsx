import clsx from 'clsx';
import styles from './Spinner.module.css';

interface SpinnerProps {
  /** Announced to screen readers. Omit it when nearby text already says what is loading. */
  label?: string;
  size?: number;
  className?: string;
}

export function Spinner({ label, size = 16, className }: SpinnerProps) {
  return (
    <span
      role={label ? 'status' : undefined}
      aria-label={label}
      className={clsx(styles.spinner, className)}
      style={{ width: size, height: size }}
    />
  );
}

/** Fills its container while the content loads. */
export function LoadingState({ label }: { label: string }) {
  return (
    <div role="status" className={styles.loading}>
      <Spinner size={24} />
      {label}
    </div>
  );
}
