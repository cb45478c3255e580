import { JOB_STATUSES } from '../../src/domain/enums';
import {
  cancelJob,
  markJobCompleted,
  reopenJob,
  setCompletedDate,
  startJob,
} from '../../src/services/jobStatus';
import { TEST_TODAY } from '../fakes/FakeClock';
import { createTestContext } from '../support/createTestContext';
import { readJob } from '../support/jobs';
import { seedJob } from '../support/seed';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

function seedJobWithStatus(status) {
  return seedJob(context, { status, completedDate: status === 'completed' ? TEST_TODAY : null });
}

describe.each([
  ['startJob', startJob, ['pending'], 'in_progress'],
  ['markJobCompleted', markJobCompleted, ['in_progress'], 'completed'],
  [
    'cancelJob',
    (serviceContext, jobId) => cancelJob(serviceContext, jobId, 'skip'),
    ['pending', 'in_progress'],
    'cancelled',
  ],
  ['reopenJob', reopenJob, ['completed', 'cancelled'], 'pending'],
])('%s', (_name, changeStatus, allowedStatuses, expectedStatus) => {
  test.each(allowedStatuses)(`moves a job from %s to ${expectedStatus}`, async (status) => {
    const job = await seedJobWithStatus(status);

    await changeStatus(context, job.id);

    expect(await readJob(context, job.id)).toMatchObject({ status: expectedStatus });
  });

  test.each(JOB_STATUSES.filter((status) => !allowedStatuses.includes(status)))(
    'rejects a job that is %s',
    async (status) => {
      const job = await seedJobWithStatus(status);

      await expect(changeStatus(context, job.id)).rejects.toMatchObject({
        code: 'invalidStatusTransition',
      });
    },
  );
});

test('a job completed at 06:10 on 1 January in Jakarta is dated 1 January', async () => {
  const job = await seedJob(context, { status: 'in_progress', scheduledDate: '2026-12-31' });
  context.clock.setNow('2026-12-31T23:10Z');

  await markJobCompleted(context, job.id);

  expect(await readJob(context, job.id)).toMatchObject({
    completedDate: '2027-01-01',
    finishedAt: '2027-01-01T06:10',
  });
});

test('markJobCompleted rejects a job scheduled after today', async () => {
  const job = await seedJob(context, { status: 'in_progress', scheduledDate: '2027-03-20' });

  await expect(markJobCompleted(context, job.id)).rejects.toMatchObject({
    code: 'completionBeforeSchedule',
  });
});

test('markJobCompleted with movesToToday reschedules and completes in one step', async () => {
  const job = await seedJob(context, { status: 'in_progress', scheduledDate: '2027-03-20' });

  await markJobCompleted(context, job.id, { movesToToday: true });

  expect(await readJob(context, job.id)).toMatchObject({
    scheduledDate: TEST_TODAY,
    completedDate: TEST_TODAY,
  });
});

test('reopenJob clears completedDate', async () => {
  const job = await seedJobWithStatus('completed');

  await reopenJob(context, job.id);

  expect(await readJob(context, job.id)).toMatchObject({ completedDate: null });
});

test('setCompletedDate stores a later date', async () => {
  const job = await seedJob(context, { completedDate: '2027-03-10' });

  await setCompletedDate(context, job.id, '2027-03-12');

  expect(await readJob(context, job.id)).toMatchObject({ completedDate: '2027-03-12' });
});

test('setCompletedDate rejects a date before scheduledDate', async () => {
  const job = await seedJob(context, { completedDate: '2027-03-10' });

  await expect(setCompletedDate(context, job.id, '2027-03-09')).rejects.toMatchObject({
    code: 'completionBeforeSchedule',
  });
});

test('startJob replaces the start time of a visit that was never finished', async () => {
  const job = await seedJob(context, { startedAt: '2027-03-01T08:00' });

  await startJob(context, job.id);

  expect(await readJob(context, job.id)).toMatchObject({ startedAt: `${TEST_TODAY}T09:00` });
});

test('startJob replaces the times of a reopened job that was rescheduled to a later day', async () => {
  const job = await seedJob(context, {
    startedAt: '2027-03-01T08:00',
    finishedAt: '2027-03-01T08:01',
  });

  await startJob(context, job.id);

  expect(await readJob(context, job.id)).toMatchObject({
    startedAt: `${TEST_TODAY}T09:00`,
    finishedAt: null,
  });
});

test('markJobCompleted never stores a finish before the start', async () => {
  const job = await seedJob(context, { status: 'in_progress', startedAt: `${TEST_TODAY}T10:30` });

  await markJobCompleted(context, job.id);

  expect(await readJob(context, job.id)).toMatchObject({ finishedAt: `${TEST_TODAY}T10:30` });
});

test.each([
  ['2027-03-12T08:00', { startedAt: '2027-03-10T08:00', finishedAt: '2027-03-10T08:45' }],
  ['2027-03-10T14:00', { startedAt: '2027-03-10T14:00', finishedAt: null }],
])(
  'moving the completion to 10 March for a visit started at %s stores %j',
  async (startedAt, expectedTimes) => {
    const job = await seedJob(context, {
      scheduledDate: '2027-03-10',
      completedDate: '2027-03-12',
      startedAt,
      finishedAt: '2027-03-12T08:45',
    });

    await setCompletedDate(context, job.id, '2027-03-10');

    expect(await readJob(context, job.id)).toMatchObject(expectedTimes);
  },
);
