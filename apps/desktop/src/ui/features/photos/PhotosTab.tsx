import { LinkError } from '@nearside/protocol';
import { MAX_PHOTO_COUNT } from '@nearside/protocol/features/photos';
import { api, trpc, useMutation, useSubscription } from '../../api';
import { ErrorState, FeatureGate, showErrorToast, useRefusal, type PhoneProps } from '../../app';
import { Banner, Button, EmptyState, PaneHeader, showToast } from '../../components';
import { formatPhotoCount } from './photo-actions';
import { PhotoBrowser } from './PhotoBrowser';
import { PhotoGridSkeleton } from './PhotoGrid';
import styles from './PhotosTab.module.css';

function PartialAccessBanner({ pairingId }: PhoneProps) {
  const request = useMutation(
    trpc.photos.requestSelection.mutationOptions({
      onSuccess: () => showToast('Continue in Nearside on your phone', { tone: 'info' }),
      onError: showErrorToast,
    }),
  );
  return (
    <Banner
      title="Only some photos are shared"
      className={styles.banner}
      action={
        <Button
          size="small"
          isLoading={request.isPending}
          onClick={() => request.mutate({ pairingId })}
        >
          Select more
        </Button>
      }
    >
      Android shows Nearside just the photos you selected. Choose more on the phone, or allow all.
    </Banner>
  );
}

export function PhotosTab({ pairingId }: PhoneProps) {
  const { data } = useSubscription(trpc.photos.observe.subscriptionOptions({ pairingId }));
  const isOnline = useRefusal(pairingId, 'photos') === null;
  const { list = null, isComplete = false, error = null } = data ?? {};
  const refreshList = () => api.photos.refresh.mutate({ pairingId }).catch(showErrorToast);

  function renderContent() {
    if (!list && error)
      return (
        <ErrorState
          title="Could not load your photos"
          error={new LinkError(error)}
          onRetry={refreshList}
        />
      );
    if (!list) {
      return (
        <>
          <PaneHeader title="Photos" subtitle="Loading…" />
          <PhotoGridSkeleton />
        </>
      );
    }
    if (list.photos.length === 0) {
      return (
        <EmptyState
          illustration="photos"
          title={list.hasPartialAccess ? 'No photos selected' : 'No photos yet'}
          description={
            list.hasPartialAccess
              ? 'The photos you select on the phone appear here.'
              : 'Take a photo or a screenshot on your phone, and it appears here at once.'
          }
        />
      );
    }
    const { length } = list.photos;
    const countText = `${length === MAX_PHOTO_COUNT ? 'The newest ' : ''}${formatPhotoCount(length)}`;
    return (
      <PhotoBrowser
        pairingId={pairingId}
        photos={list.photos}
        subtitle={isComplete || error ? countText : 'Loading…'}
        isOnline={isOnline}
      />
    );
  }

  return (
    <FeatureGate
      pairingId={pairingId}
      feature="photos"
      isUsableOffline={list !== null}
      offlineNote="These are the photos from the last connection."
    >
      {isOnline && list?.hasPartialAccess && <PartialAccessBanner pairingId={pairingId} />}
      {isOnline && list && error && (
        <Banner
          tone="warning"
          title="Could not check for new photos"
          className={styles.banner}
          action={
            <Button size="small" onClick={refreshList}>
              Try again
            </Button>
          }
        />
      )}
      {renderContent()}
    </FeatureGate>
  );
}
