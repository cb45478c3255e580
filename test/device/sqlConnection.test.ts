import { openDatabaseAsync } from 'expo-sqlite';
import { openExpoConnection } from '../../src/device/expo/sqlConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

let statement, connection;
beforeEach(async () => {
  statement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn().mockResolvedValue() };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  connection = await openExpoConnection();
});

test('executeStatement binds the parameters and returns the raw rows', async () => {
  statement.executeForRawResultAsync.mockImplementation(async (parameters) => ({
    getAllAsync: async () => [parameters],
  }));

  expect(await connection.executeStatement('select ?, ?', ['Ana', null])).toEqual([['Ana', null]]);
});

test('executeStatement finalizes a statement that fails', async () => {
  statement.executeForRawResultAsync.mockRejectedValue(new Error('CHECK constraint failed'));

  await expect(connection.executeStatement('insert', [])).rejects.toThrow(
    'CHECK constraint failed',
  );

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
