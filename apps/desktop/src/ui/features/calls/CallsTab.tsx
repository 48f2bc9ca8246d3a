import { FeatureGate, type PhoneProps } from '../../app';
import { SplitPane } from '../../components';
import { Dialer } from './Dialer';
import { InCallView } from './InCallView';
import { RecentCalls } from './RecentCalls';
import { useLine } from './use-line';

export function CallsTab({ pairingId }: PhoneProps) {
  const line = useLine(pairingId);
  const { currentCall, ringingCall } = line;
  return (
    <FeatureGate pairingId={pairingId} feature="calls">
      <SplitPane
        columns="minmax(0, 1fr) clamp(290px, 40%, 420px)"
        start={
          <RecentCalls pairingId={pairingId} isLineBusy={Boolean(currentCall ?? ringingCall)} />
        }
        end={
          currentCall ? (
            <InCallView pairingId={pairingId} call={currentCall} line={line} />
          ) : (
            <Dialer pairingId={pairingId} line={line} />
          )
        }
      />
    </FeatureGate>
  );
}
