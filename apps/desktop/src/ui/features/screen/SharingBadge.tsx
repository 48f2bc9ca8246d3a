import { useStore } from 'zustand';
import type { PhoneProps } from '../../app';
import { Pill } from '../../components';
import { getViewer } from './viewer';

export function SharingBadge({ pairingId }: PhoneProps) {
  const isLive = useStore(
    getViewer(pairingId).store,
    (state) => state.status === 'active' && state.frameSize !== null,
  );
  return isLive && <Pill tone="success">Live</Pill>;
}
