import { rmSync } from 'node:fs';
import type { Database } from '@nearside/phone/src/platform/database';
import sqlite from 'node-sqlite3-wasm';

/** Opens the SQLite file at `path`, or a database in memory when `path` is omitted. */
export function openNodeDatabase(path?: string): Database & { close(): void } {
  // node-sqlite3-wasm locks with a directory, which a killed process leaves behind.
  if (path) rmSync(`${path}.lock`, { recursive: true, force: true });
  const connection = new sqlite.Database(path);
  return {
    execute: async (sql) => connection.exec(sql),
    run: async (sql, params) => connection.run(sql, params).changes,
    getAll: async <Row>(...[sql, params]: Parameters<Database['getAll']>) =>
      connection.all(sql, params) as Row[],
    close: () => connection.close(),
  };
}
