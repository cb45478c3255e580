import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import { buildClientRow } from '../../src/services/clients';
import { openDatabase } from '../../src/storage/openDatabase';
import { insertRow, insertRows } from '../../src/storage/rows';
import * as schema from '../../src/storage/schema';
import { createSqlJsConnection } from '../fakes/sqlJsConnection';
import { createTestContext } from '../support/createTestContext';
import { buildClientInput, readRows, seedClient, seedJob } from '../support/seed';

const { clients } = schema;

test('a failed transaction rolls back without affecting a concurrent one', async () => {
  const context = await createTestContext();

  await Promise.allSettled([
    context.database.runTransaction(async (db) => {
      await insertRow(
        db,
        clients,
        buildClientRow(context, buildClientInput({ name: 'Rolled back' })),
      );
      throw new Error('simulated failure');
    }),
    seedClient(context, { name: 'Committed' }),
  ]);

  expect(await readRows(context, clients)).toMatchObject([{ name: 'Committed' }]);
});

test('SQLITE_FULL is reported as storageFull', async () => {
  const context = await createTestContext();
  await context.database.runQuery((db) => db.run(sql`PRAGMA max_page_count = 1`));

  await expect(seedClient(context, { notes: 'x'.repeat(100_000) })).rejects.toMatchObject({
    code: 'storageFull',
  });
});

test('insertRows stores text unchanged across batches', async () => {
  const context = await createTestContext();
  const input = buildClientInput({
    name: `Robert'); DROP TABLE "x" \\ 🐜`,
    phone: '007',
    notes: '{"a":\n1}',
  });
  const rows = Array.from({ length: 1001 }, () => buildClientRow(context, input));

  await context.database.runTransaction((db) => insertRows(db, clients, rows));

  expect(await readRows(context, clients)).toEqual(rows);
});

test.each([
  ['FOREIGN KEY', { clientId: 'unknown' }],
  ['jobCompletedHasDate', { status: 'completed' }],
  ['jobCompletedAfterScheduled', { scheduledDate: '2027-03-02', completedDate: '2027-03-01' }],
  ['jobPaid', { priceMinor: 100, paidMinor: 101 }],
])('constraint %s rejects a job with %j', async (constraintName, fields) => {
  const context = await createTestContext();

  await expect(seedJob(context, fields)).rejects.toThrow(constraintName);
});

test.each(Object.entries(schema))(
  'the migrations create every column of %s',
  async (_name, table) => {
    const context = await createTestContext();

    const columnRows = await context.database.runQuery((db) =>
      db.values(sql`select name from pragma_table_xinfo(${getTableName(table)})`),
    );

    expect(columnRows.flat()).toEqual(Object.keys(getTableColumns(table)));
  },
);

test('openDatabase refuses a database from a newer version', async () => {
  const connection = await createSqlJsConnection();
  await connection.executeScript('PRAGMA user_version = 99');

  await expect(openDatabase(connection)).rejects.toThrow('schemaVersion 99 exceeds');
});
