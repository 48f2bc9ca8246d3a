import { formatBytes, formatClockTime, formatDayLabel } from '@nearside/design';
import type { Photo } from '@nearside/protocol/features/photos';
import clsx from 'clsx';
import type { KeyboardEvent } from 'react';
import {
  IoArrowBack,
  IoCheckmarkCircle,
  IoCheckmarkCircleOutline,
  IoChevronBack,
  IoChevronForward,
  IoCopyOutline,
  IoCropOutline,
  IoDownloadOutline,
  IoFolderOpenOutline,
  IoOpenOutline,
} from 'react-icons/io5';
import { useNow } from '../../app';
import { Banner, Button, IconButton, Modal } from '../../components';
import styles from './Lightbox.module.css';
import type { PhotoActions } from './photo-actions';
import { Thumbnail } from './Thumbnail';
import type { Selection } from './use-selection';
import { ViewerImage } from './ViewerImage';

/** How many photos the filmstrip shows on each side of the open one. */
const FILMSTRIP_RADIUS = 5;

interface PhotoViewerProps {
  pairingId: string;
  photos: Photo[];
  photo: Photo;
  selection: Selection;
  actions: PhotoActions;
  isOnline: boolean;
  onNavigate(photo: Photo): void;
  onEdit(): void;
  onClose(): void;
}

function describePhoto({ takenAt, width, height, bytes }: Photo, now: number): string {
  const time = `${formatDayLabel(takenAt, now)}, ${formatClockTime(takenAt)}`;
  return [time, width && height && `${width} × ${height}`, formatBytes(bytes)]
    .filter(Boolean)
    .join(' · ');
}

export function PhotoViewer(props: PhotoViewerProps) {
  const { pairingId, photos, photo, selection, actions, isOnline, onNavigate, onEdit, onClose } =
    props;
  const { save, copy, reveal, openExternally, sendSavedCopy } = actions;
  const now = useNow();
  const index = photos.indexOf(photo);
  const isSelected = selection.includes(photo);
  const isOpenExternally = openExternally.isSuccess && openExternally.variables.id === photo.id;
  const filmstripStart = Math.max(0, index - FILMSTRIP_RADIUS);

  function showPhotoAt(targetIndex: number) {
    const target = photos[targetIndex];
    if (target) onNavigate(target);
  }

  function handleKeyDown(event: KeyboardEvent) {
    const isOnButton = event.target instanceof HTMLButtonElement;
    const handlers: Record<string, (() => void) | undefined> =
      event.ctrlKey || event.metaKey
        ? { KeyS: () => save.mutate([photo]), KeyC: () => copy.mutate([photo]) }
        : {
            ArrowLeft: () => showPhotoAt(index - 1),
            ArrowRight: () => showPhotoAt(index + 1),
            Home: () => showPhotoAt(0),
            End: () => showPhotoAt(photos.length - 1),
            KeyE: onEdit,
            Space: isOnButton ? undefined : () => selection.toggle(photo),
          };
    const handler = handlers[event.code];
    if (!handler) return;
    event.preventDefault();
    handler();
  }

  return (
    <Modal
      aria-label="Photo viewer"
      className={styles.lightbox}
      onClose={onClose}
      onKeyDown={handleKeyDown}
    >
      <div className={styles.bar}>
        <IconButton icon={IoArrowBack} label="Back to photos" onClick={onClose} />
        <div className={styles.titles} aria-live="polite">
          <h2 className="truncate" title={photo.name}>
            <bdi>{photo.name}</bdi>
          </h2>
          <p className="truncate">{describePhoto(photo, now)}</p>
        </div>
        <IconButton
          icon={isSelected ? IoCheckmarkCircle : IoCheckmarkCircleOutline}
          label="Select"
          aria-pressed={isSelected}
          onClick={() => selection.toggle(photo)}
        />
        <IconButton
          icon={IoCopyOutline}
          label="Copy"
          isLoading={copy.isPending}
          onClick={() => copy.mutate([photo])}
        />
        <IconButton
          icon={IoFolderOpenOutline}
          label="Show in folder"
          isLoading={reveal.isPending}
          onClick={() => reveal.mutate(photo)}
        />
        <IconButton
          icon={IoOpenOutline}
          label="Open in another app"
          isLoading={openExternally.isPending}
          onClick={() => openExternally.mutate(photo)}
        />
        <Button icon={IoCropOutline} onClick={onEdit}>
          Edit
        </Button>
        <Button
          variant="primary"
          icon={IoDownloadOutline}
          isLoading={save.isPending}
          onClick={() => save.mutate([photo])}
        >
          Save
        </Button>
      </div>

      {isOpenExternally && (
        <Banner
          title="Opened in another app"
          className={styles.banner}
          action={
            <Button
              size="small"
              isLoading={sendSavedCopy.isPending}
              onClick={() => sendSavedCopy.mutate(photo)}
            >
              Send copy to phone
            </Button>
          }
        >
          Save your changes there, then send the result back. The original stays as it is.
        </Banner>
      )}

      <div data-autofocus tabIndex={-1} className={styles.stage}>
        <ViewerImage key={photo.id} pairingId={pairingId} photo={photo} />
        <IconButton
          icon={IoChevronBack}
          label="Previous photo"
          variant="secondary"
          size="large"
          aria-disabled={index === 0}
          className={clsx(styles.arrow, styles.previous)}
          onClick={() => showPhotoAt(index - 1)}
        />
        <IconButton
          icon={IoChevronForward}
          label="Next photo"
          variant="secondary"
          size="large"
          aria-disabled={index === photos.length - 1}
          className={clsx(styles.arrow, styles.next)}
          onClick={() => showPhotoAt(index + 1)}
        />
      </div>

      <div className={styles.footer}>
        <span className={styles.position}>
          {(index + 1).toLocaleString('en')} of {photos.length.toLocaleString('en')}
        </span>
        <div aria-hidden className={styles.filmstrip}>
          {photos
            .slice(filmstripStart, filmstripStart + 2 * FILMSTRIP_RADIUS + 1)
            .map((neighbor) => (
              <span
                key={neighbor.id}
                title={neighbor.name}
                data-current={neighbor === photo}
                // The focus stays where it is, so that the keys keep working.
                onMouseDown={(event) => event.preventDefault()}
                onClick={() => onNavigate(neighbor)}
              >
                <Thumbnail pairingId={pairingId} photo={neighbor} isOnline={isOnline} isOffscreen />
              </span>
            ))}
        </div>
        <span className={styles.position}>
          {selection.photos.length > 0 &&
            `${selection.photos.length.toLocaleString('en')} selected`}
        </span>
      </div>
    </Modal>
  );
}
