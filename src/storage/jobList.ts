import {
  and,
  asc,
  count,
  desc,
  eq,
  gt,
  inArray,
  lt,
  ne,
  notInArray,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { LocalDate, YearMonth } from '../domain/dates';
import { OPEN_JOB_STATUSES, type JobStatus } from '../domain/enums';
import type { Db } from './database';
import {
  isJobOverdue,
  isJobUnpaid,
  isScheduledAfter,
  isScheduledIn,
  sumOrZero,
} from './expressions';
import { buildSearchCondition } from './jobSearch';
import { buildPage, PAGE_SIZE, type Page } from './paging';
import { clients, jobs, type Job } from './schema';

export const JOB_SORTS = ['agenda', 'newest', 'oldest'] as const;
export type JobSort = (typeof JOB_SORTS)[number];
export type JobTile = 'doneToday' | 'overdue' | 'unpaid';
export type JobSectionName = 'today' | 'overdue' | 'upcoming' | 'past' | 'day' | 'all';

export interface JobFilter {
  today: LocalDate;
  query: string;
  status: JobStatus | null;
  tile: JobTile | null;
  /** The day picked in the calendar. */
  date: LocalDate | null;
  sort: JobSort;
}

export interface JobCursor {
  section: JobSectionName;
  sortKey: string;
}

export interface DayTotals {
  jobCount: number;
  priceMinor: number;
}

const SUMMARY_COLUMNS = {
  id: jobs.id,
  pestTypeId: jobs.pestTypeId,
  serviceTypeId: jobs.serviceTypeId,
  status: jobs.status,
  scheduledDate: jobs.scheduledDate,
  scheduledTime: jobs.scheduledTime,
  location: jobs.location,
  priceMinor: jobs.priceMinor,
  paidMinor: jobs.paidMinor,
  sortKey: jobs.sortKey,
};

export type JobSummary = JobCursor &
  Pick<Job, keyof typeof SUMMARY_COLUMNS> & { clientName: string };

interface JobSection {
  name: JobSectionName;
  condition?: SQL;
  isDescending?: boolean;
}

function listSections({ today, date, sort }: JobFilter): JobSection[] {
  const isDescending = sort === 'newest';
  if (date) return [{ name: 'day', condition: isScheduledIn(date), isDescending }];
  if (sort !== 'agenda') return [{ name: 'all', isDescending }];
  const isPast = and(lt(jobs.sortKey, today), notInArray(jobs.status, [...OPEN_JOB_STATUSES]));
  return [
    { name: 'today', condition: isScheduledIn(today) },
    { name: 'overdue', condition: isJobOverdue(today) },
    { name: 'upcoming', condition: isScheduledAfter(today) },
    { name: 'past', condition: isPast, isDescending: true },
  ];
}

async function buildFilterCondition(
  db: Db,
  { today, query, status, tile }: JobFilter,
): Promise<SQL | undefined> {
  const tileConditions = {
    doneToday: eq(jobs.completedDate, today),
    overdue: isJobOverdue(today),
    unpaid: isJobUnpaid,
  };
  // The unary plus keeps SQLite on a search's few matches instead of the status index.
  const statusColumn = query ? sql`+${jobs.status}` : sql`${jobs.status}`;
  return and(
    status ? eq(statusColumn, status) : undefined,
    tile ? tileConditions[tile] : undefined,
    await buildSearchCondition(db, query),
  );
}

/** Fills one page from consecutive sections, with one query a section. */
export async function listJobs(
  db: Db,
  filter: JobFilter,
  cursor: JobCursor | null,
): Promise<Page<JobSummary, JobCursor>> {
  const matchesFilter = await buildFilterCondition(db, filter);
  const sections = listSections(filter);
  const startIndex = cursor ? sections.findIndex(({ name }) => name === cursor.section) : 0;
  const items: JobSummary[] = [];

  for (const { name, condition, isDescending } of sections.slice(startIndex)) {
    const isBeyond = isDescending ? lt : gt;
    const isBeyondCursor =
      name === cursor?.section ? isBeyond(jobs.sortKey, cursor.sortKey) : undefined;
    const order = isDescending ? desc(jobs.sortKey) : asc(jobs.sortKey);
    // The subquery reads only an index, so only the rows of this page are loaded and joined.
    const pageRowIds = db
      .select({ rowId: sql`rowid` })
      .from(jobs)
      .where(and(isBeyondCursor, matchesFilter, condition))
      .orderBy(order)
      .limit(PAGE_SIZE - items.length);
    const rows = await db
      .select({ ...SUMMARY_COLUMNS, clientName: clients.name })
      .from(jobs)
      .innerJoin(clients, eq(clients.id, jobs.clientId))
      .where(inArray(sql`${jobs}.rowid`, pageRowIds))
      .orderBy(order);
    items.push(...rows.map((row) => ({ ...row, section: name })));
    if (items.length === PAGE_SIZE) break;
  }
  return buildPage(items, ({ section, sortKey }) => ({ section, sortKey }));
}

/** Totals the listed jobs of the picked day, or of today. A cancelled job adds no money. */
export async function getDayTotals(db: Db, filter: JobFilter): Promise<DayTotals> {
  const matchesFilter = await buildFilterCondition(db, filter);
  const totals = await db
    .select({
      jobCount: count(),
      priceMinor: sumOrZero(sql`iif(${jobs.status} = 'cancelled', 0, ${jobs.priceMinor})`),
    })
    .from(jobs)
    .where(and(isScheduledIn(filter.date ?? filter.today), matchesFilter))
    .get();
  return totals ?? { jobCount: 0, priceMinor: 0 };
}

export async function countJobsByDay(
  db: Db,
  month: YearMonth,
): Promise<{ date: LocalDate; jobCount: number }[]> {
  return db
    .select({ date: jobs.scheduledDate, jobCount: count() })
    .from(jobs)
    .where(and(isScheduledIn(month), ne(jobs.status, 'cancelled')))
    .groupBy(jobs.scheduledDate);
}
