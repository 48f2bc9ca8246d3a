import type { Peer } from '@nearside/link';
import { useStore } from 'zustand';
import { useAction } from '../../hooks/use-action';
import { useComputerName } from '../../hooks/use-computers';
import { useRuntime } from '../../hooks/use-runtime';
import { Sheet } from '../ui';
import { RingingPulse } from './RingingPulse';

function RequesterSheet({ requester }: { requester: Peer }) {
  const { ring } = useRuntime().features;
  const computerName = useComputerName(requester);
  const { run: stopRinging } = useAction(() => ring.stop());

  return (
    <Sheet
      title="Here’s your phone"
      message={`${computerName} is ringing it. Your alarm volume goes back to normal when it stops.`}
      onClose={stopRinging}
      actions={[{ label: 'Stop ringing', onPress: stopRinging }]}
    >
      <RingingPulse />
    </Sheet>
  );
}

/** Open while the phone rings. Dismissing it stops the ring. */
export function RingingSheet() {
  const requester = useStore(useRuntime().features.ring.store, (state) => state.requester);
  return requester && <RequesterSheet requester={requester} />;
}
