import { createSerialQueue } from '@nearside/link';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Database, SqlValue } from '../database';

async function openConnection(): Promise<SQLiteDatabase> {
  const connection = await openDatabaseAsync('nearside.db');
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  return connection;
}

export function createDatabase(): Database {
  // expo-sqlite runs a statement in several asynchronous steps, so concurrent ones can reorder.
  const enqueue = createSerialQueue();
  let connection: SQLiteDatabase | undefined;

  function runInOrder<Result>(
    operation: (connection: SQLiteDatabase) => Promise<Result>,
  ): Promise<Result> {
    return enqueue(async () => {
      connection ??= await openConnection();
      return operation(connection);
    });
  }

  return {
    execute: (sql) => runInOrder((database) => database.execAsync(sql)),
    run: (sql, params = []) =>
      runInOrder(async (database) => (await database.runAsync(sql, params)).changes),
    getAll: <Row>(sql: string, params: SqlValue[] = []) =>
      runInOrder((database) => database.getAllAsync<Row>(sql, params)),
  };
}
