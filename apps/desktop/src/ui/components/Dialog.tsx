import clsx from 'clsx';
import { useId, useLayoutEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { IoClose } from 'react-icons/io5';
import { IconButton } from './Button';
import styles from './Dialog.module.css';
import { useOpenModals } from './open-modals';

interface ModalProps extends Omit<ComponentProps<'dialog'>, 'onClose' | 'ref'> {
  /** Called on Escape or a click outside. The parent closes the modal by unmounting it. */
  onClose(): void;
}

/** A native modal without layout, open while mounted. It focuses the `data-autofocus` element. */
export function Modal({ onClose, className, ...props }: ModalProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    if (!dialog) return;
    dialog.showModal();
    dialog.querySelector<HTMLElement>('[data-autofocus]')?.focus();
    useOpenModals.setState((modals) => [...modals, dialog], true);
    return () => {
      // Closing before removal returns the focus to the element that had it.
      dialog.close();
      useOpenModals.setState((modals) => modals.filter((modal) => modal !== dialog), true);
    };
  }, []);

  return (
    <dialog
      ref={dialogRef}
      // eslint-disable-next-line react/no-unknown-property -- The rule predates this HTML attribute.
      closedby="any"
      className={clsx(styles.modal, className)}
      onCancel={(event) => {
        // A file input's `cancel` event bubbles to the dialog.
        if (event.target !== event.currentTarget) return;
        event.preventDefault();
        onClose();
      }}
      {...props}
    />
  );
}

interface DialogProps {
  title: string;
  width?: number;
  /** Buttons for the footer, the main one last. */
  actions?: ReactNode;
  /** Set it to `closerequest` when an outside click would lose typed text. */
  closedby?: 'any' | 'closerequest';
  children?: ReactNode;
  onClose(): void;
}

export function Dialog({
  title,
  width = 420,
  actions,
  children,
  closedby = 'any',
  onClose,
}: DialogProps) {
  const titleId = useId();
  return (
    <Modal aria-labelledby={titleId} style={{ width }} closedby={closedby} onClose={onClose}>
      <div className={styles.header}>
        <h2 id={titleId}>{title}</h2>
        <IconButton icon={IoClose} label="Close" size="small" onClick={onClose} />
      </div>
      <div className={styles.body}>{children}</div>
      {actions && <div className={styles.actions}>{actions}</div>}
    </Modal>
  );
}
