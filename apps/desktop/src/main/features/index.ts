import type { DesktopContext } from '../context';
import { createContactsFeature } from './contacts';
import { createMessagesFeature } from './messages';
import { createFilesFeature } from './files';
import { createAppsFeature } from './apps';
import { createScreenFeature } from './screen';
import { createMediaFeature } from './media';
import { createNotificationsFeature } from './notifications';
import { createPhotosFeature } from './photos';
import { createRingFeature } from './ring';
import { createStatusFeature } from './status';
import { createA11yFeature } from './a11y';
import { createClipboardFeature } from './clipboard';
import { createLinksFeature } from './links';
import { createCallsFeature } from './calls';

/** Creates every feature. Each key is the name of that feature's router in the API. */
export function createFeatures(context: DesktopContext) {
  const contacts = createContactsFeature(context);
  const messages = createMessagesFeature(context, contacts);
  const apps = createAppsFeature(context);
  createScreenFeature(context, apps);
  return {
    a11y: createA11yFeature(context),
    photos: createPhotosFeature(context),
    apps: apps.router,
    files: createFilesFeature(context),
    clipboard: createClipboardFeature(context),
    links: createLinksFeature(context),
    contacts: contacts.router,
    messages: messages.router,
    calls: createCallsFeature(context, contacts),
    status: createStatusFeature(context),
    ring: createRingFeature(context),
    notifications: createNotificationsFeature(context, messages),
    media: createMediaFeature(context),
  };
}
