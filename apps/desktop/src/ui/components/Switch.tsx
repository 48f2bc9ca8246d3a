import styles from './Switch.module.css';

interface SwitchProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  disabled?: boolean;
  onChange(isOn: boolean): void;
}

export function Switch({ label, isOn, disabled, onChange }: SwitchProps) {
  return (
    <button
      type="button"
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      className={styles.switch}
      onClick={() => onChange(!isOn)}
    />
  );
}
