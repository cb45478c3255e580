import { deleteJob, rescheduleJob, updateJob } from '../../src/services/jobs';
import { cancelJob, reopenJob } from '../../src/services/jobStatus';
import { jobs, jobSeries } from '../../src/storage/schema';
import { createTestContext } from '../support/createTestContext';
import { buildJobInput, MONTHLY, runJobToCompletion, seedMonthlyJob } from '../support/jobs';
import { readRows } from '../support/seed';

let context, firstVisit;
beforeEach(async () => {
  context = await createTestContext();
  context.clock.setNow('2027-01-31T09:00');
  firstVisit = await seedMonthlyJob(context, { location: '412 Alder Ln', scheduledTime: '10:30' });
});

function completeOn(job, date) {
  context.clock.setNow(`${date}T12:00`);
  return runJobToCompletion(context, job);
}

test('completing a visit books the next with the same client, types, location, time and price', async () => {
  const nextVisit = await completeOn(firstVisit, '2027-01-31');

  expect(buildJobInput(nextVisit)).toEqual(
    buildJobInput(firstVisit, { scheduledDate: '2027-02-28' }),
  );
  expect(nextVisit).toMatchObject({ status: 'pending', seriesId: firstVisit.seriesId });
});

test('monthly from 31 January gives 28 February, then 31 March', async () => {
  const februaryVisit = await completeOn(firstVisit, '2027-01-31');

  expect(await completeOn(februaryVisit, '2027-02-28')).toMatchObject({
    scheduledDate: '2027-03-31',
  });
});

test.each([
  ['2027-01-20', '2027-02-28', 1],
  ['2027-02-10', '2027-02-28', 1],
  ['2027-02-28', '2027-03-31', 2],
  ['2027-05-02', '2027-05-31', 4],
])('completing on %s books %s as occurrence %d', async (date, scheduledDate, occurrenceIndex) => {
  expect(await completeOn(firstVisit, date)).toMatchObject({ scheduledDate, occurrenceIndex });
});

test('rescheduleJob does not shift the series', async () => {
  await rescheduleJob(context, firstVisit.id, '2027-02-03');

  expect(await completeOn(firstVisit, '2027-02-03')).toMatchObject({ scheduledDate: '2027-02-28' });
});

test.each([
  [false, '2027-02-28'],
  [true, '2027-03-03'],
])(
  'editing the date with movesLaterVisits %s books %s next',
  async (movesLaterVisits, scheduledDate) => {
    const input = buildJobInput(firstVisit, { scheduledDate: '2027-02-03', repeat: MONTHLY });
    await updateJob(context, firstVisit.id, input, { movesLaterVisits });

    expect(await completeOn(firstVisit, '2027-02-03')).toMatchObject({ scheduledDate });
  },
);

test('a new interval counts from the edited visit', async () => {
  const februaryVisit = await completeOn(firstVisit, '2027-01-31');
  await updateJob(
    context,
    februaryVisit.id,
    buildJobInput(februaryVisit, { repeat: { intervalCount: 2, intervalUnit: 'week' } }),
  );

  expect(await completeOn(februaryVisit, '2027-02-28')).toMatchObject({
    scheduledDate: '2027-03-14',
  });
});

test('removing the repeat ends the series', async () => {
  await updateJob(context, firstVisit.id, buildJobInput(firstVisit, { repeat: null }));

  expect(await completeOn(firstVisit, '2027-01-31')).toBeNull();
});

test('editing a completed visit leaves the series running', async () => {
  const februaryVisit = await completeOn(firstVisit, '2027-01-31');

  await updateJob(context, firstVisit.id, buildJobInput(firstVisit, { repeat: null }));

  expect(await completeOn(februaryVisit, '2027-02-28')).toMatchObject({ occurrenceIndex: 2 });
});

test('reopening and completing again books no second visit', async () => {
  await completeOn(firstVisit, '2027-01-31');
  await reopenJob(context, firstVisit.id);

  await completeOn(firstVisit, '2027-01-31');

  expect(await readRows(context, jobs)).toHaveLength(2);
});

describe.each([
  ['cancelJob', cancelJob],
  ['deleteJob', deleteJob],
])('%s', (_name, removeVisit) => {
  async function readPendingJobs() {
    return (await readRows(context, jobs)).filter((job) => job.status === 'pending');
  }

  test('with skip books the next visit', async () => {
    await removeVisit(context, firstVisit.id, 'skip');

    expect(await readPendingJobs()).toMatchObject([{ scheduledDate: '2027-02-28' }]);
  });

  test('with end books no visit', async () => {
    await removeVisit(context, firstVisit.id, 'end');

    expect(await readPendingJobs()).toEqual([]);
  });
});

test('deleting the only visit deletes the series', async () => {
  await deleteJob(context, firstVisit.id, 'end');

  expect(await readRows(context, jobSeries)).toEqual([]);
});

test('skipping a postponed visit books one after its new date', async () => {
  await rescheduleJob(context, firstVisit.id, '2027-03-10');

  expect(await cancelJob(context, firstVisit.id, 'skip')).toMatchObject({
    scheduledDate: '2027-03-31',
  });
});

test('a reopened visit of an ended series can start a new series', async () => {
  const februaryVisit = await completeOn(firstVisit, '2027-01-31');
  await reopenJob(context, firstVisit.id);
  await deleteJob(context, februaryVisit.id, 'end');

  await updateJob(context, firstVisit.id, buildJobInput(firstVisit, { repeat: MONTHLY }));

  expect(await completeOn(firstVisit, '2027-01-31')).toMatchObject({ scheduledDate: '2027-02-28' });
});
