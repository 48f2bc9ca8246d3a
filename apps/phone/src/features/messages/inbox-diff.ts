import {
  type Message,
  RECENT_MESSAGE_COUNT,
  type Thread,
} from '@nearside/protocol/features/messages';
import { hasContent } from './message-pages';

export interface InboxSnapshot {
  /** Sorted by `compareThreads`. */
  threads: Thread[];
  /** The newest messages of all threads, newest first. A change of status shows only here. */
  recentMessages: Message[];
}

export interface InboxChange {
  threads: Thread[];
  removedIds: string[];
  /** Oldest first. */
  receivedMessages: Message[];
}

function isSameThread(first: Thread | undefined, second: Thread): boolean {
  return (
    first?.lastAt === second.lastAt &&
    first.messageCount === second.messageCount &&
    first.unreadCount === second.unreadCount &&
    first.snippet === second.snippet &&
    first.addresses.join() === second.addresses.join()
  );
}

export function diffInbox(previous: InboxSnapshot, next: InboxSnapshot): InboxChange {
  const previousThreads = new Map(previous.threads.map((thread) => [thread.id, thread]));
  const previousMessages = new Map(previous.recentMessages.map((message) => [message.id, message]));
  const nextThreadIds = new Set(next.threads.map(({ id }) => id));

  // A deletion moves older messages into the recent ones, and those are not new.
  const windowStart = previous.recentMessages[RECENT_MESSAGE_COUNT - 1]?.createdAt ?? -Infinity;
  const changedMessages = next.recentMessages.filter((message) => {
    const before = previousMessages.get(message.id);
    return before
      ? JSON.stringify(before) !== JSON.stringify(message)
      : message.createdAt > windowStart;
  });
  const changedThreadIds = new Set(changedMessages.map(({ threadId }) => threadId));

  function isNewlyReceived(message: Message) {
    const before = previousMessages.get(message.id);
    // Android can reuse the id of a deleted message.
    const wasReported = before?.createdAt === message.createdAt && hasContent(before);
    return message.status === 'received' && !message.isRead && hasContent(message) && !wasReported;
  }

  return {
    threads: next.threads.filter(
      (thread) =>
        changedThreadIds.has(thread.id) || !isSameThread(previousThreads.get(thread.id), thread),
    ),
    removedIds: [...previousThreads.keys()].filter((id) => !nextThreadIds.has(id)),
    receivedMessages: changedMessages.filter(isNewlyReceived).reverse(),
  };
}
