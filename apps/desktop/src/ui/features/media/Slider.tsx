import type { CSSProperties } from 'react';
import styles from './Slider.module.css';

interface SliderProps {
  label: string;
  /** What a screen reader says in place of the number. */
  valueText: string;
  value: number;
  max: number;
  step: number;
  disabled?: boolean;
  onChange(value: number): void;
}

export function Slider({ label, valueText, onChange, ...inputProps }: SliderProps) {
  const style = { '--fill': `${(100 * inputProps.value) / inputProps.max}%` } as CSSProperties;
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      className={styles.slider}
      style={style}
      min={0}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      {...inputProps}
    />
  );
}
