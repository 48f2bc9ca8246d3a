import { type Logger, runInBackground } from '@nearside/link';
import { LinkError } from '@nearside/protocol';
import {
  listMessages,
  MAX_MERGED_THREAD_COUNT,
  MAX_OUTGOING_PICTURE_BYTES,
  MAX_OUTGOING_PICTURE_COUNT,
  MAX_RECIPIENT_COUNT,
} from '@nearside/protocol/features/messages';
import { z } from 'zod';
import { observeStore } from '../../api/observe';
import { phoneProcedure, router } from '../../api/trpc';
import type { PhoneStates } from '../../context';
import { identifyConversation } from './conversations';
import { isInProgress } from './outbox-entry';
import type { PhoneMessages } from './phone-messages';
import { toMessageView } from './views';

const recipientsSchema = z.array(z.string()).min(1).max(MAX_RECIPIENT_COUNT);
const conversationInput = z.object({ conversationId: z.string().max(40) });
const entryInput = z.object({ id: z.uuid() });

const newTextInput = z.object({
  to: recipientsSchema,
  body: z.string(),
  simId: z.int().nullable().default(null),
  pictures: z
    .array(z.base64().max(MAX_OUTGOING_PICTURE_BYTES))
    .max(MAX_OUTGOING_PICTURE_COUNT)
    .default([]),
});

export function createMessagesRouter(phones: PhoneStates<PhoneMessages>, logger: Logger) {
  const procedure = phoneProcedure.use(({ input, next }) =>
    next({ ctx: phones.get(input.pairingId) }),
  );

  return router({
    observeConversations: procedure.subscription(({ ctx, signal }) =>
      observeStore(ctx.conversations.store, signal),
    ),
    observeUnreadCount: procedure.subscription(({ ctx, signal }) =>
      observeStore(ctx.conversations.store, signal, ({ conversations }) => ({
        unreadCount: conversations.filter(({ unreadCount }) => unreadCount > 0).length,
      })),
    ),
    observeSetup: procedure.subscription(({ ctx, signal }) => {
      runInBackground(logger, 'messages.refreshSetup', ctx.threadSync.refreshSetup());
      return observeStore(ctx.threadSync.store, signal, ({ setup }) => setup);
    }),
    listConversations: procedure
      .input(z.object({ query: z.string().default(''), limit: z.int().positive().optional() }))
      .query(({ ctx, input }) => ctx.conversations.search(input.query).slice(0, input.limit)),
    identifyConversation: procedure
      .input(z.object({ to: recipientsSchema }))
      .query(({ ctx, input }) => identifyConversation(input.to, ctx.getAddressBook())),
    reload: procedure.mutation(({ ctx }) => ctx.threadSync.reload()),
    markRead: procedure.input(conversationInput).mutation(({ ctx, input }) => {
      ctx.alerts.closeAlert(input.conversationId);
      return ctx.conversations.markRead(input.conversationId);
    }),

    listMessages: procedure
      .input(
        conversationInput.extend({
          cursor: z.object({ createdAt: z.number(), skipCount: z.int() }).nullish(),
        }),
      )
      .query(async ({ ctx, input, signal }) => {
        const threadIds = ctx.conversations.findById(input.conversationId)?.threadIds;
        if (!threadIds) throw new LinkError('not_found', 'conversationId matches no conversation');
        const params = {
          threadIds: threadIds.slice(0, MAX_MERGED_THREAD_COUNT),
          cursor: input.cursor ?? null,
        };
        const { messages, nextCursor } = await ctx.peer.request(listMessages, params, { signal });
        return {
          messages: messages.map((message) => toMessageView(message, ctx.getAddressBook())),
          nextCursor,
        };
      }),

    listDrafts: procedure.query(({ ctx }) => ctx.drafts.list()),
    saveDraft: procedure
      .input(conversationInput.extend({ body: z.string() }))
      .mutation(({ ctx, input }) => ctx.drafts.save(input.conversationId, input.body)),

    observeOutbox: procedure.subscription(({ ctx, signal }) =>
      observeStore(ctx.outboxView, signal),
    ),
    listOutbox: procedure.query(({ ctx }) => ctx.outboxView.getState().items),
    send: procedure.input(newTextInput).mutation(async ({ ctx, input }) => {
      const { id, to } = await ctx.outbox.addText(input);
      return { id, to, conversationId: identifyConversation(to, ctx.getAddressBook()).id };
    }),
    /** Answers once the text is sent, failed or unconfirmed. */
    waitForOutcome: procedure.input(entryInput).query(async ({ ctx, input, signal }) => {
      for await (const { entries } of observeStore(ctx.outbox.store, signal)) {
        const entry = entries.find(({ id }) => id === input.id);
        if (!entry) break;
        if (!isInProgress(entry)) return { status: entry.status, error: entry.error };
      }
      throw new LinkError('cancelled', `entry ${input.id} left the outbox`);
    }),
    resend: procedure.input(entryInput).mutation(({ ctx, input }) => ctx.outbox.resend(input.id)),
    discard: procedure.input(entryInput).mutation(({ ctx, input }) => ctx.outbox.discard(input.id)),
  });
}
