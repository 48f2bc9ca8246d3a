import type { Message } from '@nearside/protocol/features/messages';
import { findOneTimeCode } from '@nearside/protocol/features/one-time-code';
import type { AddressBook, Person } from '../contacts/address-book';
import { type ConversationIdentity, identifyConversation } from './conversations';
import { isQueuedLocally, type OutboxEntry } from './outbox-entry';

export interface MessageView extends Omit<Message, 'sender'> {
  sender: Person | null;
  oneTimeCode: string | null;
}

export interface OutboxItem extends Pick<
  OutboxEntry,
  'id' | 'body' | 'status' | 'error' | 'createdAt' | 'startedAt'
> {
  conversation: ConversationIdentity;
  pictureCount: number;
  isCancellable: boolean;
}

export function toMessageView(message: Message, addressBook: AddressBook): MessageView {
  return {
    ...message,
    sender: message.sender === null ? null : addressBook.describeAddress(message.sender),
    oneTimeCode: message.status === 'received' ? findOneTimeCode(message.body) : null,
  };
}

export function toOutboxItem(entry: OutboxEntry, addressBook: AddressBook): OutboxItem {
  const { id, body, status, error, createdAt, startedAt } = entry;
  return {
    id,
    body,
    status,
    error,
    createdAt,
    startedAt,
    conversation: identifyConversation(entry.to, addressBook),
    pictureCount: entry.pictures.length,
    isCancellable: isQueuedLocally(entry),
  };
}
