import { contactAvatar } from '@nearside/protocol/features/contacts';
import { z } from 'zod';
import { phoneProcedure, router } from '../../api/trpc';
import type { DesktopContext } from '../../context';
import { syncContacts } from './contact-sync';

const MAX_RESULT_COUNT = 50;

export type ContactsFeature = ReturnType<typeof createContactsFeature>;

/** Create it before the features that read `addressBooks`. */
export function createContactsFeature(context: DesktopContext) {
  const addressBooks = context.attach(({ peer }) => syncContacts(peer, context.logger));
  const getAddressBook = (pairingId: string) => addressBooks.get(pairingId).getState().addressBook;
  context.content.register(contactAvatar);

  return {
    addressBooks,
    getAddressBook,
    router: router({
      search: phoneProcedure
        .input(
          z.object({ query: z.string(), limit: z.int().min(1).max(MAX_RESULT_COUNT).default(8) }),
        )
        .query(({ input }) => getAddressBook(input.pairingId).search(input.query, input.limit)),
    }),
  };
}
