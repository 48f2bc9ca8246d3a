import { openNodeDatabase } from '@nearside/dev/stand-ins/node/database';
import { expect, test } from 'vitest';
import { migrateSchema } from './migrate';

const CREATE_NOTES = "CREATE TABLE notes (body TEXT); INSERT INTO notes VALUES ('kept')";
const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN is_pinned INTEGER NOT NULL DEFAULT 0';

test('an upgrade runs only the new migrations and keeps the rows', async () => {
  const database = openNodeDatabase();
  await migrateSchema(database, 'notes', [CREATE_NOTES]);
  await migrateSchema(database, 'notes', [CREATE_NOTES, ADD_COLUMN]);
  expect(await database.getAll('SELECT * FROM notes')).toEqual([{ body: 'kept', is_pinned: 0 }]);
});

test('a migration that fails changes nothing', async () => {
  const database = openNodeDatabase();
  const failingMigration = 'DELETE FROM notes; DELETE FROM absent_table';
  await expect(
    migrateSchema(database, 'notes', [CREATE_NOTES, failingMigration]),
  ).rejects.toThrow();
  expect(await database.getAll('SELECT * FROM notes')).toEqual([{ body: 'kept' }]);
});

test('a database from a newer version is refused', async () => {
  const database = openNodeDatabase();
  await migrateSchema(database, 'notes', [CREATE_NOTES, ADD_COLUMN]);
  await expect(migrateSchema(database, 'notes', [CREATE_NOTES])).rejects.toThrow(/version 2/);
});
