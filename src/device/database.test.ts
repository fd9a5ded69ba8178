import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('openDatabase wraps the connection to laundry.db and runs no statement', async () => {
  const connection = {};
  jest.mocked(openDatabaseAsync).mockResolvedValue(connection);

  const database = await openDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith('laundry.db');
  expect(database.$client).toBe(connection);
});

test('openDatabase opens the file again after a failure', async () => {
  const connection = {};
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('Disk full'));
  jest.mocked(openDatabaseAsync).mockResolvedValue(connection);
  await expect(openDatabase()).rejects.toThrow('Disk full');

  const database = await openDatabase();

  expect(database.$client).toBe(connection);
});
