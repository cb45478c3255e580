import type { ListQuery } from '../components/PagedList';
import type { Period } from '../domain/dates';
import { listDebtors, type Debtor } from '../storage/debtors';
import { sumUnpaid } from '../storage/jobTiles';
import { getReport, type Report } from '../storage/reports';
import { useDatabaseQuery, usePagedQuery, type Query } from './useDatabaseQuery';

export function useReport(period: Period): Query<Report> {
  return useDatabaseQuery(['reports', period], (db) => getReport(db, period), {
    keepsPreviousData: true,
  });
}

export function useDebtors(): ListQuery<Debtor> {
  return usePagedQuery(['reports', 'debtors'], listDebtors);
}

export function useUnpaidTotal(): Query<number> {
  return useDatabaseQuery(['reports', 'unpaid'], sumUnpaid);
}
