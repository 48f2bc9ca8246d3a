import type { Peer } from '@nearside/link';
import { SECOND_MS } from '@nearside/protocol';
import { messageReceived } from '@nearside/protocol/features/messages';
import type { DesktopContext } from '../../context';
import type { AddressBookStore } from '../contacts/contact-sync';
import { onFeatureRevoked } from '../on-feature-revoked';
import type { ConversationList } from './conversation-list';
import { identifyConversation } from './conversations';
import type { ThreadSync } from './thread-sync';

/** How far apart a text and the SMS app's notification for it can arrive, in either order. */
export const NOTIFICATION_MATCH_WINDOW_MS = 3 * SECOND_MS;

interface TextAlertSources {
  peer: Peer;
  threadSync: ThreadSync;
  conversations: ConversationList;
  addressBooks: AddressBookStore;
}

/** Alerts once for each text that arrives during a session. */
export function createTextAlerts({ alerts, scheduler }: DesktopContext, sources: TextAlertSources) {
  const { peer, threadSync, conversations, addressBooks } = sources;
  const getAlertKey = (conversationId: string) => `text:${peer.pairingId}:${conversationId}`;
  const alertedConversationIds = new Set<string>();
  let lastTextTime = -Infinity;

  function closeAlert(conversationId: string) {
    alertedConversationIds.delete(conversationId);
    alerts.close(getAlertKey(conversationId));
  }

  onFeatureRevoked(peer, 'messages', () => alertedConversationIds.forEach(closeAlert));

  peer.subscribe(messageReceived, ({ message, isDoNotDisturbOn }) => {
    lastTextTime = scheduler.getMonotonicTime();
    const { addressBook } = addressBooks.getState();
    const sender = identifyConversation(
      message.sender === null ? [] : [message.sender],
      addressBook,
    );
    const { id, title, participants } = conversations.findByThreadId(message.threadId) ?? sender;
    const body = message.body || 'Attachment';
    alertedConversationIds.add(id);
    alerts.show({
      category: 'texts',
      key: getAlertKey(id),
      title,
      body: participants.length > 1 ? `${sender.title}: ${body}` : body,
      isSilent: isDoNotDisturbOn,
      path: `/messages?conversation=${id}&phone=${peer.pairingId}`,
    });
  });

  return {
    closeAlert,

    /**
     * Resolves to true when a notification that `appPackage` has just posted announces a text that
     * has its own alert. An RCS message raises a notification but no text, and resolves to false.
     */
    async isCoveredByTextAlert(appPackage: string): Promise<boolean> {
      if (appPackage !== threadSync.store.getState().setup.defaultSmsPackage) return false;
      const windowStart = scheduler.getMonotonicTime() - NOTIFICATION_MATCH_WINDOW_MS;
      if (lastTextTime < windowStart) {
        await new Promise<void>((resolve) =>
          scheduler.schedule(NOTIFICATION_MATCH_WINDOW_MS, resolve),
        );
      }
      return lastTextTime >= windowStart;
    },
  };
}
