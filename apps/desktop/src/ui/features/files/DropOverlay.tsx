import { getErrorText } from '@nearside/protocol';
import { useEffect, useState } from 'react';
import { IoArrowUp, IoBanOutline } from 'react-icons/io5';
import { usePhone, useRefusal } from '../../app';
import type { PhoneProps } from '../../app/feature-ui';
import styles from './DropOverlay.module.css';
import { sendDroppedFiles } from './send-files';

/** A drag repeats `dragover` about every 350 ms, and has no reliable event for its end. */
const DRAG_END_TIMEOUT_MS = 600;

/** Sends dropped and pasted files, unless the element under them called `preventDefault`. */
function useFileDrop(pairingId: string): boolean {
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    let isOwnDrag = false;
    let timer: number | undefined;
    const isUnclaimed = (event: Event, data: DataTransfer | null): data is DataTransfer =>
      !event.defaultPrevented && !isOwnDrag && data?.types.includes('Files') === true;

    function handleDragOver(event: DragEvent) {
      const isTarget = isUnclaimed(event, event.dataTransfer);
      setIsDragging(isTarget);
      if (!isTarget) return;
      event.preventDefault();
      clearTimeout(timer);
      timer = window.setTimeout(() => setIsDragging(false), DRAG_END_TIMEOUT_MS);
    }

    function handleDrop(event: DragEvent) {
      setIsDragging(false);
      if (!isUnclaimed(event, event.dataTransfer)) return;
      event.preventDefault();
      sendDroppedFiles(pairingId, event.dataTransfer);
    }

    function handlePaste(event: ClipboardEvent) {
      const isEditing =
        event.target instanceof Element && event.target.closest('input, textarea, dialog');
      if (isEditing || !isUnclaimed(event, event.clipboardData)) return;
      event.preventDefault();
      sendDroppedFiles(pairingId, event.clipboardData, { isDrag: false });
    }

    window.addEventListener('dragstart', (event) => (isOwnDrag = !event.defaultPrevented), options);
    window.addEventListener('dragend', () => (isOwnDrag = false), options);
    window.addEventListener('dragover', handleDragOver, options);
    window.addEventListener('drop', handleDrop, options);
    window.addEventListener('paste', handlePaste, options);
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [pairingId]);

  return isDragging;
}

/** Makes the whole window a drop zone. */
export function DropOverlay({ pairingId }: PhoneProps) {
  const isDragging = useFileDrop(pairingId);
  const name = usePhone(pairingId)?.name;
  const refusal = useRefusal(pairingId, 'files');
  if (!isDragging) return null;

  const isRefused = refusal !== null && refusal !== 'offline';
  const hint =
    refusal === 'offline'
      ? 'They wait for up to 10 minutes until it connects'
      : 'Pictures go to the gallery, other files to Downloads';
  return (
    <div className={styles.overlay} role="status" data-tone={isRefused ? 'warning' : 'info'}>
      <div className={styles.zone}>
        <span className={styles.icon}>
          {isRefused ? <IoBanOutline aria-hidden /> : <IoArrowUp aria-hidden />}
        </span>
        <strong>
          {isRefused ? 'Cannot send to' : 'Drop to send to'} <bdi>{name}</bdi>
        </strong>
        <p>{isRefused ? getErrorText(refusal) : hint}</p>
      </div>
    </div>
  );
}
