import { contactAvatar } from '@nearside/protocol/features/contacts';
import type { Person } from '../../../main/features/contacts/address-book';
import { getContentUrl } from '../../api';

export type { Person };

export function getAvatarUrl(pairingId: string, { avatarId }: Person): string | null {
  return avatarId === null ? null : getContentUrl(pairingId, contactAvatar, { avatarId });
}

/** "Mobile · (202) 555-0143". */
export function describeNumber({ label, formattedAddress }: Person): string {
  return label ? `${label} · ${formattedAddress}` : formattedAddress;
}
