import type { Database } from '../platform/database';

/**
 * `pairings` keeps the signed revocations, which the link still has to deliver, and each
 * stored value is reset by its owner.
 */
const KEPT_TABLES = ['schema_versions', 'pairings', 'stored_values'];

/** Empties every other table and rebuilds the file, so that no deleted row stays on disk. */
export async function wipeTables(database: Database): Promise<void> {
  const tables = await database.getAll<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  for (const { name } of tables) {
    if (!KEPT_TABLES.includes(name)) await database.run(`DELETE FROM "${name}"`);
  }
  // A pairing whose key is missing never became a peer, so nothing has revoked it.
  await database.run("DELETE FROM pairings WHERE state <> 'revoked'");
  await database.execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
}
