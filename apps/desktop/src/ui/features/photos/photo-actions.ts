import { sanitizeFileName } from '@nearside/link/transfer';
import { LinkError } from '@nearside/protocol';
import { largeRendition, type Photo } from '@nearside/protocol/features/photos';
import type { DragEvent } from 'react';
import { ORIGINAL_PHOTO_PATH } from '../../../shared/photos-api';
import { api, getApiUrl, useMutation } from '../../api';
import { navigate, showErrorToast, useRefusal } from '../../app';
import { showToast } from '../../components';
import { createCanvasContext } from './edits';
import { fetchRendition } from './renditions';

export const formatPhotoCount = (count: number) =>
  count === 1 ? '1 photo' : `${count.toLocaleString('en')} photos`;

const listIds = (photos: Photo[]) => photos.map(({ id }) => id);

/** Every app that accepts pasted pictures takes PNG, and the Clipboard API writes nothing else. */
async function copyImage(pairingId: string, photo: Photo) {
  const bitmap = await createImageBitmap(await fetchRendition(pairingId, largeRendition, photo));
  const context = createCanvasContext(bitmap.width, bitmap.height);
  context.drawImage(bitmap, 0, 0);
  const item = new ClipboardItem({ 'image/png': context.canvas.convertToBlob() });
  await navigator.clipboard.write([item]).catch((cause: unknown) => {
    throw new LinkError('unavailable', 'the browser refused to write the clipboard', { cause });
  });
}

/** Makes an element draggable to a file manager, through Chromium's `DownloadURL` format. */
export function getDragProps(pairingId: string, { id, name }: Photo) {
  return {
    draggable: true,
    onDragStart({ dataTransfer }: DragEvent) {
      const url = getApiUrl(`${ORIGINAL_PHOTO_PATH}/${pairingId}/${id}`);
      dataTransfer.effectAllowed = 'copy';
      dataTransfer.setData(
        'DownloadURL',
        `application/octet-stream:${sanitizeFileName(name)}:${url}`,
      );
    },
  };
}

export function announceOffer() {
  showToast('Tap Save on your phone to keep the copy', {
    tone: 'info',
    action: { label: 'Show', onSelect: () => navigate('transfers') },
  });
}

export type PhotoActions = ReturnType<typeof usePhotoActions>;

/** Each mutation reports its outcome in a toast. */
export function usePhotoActions(pairingId: string) {
  const isOffline = useRefusal(pairingId, 'photos') === 'offline';

  const reveal = useMutation({
    mutationFn: ({ id }: Photo) => api.photos.showInFileManager.mutate({ pairingId, id }),
    onError: showErrorToast,
  });

  const save = useMutation({
    mutationFn: (photos: Photo[]) => api.photos.save.mutate({ pairingId, ids: listIds(photos) }),
    onMutate() {
      if (isOffline) showToast('Waiting for your phone to connect', { tone: 'info' });
    },
    onSuccess: (paths, [firstPhoto]) =>
      showToast(`Saved ${formatPhotoCount(paths.length)}`, {
        action: firstPhoto && {
          label: 'Show in folder',
          onSelect: () => reveal.mutate(firstPhoto),
        },
      }),
    onError: showErrorToast,
  });

  /** One photo is copied as a picture, and several as files. */
  const copy = useMutation({
    mutationFn: (photos: Photo[]) =>
      photos.length === 1 && photos[0]
        ? copyImage(pairingId, photos[0])
        : api.photos.copyFiles.mutate({ pairingId, ids: listIds(photos) }),
    onSuccess: (_result, photos) => showToast(`Copied ${formatPhotoCount(photos.length)}`),
    onError: showErrorToast,
  });

  const openExternally = useMutation({
    mutationFn: ({ id }: Photo) => api.photos.openExternally.mutate({ pairingId, id }),
    onError: showErrorToast,
  });

  const sendSavedCopy = useMutation({
    mutationFn: ({ id }: Photo) => api.photos.sendSavedCopy.mutate({ pairingId, id }),
    onSuccess: announceOffer,
    onError: showErrorToast,
  });

  return { save, copy, reveal, openExternally, sendSavedCopy };
}
