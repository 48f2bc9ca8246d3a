import type { Contact } from '@nearside/protocol/features/contacts';
import {
  formatAddress,
  normalizeAddress,
  parsePhoneNumber,
} from '@nearside/protocol/features/phone-number';
import { createMatcher, hasWordStartingWith } from './search';

/** An address, with what the phone's contacts say about it. */
export interface Person {
  /** Equal for every spelling of one number. */
  address: string;
  formattedAddress: string;
  /** The contact's name, or else `formattedAddress`. */
  displayName: string;
  isContact: boolean;
  /** Such as "Mobile"; empty when unknown. */
  label: string;
  avatarId: string | null;
  /** False for a named sender such as `MyBank`, and for an email address. */
  isDialable: boolean;
}

export interface AddressBook {
  describeAddress(address: string): Person;
  /** Returns one result for each matching number. A complete number in `query` comes first. */
  search(query: string, limit: number): Person[];
}

interface Entry {
  address: string;
  label: string;
  contact: Contact;
}

export function createAddressBook(contacts: Contact[], region: string | null): AddressBook {
  const entries: Entry[] = contacts.flatMap((contact) => {
    const numbers = contact.numbers.map(
      ({ number, label }) => [normalizeAddress(number, region), label] as const,
    );
    return Array.from(new Map(numbers), ([address, label]) => ({ address, label, contact }));
  });
  // Of several contacts with one number, the first names it.
  const entriesByAddress = new Map(entries.toReversed().map((entry) => [entry.address, entry]));
  const people = new Map<string, Person>();

  function createPerson(address: string, entry: Entry | undefined): Person {
    const formattedAddress = formatAddress(address, region);
    return {
      address,
      formattedAddress,
      displayName: entry?.contact.name || formattedAddress,
      isContact: entry !== undefined,
      label: entry?.label ?? '',
      avatarId: entry?.contact.avatarId ?? null,
      isDialable: parsePhoneNumber(address, region) !== null,
    };
  }

  function describeAddress(spelling: string): Person {
    let person = people.get(spelling);
    if (!person) {
      const address = normalizeAddress(spelling, region);
      person = createPerson(address, entriesByAddress.get(address));
      people.set(spelling, person);
    }
    return person;
  }

  return {
    describeAddress,
    search(query, limit) {
      const typedNumber = parsePhoneNumber(query, region);
      const isMatch = createMatcher(query);
      const getRank = ({ contact }: Entry) => (hasWordStartingWith(contact.name, query) ? 0 : 1);
      const matches = entries
        .filter(({ address, contact }) => isMatch({ texts: [contact.name], addresses: [address] }))
        .filter(({ address }) => address !== typedNumber)
        .map((entry) => ({ entry, rank: getRank(entry) }))
        .sort((first, second) => first.rank - second.rank)
        .slice(0, limit)
        .map(({ entry }) => createPerson(entry.address, entry));
      return (typedNumber ? [describeAddress(typedNumber), ...matches] : matches).slice(0, limit);
    },
  };
}
