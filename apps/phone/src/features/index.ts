import type { FeatureContext } from '../runtime/context';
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

/** Creates every feature. Screens reach the results as `runtime.features`. */
export async function createFeatures(context: FeatureContext) {
  const contacts = createContactsFeature(context);
  await createMessagesFeature(context, contacts);
  await createCallsFeature(context, contacts);
  const screen = createScreenFeature(context);
  createAppsFeature(context, screen);
  const notifications = await createNotificationsFeature(context);
  createMediaFeature(context, notifications.excludedApps);
  createStatusFeature(context);
  return {
    a11y: createA11yFeature(context),
    ring: await createRingFeature(context),
    photos: createPhotosFeature(context),
    notifications,
    screen,
    files: createFilesFeature(context),
    clipboard: await createClipboardFeature(context),
    links: createLinksFeature(context),
  };
}

export type Features = Awaited<ReturnType<typeof createFeatures>>;
