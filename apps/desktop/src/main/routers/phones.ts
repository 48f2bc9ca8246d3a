import type { Link } from '@nearside/link';
import { z } from 'zod';
import { observeStore } from '../api/observe';
import { phoneProcedure, procedure, router } from '../api/trpc';
import { createPhoneListStore } from '../phones';

export function createPhonesRouter(link: Link) {
  const store = createPhoneListStore(link);
  return router({
    list: procedure.query(() => store.getState()),
    observe: procedure.subscription(({ signal }) => observeStore(store, signal)),
    rename: phoneProcedure
      .input(z.object({ name: z.string() }))
      .mutation(({ input }) => link.rename(input.pairingId, input.name)),
    unpair: phoneProcedure.mutation(({ input }) => link.unpair(input.pairingId)),
    reconnect: procedure.mutation(() => link.reconnect()),
  });
}
