import type { SmsStore } from '@nearside/phone/src/platform/sms';
import { LinkError } from '@nearside/protocol';
import type { Message, Thread } from '@nearside/protocol/features/messages';
import type { Raster } from '../../images/raster';
import { createSignal } from '../../signal';
import type { StandInContext } from '../context';

export const DEFAULT_SMS_PACKAGE = 'com.example.messages';

/** JPEG bytes, or a function that draws the picture when it is first read. */
export type StoredPicture = Uint8Array | (() => Raster);

export interface NewMessage extends Partial<Omit<Message, 'id' | 'threadId' | 'attachments'>> {
  /** The thread's participants. Each spelling makes a thread of its own, as on some phones. */
  addresses: string[];
  body: string;
  pictures?: StoredPicture[];
}

export interface IncomingText extends Omit<
  NewMessage,
  'addresses' | 'sender' | 'status' | 'isRead'
> {
  from: string;
  /** The other participants of a group. */
  others?: string[];
}

interface StoredThread {
  id: string;
  addresses: string[];
  /** Oldest first. */
  messages: Message[];
}

export type SmsStoreStandIn = ReturnType<typeof createSmsStoreStandIn>;

function summarizeThread({ id, addresses, messages }: StoredThread): Thread {
  return {
    id,
    addresses,
    snippet: messages.at(-1)?.body ?? '',
    lastAt: messages.at(-1)?.createdAt ?? 0,
    messageCount: messages.length,
    unreadCount: messages.reduce((count, { isRead }) => (isRead ? count : count + 1), 0),
  };
}

export function createSmsStoreStandIn({
  permissions,
  scheduler,
  environment,
  doNotDisturb,
}: StandInContext) {
  const threads = new Map<string, StoredThread>();
  const pictures = new Map<string, StoredPicture>();
  const changed = createSignal();
  let allMessages: Message[] = [];
  let nextId = 1;

  const createId = () => String(nextId++);
  const getThreadKey = (addresses: string[]) => [...addresses].sort().join('\n');
  const sortByTime = (messages: Message[]) =>
    messages.sort((first, second) => first.createdAt - second.createdAt);

  function assertPermission() {
    if (!permissions.isGranted('sms')) throw new LinkError('permission_needed');
  }

  function storePicture(picture: StoredPicture) {
    const id = createId();
    pictures.set(id, picture);
    return { id, mime: 'image/jpeg' };
  }

  /** Inserts rows as the default SMS app would, and notifies the observers once. */
  function addMessages(newMessages: NewMessage[]) {
    const changedThreads = new Set<StoredThread>();
    for (const {
      addresses,
      pictures: newPictures = [],
      status = 'received',
      ...fields
    } of newMessages) {
      const thread = threads.get(getThreadKey(addresses)) ?? {
        id: createId(),
        addresses,
        messages: [],
      };
      threads.set(getThreadKey(addresses), thread);
      const message: Message = {
        id: `message-${createId()}`,
        threadId: thread.id,
        status,
        sender: status === 'received' ? (fields.sender ?? addresses[0] ?? null) : null,
        body: fields.body,
        createdAt: fields.createdAt ?? scheduler.getWallTime(),
        isRead: fields.isRead ?? true,
        simId: fields.simId ?? null,
        attachments: newPictures.map(storePicture),
      };
      thread.messages.push(message);
      allMessages.push(message);
      changedThreads.add(thread);
    }
    changedThreads.forEach(({ messages }) => sortByTime(messages));
    sortByTime(allMessages);
    changed.emit();
  }

  const smsStore: SmsStore = {
    async listThreads() {
      assertPermission();
      return Array.from(threads.values(), summarizeThread);
    },
    async listMessages({ threadIds, maxCreatedAt, limit }) {
      assertPermission();
      const messages = threadIds
        ? sortByTime(
            [...threads.values()]
              .filter(({ id }) => threadIds.includes(id))
              .flatMap((thread) => thread.messages),
          )
        : allMessages;
      const end =
        messages.findLastIndex(({ createdAt }) => createdAt <= (maxCreatedAt ?? Infinity)) + 1;
      return messages
        .slice(Math.max(0, end - limit), end)
        .reverse()
        .map((message) => ({ ...message }));
    },
    async readAttachment(attachmentId) {
      assertPermission();
      const picture = pictures.get(attachmentId);
      if (!picture) throw new LinkError('not_found');
      const bytes =
        typeof picture === 'function'
          ? await environment.imageCodec.encodeJpeg(picture())
          : picture;
      return { bytes, mime: 'image/jpeg' };
    },
    onChange: changed.subscribe,
    getDefaultSmsPackage: async () => DEFAULT_SMS_PACKAGE,
    isDoNotDisturbOn: async () => doNotDisturb.isOn(),
  };

  return {
    ...smsStore,
    addMessages,
    receiveText: ({ from, others = [], ...fields }: IncomingText) =>
      addMessages([{ ...fields, addresses: [from, ...others], sender: from, isRead: false }]),
    markAllRead() {
      for (const message of allMessages) message.isRead = true;
      changed.emit();
    },
    deleteThread(addresses: string[]) {
      const threadId = threads.get(getThreadKey(addresses))?.id;
      threads.delete(getThreadKey(addresses));
      allMessages = allMessages.filter((message) => message.threadId !== threadId);
      changed.emit();
    },
  };
}
