import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/form/ChoiceFields';
import type { FieldProps } from '../../components/form/Field';
import { APPLICATION_METHODS } from '../../domain/enums';

export function MethodField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const methodOptions = APPLICATION_METHODS.map((method) => ({
    value: method,
    label: t(`applicationMethods.${method}`),
  }));
  return (
    <SelectField
      {...props}
      options={[{ value: null, label: t('common.none') }, ...methodOptions]}
    />
  );
}
