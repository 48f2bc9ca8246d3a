import clsx from 'clsx';
import { useId, useState, type ReactNode, type ToggleEvent, type ComponentProps } from 'react';
import styles from './Popover.module.css';

/** Spread these on the button that opens the popover. */
export interface TriggerProps {
  popoverTarget: string;
  'aria-haspopup': 'menu' | 'dialog';
  'aria-expanded': boolean;
}

export interface PopoverProps extends Pick<ComponentProps<'div'>, 'className' | 'onKeyDown'> {
  label: string;
  role?: 'menu' | 'dialog';
  /** The preferred side and alignment; the popover flips when it does not fit. */
  placement?: 'bottomStart' | 'bottomEnd' | 'topStart' | 'topEnd' | 'left';
  renderTrigger(props: TriggerProps): ReactNode;
  /** Rendered only while the popover is open. */
  children(close: () => void): ReactNode;
}

/** A native popover anchored to its trigger. Escape, an outside click or Tab past its end closes it. */
export function Popover({
  label,
  role = 'dialog',
  placement = 'bottomEnd',
  renderTrigger,
  children,
  className,
  onKeyDown,
}: PopoverProps) {
  const id = useId();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => document.getElementById(id)?.hidePopover();

  function focusFirstControl({ newState, currentTarget }: ToggleEvent<HTMLDivElement>) {
    if (newState === 'open')
      currentTarget.querySelector<HTMLElement>('input:enabled, button:enabled')?.focus();
  }

  return (
    <>
      {renderTrigger({ popoverTarget: id, 'aria-haspopup': role, 'aria-expanded': isOpen })}
      <div
        id={id}
        popover="auto"
        role={role}
        aria-label={label}
        className={clsx(styles.popover, styles[placement], className)}
        onBeforeToggle={(event) => setIsOpen(event.newState === 'open')}
        onToggle={focusFirstControl}
        onKeyDown={onKeyDown}
        onBlur={({ currentTarget, relatedTarget }) => {
          const isTrigger = relatedTarget?.getAttribute('popovertarget') === id;
          if (relatedTarget && !isTrigger && !currentTarget.contains(relatedTarget)) close();
        }}
      >
        {isOpen && children(close)}
      </div>
    </>
  );
}
