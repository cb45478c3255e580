import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useService } from '../../hooks/useService';
import { useFormatter, useRuntime } from '../../providers/RuntimeProvider';
import { getToday } from '../../services/context';
import { markJobCompleted, startJob } from '../../services/jobStatus';
import type { Job } from '../../storage/schema';

export interface JobStep {
  icon: IconName;
  label: string;
  onPress: () => unknown;
}

/** Returns a function that tells the user about a visit that a series has just booked. */
export function useNextVisitAnnouncer(): (nextVisit: Job | null) => void {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const { showSnackbar } = useOverlays();
  return (nextVisit) => {
    if (!nextVisit) return;
    showSnackbar(
      t('repeat.nextBooked', { date: formatShortDate(nextVisit.scheduledDate, 'weekday') }),
    );
  };
}

/** Returns Start or Complete for an open job, and null for any other. */
export function useNextStep(job: Pick<Job, 'id' | 'status' | 'scheduledDate'>): JobStep | null {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const { context } = useRuntime();
  const { askConfirmation } = useOverlays();
  const announceNextVisit = useNextVisitAnnouncer();
  const runStartJob = useService(startJob);
  const runMarkJobCompleted = useService(markJobCompleted);

  async function handleStart(): Promise<void> {
    await runStartJob(job.id);
    context.haptics.playSelection();
  }

  function askToMoveToToday(): Promise<boolean> {
    return askConfirmation({
      title: t('jobs.early.title'),
      message: t('jobs.early.message', { date: formatShortDate(job.scheduledDate, 'weekday') }),
      confirmLabel: t('jobs.early.confirm'),
    });
  }

  async function handleComplete(): Promise<void> {
    const movesToToday = job.scheduledDate > getToday(context);
    if (movesToToday && !(await askToMoveToToday())) return;
    announceNextVisit(await runMarkJobCompleted(job.id, { movesToToday }));
    context.haptics.playSuccess();
  }

  if (job.status === 'pending') {
    return { icon: 'play-circle-outline', label: t('jobs.start'), onPress: handleStart };
  }
  if (job.status === 'in_progress') {
    return { icon: 'checkmark-circle-outline', label: t('jobs.complete'), onPress: handleComplete };
  }
  return null;
}
