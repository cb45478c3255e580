import type { ListQuery } from '../components/PagedList';
import type { LocalDate, YearMonth } from '../domain/dates';
import type { PaymentMethod } from '../domain/enums';
import { useRuntime } from '../providers/RuntimeProvider';
import { getToday } from '../services/context';
import { loadJobDraft, type JobDraft, type JobDraftSource } from '../services/jobDraft';
import { findJobDetails, type JobDetails } from '../storage/jobDetails';
import {
  countJobsByDay,
  getDayTotals,
  listJobs,
  type DayTotals,
  type JobCursor,
  type JobFilter,
  type JobSummary,
} from '../storage/jobList';
import { getJobTiles, type JobTiles } from '../storage/jobTiles';
import { getDefaultPaymentMethod } from '../storage/payments';
import { hasRow } from '../storage/rows';
import { jobs } from '../storage/schema';
import { useDatabaseQuery, useFormQuery, usePagedQuery, type Query } from './useDatabaseQuery';

export function useHasJobs(): Query<boolean> {
  return useDatabaseQuery(['jobs', 'any'], (db) => hasRow(db, jobs));
}

export function useJobList(filter: JobFilter): ListQuery<JobSummary> {
  return usePagedQuery(['jobs', 'list', filter], (db, cursor: JobCursor | null) =>
    listJobs(db, filter, cursor),
  );
}

export function useDayTotals(filter: JobFilter): Query<DayTotals> {
  return useDatabaseQuery(['jobs', 'dayTotals', filter], (db) => getDayTotals(db, filter), {
    keepsPreviousData: true,
  });
}

export function useJobTiles(today: LocalDate): Query<JobTiles> {
  return useDatabaseQuery(['jobs', 'tiles', today], (db) => getJobTiles(db, today));
}

export function useJobCountsByDay(
  month: YearMonth,
): Query<{ date: LocalDate; jobCount: number }[]> {
  return useDatabaseQuery(['jobs', 'calendar', month], (db) => countJobsByDay(db, month));
}

export function useJobDetails(jobId: string): Query<JobDetails | null> {
  return useDatabaseQuery(['jobs', 'details', jobId], (db) => findJobDetails(db, jobId));
}

export function useJobToEdit(jobId: string): Query<JobDetails | null> {
  return useFormQuery(['job', jobId], (db) => findJobDetails(db, jobId));
}

export function useJobDraft(source: JobDraftSource): Query<JobDraft> {
  const { context } = useRuntime();
  return useFormQuery(['jobDraft', source], (db) => loadJobDraft(db, source, getToday(context)));
}

export function useDefaultPaymentMethod(): Query<PaymentMethod> {
  return useFormQuery(['paymentMethod'], getDefaultPaymentMethod);
}
