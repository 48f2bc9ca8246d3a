import type { z } from 'zod';
import { CORE_MIGRATIONS } from '../db/core-schema';
import { migrateSchema } from '../db/migrate';
import { loadStoredValue, type StoredValue } from '../db/stored-value';
import { wipeTables } from '../db/wipe';
import type { Database } from '../platform/database';

/** The database contents that Delete my data removes. */
export interface UserStorage {
  loadValue<Value extends object>(
    key: string,
    schema: z.ZodType<Value>,
  ): Promise<StoredValue<Value>>;
  onWipe(listener: () => void | Promise<void>): void;
  wipe(): Promise<void>;
}

export async function openUserStorage(database: Database): Promise<UserStorage> {
  await migrateSchema(database, 'core', CORE_MIGRATIONS);
  const wipeListeners: (() => void | Promise<void>)[] = [];

  return {
    async loadValue(key, schema) {
      const value = await loadStoredValue(database, key, schema);
      wipeListeners.push(value.reset);
      return value;
    },
    onWipe(listener) {
      wipeListeners.push(listener);
    },
    async wipe() {
      for (const listener of wipeListeners) await listener();
      await wipeTables(database);
    },
  };
}
