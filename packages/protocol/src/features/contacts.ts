import { z } from 'zod';
import { defineContent, defineEvent, defineRequest } from '../definitions';
import { KB } from '../limits';
import { hasPermissions, type PhoneProfile } from '../profile';

export const CONTACT_PAGE_SIZE = 200;
export const MAX_CONTACT_FIELD_LENGTH = 100;
export const MAX_CONTACT_NUMBER_COUNT = 20;

const fieldSchema = z.string().max(MAX_CONTACT_FIELD_LENGTH);

const contactSchema = z.object({
  id: fieldSchema,
  name: fieldSchema,
  /** As the user typed them. `label` is in the phone's language, such as "Mobile". */
  numbers: z
    .array(z.object({ number: fieldSchema, label: fieldSchema }))
    .max(MAX_CONTACT_NUMBER_COUNT),
  /** Null for a contact without a picture. A new picture has a new id. */
  avatarId: fieldSchema.nullable(),
});
export type Contact = z.infer<typeof contactSchema>;

/** Contacts have no toggle: they serve messages and calls, and stay on the phone without either. */
export function areContactsShared(profile: PhoneProfile | null): boolean {
  return (
    profile !== null &&
    hasPermissions(profile, ['contacts']) &&
    profile.enabledFeatures.some((feature) => feature === 'messages' || feature === 'calls')
  );
}

export const listContacts = defineRequest({
  type: 'contacts.list',
  feature: null,
  permissions: ['contacts'],
  isIdempotent: true,
  params: z.object({ offset: z.int().nonnegative() }),
  result: z.object({
    contacts: z.array(contactSchema).max(CONTACT_PAGE_SIZE),
    hasMore: z.boolean(),
  }),
});

export const contactsChanged = defineEvent({
  type: 'contacts.changed',
  feature: null,
  permissions: ['contacts'],
  payload: z.object({}),
});

export const contactAvatar = defineContent({
  type: 'contacts.avatar',
  feature: null,
  permissions: ['contacts'],
  params: z.object({ avatarId: fieldSchema }),
  maxBytes: 512 * KB,
});
