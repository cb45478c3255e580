import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { DateField, TimeField } from '../../../components/form/DateFields';
import { FieldPair } from '../../../components/form/Field';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { RecordFallbackScreen } from '../../../components/states/QueryFallback';
import { splitDateTime } from '../../../domain/dates';
import { buildObject } from '../../../domain/collections';
import {
  OBSERVATION_FIELDS,
  siteRecordFormSchema,
  type SiteRecordInput,
} from '../../../domain/siteRecord';
import { useJobToEdit } from '../../../hooks/jobs';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useService } from '../../../hooks/useService';
import type { ScreenProps } from '../../../navigation/routes';
import { saveSiteRecord } from '../../../services/records';
import type { JobDetails } from '../../../storage/jobDetails';
import { useSignatureGuard } from '../useSignatureGuard';

function SiteRecordForm({ details: { job, observations } }: { details: JobDetails }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirmSignedChange = useSignatureGuard(job.id);
  const runSaveSiteRecord = useService(saveSiteRecord);
  const unset = { date: job.completedDate ?? job.scheduledDate, time: null };
  const start = job.startedAt ? splitDateTime(job.startedAt) : unset;
  const finish = job.finishedAt ? splitDateTime(job.finishedAt) : unset;
  const form = useSchemaForm(siteRecordFormSchema, {
    startDate: start.date,
    startTime: start.time,
    finishDate: finish.date,
    finishTime: finish.time,
    ...buildObject(OBSERVATION_FIELDS, (field) => observations?.[field] ?? ''),
  });
  const {
    control,
    formState: { isDirty },
  } = form;

  async function saveRecord(input: SiteRecordInput): Promise<void> {
    if (isDirty) {
      if (!(await confirmSignedChange())) return;
      await runSaveSiteRecord(job.id, input);
    }
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('record.title')}
      form={form}
      onSubmit={saveRecord}
      errorFields={{ finishBeforeStart: 'finishTime' }}
    >
      <Card>
        <TextField control={control} name="findings" label={t('fields.findings')} multiline />
        <TextField
          control={control}
          name="recommendations"
          label={t('fields.recommendations')}
          hint={t('record.visibleToClient')}
          multiline
        />
      </Card>
      <Card>
        <FieldPair>
          <DateField control={control} name="startDate" label={t('record.startDate')} />
          <TimeField control={control} name="startTime" label={t('fields.startedAt')} />
        </FieldPair>
        <FieldPair>
          <DateField control={control} name="finishDate" label={t('record.finishDate')} />
          <TimeField control={control} name="finishTime" label={t('fields.finishedAt')} />
        </FieldPair>
      </Card>
      <Card>
        <TextField
          control={control}
          name="areaSize"
          label={t('fields.areaSize')}
          hint={t('record.unitHint')}
        />
        <FieldPair>
          <TextField control={control} name="temperature" label={t('fields.temperature')} />
          <TextField control={control} name="wind" label={t('fields.wind')} />
        </FieldPair>
      </Card>
    </FormScreen>
  );
}

export function SiteRecordScreen({ route }: ScreenProps<'SiteRecord'>): ReactElement {
  const { t } = useTranslation();
  const query = useJobToEdit(route.params.jobId);
  return query.data ? (
    <SiteRecordForm details={query.data} />
  ) : (
    <RecordFallbackScreen title={t('record.title')} query={query} />
  );
}
