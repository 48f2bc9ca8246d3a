import { RECENT_MESSAGE_COUNT } from '@nearside/protocol/features/messages';
import { expect, it } from 'vitest';
import { diffInbox } from './inbox-diff';

const THREAD = {
  id: '1',
  addresses: ['+12025550143'],
  snippet: '',
  lastAt: 0,
  messageCount: 1,
  unreadCount: 1,
};

const createMessage = (createdAt, fields = {}) => ({
  id: `sms-${createdAt}`,
  threadId: THREAD.id,
  status: 'received',
  body: 'Hi',
  createdAt,
  isRead: false,
  attachments: [],
  ...fields,
});
const diffMessages = (previous, next) =>
  diffInbox(
    { threads: [THREAD], recentMessages: previous },
    { threads: [THREAD], recentMessages: next },
  );

it('reports nothing when nothing changed', () => {
  expect(diffMessages([createMessage(1)], [createMessage(1)])).toEqual({
    threads: [],
    removedIds: [],
    receivedMessages: [],
  });
});

it('reports a thread whose message only changed its status', () => {
  const change = diffMessages(
    [createMessage(1, { status: 'sending' })],
    [createMessage(1, { status: 'sent' })],
  );
  expect(change.threads).toEqual([THREAD]);
});

it('reports an MMS as received when its parts arrive, not when its row does', () => {
  const emptyRow = createMessage(1, { body: '' });
  expect(diffMessages([], [emptyRow]).receivedMessages).toEqual([]);
  expect(diffMessages([emptyRow], [createMessage(1)]).receivedMessages).toHaveLength(1);
});

it('does not report an old message that a deletion moved into the recent ones', () => {
  const messages = Array.from({ length: RECENT_MESSAGE_COUNT + 1 }, (_, index) =>
    createMessage(100 - index),
  );
  expect(diffMessages(messages.slice(0, -1), messages.slice(1)).receivedMessages).toEqual([]);
});

it('reports a new message that reuses the id of a deleted one', () => {
  expect(
    diffMessages([createMessage(1)], [createMessage(2, { id: 'sms-1' })]).receivedMessages,
  ).toHaveLength(1);
});
