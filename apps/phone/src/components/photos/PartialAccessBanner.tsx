import { useStore } from 'zustand';
import { useAction } from '../../hooks/use-action';
import { useRuntime } from '../../hooks/use-runtime';
import { Banner } from '../ui';

export function PartialAccessBanner() {
  const { accessStore, selectMore } = useRuntime().features.photos;
  const hasPartialAccess = useStore(accessStore, (state) => state.hasPartialAccess);
  const selection = useAction(selectMore);
  if (!hasPartialAccess) return null;
  return (
    <Banner
      icon="images-outline"
      title="Only some photos are shared"
      message="Your computer sees the photos you selected. New ones stay hidden until you add them."
      action={{ label: 'Select more', onPress: () => selection.run() }}
    />
  );
}
