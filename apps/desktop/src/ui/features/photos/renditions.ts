import type { PhotoVersion, Rendition } from '@nearside/protocol/features/photos';
import { CONTENT_PATH } from '../../../shared/api-paths';
import { fetchApi, getContentUrl } from '../../api';

export function getRenditionUrl(
  pairingId: string,
  rendition: Rendition,
  { id, modifiedAt }: PhotoVersion,
) {
  return getContentUrl(pairingId, rendition, { id, modifiedAt });
}

/** Unlike an `img` element, it rejects with the cause of a failure. */
export async function fetchRendition(
  pairingId: string,
  rendition: Rendition,
  { id, modifiedAt }: PhotoVersion,
  signal?: AbortSignal,
): Promise<Blob> {
  const path = `${CONTENT_PATH}/${pairingId}/${rendition.type}`;
  const response = await fetchApi(path, { params: JSON.stringify({ id, modifiedAt }) }, { signal });
  return response.blob();
}
