import type { Peer } from '@nearside/link';
import { useStore } from 'zustand';
import { useComputerName } from '../../hooks/use-computers';
import { useRuntime } from '../../hooks/use-runtime';
import { Banner } from '../ui';

function SessionBanner({ peer, onStop }: { peer: Peer; onStop(): void }) {
  const computerName = useComputerName(peer);
  return (
    <Banner
      icon="accessibility-outline"
      tone="warning"
      title="Screen reader in use"
      message={`${computerName} can read and use your other apps.`}
      action={{ label: 'Stop reading', onPress: onStop }}
    />
  );
}

export function ReadingBanner() {
  const { store, stopReading } = useRuntime().features.a11y;
  const { session } = useStore(store);
  return session && <SessionBanner peer={session.peer} onStop={stopReading} />;
}
