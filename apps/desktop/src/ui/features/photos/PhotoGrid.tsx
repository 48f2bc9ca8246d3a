import type { Photo } from '@nearside/protocol/features/photos';
import { defaultRangeExtractor, useVirtualizer } from '@tanstack/react-virtual';
import {
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type KeyboardEvent,
  type Ref,
} from 'react';
import { flushSync } from 'react-dom';
import { DayHeader } from './DayHeader';
import { findNeighbor, findRowIndex, layOutRows } from './grid-layout';
import styles from './PhotoGrid.module.css';
import { PhotoTile } from './PhotoTile';
import { Thumbnail } from './Thumbnail';
import type { Selection } from './use-selection';

const MIN_TILE_EDGE = 132;
const TILE_GAP = 4;
const HEADER_HEIGHT = 48;
const OVERSCAN_ROW_COUNT = 2;

export interface PhotoGridHandle {
  focusPhoto(photo: Photo): void;
}

interface PhotoGridProps {
  ref: Ref<PhotoGridHandle>;
  pairingId: string;
  photos: Photo[];
  selection: Selection;
  isOnline: boolean;
  onCopy(focusedPhoto: Photo): void;
  onOpen(photo: Photo): void;
}

export function PhotoGrid({
  ref,
  pairingId,
  photos,
  selection,
  isOnline,
  onCopy,
  onOpen,
}: PhotoGridProps) {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const [width, setWidth] = useState(0);
  const [focusedId, setFocusedId] = useState<string | null>(null);
  const focusedPhoto = photos.find(({ id }) => id === focusedId) ?? photos[0];

  const columnCount = Math.max(1, Math.floor((width + TILE_GAP) / (MIN_TILE_EDGE + TILE_GAP)));
  const rowHeight = (width + TILE_GAP) / columnCount;
  const rows = useMemo(() => layOutRows(photos, columnCount), [photos, columnCount]);
  const focusedRowIndex = findRowIndex(rows, focusedPhoto?.id);

  // eslint-disable-next-line react-hooks/incompatible-library -- This app has no React Compiler.
  const virtualizer = useVirtualizer({
    count: width > 0 ? rows.length : 0,
    overscan: OVERSCAN_ROW_COUNT,
    getScrollElement: () => scrollerRef.current,
    getItemKey: useCallback((index: number) => rows[index]?.key ?? index, [rows]),
    estimateSize: (index) => (rows[index]?.type === 'header' ? HEADER_HEIGHT : rowHeight),
    // The row with the tab stop stays mounted, so that scrolling never drops the focus.
    rangeExtractor: useCallback(
      (range: Parameters<typeof defaultRangeExtractor>[0]) =>
        [...new Set([...defaultRangeExtractor(range), focusedRowIndex])].sort(
          (left, right) => left - right,
        ),
      [focusedRowIndex],
    ),
  });
  useLayoutEffect(() => virtualizer.measure(), [virtualizer, rowHeight]);

  useLayoutEffect(() => {
    const observer = new ResizeObserver(([entry]) => entry && setWidth(entry.contentRect.width));
    if (scrollerRef.current) observer.observe(scrollerRef.current);
    return () => observer.disconnect();
  }, []);

  function focusPhoto({ id }: Photo) {
    flushSync(() => setFocusedId(id));
    const tile = scrollerRef.current?.querySelector<HTMLElement>(`[data-photo-id="${id}"]`);
    tile?.focus({ preventScroll: true });
    tile?.scrollIntoView({ block: 'nearest' });
  }
  useImperativeHandle(ref, () => ({ focusPhoto }));

  function handleKeyDown(event: KeyboardEvent) {
    const isOnTile = event.target instanceof HTMLElement && 'photoId' in event.target.dataset;
    if (!focusedPhoto || !isOnTile || event.altKey) return;
    const hasModifier = event.ctrlKey || event.metaKey;
    const neighbor = findNeighbor(rows, focusedPhoto.id, event.key);
    if (neighbor) {
      if (event.shiftKey) selection.extendTo(neighbor, focusedPhoto);
      focusPhoto(neighbor);
    } else if (event.key === ' ') selection.toggle(focusedPhoto);
    else if (event.key === 'Enter') onOpen(focusedPhoto);
    else if (hasModifier && event.code === 'KeyA') selection.setSelected(photos, true);
    else if (hasModifier && event.code === 'KeyC') onCopy(focusedPhoto);
    else return;
    event.preventDefault();
  }

  const virtualRows = virtualizer.getVirtualItems();
  const { startIndex = 0, endIndex = 0 } = virtualizer.range ?? {};

  return (
    <div ref={scrollerRef} className={styles.scroller}>
      <div
        role="grid"
        aria-label="Photos"
        aria-multiselectable
        aria-rowcount={rows.length}
        data-selecting={selection.photos.length > 0}
        className={styles.grid}
        style={{ height: virtualizer.getTotalSize() }}
        onKeyDown={handleKeyDown}
      >
        {virtualRows.map(({ index, key, start, size }) => {
          const row = rows[index];
          return (
            <div
              key={key}
              role="row"
              aria-rowindex={index + 1}
              className={styles.row}
              style={{
                top: start,
                height: size - TILE_GAP,
                gap: TILE_GAP,
                gridTemplateColumns: `repeat(${columnCount}, 1fr)`,
              }}
            >
              {row?.type === 'header' && (
                <DayHeader takenAt={row.takenAt} photos={row.photos} selection={selection} />
              )}
              {row?.type === 'tiles' &&
                row.photos.map((photo) => (
                  <PhotoTile
                    key={photo.id}
                    pairingId={pairingId}
                    photo={photo}
                    selection={selection}
                    isTabStop={photo === focusedPhoto}
                    onFocus={() => setFocusedId(photo.id)}
                    onOpen={() => onOpen(photo)}
                  >
                    <Thumbnail
                      pairingId={pairingId}
                      photo={photo}
                      isOnline={isOnline}
                      isOffscreen={index < startIndex || index > endIndex}
                    />
                  </PhotoTile>
                ))}
            </div>
          );
        })}
      </div>
    </div>
  );
}

const SKELETON_TILE_COUNT = 48;

export function PhotoGridSkeleton() {
  return (
    <div role="status" aria-label="Loading your photos" className={styles.skeleton}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <span key={index} />
      ))}
    </div>
  );
}
