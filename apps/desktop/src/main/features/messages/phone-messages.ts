import { createStore } from 'zustand/vanilla';
import type { DesktopContext, Phone } from '../../context';
import type { AddressBookStore } from '../contacts/contact-sync';
import { createConversationList } from './conversation-list';
import { openDrafts } from './drafts';
import { createOutbox } from './outbox';
import { createTextAlerts } from './text-alerts';
import { syncThreads } from './thread-sync';
import { toOutboxItem } from './views';

export type PhoneMessages = ReturnType<typeof createPhoneMessages>;

/** Everything that the companion holds about one phone's texts. */
export function createPhoneMessages(
  context: DesktopContext,
  phone: Phone,
  addressBooks: AddressBookStore,
) {
  const { peer } = phone;
  const getAddressBook = () => addressBooks.getState().addressBook;
  const threadSync = syncThreads(peer);
  const conversations = createConversationList(phone, threadSync, addressBooks);
  const outbox = createOutbox(phone, context);

  const buildOutboxView = () => ({
    items: outbox.store.getState().entries.map((entry) => toOutboxItem(entry, getAddressBook())),
  });
  const outboxView = createStore(buildOutboxView);
  outbox.store.subscribe(() => outboxView.setState(buildOutboxView()));
  addressBooks.subscribe(() => outboxView.setState(buildOutboxView()));

  return {
    peer,
    getAddressBook,
    threadSync,
    conversations,
    outbox,
    outboxView,
    drafts: openDrafts(phone),
    alerts: createTextAlerts(context, { peer, threadSync, conversations, addressBooks }),
  };
}
