import { addToDate } from '../../src/domain/dates';
import { countJobsByDay, getDayTotals, JOB_SORTS, listJobs } from '../../src/storage/jobList';
import { getJobTiles } from '../../src/storage/jobTiles';
import { insertRows } from '../../src/storage/rows';
import { jobs } from '../../src/storage/schema';
import { TEST_TODAY } from '../fakes/FakeClock';
import { createTestContext } from '../support/createTestContext';
import { readAllPages } from '../support/readAllPages';
import { seedClient, seedJob } from '../support/seed';

const NO_FILTER = {
  today: TEST_TODAY,
  query: '',
  status: null,
  tile: null,
  date: null,
  sort: 'agenda',
};

const JOBS_BY_LOCATION = {
  'past unpaid': { completedDate: '2027-02-01', priceMinor: 20000, paidMinor: 5000 },
  'past cancelled': { scheduledDate: '2027-03-01', status: 'cancelled' },
  overdue: { scheduledDate: '2027-03-14', scheduledTime: '23:55' },
  'today 08:00': { completedDate: TEST_TODAY, scheduledTime: '08:00', paidMinor: 14500 },
  'today 13:00': { scheduledTime: '13:00', status: 'cancelled' },
  'today untimed': {},
  upcoming: { scheduledDate: '2027-03-16', scheduledTime: '00:00' },
};

let context;
beforeEach(async () => {
  context = await createTestContext();
  for (const [location, fields] of Object.entries(JOBS_BY_LOCATION)) {
    await seedJob(context, { location, ...fields });
  }
});

function readJobs(filter = {}) {
  return readAllPages(context, (db, cursor) => listJobs(db, { ...NO_FILTER, ...filter }, cursor));
}

async function readLocations(filter) {
  return (await readJobs(filter)).map((job) => job.location);
}

test('the agenda lists Today in time order, then Overdue, Upcoming and Past', async () => {
  expect((await readJobs()).map((job) => [job.section, job.location])).toEqual([
    ['today', 'today 08:00'],
    ['today', 'today 13:00'],
    ['today', 'today untimed'],
    ['overdue', 'overdue'],
    ['upcoming', 'upcoming'],
    ['past', 'past cancelled'],
    ['past', 'past unpaid'],
  ]);
});

test.each([
  [{ sort: 'oldest' }, Object.keys(JOBS_BY_LOCATION)],
  [{ sort: 'newest' }, Object.keys(JOBS_BY_LOCATION).reverse()],
  [{ status: 'cancelled' }, ['today 13:00', 'past cancelled']],
  [{ status: 'pending' }, ['today untimed', 'overdue', 'upcoming']],
  [{ tile: 'doneToday' }, ['today 08:00']],
  [{ tile: 'overdue' }, ['overdue']],
  [{ tile: 'unpaid' }, ['past unpaid']],
  [{ date: '2027-03-16' }, ['upcoming']],
  [{ query: 'PAST', status: 'completed' }, ['past unpaid']],
  [{ query: '%' }, []],
])('the filter %j lists %j', async (filter, expectedLocations) => {
  expect(await readLocations(filter)).toEqual(expectedLocations);
});

test.each(['dang duc', '3号'])(
  'the query %s finds a job by client name or location',
  async (query) => {
    const client = await seedClient(context, { name: 'Đặng Đức' });
    await seedJob(context, { clientId: client.id, location: '仓库，3号门' });

    expect(await readLocations({ query })).toEqual(['仓库，3号门']);
  },
);

test.each(JOB_SORTS)('the %s sort pages through every job once', async (sort) => {
  for (let index = 0; index < 100; index++) {
    await seedJob(context, {
      scheduledDate: addToDate(TEST_TODAY, (index % 5) - 3, 'day'),
      status: index % 2 ? 'pending' : 'cancelled',
    });
  }

  const jobIds = (await readJobs({ sort })).map((job) => job.id);

  expect(jobIds).toHaveLength(107);
  expect(new Set(jobIds).size).toBe(107);
});

test('getJobTiles counts done, open and overdue jobs, and the balances of completed ones', async () => {
  const tiles = await context.database.runQuery((db) => getJobTiles(db, TEST_TODAY));

  expect(tiles).toEqual({
    doneTodayCount: 1,
    openTodayCount: 1,
    overdueCount: 1,
    unpaidMinor: 15000,
  });
});

test('getDayTotals adds no money for a cancelled job', async () => {
  const totals = await context.database.runQuery((db) => getDayTotals(db, NO_FILTER));

  expect(totals).toEqual({ jobCount: 3, priceMinor: 29000 });
});

test('countJobsByDay marks the days of the month that have a job that is not cancelled', async () => {
  expect(await context.database.runQuery((db) => countJobsByDay(db, '2027-03'))).toEqual([
    { date: '2027-03-14', jobCount: 1 },
    { date: '2027-03-15', jobCount: 2 },
    { date: '2027-03-16', jobCount: 1 },
  ]);
});

test('a query with hundreds of matches lists every one of them', async () => {
  const job = await seedJob(context, { location: 'Warehouse' });
  const copies = Array.from({ length: 600 }, () => ({ ...job, id: context.createId() }));
  await context.database.runTransaction((db) => insertRows(db, jobs, copies));

  expect(await readJobs({ query: 'wareh' })).toHaveLength(601);
});
