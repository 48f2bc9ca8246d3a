import { CORE_MIGRATIONS } from '@nearside/phone/src/db/core-schema';
import { migrateSchema } from '@nearside/phone/src/db/migrate';
import { loadStoredValue } from '@nearside/phone/src/db/stored-value';
import type { Database } from '@nearside/phone/src/platform/database';
import { modelListSchema } from '@nearside/phone/src/runtime/supported-models';
import { SUPPORTED_MODEL } from './device';

/** Fills the phone's cached model list, as an earlier answer from the backend would have. */
export async function seedSupportedModels(database: Database): Promise<void> {
  await migrateSchema(database, 'core', CORE_MIGRATIONS);
  const cache = await loadStoredValue(database, 'supportedModels', modelListSchema);
  await cache.update(() => ({ models: [SUPPORTED_MODEL] }));
}
