import type { Photo } from '@nearside/protocol/features/photos';

export type GridRow =
  /** `photos` is the whole day. */
  | { type: 'header'; key: string; takenAt: number; photos: Photo[] }
  | { type: 'tiles'; key: string; photos: Photo[] };

/** Groups `photos`, which are newest first, by local day and wraps each day into rows. */
export function layOutRows(photos: Photo[], columnCount: number): GridRow[] {
  const days = new Map<string, { takenAt: number; photos: Photo[] }>();
  for (const photo of photos) {
    const key = new Date(photo.takenAt).toDateString();
    const day = days.get(key) ?? { takenAt: photo.takenAt, photos: [] };
    day.photos.push(photo);
    days.set(key, day);
  }

  const rows: GridRow[] = [];
  for (const [key, day] of days) {
    rows.push({ type: 'header', key, ...day });
    for (let start = 0; start < day.photos.length; start += columnCount) {
      const rowPhotos = day.photos.slice(start, start + columnCount);
      rows.push({ type: 'tiles', key: `${key} ${start}`, photos: rowPhotos });
    }
  }
  return rows;
}

export const findRowIndex = (rows: GridRow[], id: string | undefined) =>
  rows.findIndex(({ type, photos }) => type === 'tiles' && photos.some((photo) => photo.id === id));

/** Returns the photo that `key` moves the focus to from `id`; undefined at an edge or for other keys. */
export function findNeighbor(rows: GridRow[], id: string, key: string): Photo | undefined {
  const tileRows = rows.filter(({ type }) => type === 'tiles');
  const rowIndex = findRowIndex(tileRows, id);
  const getPhotos = (rowOffset: number) => tileRows[rowIndex + rowOffset]?.photos ?? [];
  const columnIndex = getPhotos(0).findIndex((photo) => photo.id === id);
  switch (key) {
    case 'ArrowLeft':
      return getPhotos(0)[columnIndex - 1] ?? getPhotos(-1).at(-1);
    case 'ArrowRight':
      return getPhotos(0)[columnIndex + 1] ?? getPhotos(1)[0];
    case 'ArrowUp':
      return getPhotos(-1)[columnIndex] ?? getPhotos(-1).at(-1);
    case 'ArrowDown':
      return getPhotos(1)[columnIndex] ?? getPhotos(1).at(-1);
    case 'Home':
      return tileRows[0]?.photos[0];
    case 'End':
      return tileRows.at(-1)?.photos.at(-1);
    default:
      return undefined;
  }
}
