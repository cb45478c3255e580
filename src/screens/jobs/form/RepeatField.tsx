import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '../../../components/form/ChoiceFields';
import { FormSheet } from '../../../components/form/FormSheet';
import { PickerField } from '../../../components/form/PickerField';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm, type SchemaForm } from '../../../components/form/useSchemaForm';
import { PickerSheet } from '../../../components/overlays/PickerSheet';
import { REPEAT_UNITS } from '../../../domain/enums';
import type { JobFormValues, JobInput } from '../../../domain/job';
import {
  isSameInterval,
  REPEAT_PRESETS,
  repeatFormSchema,
  type RepeatInterval,
} from '../../../domain/recurrence';
import { formatRepeat } from '../formatRepeat';

interface CustomRepeatSheetProps {
  repeat: RepeatInterval | null;
  onSelect: (repeat: RepeatInterval) => void;
  onClose: () => void;
}

function CustomRepeatSheet({ repeat, onSelect, onClose }: CustomRepeatSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(repeatFormSchema, {
    intervalCount: String(repeat?.intervalCount ?? ''),
    intervalUnit: repeat?.intervalUnit ?? 'week',
  });

  async function selectRepeat(interval: RepeatInterval): Promise<void> {
    onSelect(interval);
    onClose();
  }

  return (
    <FormSheet
      title={t('repeat.custom')}
      form={form}
      submitLabel={t('common.done')}
      onSubmit={selectRepeat}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="intervalCount"
        label={t('repeat.intervalCount')}
        inputMode="numeric"
      />
      <ChipsField
        control={form.control}
        name="intervalUnit"
        label={t('fields.unit')}
        options={REPEAT_UNITS.map((unit) => ({ value: unit, label: t(`repeat.units.${unit}`) }))}
      />
    </FormSheet>
  );
}

export function RepeatField({ form }: { form: SchemaForm<JobFormValues, JobInput> }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'repeat' });
  const [isCustomOpen, setIsCustomOpen] = useState(false);
  const repeat =
    REPEAT_PRESETS.find((preset) => field.value && isSameInterval(preset, field.value)) ??
    field.value;
  const choices = [...new Set([null, ...REPEAT_PRESETS, repeat])];

  return (
    <>
      <PickerField
        label={t('repeat.label')}
        hint={repeat ? t('repeat.hint') : undefined}
        valueText={formatRepeat(repeat, t)}
        renderSheet={(closeSheet) => (
          <PickerSheet
            title={t('repeat.label')}
            options={choices.map((value) => ({ value, label: formatRepeat(value, t) }))}
            value={repeat}
            onSelect={field.onChange}
            addNewLabel={t('repeat.custom')}
            onAddNew={() => setIsCustomOpen(true)}
            onClose={closeSheet}
          />
        )}
      />
      {isCustomOpen && (
        <CustomRepeatSheet
          repeat={repeat}
          onSelect={field.onChange}
          onClose={() => setIsCustomOpen(false)}
        />
      )}
    </>
  );
}
