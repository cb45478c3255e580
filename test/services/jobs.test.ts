import { toMicro } from '../../src/domain/quantity';
import { loadJobDraft } from '../../src/services/jobDraft';
import { deleteJob, updateJob } from '../../src/services/jobs';
import { setLookupArchived } from '../../src/services/lookups';
import { addPhoto } from '../../src/services/photos';
import { chemicals, jobPhotos } from '../../src/storage/schema';
import { TEST_TODAY } from '../fakes/FakeClock';
import { createTestContext } from '../support/createTestContext';
import { buildJobInput } from '../support/jobs';
import { getBuiltInId, readRows, seedChemical, seedJob, seedUsage } from '../support/seed';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

function readDraft(source = {}) {
  return context.database.runQuery((db) => loadJobDraft(db, source, TEST_TODAY));
}

test('updateJob rejects a scheduledDate after completedDate', async () => {
  const job = await seedJob(context, { completedDate: '2027-03-10' });
  const input = buildJobInput(job, { scheduledDate: '2027-03-11' });

  await expect(updateJob(context, job.id, input)).rejects.toMatchObject({
    code: 'completionBeforeSchedule',
  });
});

test('deleteJob returns its usages to stock', async () => {
  const job = await seedJob(context);
  await seedUsage(context, job, await seedChemical(context), 3.5);

  await deleteJob(context, job.id, 'skip');

  expect(await readRows(context, chemicals)).toMatchObject([{ stockMicro: toMicro(5) }]);
});

test('deleteJob deletes its own photos only', async () => {
  const [deletedJob, otherJob] = [await seedJob(context), await seedJob(context)];
  await addPhoto(context, deletedJob.id, 'before', 'file:///first.jpg');
  await addPhoto(context, otherJob.id, 'after', 'file:///second.jpg');

  await deleteJob(context, deletedJob.id, 'skip');

  expect(await readRows(context, jobPhotos)).toMatchObject([{ jobId: otherJob.id }]);
  expect(context.photoStore.files.size).toBe(1);
});

test('a draft preselects the types last used', async () => {
  const { pestTypeId, serviceTypeId } = await seedJob(context);

  expect(await readDraft()).toMatchObject({ pestTypeId, serviceTypeId });
});

test('a draft does not preselect an archived type', async () => {
  const { pestTypeId } = await seedJob(context);
  await setLookupArchived(context, { kind: 'pestType', id: pestTypeId }, true);

  expect(await readDraft()).toMatchObject({
    pestTypeId: await getBuiltInId(context, 'generalPests'),
  });
});
