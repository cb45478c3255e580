import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { getBalanceMinor } from '../../../domain/payment';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useService } from '../../../hooks/useService';
import { reopenJob } from '../../../services/jobStatus';
import type { Job } from '../../../storage/schema';
import { useNextStep, type JobStep } from '../useNextStep';

export function NextStepButton({
  job,
  onRecordPayment,
}: {
  job: Job;
  onRecordPayment: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runReopenJob = useService(reopenJob);

  function getClosedJobStep(): JobStep {
    if (job.status === 'cancelled') {
      return {
        icon: 'refresh-outline',
        label: t('jobs.reopen'),
        onPress: () => runReopenJob(job.id),
      };
    }
    if (getBalanceMinor(job) > 0) {
      return { icon: 'cash-outline', label: t('payments.record'), onPress: onRecordPayment };
    }
    return {
      icon: 'document-text-outline',
      label: t('serviceReport.open'),
      onPress: () => navigation.navigate('ServiceReport', { jobId: job.id }),
    };
  }

  const step = useNextStep(job) ?? getClosedJobStep();
  return <Button {...step} />;
}
