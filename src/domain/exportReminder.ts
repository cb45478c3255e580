import dayjs from 'dayjs';
import type { LocalDate } from './dates';

const REMINDER_AGE_DAYS = 14;

interface ExportHistory {
  lastBackupAt: string | null;
  lastChangedAt: string | null;
}

/** Returns whether data has changed, and the last export is over 14 days old or never happened. */
export function isExportDue(
  { lastBackupAt, lastChangedAt }: ExportHistory,
  today: LocalDate,
): boolean {
  if (lastChangedAt === null) return false;
  if (lastBackupAt === null) return true;
  const reminderDate = dayjs(lastBackupAt).add(REMINDER_AGE_DAYS, 'day');
  return lastChangedAt > lastBackupAt && reminderDate.isBefore(today, 'day');
}
