import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chips, type Option } from '../controls/Chips';
import { PickerSheet } from '../overlays/PickerSheet';
import { FieldFrame, type FieldProps } from './Field';
import { PickerField } from './PickerField';

interface SelectFieldProps<Values extends FieldValues, Value> extends FieldProps<Values> {
  options: readonly Option<Value>[];
  disabled?: boolean;
  /** Runs after the form has taken the value. */
  onChange?: (value: Value) => unknown;
}

export function SelectField<Values extends FieldValues, Value>({
  control,
  name,
  label,
  hint,
  disabled,
  onChange,
  options,
}: SelectFieldProps<Values, Value>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  function selectValue(value: Value): unknown {
    field.onChange(value);
    return onChange?.(value);
  }

  return (
    <PickerField
      label={label}
      hint={hint}
      error={fieldState.error}
      disabled={disabled}
      valueText={options.find((option) => option.value === field.value)?.label}
      renderSheet={(closeSheet) => (
        <PickerSheet
          options={options}
          title={label}
          value={field.value}
          onSelect={selectValue}
          onClose={closeSheet}
        />
      )}
    />
  );
}

export function ChipsField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
}: FieldProps<Values> & { options: readonly Option<string>[] }): ReactElement {
  const { field } = useController({ control, name });
  return (
    <FieldFrame label={label}>
      <Chips options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
