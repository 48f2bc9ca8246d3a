import clsx from 'clsx';
import type { KeyboardEvent } from 'react';
import type { IconType } from 'react-icons';
import { IoCheckmark, IoEllipsisHorizontal } from 'react-icons/io5';
import { IconButton } from './Button';
import styles from './Menu.module.css';
import { Popover, type PopoverProps } from './Popover';

export interface MenuItem {
  label: string;
  description?: string;
  icon?: IconType;
  /** Makes the item a radio choice. */
  isChecked?: boolean;
  isDanger?: boolean;
  disabled?: boolean;
  hasSeparatorBefore?: boolean;
  onSelect(): void;
}

interface MenuProps extends Pick<PopoverProps, 'label' | 'placement'> {
  items: readonly MenuItem[];
  /** Defaults to an ellipsis button named `label`. */
  renderTrigger?: PopoverProps['renderTrigger'];
}

function moveFocus(event: KeyboardEvent<HTMLElement>) {
  const items = [...event.currentTarget.querySelectorAll<HTMLElement>('button:enabled')];
  const index = items.findIndex((item) => item === event.target);
  const targetIndexByKey: Record<string, number> = {
    ArrowDown: (index + 1) % items.length,
    ArrowUp: index - 1,
    Home: 0,
    End: -1,
  };
  const targetIndex = targetIndexByKey[event.key];
  if (targetIndex === undefined) return;
  event.preventDefault();
  event.stopPropagation();
  items.at(targetIndex)?.focus();
}

export function Menu({ label, items, placement, renderTrigger }: MenuProps) {
  return (
    <Popover
      role="menu"
      label={label}
      placement={placement}
      className={styles.menu}
      onKeyDown={moveFocus}
      renderTrigger={
        renderTrigger ??
        ((props) => <IconButton icon={IoEllipsisHorizontal} label={label} {...props} />)
      }
    >
      {(close) =>
        items.map((item, index) => (
          <button
            key={index}
            type="button"
            role={item.isChecked === undefined ? 'menuitem' : 'menuitemradio'}
            aria-checked={item.isChecked}
            tabIndex={-1}
            disabled={item.disabled}
            className={clsx(
              styles.item,
              item.isDanger && styles.danger,
              item.hasSeparatorBefore && styles.separated,
            )}
            onClick={() => {
              close();
              item.onSelect();
            }}
          >
            {item.icon && <item.icon aria-hidden />}
            <span className={styles.text}>
              <bdi>{item.label}</bdi>
              {item.description && <small>{item.description}</small>}
            </span>
            {item.isChecked && <IoCheckmark aria-hidden className={styles.check} />}
          </button>
        ))
      }
    </Popover>
  );
}
