import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/use-runtime';
import { Banner } from '../ui';

export function PendingDeletionBanner() {
  const isPending = useStore(
    useRuntime().backendDeletion.store,
    ({ requests }) => requests.length > 0,
  );
  if (!isPending) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title="Still deleting from the relay"
      message="Nearside’s data is gone from this phone. Keep the app installed; the rest finishes by itself once you’re online."
    />
  );
}
