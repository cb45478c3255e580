import { updateChemical } from '../../src/services/chemicals';
import { updateClient } from '../../src/services/clients';
import { updateJob, deleteJob } from '../../src/services/jobs';
import { reopenJob, startJob } from '../../src/services/jobStatus';
import { fillEmptyRecordFields, saveSiteRecord } from '../../src/services/records';
import { updateBusinessDetails } from '../../src/services/settings';
import { findJobDetails } from '../../src/storage/jobDetails';
import { createTestContext } from '../support/createTestContext';
import { buildJobInput, runJobToCompletion } from '../support/jobs';
import { buildClientInput, seedChemical, seedClient, seedJob, seedUsage } from '../support/seed';

let context, job, chemical;
beforeEach(async () => {
  context = await createTestContext();
  await updateBusinessDetails(context, { applicatorName: 'Sam Ortiz' });
  job = await seedJob(context);
  chemical = await seedChemical(context, { registrationNumber: '432-763' });
  await seedUsage(context, job, chemical, 1);
  await runJobToCompletion(context, job);
});

function readDetails(jobId = job.id) {
  return context.database.runQuery((db) => findJobDetails(db, jobId));
}

async function editCurrentDetails() {
  await updateChemical(context, chemical.id, {
    ...chemical,
    name: 'Renamed',
    registrationNumber: '999-1',
    activeIngredient: 'Deltamethrin',
  });
  await updateClient(
    context,
    job.clientId,
    buildClientInput({ name: 'Ana Vega', address: '9 Elm St' }),
  );
  await updateBusinessDetails(context, { applicatorName: 'Lee Chan', applicatorLicense: 'A-100' });
}

const ORIGINAL_COPIES = {
  record: {
    reportNumber: 1,
    clientName: 'Ana Ruiz',
    clientAddress: null,
    applicatorName: 'Sam Ortiz',
  },
  usages: [
    { productName: 'Deltamethrin 2.5%', registrationNumber: '432-763', activeIngredient: null },
  ],
};

test('renaming a chemical, client or applicator leaves a completed record unchanged', async () => {
  await editCurrentDetails();

  expect(await readDetails()).toMatchObject(ORIGINAL_COPIES);
});

test('reopening and completing again keeps the copies, the times and the report number', async () => {
  await reopenJob(context, job.id);
  await editCurrentDetails();
  context.clock.setNow('2027-03-16T15:00');

  await runJobToCompletion(context, job);

  expect(await readDetails()).toMatchObject({
    ...ORIGINAL_COPIES,
    job: { startedAt: '2027-03-15T09:00', finishedAt: '2027-03-15T09:00' },
  });
});

test('picking another client replaces only the client part of the record', async () => {
  await editCurrentDetails();
  const otherClient = await seedClient(context, { name: 'Tom Becker' });

  await updateJob(context, job.id, buildJobInput(job, { clientId: otherClient.id }));

  expect((await readDetails()).record).toMatchObject({
    clientName: 'Tom Becker',
    applicatorName: 'Sam Ortiz',
    reportNumber: 1,
  });
});

test('a usage added to a completed job takes its copy at once', async () => {
  expect(await seedUsage(context, job, chemical, 1)).toMatchObject({
    productName: 'Deltamethrin 2.5%',
    registrationNumber: '432-763',
  });
});

test('the number of a deleted job is not issued again', async () => {
  await deleteJob(context, job.id, 'skip');
  const laterJob = await seedJob(context);

  await runJobToCompletion(context, laterJob);

  expect((await readDetails(laterJob.id)).record).toMatchObject({ reportNumber: 2 });
});

test('fillEmptyRecordFields fills empty fields and overwrites none', async () => {
  await editCurrentDetails();

  await fillEmptyRecordFields(context, job.id);

  expect(await readDetails()).toMatchObject({
    record: {
      clientName: 'Ana Ruiz',
      clientAddress: '9 Elm St',
      applicatorName: 'Sam Ortiz',
      applicatorLicense: 'A-100',
    },
    usages: [{ registrationNumber: '432-763', activeIngredient: 'Deltamethrin' }],
  });
});

test('the next job at the location inherits the area size but not the weather', async () => {
  await saveSiteRecord(context, job.id, {
    startedAt: null,
    finishedAt: null,
    observations: { areaSize: '140 m²', temperature: '21 °C', wind: 'Calm' },
  });
  const laterJob = await seedJob(context, { clientId: job.clientId });

  await startJob(context, laterJob.id);

  expect((await readDetails(laterJob.id)).observations).toMatchObject({
    areaSize: '140 m²',
    temperature: null,
    wind: null,
  });
});

test('saveSiteRecord rejects a finish before the start', async () => {
  const input = { startedAt: '2027-03-15T10:00', finishedAt: '2027-03-15T09:55', observations: {} };

  await expect(saveSiteRecord(context, job.id, input)).rejects.toMatchObject({
    code: 'finishBeforeStart',
  });
});
