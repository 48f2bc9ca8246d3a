import { createSerialQueue } from '@nearside/link';
import type { Database } from '@nearside/phone/src/platform/database';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'nearside.db';

/** expo-sqlite's web build, which keeps its file in the origin's private file system. */
export async function openBrowserDatabase(): Promise<Database & { erase(): Promise<void> }> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  const enqueue = createSerialQueue();
  return {
    execute: (sql) => enqueue(() => connection.execAsync(sql)),
    run: (sql, params = []) =>
      enqueue(async () => (await connection.runAsync(sql, params)).changes),
    getAll: (sql, params = []) => enqueue(() => connection.getAllAsync(sql, params)),
    erase: () =>
      enqueue(async () => {
        await connection.closeAsync();
        await deleteDatabaseAsync(DATABASE_NAME);
      }),
  };
}
