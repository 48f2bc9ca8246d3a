import { openDatabaseAsync } from 'expo-sqlite';
import { createDatabase } from '../../src/platform/android/database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const connection = { execAsync: jest.fn(), runAsync: jest.fn(), getAllAsync: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(openDatabaseAsync).mockResolvedValue(connection as never);
});

test('WAL is enabled once, before the first statement', async () => {
  const database = createDatabase();

  await Promise.all([database.execute('first'), database.execute('second')]);

  expect(connection.execAsync.mock.calls.flat()).toEqual([
    expect.stringContaining('journal_mode = WAL'),
    'first',
    'second',
  ]);
});

test('run returns the number of changed rows', async () => {
  connection.runAsync.mockResolvedValue({ changes: 3, lastInsertRowId: 9 });

  expect(await createDatabase().run('DELETE FROM t WHERE a = ?', ['x'])).toBe(3);
  expect(connection.runAsync).toHaveBeenCalledWith('DELETE FROM t WHERE a = ?', ['x']);
});

test('a read waits for a slower write that was called earlier', async () => {
  const rows: object[] = [];
  connection.runAsync.mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    return { changes: rows.push({ id: 1 }) };
  });
  connection.getAllAsync.mockImplementation(async () => [...rows]);
  const database = createDatabase();

  void database.run('INSERT');

  expect(await database.getAll('SELECT')).toEqual([{ id: 1 }]);
});

test('a failed statement does not block the next one', async () => {
  connection.runAsync.mockRejectedValue(new Error('constraint failed'));
  connection.getAllAsync.mockResolvedValue([]);
  const database = createDatabase();

  await expect(database.run('INSERT')).rejects.toThrow('constraint failed');
  expect(await database.getAll('SELECT')).toEqual([]);
});
