import type { LocalDate } from './dates';
import { OPEN_JOB_STATUSES, type JobStatus } from './enums';
import { AppError } from './errors';

const NEXT_STATUSES: Record<JobStatus, readonly JobStatus[]> = {
  pending: ['in_progress', 'cancelled'],
  in_progress: ['completed', 'cancelled'],
  completed: ['pending'],
  cancelled: ['pending'],
};

export function isOpenStatus(status: JobStatus): boolean {
  return OPEN_JOB_STATUSES.includes(status);
}

export function assertStatusTransition(from: JobStatus, to: JobStatus): void {
  if (!NEXT_STATUSES[from].includes(to)) {
    throw new AppError('invalidStatusTransition', `status cannot change from ${from} to ${to}`);
  }
}

export function assertCompletionDate(
  scheduledDate: LocalDate,
  completedDate: LocalDate | null,
): void {
  if (completedDate !== null && completedDate < scheduledDate) {
    throw new AppError(
      'completionBeforeSchedule',
      `completedDate ${completedDate} is before scheduledDate ${scheduledDate}`,
    );
  }
}
