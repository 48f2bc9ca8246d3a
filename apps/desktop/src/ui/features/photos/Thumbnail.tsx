import { thumbnailRendition, type Photo } from '@nearside/protocol/features/photos';
import { useEffect, useRef, useState } from 'react';
import { IoImageOutline } from 'react-icons/io5';
import { getRenditionUrl } from './renditions';
import styles from './Thumbnail.module.css';

interface ThumbnailProps {
  pairingId: string;
  photo: Photo;
  /** A failed thumbnail loads again when this changes. */
  isOnline: boolean;
  /** Queues the request behind those of visible thumbnails. */
  isOffscreen?: boolean;
}

/** Fills its positioned parent. */
export function Thumbnail({ pairingId, photo, isOnline, isOffscreen }: ThumbnailProps) {
  const imageRef = useRef<HTMLImageElement>(null);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const url = getRenditionUrl(pairingId, thumbnailRendition, photo);

  useEffect(() => {
    const image = imageRef.current;
    if (!image) return;
    image.src = url;
    // Removing the element does not abort its request, which would delay the visible ones.
    return () => image.removeAttribute('src');
  }, [url, isOnline]);

  return (
    <span className={styles.thumbnail} data-status={status}>
      {status === 'failed' && <IoImageOutline aria-hidden />}
      <img
        ref={imageRef}
        alt=""
        draggable={false}
        fetchPriority={isOffscreen ? 'low' : 'high'}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
      />
    </span>
  );
}
