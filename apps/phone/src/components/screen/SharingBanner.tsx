import { useStore } from 'zustand';
import type { Stream } from '../../features/screen/stream';
import { useComputerName } from '../../hooks/use-computers';
import { useRuntime } from '../../hooks/use-runtime';
import { Banner } from '../ui';

function StreamBanner({ stream }: { stream: Stream }) {
  const computerName = useComputerName(stream.peer);
  return (
    <Banner
      icon="radio-outline"
      tone="warning"
      title="Sharing your screen"
      message={`${computerName} can see everything on it.`}
      action={{ label: 'Stop sharing', onPress: () => stream.stop('stopped_on_phone') }}
    />
  );
}

export function SharingBanner() {
  const { stream, status } = useStore(useRuntime().features.screen.store);
  return status === 'sharing' ? <StreamBanner stream={stream} /> : null;
}
