import { messageAttachment } from '@nearside/protocol/features/messages';
import { sendContent } from '../../api/content-route';
import type { DesktopContext } from '../../context';
import type { ContactsFeature } from '../contacts';
import { createPhoneMessages } from './phone-messages';
import { createMessagesRouter } from './router';

export type MessagesFeature = ReturnType<typeof createMessagesFeature>;

export function createMessagesFeature(context: DesktopContext, contacts: ContactsFeature) {
  const phones = context.attach((phone) =>
    createPhoneMessages(context, phone, contacts.addressBooks.get(phone.peer.pairingId)),
  );
  context.content.register(messageAttachment);
  context.api.handleRequest('GET', '/messages/outgoing-picture', ({ response, url }) => {
    const getParam = (name: string) => url.searchParams.get(name) ?? '';
    const { outbox } = phones.get(getParam('pairingId'));
    sendContent(response, outbox.getPicture(getParam('id'), Number(getParam('index'))));
  });

  return {
    router: createMessagesRouter(phones, context.logger),
    isCoveredByTextAlert: (pairingId: string, appPackage: string) =>
      phones.get(pairingId).alerts.isCoveredByTextAlert(appPackage),
  };
}
