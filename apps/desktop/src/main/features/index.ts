import type { DesktopContext } from '../context';
import { createContactsFeature } from './contacts';
import { createMessagesFeature } from './messages';

/** Creates every feature. Each key is the name of that feature's router in the API. */
export function createFeatures(context: DesktopContext) {
  const contacts = createContactsFeature(context);
  const messages = createMessagesFeature(context, contacts);
  return {
    contacts: contacts.router,
    messages: messages.router,
  };
}
