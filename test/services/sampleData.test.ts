import { getTableName } from 'drizzle-orm';
import { toMicro } from '../../src/domain/quantity';
import { updateJob } from '../../src/services/jobs';
import { addPhoto } from '../../src/services/photos';
import { generateSampleData } from '../../src/services/sample/generateSampleData';
import { removeSampleData } from '../../src/services/sample/removeSampleData';
import { adjustStock } from '../../src/services/stock';
import { countLowChemicals } from '../../src/storage/chemicals';
import { getReport } from '../../src/storage/reports';
import * as schema from '../../src/storage/schema';
import { createTestContext } from '../support/createTestContext';
import { buildJobInput } from '../support/jobs';
import { readRows, seedChemical, seedJob, seedUsage } from '../support/seed';

const { chemicals, clients, jobRecords, jobs, pestTypes } = schema;

async function createSampleContext(now = '2027-03-15T09:00') {
  const context = await createTestContext();
  context.clock.setNow(now);
  await generateSampleData(context);
  return context;
}

function readAllTables(context) {
  return Promise.all(
    Object.values(schema).map(async (table) => [
      getTableName(table),
      await readRows(context, table),
    ]),
  );
}

test.each([
  ['clients', 8],
  ['jobs', 20],
  ['chemicals', 6],
  ['expenses', 10],
])('generating twice leaves %s with %d sample rows', async (tableName, expectedCount) => {
  const context = await createSampleContext();

  await generateSampleData(context);

  const rows = await readRows(context, schema[tableName]);
  expect(rows.map((row) => row.isSample)).toEqual(Array(expectedCount).fill(true));
});

test('exactly one sample chemical is low', async () => {
  const context = await createSampleContext();

  expect(await context.database.runQuery(countLowChemicals)).toBe(1);
});

test('every report card has data even on 1 January', async () => {
  const context = await createSampleContext('2027-01-01T07:00');

  const report = await context.database.runQuery((db) => getReport(db, '2027'));

  expect(Object.entries(report).filter(([, value]) => value === 0 || value.length === 0)).toEqual(
    [],
  );
});

test('sample data is generated after the user deleted every pest type', async () => {
  const context = await createTestContext();
  await context.database.runTransaction((db) => db.delete(pestTypes).run());

  await generateSampleData(context);

  expect(await readRows(context, jobs)).toHaveLength(20);
});

test('generating and removing leaves every table as it was, settings included', async () => {
  const context = await createTestContext();
  await seedUsage(context, await seedJob(context), await seedChemical(context), 1);
  const expectedTables = await readAllTables(context);
  context.clock.setNow('2027-03-16T09:00');

  await generateSampleData(context);
  await removeSampleData(context);

  expect(await readAllTables(context)).toEqual(expectedTables);
});

test("removal keeps a sample client and chemical that the user's job refers to", async () => {
  const context = await createSampleContext();
  const [[client], [chemical]] = [
    await readRows(context, clients),
    await readRows(context, chemicals),
  ];
  await seedUsage(context, await seedJob(context, { clientId: client.id }), chemical, 1);

  await removeSampleData(context);

  expect(await readRows(context, clients)).toMatchObject([{ id: client.id, isSample: false }]);
  expect(await readRows(context, chemicals)).toMatchObject([{ id: chemical.id, isSample: false }]);
});

test("removal returns the stock of the user's chemical used on a sample job", async () => {
  const context = await createSampleContext();
  const [sampleJob] = await readRows(context, jobs);
  await seedUsage(context, sampleJob, await seedChemical(context), 3);

  await removeSampleData(context);

  expect(await readRows(context, chemicals)).toMatchObject([{ stockMicro: toMicro(5) }]);
});

test('removal deletes the photo files of sample jobs', async () => {
  const context = await createSampleContext();
  const [sampleJob] = await readRows(context, jobs);
  await addPhoto(context, sampleJob.id, 'before', 'file:///capture.jpg');

  await removeSampleData(context);

  expect(context.photoStore.files.size).toBe(0);
});

test('a sample job whose form was saved survives removal with a report number', async () => {
  const context = await createSampleContext();
  const [sampleJob] = await readRows(context, jobs);
  await updateJob(context, sampleJob.id, buildJobInput(sampleJob));

  await removeSampleData(context);

  expect(await readRows(context, jobRecords)).toMatchObject([
    { jobId: sampleJob.id, reportNumber: 1 },
  ]);
});

test('removal keeps a stock that the user counted after the sample usage', async () => {
  const context = await createSampleContext();
  const [sampleJob] = await readRows(context, jobs);
  const chemical = await seedChemical(context);
  await seedUsage(context, sampleJob, chemical, 3);
  context.clock.setNow('2027-03-15T10:00');
  await adjustStock(context, chemical.id, toMicro(0.5));

  await removeSampleData(context);

  expect(await readRows(context, chemicals)).toMatchObject([{ stockMicro: toMicro(0.5) }]);
});
