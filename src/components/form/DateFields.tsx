import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../providers/RuntimeProvider';
import { DateSheet } from '../overlays/DateSheet';
import { TimeSheet } from '../overlays/TimeSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { formatDate } = useFormatter();
  return (
    <PickerField
      label={label}
      error={fieldState.error}
      icon="calendar-outline"
      valueText={formatDate(field.value)}
      renderSheet={(closeSheet) => (
        <DateSheet
          title={label}
          value={field.value}
          onSelect={field.onChange}
          onClose={closeSheet}
        />
      )}
    />
  );
}

/** An optional time. */
export function TimeField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { formatTime } = useFormatter();
  return (
    <PickerField
      label={label}
      error={fieldState.error}
      icon="time-outline"
      placeholder={t('common.none')}
      valueText={field.value ? formatTime(field.value) : null}
      renderSheet={(closeSheet) => (
        <TimeSheet
          title={label}
          value={field.value}
          onSelect={field.onChange}
          onClose={closeSheet}
        />
      )}
    />
  );
}
