import type { PhotoVersion, Rendition } from '@nearside/protocol/features/photos';
import { useQuery } from '../../api';
import { fetchRendition } from './renditions';

/** Loads and decodes a rendition. The companion caches its bytes, so the window keeps nothing. */
export function useRendition(pairingId: string, rendition: Rendition, photo: PhotoVersion) {
  return useQuery({
    queryKey: [rendition.type, pairingId, photo.id, photo.modifiedAt],
    queryFn: async ({ signal }) =>
      createImageBitmap(await fetchRendition(pairingId, rendition, photo, signal)),
    staleTime: Infinity,
    gcTime: 0,
  });
}
