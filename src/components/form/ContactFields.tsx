import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from './Field';
import { TextField } from './TextField';

type ContactFieldProps<Values extends FieldValues> = Omit<FieldProps<Values>, 'label'>;

export function PhoneField<Values extends FieldValues>(
  props: ContactFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return <TextField {...props} label={t('contact.phone')} inputMode="tel" />;
}

export function EmailField<Values extends FieldValues>(
  props: ContactFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('contact.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
