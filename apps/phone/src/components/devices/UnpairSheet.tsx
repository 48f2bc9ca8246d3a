import type { Peer } from '@nearside/link';
import { useAction } from '../../hooks/use-action';
import { useComputerName } from '../../hooks/use-computers';
import { useRuntime } from '../../hooks/use-runtime';
import { Sheet, showToast } from '../ui';

export function UnpairSheet({ peer, onClose }: { peer: Peer; onClose(): void }) {
  const { link } = useRuntime();
  const name = useComputerName(peer);
  const unpair = useAction(async () => {
    await link.unpair(peer.pairingId);
    showToast('Computer unpaired');
  });

  return (
    <Sheet
      icon="unlink"
      tone="error"
      title={`Unpair ${name}?`}
      message="It loses access to this phone at once, and its entries in Activity are removed. To use it again, pair it with a new code."
      onClose={onClose}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: onClose },
        {
          label: 'Unpair',
          variant: 'destructive',
          isLoading: unpair.isPending,
          onPress: unpair.run,
        },
      ]}
    />
  );
}
