import { useState } from 'react';
import type { PercentCrop } from 'react-image-crop';
import type { Edit } from './edits';

const FULL_CROP: PercentCrop = { unit: '%', x: 0, y: 0, width: 100, height: 100 };

function toCropEdits({ x, y, width, height }: PercentCrop): Edit[] {
  const isFull = width === 100 && height === 100;
  if (isFull || width === 0 || height === 0) return [];
  return [{ type: 'crop', x: x / 100, y: y / 100, width: width / 100, height: height / 100 }];
}

/** The crop frame is pending: it becomes an edit when another edit is added or it is applied. */
export function useEditHistory() {
  const [appliedEdits, setAppliedEdits] = useState<Edit[]>([]);
  const [crop, setCrop] = useState(FULL_CROP);
  const allEdits = [...appliedEdits, ...toCropEdits(crop)];
  const resetCrop = () => setCrop(FULL_CROP);

  function replaceEdits(edits: Edit[]) {
    setAppliedEdits(edits);
    resetCrop();
  }

  return {
    appliedEdits,
    allEdits,
    crop,
    setCrop,
    resetCrop,
    hasPendingCrop: allEdits.length > appliedEdits.length,
    applyCrop: () => replaceEdits(allEdits),
    addEdit: (edit: Edit) => replaceEdits([...allEdits, edit]),
    undoEdit: () => replaceEdits(allEdits.slice(0, -1)),
  };
}
