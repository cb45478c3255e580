import type { ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import type { Action } from '../controls/useGuardedAction';
import { Sheet, type SheetProps } from '../overlays/Sheet';
import { Column, Row } from '../Stack';
import { submitForm, type FormProps } from './useSchemaForm';

interface FormSheetProps<Values extends FieldValues, Output>
  extends FormProps<Values, Output>, Pick<SheetProps, 'title' | 'onClose' | 'children'> {
  onDelete?: Action;
}

/** A short form in a sheet. `onSubmit` closes it; any other exit asks first. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  onClose,
  onDelete,
  children,
  ...formProps
}: FormSheetProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: formProps.form.control });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      isDirty={isDirty}
      footer={
        <Row>
          {onDelete && (
            <IconButton
              icon="trash-outline"
              variant="filled"
              label={t('common.delete')}
              onPress={onDelete}
            />
          )}
          <Column grow>
            <Button
              label={formProps.submitLabel ?? t('common.save')}
              onPress={() => submitForm(formProps)}
            />
          </Column>
        </Row>
      }
    >
      {children}
    </Sheet>
  );
}
