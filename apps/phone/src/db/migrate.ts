import type { Database } from '../platform/database';

/**
 * Brings the tables of `scope` up to date. `migrations[n]` upgrades version n to n + 1, so a
 * released entry never changes. Each one commits together with its version number.
 */
export async function migrateSchema(
  database: Database,
  scope: string,
  migrations: readonly string[],
): Promise<void> {
  await database.execute(
    'CREATE TABLE IF NOT EXISTS schema_versions (scope TEXT PRIMARY KEY, version INTEGER NOT NULL)',
  );
  const [row] = await database.getAll<{ version: number }>(
    'SELECT version FROM schema_versions WHERE scope = ?',
    [scope],
  );
  const storedVersion = row?.version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(`schema "${scope}" has version ${storedVersion}, above ${migrations.length}`);
  }
  for (let version = storedVersion + 1; version <= migrations.length; version++) {
    try {
      await database.execute(`
        BEGIN;
        ${migrations[version - 1]};
        REPLACE INTO schema_versions VALUES ('${scope}', ${version});
        COMMIT;`);
    } catch (error) {
      await database.execute('ROLLBACK');
      throw error;
    }
  }
}
