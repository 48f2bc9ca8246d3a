export const CORE_MIGRATIONS = [
  `CREATE TABLE pairings (id TEXT PRIMARY KEY, state TEXT NOT NULL, json TEXT NOT NULL);
   CREATE TABLE stored_values (key TEXT PRIMARY KEY, json TEXT NOT NULL);
   CREATE TABLE activity (
     id TEXT PRIMARY KEY,
     pairing_id TEXT NOT NULL,
     created_at INTEGER NOT NULL,
     json TEXT NOT NULL
   );
   CREATE INDEX activity_by_time ON activity (created_at)`,
];
