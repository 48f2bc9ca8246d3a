import type { Conversation, ConversationIdentity, OutboxItem } from './types';

export interface ConversationRow extends Conversation {
  /** The newest of the conversation's texts that the phone has not sent. */
  unsentItem?: OutboxItem;
}

export function createEmptyConversation(identity: ConversationIdentity): Conversation {
  return { ...identity, threadIds: [], snippet: '', lastAt: 0, unreadCount: 0, revision: 0 };
}

/** Adds what the outbox holds, including conversations that the phone does not have yet. */
export function buildConversationRows(
  conversations: Conversation[],
  outbox: OutboxItem[],
): ConversationRow[] {
  const rows = new Map<string, ConversationRow>(
    conversations.map((conversation) => [conversation.id, conversation]),
  );
  for (const item of outbox) {
    const row = rows.get(item.conversation.id) ?? createEmptyConversation(item.conversation);
    const isStored = item.status === 'sent' && row.threadIds.length > 0;
    if (isStored) continue;
    rows.set(row.id, {
      ...row,
      ...(item.createdAt > row.lastAt && { snippet: item.body, lastAt: item.createdAt }),
      ...(item.status !== 'sent' && { unsentItem: item }),
    });
  }
  return [...rows.values()].sort((first, second) => second.lastAt - first.lastAt);
}
