import type { Photo } from '@nearside/protocol/features/photos';
import type { MouseEvent, ReactNode } from 'react';
import { IoCheckmark } from 'react-icons/io5';
import { getDragProps } from './photo-actions';
import styles from './PhotoGrid.module.css';
import type { Selection } from './use-selection';

interface PhotoTileProps {
  pairingId: string;
  photo: Photo;
  selection: Selection;
  /** The grid has one tab stop, and the arrow keys move it. */
  isTabStop: boolean;
  children: ReactNode;
  onFocus(): void;
  onOpen(): void;
}

export function PhotoTile({
  pairingId,
  photo,
  selection,
  isTabStop,
  children,
  onFocus,
  onOpen,
}: PhotoTileProps) {
  const isSelected = selection.includes(photo);

  function selectPhoto({ shiftKey }: MouseEvent) {
    if (shiftKey) selection.extendTo(photo);
    else selection.toggle(photo);
  }

  function handleClick(event: MouseEvent) {
    const hasModifier = event.shiftKey || event.ctrlKey || event.metaKey;
    if (hasModifier || selection.photos.length > 0) selectPhoto(event);
    else onOpen();
  }

  return (
    <div
      role="gridcell"
      aria-label={photo.name}
      aria-selected={isSelected}
      tabIndex={isTabStop ? 0 : -1}
      data-photo-id={photo.id}
      title={photo.name}
      className={styles.tile}
      onFocus={onFocus}
      onClick={handleClick}
      {...getDragProps(pairingId, photo)}
    >
      {children}
      <span
        aria-hidden
        title={isSelected ? 'Deselect' : 'Select'}
        className={styles.checkTarget}
        onClick={(event) => {
          event.stopPropagation();
          selectPhoto(event);
        }}
      >
        <IoCheckmark />
      </span>
    </div>
  );
}
