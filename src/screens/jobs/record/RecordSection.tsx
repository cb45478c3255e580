import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { TextButton } from '../../../components/controls/Button';
import { DetailRow, TextBlock } from '../../../components/DetailRow';
import { Section } from '../../../components/SectionHeader';
import { EmptyCard } from '../../../components/states/EmptyState';
import { OBSERVATION_FIELDS } from '../../../domain/siteRecord';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatter } from '../../../providers/RuntimeProvider';
import type { JobDetails } from '../../../storage/jobDetails';
import { EmptyFieldsRow } from './EmptyFieldsRow';

export function RecordSection({ details }: { details: JobDetails }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const navigation = useAppNavigation();
  const { job, observations, record } = details;
  const hasValues =
    Boolean(job.startedAt ?? job.finishedAt) ||
    OBSERVATION_FIELDS.some((field) => observations?.[field]);

  return (
    <Section
      title={t('record.title')}
      action={
        <TextButton
          icon="create-outline"
          label={t('record.edit')}
          onPress={() => navigation.navigate('SiteRecord', { jobId: job.id })}
        />
      }
    >
      {hasValues ? (
        <Card>
          <DetailRow
            label={t('fields.startedAt')}
            value={job.startedAt && formatDateTime(job.startedAt)}
          />
          <DetailRow
            label={t('fields.finishedAt')}
            value={job.finishedAt && formatDateTime(job.finishedAt)}
          />
          <DetailRow label={t('fields.areaSize')} value={observations?.areaSize} />
          <DetailRow label={t('fields.temperature')} value={observations?.temperature} />
          <DetailRow label={t('fields.wind')} value={observations?.wind} />
          <TextBlock label={t('fields.findings')} text={observations?.findings} />
          <TextBlock label={t('fields.recommendations')} text={observations?.recommendations} />
        </Card>
      ) : (
        <EmptyCard message={t('record.empty')} />
      )}
      {record && job.status === 'completed' && <EmptyFieldsRow details={details} record={record} />}
    </Section>
  );
}
