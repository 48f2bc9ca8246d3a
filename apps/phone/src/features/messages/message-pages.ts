import {
  MAX_ADDRESS_LENGTH,
  MAX_ATTACHMENT_COUNT,
  MAX_WIRE_BODY_LENGTH,
  type Message,
  MESSAGE_PAGE_SIZE,
  type MessageCursor,
  type MessagePage,
} from '@nearside/protocol/features/messages';
import type { SmsStore } from '../../platform/sms';

/** A page ends early once its bodies reach this length, so that it stays quick to seal. */
const PAGE_BODY_LENGTH = 16_000;

/** False for an MMS whose parts have not been stored yet. */
export function hasContent({ body, attachments }: Message): boolean {
  return body !== '' || attachments.length > 0;
}

/** Brings a stored message within the protocol's bounds. */
export function limitMessage(message: Message): Message {
  return {
    ...message,
    sender: message.sender?.slice(0, MAX_ADDRESS_LENGTH) ?? null,
    body: message.body.slice(0, MAX_WIRE_BODY_LENGTH),
    attachments: message.attachments.slice(0, MAX_ATTACHMENT_COUNT),
  };
}

function takePage(messages: Message[]): Message[] {
  const page: Message[] = [];
  let bodyLength = 0;
  for (const message of messages) {
    if (page.length === MESSAGE_PAGE_SIZE || bodyLength >= PAGE_BODY_LENGTH) break;
    page.push(message);
    bodyLength += message.body.length;
  }
  return page;
}

export async function readMessagePage(
  store: Pick<SmsStore, 'listMessages'>,
  threadIds: string[],
  cursor: MessageCursor | null,
): Promise<MessagePage> {
  const skipCount = cursor?.skipCount ?? 0;
  const stored = await store.listMessages({
    threadIds,
    maxCreatedAt: cursor?.createdAt ?? null,
    limit: skipCount + MESSAGE_PAGE_SIZE + 1,
  });
  const page = takePage(stored.slice(skipCount));
  const messages = page.filter(hasContent).map(limitMessage);

  const readCount = skipCount + page.length;
  const oldest = page.at(-1);
  if (!oldest || readCount === stored.length) return { messages, nextCursor: null };
  const { createdAt } = oldest;
  const ties = stored.slice(0, readCount).filter((message) => message.createdAt === createdAt);
  return { messages, nextCursor: { createdAt, skipCount: ties.length } };
}
