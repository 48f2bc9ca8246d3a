import type { ComponentProps } from 'react';
import type { IconType } from 'react-icons';
import styles from './PhoneAction.module.css';

interface PhoneActionProps extends Omit<ComponentProps<'button'>, 'children' | 'className'> {
  icon: IconType;
  /** One short word. Use `aria-label` for a longer name that contains it. */
  label: string;
}

/** A tile in the phone card's row of actions. */
export function PhoneAction({ icon: Icon, label, ...props }: PhoneActionProps) {
  return (
    <button type="button" className={styles.action} {...props}>
      <Icon aria-hidden />
      {label}
    </button>
  );
}
