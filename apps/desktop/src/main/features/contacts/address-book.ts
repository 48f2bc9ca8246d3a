import type { Contact } from '@nearside/protocol/features/contacts';
import type { AddressParser, ParsedAddress } from './address-parser';
import { createMatcher, hasWordStartingWith } from './search';

/** An address, with what the phone's contacts say about it. */
export interface Person extends ParsedAddress {
  /** The contact's name, or else `formattedAddress`. */
  displayName: string;
  isContact: boolean;
  /** Such as "Mobile"; empty when unknown. */
  label: string;
  avatarId: string | null;
}

export interface AddressBook {
  describeAddress(address: string): Person;
  /** Returns one result for each matching number. A complete number in `query` comes first. */
  search(query: string, limit: number): Person[];
}

interface Entry {
  number: ParsedAddress;
  label: string;
  contact: Contact;
}

function createPerson(number: ParsedAddress, entry: Entry | undefined): Person {
  return {
    ...number,
    displayName: entry?.contact.name || number.formattedAddress,
    isContact: entry !== undefined,
    label: entry?.label ?? '',
    avatarId: entry?.contact.avatarId ?? null,
  };
}

export function createAddressBook(contacts: Contact[], parseAddress: AddressParser): AddressBook {
  /** Of several entries with one number, the first remains. */
  const indexEntries = (list: Entry[]) =>
    new Map(list.toReversed().map((entry) => [entry.number.address, entry]));

  const entries = contacts.flatMap((contact) => {
    const numbers = contact.numbers.map(({ number, label }) => ({
      number: parseAddress(number),
      label,
      contact,
    }));
    return [...indexEntries(numbers).values()].reverse();
  });
  const entriesByAddress = indexEntries(entries);

  function describeAddress(spelling: string): Person {
    const number = parseAddress(spelling);
    return createPerson(number, entriesByAddress.get(number.address));
  }

  return {
    describeAddress,
    search(query, limit) {
      const typed = describeAddress(query);
      const isMatch = createMatcher(query);
      const getRank = ({ contact }: Entry) => (hasWordStartingWith(contact.name, query) ? 0 : 1);
      const matches = entries
        .filter(({ number, contact }) =>
          isMatch({ texts: [contact.name], addresses: [number.address] }),
        )
        .filter(({ number }) => number.address !== typed.address)
        .map((entry) => ({ entry, rank: getRank(entry) }))
        .sort((first, second) => first.rank - second.rank)
        .slice(0, limit)
        .map(({ entry }) => createPerson(entry.number, entry));
      return (typed.isDialable ? [typed, ...matches] : matches).slice(0, limit);
    },
  };
}
