import { contactAvatar } from '@nearside/protocol/features/contacts';
import type { Person } from '../../../main/features/contacts/address-book';
import { api, getContentUrl } from '../../api';
import type { SearchResult, SearchSource } from '../../app';

export type { Person };

export function getAvatarUrl(pairingId: string, { avatarId }: Person): string | null {
  return avatarId === null ? null : getContentUrl(pairingId, contactAvatar, { avatarId });
}

/** "Mobile · (202) 555-0143". */
export function describeNumber({ label, formattedAddress }: Person): string {
  return label ? `${label} · ${formattedAddress}` : formattedAddress;
}

/** One contact can have several numbers, and two contacts can share one. */
export function getPersonKey({ displayName, address }: Person): string {
  return `${displayName} ${address}`;
}

/** Returns a search function that finds at most `limit` people. */
export function createPeopleSearch(
  limit: number,
  toResult: (person: Person, pairingId: string) => Omit<SearchResult, 'id'>,
): SearchSource['search'] {
  return async (query, { pairingId, signal }) => {
    const people = await api.contacts.search.query({ pairingId, query, limit }, { signal });
    return people.map((person) => ({ id: getPersonKey(person), ...toResult(person, pairingId) }));
  };
}
