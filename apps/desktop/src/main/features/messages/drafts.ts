import { z } from 'zod';
import type { Phone } from '../../context';

/** The unsent body of each conversation, by its id. */
export function openDrafts(phone: Phone) {
  const document = phone.openDocument('drafts', z.record(z.string(), z.string()), {});

  return {
    list: () => document.get(),
    /** An empty `body` deletes the draft. */
    save(conversationId: string, body: string): Promise<void> {
      const drafts = { ...document.get(), [conversationId]: body };
      if (body === '') delete drafts[conversationId];
      return document.set(drafts);
    },
  };
}
