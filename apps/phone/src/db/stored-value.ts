import { createSerialQueue, type ReadonlyStore } from '@nearside/link';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Database } from '../platform/database';

/** A small document that is kept in memory and in the database. */
export interface StoredValue<Value> {
  readonly store: ReadonlyStore<Value>;
  /** Changes `store` once the write has succeeded. Updates apply in call order. */
  update(getNextValue: (current: Value) => Value): Promise<void>;
  /** Deletes the document and returns `store` to the default value. */
  reset(): Promise<void>;
}

/** `schema` gives every field a default: parsing `{}` yields the default value. */
export async function loadStoredValue<Value extends object>(
  database: Database,
  key: string,
  schema: z.ZodType<Value>,
): Promise<StoredValue<Value>> {
  const [row] = await database.getAll<{ json: string }>(
    'SELECT json FROM stored_values WHERE key = ?',
    [key],
  );
  const store = createStore<Value>(() => schema.parse(JSON.parse(row?.json ?? '{}')));
  const enqueue = createSerialQueue();

  return {
    store,
    update: (getNextValue) =>
      enqueue(async () => {
        const value = getNextValue(store.getState());
        await database.run('REPLACE INTO stored_values VALUES (?, ?)', [
          key,
          JSON.stringify(value),
        ]);
        store.setState(value, true);
      }),
    reset: () =>
      enqueue(async () => {
        await database.run('DELETE FROM stored_values WHERE key = ?', [key]);
        store.setState(schema.parse({}), true);
      }),
  };
}
