import { updateJob } from '../../src/services/jobs';
import { reopenJob, setCompletedDate } from '../../src/services/jobStatus';
import { addPhoto, deletePhoto } from '../../src/services/photos';
import { fillEmptyRecordFields, saveSiteRecord } from '../../src/services/records';
import { deleteUsage, updateUsage } from '../../src/services/usages';
import { jobPhotos, jobSignatures } from '../../src/storage/schema';
import { createTestContext } from '../support/createTestContext';
import { buildJobInput, runJobToCompletion } from '../support/jobs';
import {
  buildUsageInput,
  readRows,
  seedChemical,
  seedJob,
  seedPayment,
  seedSignature,
  seedUsage,
} from '../support/seed';

let context, job, chemical, usage;
beforeEach(async () => {
  context = await createTestContext();
  job = await seedJob(context);
  chemical = await seedChemical(context);
  usage = await seedUsage(context, job, chemical, 1);
  await addPhoto(context, job.id, 'before', 'file:///capture.jpg');
  await runJobToCompletion(context, job);
  await seedSignature(context, job);
});

test.each([
  [
    'changing the price',
    () => updateJob(context, job.id, buildJobInput(job, { priceMinor: 9900 })),
  ],
  ['changing the completion date', () => setCompletedDate(context, job.id, '2027-03-16')],
  [
    'changing the findings',
    () => saveSiteRecord(context, job.id, { observations: { findings: 'Droppings' } }),
  ],
  ['filling empty fields', () => fillEmptyRecordFields(context, job.id)],
  ['reopening', () => reopenJob(context, job.id)],
  ['adding a usage', () => seedUsage(context, job, chemical, 1)],
  ['editing a usage', () => updateUsage(context, usage.id, buildUsageInput(chemical, 2))],
  ['deleting a usage', () => deleteUsage(context, usage.id)],
  ['adding a photo', () => addPhoto(context, job.id, 'after', 'file:///capture.jpg')],
  [
    'deleting a photo',
    async () => deletePhoto(context, (await readRows(context, jobPhotos))[0].id),
  ],
])('%s clears the signature', async (_description, changeJob) => {
  await changeJob();

  expect(await readRows(context, jobSignatures)).toEqual([]);
});

test.each([
  ['recording a payment', () => seedPayment(context, job, 1000)],
  [
    'changing the private notes',
    () => updateJob(context, job.id, buildJobInput(job, { notes: 'Slow payer' })),
  ],
])('%s keeps the signature', async (_description, changeJob) => {
  await changeJob();

  expect(await readRows(context, jobSignatures)).toMatchObject([
    { signerName: 'Ana Ruiz', signedAt: '2027-03-15T09:00' },
  ]);
});
