import type { Photo } from '@nearside/protocol/features/photos';
import { UPLOAD_PATH } from '../../../shared/files-api';
import { getEditedName } from '../../../shared/photos-api';
import { api, fetchApi } from '../../api';
import { announceOffer } from './photo-actions';

const JPEG_QUALITY = 0.92;

const encodeJpeg = (canvas: OffscreenCanvas) =>
  canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });

export async function sendEditedCopy(pairingId: string, { id }: Photo, canvas: OffscreenCanvas) {
  const response = await fetchApi(
    UPLOAD_PATH,
    {},
    { method: 'POST', body: await encodeJpeg(canvas) },
  );
  const { uploadId } = (await response.json()) as { uploadId: string };
  await api.photos.sendUploadedCopy.mutate({ pairingId, id, uploadId });
  announceOffer();
}

export async function downloadEditedCopy({ name }: Photo, canvas: OffscreenCanvas) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await encodeJpeg(canvas));
  link.download = getEditedName(name, '.jpg');
  link.click();
  URL.revokeObjectURL(link.href);
}
