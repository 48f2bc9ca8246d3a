import styles from './ProgressBar.module.css';
import type { Tone } from './tone';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; null when the progress is unknown. */
  value: number | null;
  tone?: Tone;
}

export function ProgressBar({ label, value, tone = 'info' }: ProgressBarProps) {
  return (
    <div
      role="progressbar"
      aria-label={label}
      aria-valuenow={value === null ? undefined : Math.round(value * 100)}
      data-tone={tone}
      className={styles.track}
    >
      {value === null ? (
        <div className={styles.indeterminate} />
      ) : (
        <div style={{ width: `${value * 100}%` }} />
      )}
    </div>
  );
}
