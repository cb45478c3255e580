import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { DateField, TimeField } from '../../../components/form/DateFields';
import { FieldPair } from '../../../components/form/Field';
import { FormScreen } from '../../../components/form/FormScreen';
import { MoneyField } from '../../../components/form/NumberFields';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { createJobFormSchema, type JobInput } from '../../../domain/job';
import { useFormatter } from '../../../providers/RuntimeProvider';
import type { JobDraft } from '../../../services/jobDraft';
import { LookupField } from '../../shared/LookupField';
import { ClientField } from './ClientField';
import { RepeatField } from './RepeatField';

interface JobFormProps {
  title: string;
  draft: JobDraft;
  hasRepeatField: boolean;
  onSubmit: (input: JobInput) => Promise<void>;
}

export function JobForm({ title, draft, hasRepeatField, onSubmit }: JobFormProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const form = useSchemaForm(createJobFormSchema(formatter, draft.priceMinor), {
    clientId: draft.clientId ?? null,
    location: draft.location ?? '',
    pestTypeId: draft.pestTypeId ?? null,
    serviceTypeId: draft.serviceTypeId ?? null,
    scheduledDate: draft.scheduledDate,
    scheduledTime: draft.scheduledTime ?? null,
    repeat: draft.repeat ?? null,
    price: draft.priceMinor ? formatter.formatMoneyInput(draft.priceMinor) : '',
    notes: draft.notes ?? '',
  });
  const { control } = form;

  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={onSubmit}
      errorFields={{ priceBelowPaid: 'price', completionBeforeSchedule: 'scheduledDate' }}
    >
      <Card>
        <ClientField form={form} />
        <TextField
          control={control}
          name="location"
          label={t('fields.location')}
          autoCapitalize="words"
        />
      </Card>
      <Card>
        <FieldPair>
          <LookupField
            control={control}
            name="pestTypeId"
            kind="pestType"
            label={t('fields.pestType')}
          />
          <LookupField
            control={control}
            name="serviceTypeId"
            kind="serviceType"
            label={t('fields.serviceType')}
          />
        </FieldPair>
        <FieldPair>
          <DateField control={control} name="scheduledDate" label={t('fields.scheduledDate')} />
          <TimeField control={control} name="scheduledTime" label={t('fields.time')} />
        </FieldPair>
        {hasRepeatField && <RepeatField form={form} />}
      </Card>
      <Card>
        <MoneyField control={control} name="price" label={t('fields.price')} />
        <TextField
          control={control}
          name="notes"
          label={t('common.notes')}
          hint={t('jobs.notesHint')}
          multiline
        />
      </Card>
    </FormScreen>
  );
}
