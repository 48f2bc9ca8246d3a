import 'react-image-crop/dist/ReactCrop.css';
import { largeRendition, type Photo } from '@nearside/protocol/features/photos';
import { useMemo, useState, type KeyboardEvent } from 'react';
import {
  IoArrowUndoOutline,
  IoBrushOutline,
  IoClose,
  IoCropOutline,
  IoDownloadOutline,
  IoPhonePortraitOutline,
  IoRefreshOutline,
} from 'react-icons/io5';
import { ReactCrop } from 'react-image-crop';
import { useMutation } from '../../api';
import { ErrorState, showErrorToast } from '../../app';
import {
  Button,
  IconButton,
  LoadingState,
  Modal,
  requestConfirmation,
  SegmentedControl,
} from '../../components';
import { BitmapCanvas } from './BitmapCanvas';
import { DrawingCanvas } from './DrawingCanvas';
import { downloadEditedCopy, sendEditedCopy } from './edited-copy';
import { applyEdits } from './edits';
import lightboxStyles from './Lightbox.module.css';
import { DEFAULT_PEN, PenControls } from './PenControls';
import styles from './PhotoEditor.module.css';
import { useEditHistory } from './use-edit-history';
import { useRendition } from './use-rendition';

const TOOLS = [
  { value: 'crop', label: 'Crop', icon: IoCropOutline },
  { value: 'draw', label: 'Draw', icon: IoBrushOutline },
] as const;

interface PhotoEditorProps {
  pairingId: string;
  photo: Photo;
  onClose(): void;
}

export function PhotoEditor({ pairingId, photo, onClose }: PhotoEditorProps) {
  const { data: source, error, refetch } = useRendition(pairingId, largeRendition, photo);
  const history = useEditHistory();
  const [tool, setTool] = useState<'crop' | 'draw'>('crop');
  const [pen, setPen] = useState(DEFAULT_PEN);
  const { appliedEdits, allEdits } = history;
  const image = useMemo(() => source && applyEdits(source, appliedEdits), [source, appliedEdits]);
  const hasEdits = allEdits.length > 0;

  const send = useMutation({
    mutationFn: (bitmap: ImageBitmap) =>
      sendEditedCopy(pairingId, photo, applyEdits(bitmap, allEdits)),
    onSuccess: onClose,
    onError: showErrorToast,
  });
  const download = useMutation({
    mutationFn: (bitmap: ImageBitmap) => downloadEditedCopy(photo, applyEdits(bitmap, allEdits)),
    onError: showErrorToast,
  });

  async function confirmClose() {
    const confirmation = {
      title: 'Discard your changes?',
      description: 'The edited copy has not been sent to your phone.',
      confirmLabel: 'Discard',
      isDanger: true,
    };
    if (!hasEdits || (await requestConfirmation(confirmation))) onClose();
  }

  function handleKeyDown(event: KeyboardEvent) {
    if (event.key === 'Escape') {
      // A browser lets a dialog cancel its own closing only once without a click in between.
      event.preventDefault();
      void confirmClose();
    } else if ((event.ctrlKey || event.metaKey) && event.key === 'z') history.undoEdit();
  }

  return (
    <Modal
      aria-label="Photo editor"
      className={lightboxStyles.lightbox}
      onClose={confirmClose}
      onKeyDown={handleKeyDown}
    >
      <div className={lightboxStyles.bar}>
        <IconButton icon={IoClose} label="Close editor" onClick={confirmClose} />
        <div className={lightboxStyles.titles}>
          <h2>Edit a copy</h2>
          <p className="truncate">
            <bdi>{photo.name}</bdi>
          </p>
        </div>
        <IconButton
          icon={IoArrowUndoOutline}
          label="Undo"
          aria-disabled={!hasEdits}
          className={styles.action}
          onClick={history.undoEdit}
        />
        <Button
          icon={IoDownloadOutline}
          disabled={!source}
          isLoading={download.isPending}
          onClick={() => source && download.mutate(source)}
        >
          Save as JPEG
        </Button>
        <Button
          variant="primary"
          icon={IoPhonePortraitOutline}
          disabled={!hasEdits}
          isLoading={send.isPending}
          onClick={() => source && send.mutate(source)}
        >
          Send copy to phone
        </Button>
      </div>

      <div data-autofocus tabIndex={-1} className={lightboxStyles.stage}>
        {!image && !error && <LoadingState label="Getting the photo from your phone" />}
        {!image && error && (
          <ErrorState title="Could not get the photo" error={error} onRetry={refetch} />
        )}
        {image && (
          <div
            className={styles.frame}
            style={{ width: `min(100cqw - 48px, (100cqh - 24px) * ${image.width / image.height})` }}
          >
            {tool === 'crop' ? (
              <ReactCrop
                crop={history.crop}
                ruleOfThirds
                onChange={(_pixelCrop, percentCrop) => history.setCrop(percentCrop)}
                onComplete={({ width, height }) => width * height === 0 && history.resetCrop()}
              >
                <BitmapCanvas image={image} aria-label="Edited photo" />
              </ReactCrop>
            ) : (
              <DrawingCanvas image={image} pen={pen} onStroke={history.addEdit} />
            )}
          </div>
        )}
      </div>

      {image && (
        <div className={styles.tools}>
          <SegmentedControl
            label="Tool"
            value={tool}
            options={TOOLS}
            onChange={(nextTool) => {
              history.applyCrop();
              setTool(nextTool);
            }}
          />
          <span className={styles.divider} />
          <IconButton
            icon={IoRefreshOutline}
            label="Rotate left"
            className={styles.mirrored}
            onClick={() => history.addEdit({ type: 'rotate', direction: -1 })}
          />
          <IconButton
            icon={IoRefreshOutline}
            label="Rotate right"
            onClick={() => history.addEdit({ type: 'rotate', direction: 1 })}
          />
          <span className={styles.divider} />
          {tool === 'draw' ? (
            <PenControls pen={pen} onChange={setPen} />
          ) : (
            <Button
              aria-disabled={!history.hasPendingCrop}
              className={styles.action}
              onClick={history.applyCrop}
            >
              Apply crop
            </Button>
          )}
        </div>
      )}
    </Modal>
  );
}
