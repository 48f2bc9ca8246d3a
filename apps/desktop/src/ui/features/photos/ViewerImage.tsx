import {
  previewRendition,
  thumbnailRendition,
  type Photo,
} from '@nearside/protocol/features/photos';
import { getApiErrorText } from '../../api';
import { Banner, Button, Spinner } from '../../components';
import { BitmapCanvas } from './BitmapCanvas';
import styles from './Lightbox.module.css';
import { getDragProps } from './photo-actions';
import { useRendition } from './use-rendition';

/** Shows the thumbnail until the preview arrives, and keeps it when the preview fails. */
export function ViewerImage({ pairingId, photo }: { pairingId: string; photo: Photo }) {
  const thumbnail = useRendition(pairingId, thumbnailRendition, photo);
  const preview = useRendition(pairingId, previewRendition, photo);
  const image = preview.data ?? thumbnail.data;
  return (
    <>
      {image && (
        <BitmapCanvas
          image={image}
          aria-label={photo.name}
          aria-busy={preview.isFetching}
          className={styles.image}
          {...getDragProps(pairingId, photo)}
        />
      )}
      {preview.isFetching && <Spinner className={styles.spinner} />}
      {preview.error && !preview.isFetching && (
        <div className={styles.notice}>
          <Banner
            tone="warning"
            title={image ? 'Showing a small version' : 'Could not show this photo'}
            action={
              <Button size="small" onClick={() => preview.refetch()}>
                Try again
              </Button>
            }
          >
            {getApiErrorText(preview.error)}
          </Banner>
        </div>
      )}
    </>
  );
}
