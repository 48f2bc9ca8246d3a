import { type Logger, type Peer, type ReadonlyStore, runInBackground } from '@nearside/link';
import {
  areContactsShared,
  type Contact,
  contactsChanged,
  listContacts,
} from '@nearside/protocol/features/contacts';
import { createStore } from 'zustand/vanilla';
import { type AddressBook, createAddressBook } from './address-book';
import { createAddressParser } from './address-parser';

export type AddressBookStore = ReadonlyStore<{ addressBook: AddressBook }>;

async function fetchContacts(peer: Peer, signal: AbortSignal): Promise<Contact[]> {
  const contacts: Contact[] = [];
  for (;;) {
    const page = await peer.request(listContacts, { offset: contacts.length }, { signal });
    contacts.push(...page.contacts);
    if (!page.hasMore) return contacts;
  }
}

/** Mirrors the phone's contacts in memory, and forgets them when the phone stops sharing them. */
export function syncContacts(peer: Peer, logger: Logger): AddressBookStore {
  const getProfile = () => peer.store.getState().profile;
  let parseAddress = createAddressParser(getProfile()?.region ?? null);
  const createState = (contacts: Contact[]) => ({
    addressBook: createAddressBook(contacts, parseAddress),
  });
  const store = createStore(() => createState([]));
  let controller = new AbortController();

  function reloadContacts() {
    controller.abort();
    controller = new AbortController();
    if (!areContactsShared(getProfile())) return store.setState(createState([]));
    const reload = fetchContacts(peer, controller.signal).then((contacts) =>
      store.setState(createState(contacts)),
    );
    runInBackground(logger, 'contacts.load', reload);
  }

  peer.store.subscribe(({ profile }, { profile: previousProfile }) => {
    const hasRegionChanged = profile?.region !== previousProfile?.region;
    if (hasRegionChanged) {
      parseAddress = createAddressParser(profile?.region ?? null);
      store.setState(createState([]));
    }
    if (hasRegionChanged || areContactsShared(profile) !== areContactsShared(previousProfile))
      reloadContacts();
  });
  peer.subscribe(contactsChanged, reloadContacts);
  peer.runWhileAvailable(null, () => {
    reloadContacts();
    return () => controller.abort();
  });
  return store;
}
