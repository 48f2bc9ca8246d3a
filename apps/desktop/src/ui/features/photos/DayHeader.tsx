import { formatDayLabel } from '@nearside/design';
import type { Photo } from '@nearside/protocol/features/photos';
import { useNow } from '../../app';
import { Button } from '../../components';
import { formatPhotoCount } from './photo-actions';
import styles from './PhotoGrid.module.css';
import type { Selection } from './use-selection';

interface DayHeaderProps {
  takenAt: number;
  photos: Photo[];
  selection: Selection;
}

export function DayHeader({ takenAt, photos, selection }: DayHeaderProps) {
  const isSelected = photos.every(selection.includes);
  return (
    <div role="gridcell" className={styles.day}>
      <h3>{formatDayLabel(takenAt, useNow())}</h3>
      <span>{formatPhotoCount(photos.length)}</span>
      <Button
        variant="ghost"
        size="small"
        tabIndex={-1}
        onClick={() => selection.setSelected(photos, !isSelected)}
      >
        {isSelected ? 'Deselect day' : 'Select day'}
      </Button>
    </div>
  );
}
