import {
  previewRendition,
  thumbnailRendition,
  type Photo,
} from '@nearside/protocol/features/photos';
import { getApiErrorText } from '../../api';
import { ErrorState } from '../../app';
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
  const error = preview.isFetching ? null : preview.error;
  if (error && !image)
    return <ErrorState title="Could not show this photo" error={error} onRetry={preview.refetch} />;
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
      {error && (
        <div className={styles.notice}>
          <Banner
            tone="warning"
            title="Showing a small version"
            action={
              <Button size="small" onClick={() => preview.refetch()}>
                Try again
              </Button>
            }
          >
            {getApiErrorText(error)}
          </Banner>
        </div>
      )}
    </>
  );
}
