import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OverflowMenu } from '../../../components/controls/OverflowMenu';
import {
  useOverlays,
  type DialogChoice,
  type DialogText,
} from '../../../components/overlays/useOverlays';
import { isOpenStatus } from '../../../domain/jobStatus';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useService } from '../../../hooks/useService';
import { useFormatter } from '../../../providers/RuntimeProvider';
import { deleteJob } from '../../../services/jobs';
import { cancelJob, reopenJob } from '../../../services/jobStatus';
import { getActiveRepeat, type SeriesChoice } from '../../../services/series';
import type { JobDetails } from '../../../storage/jobDetails';
import { useNextVisitAnnouncer } from '../useNextStep';
import { useSignatureGuard } from '../useSignatureGuard';

export function JobMenu({
  details: { job, series, payments },
  onReschedule,
}: {
  details: JobDetails;
  onReschedule: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { askChoice } = useOverlays();
  const navigation = useAppNavigation();
  const announceNextVisit = useNextVisitAnnouncer();
  const confirmSignedChange = useSignatureGuard(job.id);
  const runCancelJob = useService(cancelJob);
  const runReopenJob = useService(reopenJob);
  const runDeleteJob = useService(deleteJob);
  const isOpen = isOpenStatus(job.status);

  /** Confirms an action. For the open visit of a series, it asks whether to skip or end. */
  function askSeriesChoice(
    { title, message }: DialogText,
    confirmLabel: string,
  ): Promise<SeriesChoice | null> {
    const dismissLabel = t('jobs.keep');
    if (!getActiveRepeat(job, series)) {
      return askChoice({
        title,
        message,
        dismissLabel,
        choices: [{ value: 'skip', label: confirmLabel, variant: 'destructive' }],
      });
    }
    const choices: DialogChoice<SeriesChoice>[] = [
      { value: 'skip', label: t('repeat.skip') },
      { value: 'end', label: t('repeat.end'), variant: 'destructive' },
    ];
    return askChoice({
      title,
      message: `${message}\n\n${t('repeat.skipOrEnd')}`,
      dismissLabel,
      choices,
    });
  }

  async function confirmCancel(): Promise<void> {
    const choice = await askSeriesChoice(
      { title: t('jobs.cancelTitle'), message: t('jobs.cancelMessage') },
      t('jobs.cancel'),
    );
    if (choice) announceNextVisit(await runCancelJob(job.id, choice));
  }

  async function confirmDelete(): Promise<void> {
    const paragraphs: string[] = [t('jobs.deleteMessage')];
    if (payments.length > 0) {
      paragraphs.push(
        t('jobs.deletePayments', { count: payments.length, amount: formatMoney(job.paidMinor) }),
      );
    }
    const choice = await askSeriesChoice(
      { title: t('jobs.deleteTitle'), message: paragraphs.join('\n\n') },
      t('common.delete'),
    );
    if (!choice) return;
    navigation.goBack();
    announceNextVisit(await runDeleteJob(job.id, choice));
  }

  async function confirmReopen(): Promise<void> {
    if (await confirmSignedChange()) await runReopenJob(job.id);
  }

  return (
    <OverflowMenu
      items={[
        {
          icon: 'calendar-outline',
          label: t('jobs.reschedule'),
          isHidden: !isOpen,
          onPress: onReschedule,
        },
        {
          icon: 'refresh-outline',
          label: t('jobs.reopen'),
          isHidden: isOpen,
          onPress: confirmReopen,
        },
        {
          icon: 'close-circle-outline',
          label: t('jobs.cancel'),
          isHidden: !isOpen,
          isDestructive: true,
          onPress: confirmCancel,
        },
        {
          icon: 'trash-outline',
          label: t('jobs.delete'),
          isDestructive: true,
          onPress: confirmDelete,
        },
      ]}
    />
  );
}
