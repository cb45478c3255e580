import { and, eq } from 'drizzle-orm';
import type { LocalDate } from '../domain/dates';
import type { Db } from './database';
import {
  isJobOpen,
  isJobOverdue,
  isJobUnpaid,
  isScheduledIn,
  jobBalanceMinor,
} from './expressions';
import { sumRows } from './rows';
import { jobs } from './schema';

export interface JobTiles {
  doneTodayCount: number;
  openTodayCount: number;
  overdueCount: number;
  unpaidMinor: number;
}

export function sumUnpaid(db: Db): Promise<number> {
  return sumRows(db, jobs, jobBalanceMinor, isJobUnpaid);
}

export async function getJobTiles(db: Db, today: LocalDate): Promise<JobTiles> {
  return {
    doneTodayCount: await db.$count(jobs, eq(jobs.completedDate, today)),
    openTodayCount: await db.$count(jobs, and(isJobOpen, isScheduledIn(today))),
    overdueCount: await db.$count(jobs, isJobOverdue(today)),
    unpaidMinor: await sumUnpaid(db),
  };
}
