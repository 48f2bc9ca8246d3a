import type { DesktopContext } from '../context';
import { createContactsFeature } from './contacts';
import { createMessagesFeature } from './messages';
import { createFilesFeature } from './files';

/** Creates every feature. Each key is the name of that feature's router in the API. */
export function createFeatures(context: DesktopContext) {
  const contacts = createContactsFeature(context);
  const messages = createMessagesFeature(context, contacts);
  return {
    files: createFilesFeature(context),
    contacts: contacts.router,
    messages: messages.router,
  };
}
