import { formatBytes } from '@nearside/design';
import type { Photo } from '@nearside/protocol/features/photos';
import { useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import {
  IoCheckmarkCircleOutline,
  IoClose,
  IoCopyOutline,
  IoDownloadOutline,
} from 'react-icons/io5';
import { useShortcut } from '../../app';
import { Button, IconButton, PaneHeader } from '../../components';
import { usePhotoActions } from './photo-actions';
import { PhotoEditor } from './PhotoEditor';
import { PhotoGrid, type PhotoGridHandle } from './PhotoGrid';
import { PhotoViewer } from './PhotoViewer';
import { useSelection } from './use-selection';

interface PhotoBrowserProps {
  pairingId: string;
  photos: Photo[];
  subtitle: string;
  isOnline: boolean;
}

/** The grid with its selection, and the viewer and editor that open from it. */
export function PhotoBrowser({ pairingId, photos, subtitle, isOnline }: PhotoBrowserProps) {
  const gridRef = useRef<PhotoGridHandle>(null);
  const selection = useSelection(photos);
  const actions = usePhotoActions(pairingId);
  const [viewedId, setViewedId] = useState<string | null>(null);
  const [editedPhoto, setEditedPhoto] = useState<Photo | null>(null);
  const viewedPhoto = photos.find(({ id }) => id === viewedId);

  const hasSelection = selection.photos.length > 0;
  const selectedBytes = selection.photos.reduce((sum, { bytes }) => sum + bytes, 0);
  const selectAll = () => selection.setSelected(photos, true);
  const saveSelection = () => actions.save.mutate(selection.photos);
  const copySelection = () => actions.copy.mutate(selection.photos);
  useShortcut(hasSelection ? '$mod+KeyS' : null, saveSelection);
  useShortcut(hasSelection ? 'Escape' : null, selection.clear);

  function closeViewer(photo: Photo) {
    // The grid is inert until the modal is gone.
    flushSync(() => setViewedId(null));
    gridRef.current?.focusPhoto(photo);
  }

  return (
    <>
      {hasSelection ? (
        <PaneHeader
          title={`${selection.photos.length.toLocaleString('en')} selected`}
          subtitle={formatBytes(selectedBytes)}
        >
          <Button icon={IoCopyOutline} isLoading={actions.copy.isPending} onClick={copySelection}>
            Copy
          </Button>
          <Button
            variant="primary"
            icon={IoDownloadOutline}
            isLoading={actions.save.isPending}
            onClick={saveSelection}
          >
            Save
          </Button>
          <IconButton icon={IoClose} label="Clear selection" onClick={selection.clear} />
        </PaneHeader>
      ) : (
        <PaneHeader title="Photos" subtitle={subtitle}>
          <Button variant="ghost" icon={IoCheckmarkCircleOutline} onClick={selectAll}>
            Select all
          </Button>
        </PaneHeader>
      )}
      <PhotoGrid
        ref={gridRef}
        pairingId={pairingId}
        photos={photos}
        selection={selection}
        isOnline={isOnline}
        onCopy={(focusedPhoto) =>
          actions.copy.mutate(hasSelection ? selection.photos : [focusedPhoto])
        }
        onOpen={({ id }) => setViewedId(id)}
      />
      {viewedPhoto && (
        <PhotoViewer
          pairingId={pairingId}
          photos={photos}
          photo={viewedPhoto}
          selection={selection}
          actions={actions}
          isOnline={isOnline}
          onNavigate={({ id }) => setViewedId(id)}
          onEdit={() => setEditedPhoto(viewedPhoto)}
          onClose={() => closeViewer(viewedPhoto)}
        />
      )}
      {editedPhoto && (
        <PhotoEditor
          pairingId={pairingId}
          photo={editedPhoto}
          onClose={() => setEditedPhoto(null)}
        />
      )}
    </>
  );
}
