import clsx from 'clsx';
import type { ComponentProps } from 'react';
import type { IconType } from 'react-icons';
import styles from './Button.module.css';
import { Spinner } from './Spinner';

export type ButtonVariant = 'primary' | 'secondary' | 'ghost' | 'danger' | 'success';
export type ButtonSize = 'small' | 'medium' | 'large';

export interface ButtonProps extends ComponentProps<'button'> {
  variant?: ButtonVariant;
  size?: ButtonSize;
  icon?: IconType;
  /** Shows a spinner and ignores clicks. The button keeps its width and the focus. */
  isLoading?: boolean;
}

export function Button({
  variant = 'secondary',
  size = 'medium',
  icon: Icon,
  isLoading = false,
  className,
  children,
  onClick,
  ...props
}: ButtonProps) {
  return (
    <button
      type="button"
      className={clsx(styles.button, styles[variant], styles[size], className)}
      aria-busy={isLoading || undefined}
      onClick={isLoading ? (event) => event.preventDefault() : onClick}
      {...props}
    >
      <span className={styles.content}>
        {Icon && <Icon aria-hidden />}
        {children}
      </span>
      {isLoading && <Spinner className={styles.spinner} />}
    </button>
  );
}

export interface IconButtonProps extends Omit<ButtonProps, 'children'> {
  icon: IconType;
  /** The accessible name and the tooltip. */
  label: string;
}

export function IconButton({ label, variant = 'ghost', className, ...props }: IconButtonProps) {
  return (
    <Button
      aria-label={label}
      title={label}
      variant={variant}
      className={clsx(styles.iconOnly, className)}
      {...props}
    />
  );
}
