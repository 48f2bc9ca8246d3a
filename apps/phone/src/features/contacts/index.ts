import { type Peer, runInBackground, type Unsubscribe } from '@nearside/link';
import { LinkError } from '@nearside/protocol';
import {
  areContactsShared,
  type Contact,
  CONTACT_PAGE_SIZE,
  contactAvatar,
  contactsChanged,
  listContacts,
} from '@nearside/protocol/features/contacts';
import { formatAddress, isSameAddress } from '@nearside/protocol/features/phone-number';
import type { FeatureContext } from '../../runtime/context';
import { coalesceCalls } from '../coalesce-calls';
import { groupContacts } from './group-contacts';

const CHANGE_DELAY_MS = 500;

export interface ContactsFeature {
  /** Returns the name of the contact that has `address`, or else the formatted address. */
  getDisplayName(address: string): Promise<string>;
}

const isSharedWith = (peer: Peer) => areContactsShared(peer.store.getState().profile);

function assertSharedWith(peer: Peer) {
  if (!isSharedWith(peer)) throw new LinkError('feature_disabled', 'messages and calls are off');
}

export function createContactsFeature(context: FeatureContext): ContactsFeature {
  const { services, logger, link, permissions } = context;
  let cachedContacts: Contact[] | null = null;
  let stopObserving: Unsubscribe | null = null;

  const changes = coalesceCalls(services.scheduler, CHANGE_DELAY_MS, () =>
    runInBackground(logger, 'contacts.refresh', refreshContacts()),
  );

  async function getContacts(): Promise<Contact[]> {
    stopObserving ??= services.contacts.onChange(changes.trigger);
    return (cachedContacts ??= groupContacts(await services.contacts.listNumbers()));
  }

  async function refreshContacts() {
    const previousJson = JSON.stringify(cachedContacts);
    cachedContacts = null;
    if (JSON.stringify(await getContacts()) === previousJson) return;
    for (const peer of link.store.getState().peers.filter(isSharedWith))
      peer.send(contactsChanged, {});
  }

  function clearCache() {
    stopObserving?.();
    changes.cancel();
    stopObserving = null;
    cachedContacts = null;
  }
  context.onWipe(clearCache);
  context.onStop(clearCache);
  context.onStop(
    permissions.store.subscribe(({ contacts }) => {
      if (contacts !== 'granted') clearCache();
    }),
  );

  context.onComputer(({ peer, transfers }) => {
    peer.handle(listContacts, async ({ offset }) => {
      assertSharedWith(peer);
      const contacts = await getContacts();
      const end = offset + CONTACT_PAGE_SIZE;
      return { contacts: contacts.slice(offset, end), hasMore: end < contacts.length };
    });
    transfers.content.provide(contactAvatar, async ({ avatarId }) => {
      assertSharedWith(peer);
      return services.contacts.readAvatar(avatarId);
    });
  });

  return {
    async getDisplayName(address) {
      const region = services.device.getRegion();
      const isReadable = permissions.store.getState().contacts === 'granted';
      // A failed lookup only costs the name, so it must not fail the caller's text or call.
      const contacts = isReadable ? await getContacts().catch(() => []) : [];
      const contact = contacts.find(({ numbers }) =>
        numbers.some(({ number }) => isSameAddress(number, address, region)),
      );
      return contact?.name || formatAddress(address, region);
    },
  };
}
