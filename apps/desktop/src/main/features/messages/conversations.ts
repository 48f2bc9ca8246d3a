import { createHash } from 'node:crypto';
import { z } from 'zod';
import type { AddressBook, Person } from '../contacts/address-book';
import type { SyncedThread } from './thread-sync';

export interface ConversationIdentity {
  /** Depends only on the participants. It appears in the window's address, so it hides them. */
  id: string;
  title: string;
  participants: Person[];
}

/** Every thread that has the same participants, however their numbers are spelled. */
export interface Conversation extends ConversationIdentity {
  /** Newest first. */
  threadIds: string[];
  snippet: string;
  lastAt: number;
  unreadCount: number;
  /** Changes whenever the conversation's messages may have. */
  revision: number;
}

/**
 * What a thread held when it was last open on this computer, by thread id. Android lets only the
 * default SMS app mark messages as read.
 */
export const readMarksSchema = z.record(
  z.string(),
  z.object({ lastAt: z.number(), messageCount: z.number() }),
);
export type ReadMarks = z.infer<typeof readMarksSchema>;

export function identifyConversation(
  addresses: string[],
  addressBook: AddressBook,
): ConversationIdentity {
  const people = addresses.map(addressBook.describeAddress);
  const participants = [...new Map(people.map((person) => [person.address, person])).values()];
  const key = JSON.stringify(participants.map(({ address }) => address).sort());
  return {
    id: createHash('sha256').update(key).digest('hex').slice(0, 16),
    title: participants.map(({ displayName }) => displayName).join(', ') || 'Unknown sender',
    participants,
  };
}

function countUnread(
  { id, lastAt, messageCount, unreadCount }: SyncedThread,
  readMarks: ReadMarks,
): number {
  const mark = readMarks[id];
  if (!mark) return unreadCount;
  const newCount = Math.max(messageCount - mark.messageCount, lastAt > mark.lastAt ? 1 : 0);
  return Math.min(unreadCount, newCount);
}

/** Returns the conversations, newest first. */
export function buildConversations(
  threads: Iterable<SyncedThread>,
  identifyThread: (thread: SyncedThread) => ConversationIdentity,
  readMarks: ReadMarks,
): Conversation[] {
  const conversations = new Map<string, Conversation>();
  for (const thread of [...threads].sort((first, second) => second.lastAt - first.lastAt)) {
    const identity = identifyThread(thread);
    const { snippet, lastAt } = thread;
    const conversation = conversations.get(identity.id) ?? {
      ...identity,
      threadIds: [],
      snippet,
      lastAt,
      unreadCount: 0,
      revision: 0,
    };
    conversation.threadIds.push(thread.id);
    conversation.unreadCount += countUnread(thread, readMarks);
    conversation.revision += thread.revision;
    conversations.set(identity.id, conversation);
  }
  return [...conversations.values()];
}
