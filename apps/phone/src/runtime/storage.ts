import { logFailure, type Logger } from '@nearside/link';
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
  /** A listener that fails is logged, and stops no other part of the wipe. */
  onWipe(listener: () => void | Promise<void>): void;
  wipe(): Promise<void>;
}

export async function openUserStorage(database: Database, logger: Logger): Promise<UserStorage> {
  await migrateSchema(database, 'core', CORE_MIGRATIONS);
  const wipeListeners: (() => void | Promise<void>)[] = [];
  const valueResets: (() => Promise<void>)[] = [];

  return {
    async loadValue(key, schema) {
      const value = await loadStoredValue(database, key, schema);
      valueResets.push(value.reset);
      return value;
    },
    onWipe(listener) {
      wipeListeners.push(listener);
    },
    async wipe() {
      for (const listener of wipeListeners) {
        try {
          await listener();
        } catch (error) {
          logFailure(logger, 'wipe.listener', error);
        }
      }
      for (const resetValue of valueResets) await resetValue();
      await wipeTables(database);
    },
  };
}
