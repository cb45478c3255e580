import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { Input } from '../controls/Input';
import { FieldBox, FieldFrame, type FieldProps } from './Field';

interface TextFieldProps<Values extends FieldValues>
  extends
    FieldProps<Values>,
    Pick<
      TextInputProps,
      | 'autoCapitalize'
      | 'autoCorrect'
      | 'inputMode'
      | 'multiline'
      | 'placeholder'
      | 'selectTextOnFocus'
    > {
  leading?: ReactNode;
  trailing?: ReactNode;
  errorValues?: Record<string, string>;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  leading,
  trailing,
  errorValues,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const focusHighlight = isFocused ? 'primary' : undefined;

  return (
    <FieldFrame label={label} hint={hint} error={error} errorValues={errorValues}>
      <FieldBox $highlight={error ? 'error' : focusHighlight}>
        {leading}
        <Input
          {...inputProps}
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        {trailing}
      </FieldBox>
    </FieldFrame>
  );
}
