import type { Peer } from '@nearside/link';
import {
  getMessagingSetup,
  getSendReports,
  listMessages,
  listThreads,
  MAX_THREAD_PAGE_SIZE,
  messageAttachment,
  messageReceived,
  sendText,
  threadsChanged,
} from '@nearside/protocol/features/messages';
import { migrateSchema } from '../../db/migrate';
import type { FeatureContext } from '../../runtime/context';
import type { ContactsFeature } from '../contacts';
import { createInbox } from './inbox';
import type { InboxChange } from './inbox-diff';
import { limitMessage, readMessagePage } from './message-pages';
import { createSendQueue } from './send-queue';
import { MESSAGES_MIGRATIONS } from './send-records';
import { createTextPreparer } from './text-preparer';
import { getThreadPage, limitThread } from './threads';

function sendChange(peer: Peer, change: InboxChange, isDoNotDisturbOn: boolean) {
  const { threads, removedIds, receivedMessages } = change;
  for (
    let start = 0;
    start < Math.max(threads.length, removedIds.length);
    start += MAX_THREAD_PAGE_SIZE
  ) {
    const end = start + MAX_THREAD_PAGE_SIZE;
    peer.send(threadsChanged, {
      threads: threads.slice(start, end).map(limitThread),
      removedIds: removedIds.slice(start, end),
    });
  }
  for (const message of receivedMessages) {
    peer.send(messageReceived, { message: limitMessage(message), isDoNotDisturbOn });
  }
}

export async function createMessagesFeature(
  context: FeatureContext,
  contacts: ContactsFeature,
): Promise<void> {
  const { services } = context;
  const { smsStore, smsRadio } = services;
  await migrateSchema(services.database, 'messages', MESSAGES_MIGRATIONS);
  const inbox = createInbox(context);

  context.onComputer(({ peer, transfers }) => {
    peer.runWhileAvailable('messages', () =>
      inbox.subscribe((change, isDoNotDisturbOn) => sendChange(peer, change, isDoNotDisturbOn)),
    );
    peer.handle(getMessagingSetup, async () => ({
      sims: (await smsRadio.listSims()).map(({ id, name, isDefault }) => ({ id, name, isDefault })),
      defaultSmsPackage: await smsStore.getDefaultSmsPackage(),
    }));
    peer.handle(listThreads, async ({ after, limit }) =>
      getThreadPage(await inbox.listThreads(), after, limit),
    );
    peer.handle(listMessages, ({ threadIds, cursor }) =>
      readMessagePage(smsStore, threadIds, cursor),
    );
    transfers.content.provide(messageAttachment, ({ attachmentId }) =>
      smsStore.readAttachment(attachmentId),
    );

    const prepareText = createTextPreparer(services, inbox, transfers.content);
    const sendQueue = createSendQueue({ context, peer, contacts, prepareText });
    peer.handle(sendText, (text, { deadline }) => sendQueue.accept(text, deadline));
    peer.handle(getSendReports, async ({ ids }) => ({ reports: await sendQueue.listReports(ids) }));
  });
}
