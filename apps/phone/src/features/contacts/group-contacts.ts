import {
  type Contact,
  MAX_CONTACT_FIELD_LENGTH,
  MAX_CONTACT_NUMBER_COUNT,
} from '@nearside/protocol/features/contacts';
import type { ContactNumberRow } from '../../platform/contacts';

const limitField = (text: string) => text.slice(0, MAX_CONTACT_FIELD_LENGTH);

/** Joins the rows of each contact, within the protocol's bounds and in the order of `rows`. */
export function groupContacts(rows: ContactNumberRow[]): Contact[] {
  const contacts = new Map<string, Contact>();
  for (const { contactId, name, number, label, avatarId } of rows) {
    const contact = contacts.get(contactId) ?? {
      id: contactId,
      name: limitField(name),
      numbers: [],
      avatarId,
    };
    contacts.set(contactId, contact);
    if (contact.numbers.length < MAX_CONTACT_NUMBER_COUNT) {
      contact.numbers.push({ number: limitField(number), label: limitField(label) });
    }
  }
  return [...contacts.values()];
}
