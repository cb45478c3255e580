import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { useOverlays } from '../overlays/useOverlays';
import { Screen, ScrollBody } from '../Screen';
import { Text } from '../Text';
import { submitForm, type FormProps } from './useSchemaForm';

interface FormScreenProps<Values extends FieldValues, Output> extends FormProps<Values, Output> {
  title: string;
  children: ReactNode;
}

/** A form with Save at the bottom. `onSubmit` leaves the screen; any other exit asks first. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  children,
  ...formProps
}: FormScreenProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askToDiscard } = useOverlays();
  const { isDirty, errors } = useFormState({ control: formProps.form.control });
  const isSavingRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSavingRef.current || (await askToDiscard())) navigation.dispatch(data.action);
  });

  async function saveForm(): Promise<void> {
    isSavingRef.current = true;
    try {
      await submitForm(formProps);
    } finally {
      isSavingRef.current = false;
    }
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <Text variant="caption" color="error" align="center">
              {t('validation.checkFields')}
            </Text>
          )}
          <Button label={formProps.submitLabel ?? t('common.save')} onPress={saveForm} />
        </>
      }
    >
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
