import { api } from '../../api';
import type { PhoneProps } from '../../app';

export const RING_SHORTCUT = '$mod+KeyG';

export async function toggleRing({ pairingId }: PhoneProps): Promise<void> {
  const { isRinging } = await api.ring.getState.query({ pairingId });
  if (isRinging) await api.ring.stop.mutate({ pairingId });
  else await api.ring.start.mutate({ pairingId });
}
