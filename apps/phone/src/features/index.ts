import type { FeatureContext } from '../runtime/context';
import { createContactsFeature } from './contacts';
import { createMessagesFeature } from './messages';
import { createFilesFeature } from './files';

/** Creates every feature. Screens reach the results as `runtime.features`. */
export async function createFeatures(context: FeatureContext) {
  const contacts = createContactsFeature(context);
  await createMessagesFeature(context, contacts);
  return {
    files: createFilesFeature(context),
  };
}

export type Features = Awaited<ReturnType<typeof createFeatures>>;
