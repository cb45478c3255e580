// Generates business data, and writes it through the app's services.
import fc from 'fast-check';
import { BUSINESS_FIELDS } from '../../../src/domain/business';
import { LABEL_FIELDS } from '../../../src/domain/chemical';
import { buildObject } from '../../../src/domain/collections';
import { addToDate } from '../../../src/domain/dates';
import { APPLICATION_METHODS, THEME_PREFERENCES } from '../../../src/domain/enums';
import { LANGUAGES } from '../../../src/domain/language';
import { MAX_AMOUNT_MINOR } from '../../../src/domain/money';
import { MAX_QUANTITY_MICRO, toMicro, UNITS } from '../../../src/domain/quantity';
import { REPEAT_PRESETS } from '../../../src/domain/recurrence';
import { OBSERVATION_FIELDS } from '../../../src/domain/siteRecord';
import { commitChange } from '../../../src/services/context';
import { applyCompletion, applyStart } from '../../../src/services/jobStatus';
import { addPhoto } from '../../../src/services/photos';
import { startSeries } from '../../../src/services/series';
import { updateBusinessDetails, updatePreferences } from '../../../src/services/settings';
import { upsertObservations } from '../../../src/storage/jobRecords';
import { TEST_TODAY } from '../../fakes/FakeClock';
import { createTestContext } from '../../support/createTestContext';
import {
  seedChemical,
  seedClient,
  seedExpense,
  seedJob,
  seedPayment,
  seedSignature,
  seedUsage,
} from '../../support/seed';

const text = fc.oneof(
  fc.string({ unit: 'grapheme', minLength: 1 }),
  fc.constantFrom('007', 'null', '1e3', '{"a":[1]}', 'it\'s "quoted"\\', 'line\r\nbreak\u2028'),
);
const optionalText = fc.option(text);
const pastDate = fc.nat(4000).map((dayCount) => addToDate(TEST_TODAY, -dayCount, 'day'));
const amount = fc.bigInt(1n, BigInt(MAX_AMOUNT_MINOR)).map(Number);
const stock = fc.bigInt(BigInt(-MAX_QUANTITY_MICRO), BigInt(MAX_QUANTITY_MICRO)).map(Number);
const buildTextFields = (fieldNames) => buildObject(fieldNames, () => optionalText);

const usageArbitrary = fc.record({
  chemical: fc.record({
    name: text,
    unit: fc.constantFrom(...UNITS),
    stockMicro: stock,
    ...buildTextFields(LABEL_FIELDS),
  }),
  quantity: fc.integer({ min: 1, max: 1_000_000 }).map((thousandths) => thousandths / 1000),
  isMix: fc.boolean(),
  details: fc.record({
    method: fc.option(fc.constantFrom(...APPLICATION_METHODS)),
    lotNumber: optionalText,
  }),
});

const jobArbitrary = fc.record({
  client: fc.record({ name: text, ...buildTextFields(['phone', 'email', 'address', 'notes']) }),
  fields: fc.record({
    scheduledDate: pastDate,
    scheduledTime: fc.constantFrom(null, '00:00', '23:55'),
    priceMinor: amount,
    isSample: fc.boolean(),
    ...buildTextFields(['location', 'notes']),
  }),
  repeat: fc.option(fc.constantFrom(...REPEAT_PRESETS)),
  observations: fc.record(buildTextFields(OBSERVATION_FIELDS)),
  usages: fc.array(usageArbitrary, { maxLength: 3 }),
  photos: fc.array(fc.uint8Array({ minLength: 1, maxLength: 200 }), { maxLength: 3 }),
  isCompleted: fc.boolean(),
});

export const datasetArbitrary = fc.record({
  preferences: fc.record({
    language: fc.constantFrom(...LANGUAGES),
    theme: fc.constantFrom(...THEME_PREFERENCES),
    currencySymbol: text,
  }),
  business: fc.record(buildTextFields(BUSINESS_FIELDS)),
  jobs: fc.array(jobArbitrary, { maxLength: 5 }),
  expenses: fc.array(fc.record({ date: pastDate, amountMinor: amount, note: optionalText })),
});

async function seedGeneratedJob(
  context,
  { client, fields, repeat, observations, usages, photos, isCompleted },
) {
  const job = await seedJob(context, {
    ...fields,
    clientId: (await seedClient(context, client)).id,
  });
  for (const { chemical, quantity, isMix, details } of usages) {
    const mix = isMix && {
      enteredUnit: 'gal',
      mixRateMicro: toMicro(0.5),
      mixRateUnit: chemical.unit,
    };
    await seedUsage(context, job, await seedChemical(context, chemical), quantity, {
      ...details,
      ...mix,
    });
  }
  for (const content of photos) {
    await addPhoto(context, job.id, 'before', 'capture');
    context.photoStore.files.set([...context.photoStore.files.keys()].at(-1), content);
  }
  if (repeat) await commitChange(context, (db) => startSeries(context, db, job, repeat));
  if (!isCompleted) return;

  await commitChange(context, async (db) => {
    await applyStart(context, db, job.id);
    await upsertObservations(db, { ...observations, jobId: job.id });
    await applyCompletion(context, db, job.id);
  });
  await seedPayment(context, job, Math.ceil(job.priceMinor / 2));
  await seedSignature(context, job);
}

export async function createDatasetContext({ preferences, business, jobs, expenses }) {
  // Descending IDs make the insertion order differ from the primary key order.
  let nextId = 1_000_000;
  const context = { ...(await createTestContext()), createId: () => `id-${--nextId}` };
  await updatePreferences(context, { ...preferences });
  await updateBusinessDetails(context, { ...business });
  for (const job of jobs) await seedGeneratedJob(context, job);
  for (const expense of expenses) await seedExpense(context, expense);
  return context;
}
