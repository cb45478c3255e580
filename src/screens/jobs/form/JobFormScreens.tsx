import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../../components/overlays/useOverlays';
import { RecordFallbackScreen } from '../../../components/states/QueryFallback';
import { changesServiceReport, type JobInput } from '../../../domain/job';
import { isSameInterval } from '../../../domain/recurrence';
import { useJobDraft, useJobToEdit } from '../../../hooks/jobs';
import { useService } from '../../../hooks/useService';
import type { ScreenProps } from '../../../navigation/routes';
import { createJob, updateJob } from '../../../services/jobs';
import { canEditRepeat, getActiveRepeat } from '../../../services/series';
import { useSignatureGuard } from '../useSignatureGuard';
import { JobForm } from './JobForm';

export function NewJobScreen({ navigation, route }: ScreenProps<'NewJob'>): ReactElement {
  const { t } = useTranslation();
  const query = useJobDraft(route.params);
  const runCreateJob = useService(createJob);

  async function saveJob(input: JobInput): Promise<void> {
    navigation.replace('JobDetail', { jobId: await runCreateJob(input) });
  }

  if (!query.data) return <RecordFallbackScreen title={t('jobs.new')} query={query} />;
  return <JobForm title={t('jobs.new')} draft={query.data} hasRepeatField onSubmit={saveJob} />;
}

export function EditJobScreen({ navigation, route }: ScreenProps<'EditJob'>): ReactElement {
  const { t } = useTranslation();
  const { askChoice } = useOverlays();
  const { jobId } = route.params;
  const query = useJobToEdit(jobId);
  const confirmSignedChange = useSignatureGuard(jobId);
  const runUpdateJob = useService(updateJob);

  if (!query.data) return <RecordFallbackScreen title={t('jobs.edit')} query={query} />;
  const { job, series } = query.data;
  const repeat = getActiveRepeat(job, series);

  /** Resolves null if the user dismisses the question. */
  async function askToMoveLaterVisits(input: JobInput): Promise<boolean | null> {
    const keepsInterval = repeat && input.repeat && isSameInterval(repeat, input.repeat);
    if (!keepsInterval || input.scheduledDate === job.scheduledDate) return false;
    return askChoice<boolean>({
      title: t('repeat.move.title'),
      message: t('repeat.move.message'),
      choices: [
        { value: false, label: t('repeat.move.onlyThis') },
        { value: true, label: t('repeat.move.all'), variant: 'secondary' },
      ],
    });
  }

  async function saveJob(input: JobInput): Promise<void> {
    if (changesServiceReport(job, input) && !(await confirmSignedChange())) return;
    const movesLaterVisits = await askToMoveLaterVisits(input);
    if (movesLaterVisits === null) return;
    await runUpdateJob(jobId, input, { movesLaterVisits });
    navigation.goBack();
  }

  return (
    <JobForm
      title={t('jobs.edit')}
      draft={{ ...job, repeat }}
      hasRepeatField={canEditRepeat(job, series)}
      onSubmit={saveJob}
    />
  );
}
