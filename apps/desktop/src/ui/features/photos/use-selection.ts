import type { Photo } from '@nearside/protocol/features/photos';
import { useState } from 'react';

export type Selection = ReturnType<typeof useSelection>;

/** A photo that leaves `photos` also leaves the selection. */
export function useSelection(photos: Photo[]) {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const [anchorId, setAnchorId] = useState<string | null>(null);
  const includes = (photo: Photo) => ids.has(photo.id);

  function setSelected(targets: Photo[], isSelected: boolean) {
    const nextIds = new Set(ids);
    for (const { id } of targets) nextIds[isSelected ? 'add' : 'delete'](id);
    setIds(nextIds);
  }

  return {
    photos: photos.filter(includes),
    includes,
    setSelected,
    toggle(photo: Photo) {
      setSelected([photo], !includes(photo));
      setAnchorId(photo.id);
    },
    /** Adds every photo from `origin`, by default the last toggled one, to `target`. */
    extendTo(target: Photo, origin?: Photo) {
      const targetIndex = photos.indexOf(target);
      const originIndex = photos.findIndex(({ id }) => id === (origin?.id ?? anchorId));
      const indexes = originIndex < 0 ? [targetIndex] : [originIndex, targetIndex];
      setSelected(photos.slice(Math.min(...indexes), Math.max(...indexes) + 1), true);
      setAnchorId(target.id);
    },
    clear() {
      setIds(new Set());
      setAnchorId(null);
    },
  };
}
