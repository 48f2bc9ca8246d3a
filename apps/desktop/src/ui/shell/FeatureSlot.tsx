import type { PhoneProps } from '../app';
import { FEATURE_UIS } from '../features';
import { SlotBoundary } from './Boundary';

interface FeatureSlotProps extends PhoneProps {
  slot: 'PhoneDetails' | 'PhoneActions' | 'Overlay' | 'SettingsSection';
}

/** Renders the component that each feature registered for `slot`. */
export function FeatureSlot({ slot, pairingId }: FeatureSlotProps) {
  return FEATURE_UIS.map(
    ({ id, [slot]: Component }) =>
      Component && (
        <SlotBoundary key={`${id}-${pairingId}`}>
          <Component pairingId={pairingId} />
        </SlotBoundary>
      ),
  );
}
