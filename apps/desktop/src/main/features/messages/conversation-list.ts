import type { ErrorCode } from '@nearside/protocol';
import { createStore } from 'zustand/vanilla';
import type { Phone } from '../../context';
import type { AddressBookStore } from '../contacts/contact-sync';
import { createMatcher } from '../contacts/search';
import {
  buildConversations,
  type Conversation,
  type ConversationIdentity,
  identifyConversation,
  readMarksSchema,
} from './conversations';
import type { SyncedThread, ThreadSync } from './thread-sync';

export interface ConversationListState {
  conversations: Conversation[];
  isComplete: boolean;
  error: ErrorCode | null;
}

export type ConversationList = ReturnType<typeof createConversationList>;

/** Keeps the conversations in step with the threads, the contacts and what was read here. */
export function createConversationList(
  phone: Phone,
  threadSync: ThreadSync,
  addressBooks: AddressBookStore,
) {
  const readMarks = phone.openDocument('read-marks', readMarksSchema, {});
  let identities = new WeakMap<SyncedThread, ConversationIdentity>();

  function identifyThread(thread: SyncedThread): ConversationIdentity {
    const identity =
      identities.get(thread) ??
      identifyConversation(thread.addresses, addressBooks.getState().addressBook);
    identities.set(thread, identity);
    return identity;
  }

  function buildState(): ConversationListState {
    const { threads, isComplete, error } = threadSync.store.getState();
    return {
      conversations: buildConversations(threads.values(), identifyThread, readMarks.get()),
      isComplete,
      error,
    };
  }

  const store = createStore(buildState);
  const refreshState = () => store.setState(buildState());
  threadSync.store.subscribe(refreshState);
  addressBooks.subscribe(() => {
    identities = new WeakMap();
    refreshState();
  });

  const findById = (id: string) =>
    store.getState().conversations.find((conversation) => conversation.id === id);

  return {
    store,
    findById,
    findByThreadId: (threadId: string) =>
      store.getState().conversations.find(({ threadIds }) => threadIds.includes(threadId)),

    search(query: string): Conversation[] {
      const isMatch = createMatcher(query);
      return store.getState().conversations.filter(({ title, snippet, participants }) =>
        isMatch({
          texts: [title, snippet],
          addresses: participants.map(({ address }) => address),
        }),
      );
    },

    async markRead(conversationId: string): Promise<void> {
      const { threads } = threadSync.store.getState();
      const marks = { ...readMarks.get() };
      for (const id of findById(conversationId)?.threadIds ?? []) {
        const thread = threads.get(id);
        if (thread) marks[id] = { lastAt: thread.lastAt, messageCount: thread.messageCount };
      }
      const write = readMarks.set(marks);
      refreshState();
      await write;
    },
  };
}
