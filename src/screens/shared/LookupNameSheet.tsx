import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Action } from '../../components/controls/useGuardedAction';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { requiredTextSchema } from '../../domain/fieldSchemas';

const nameFormSchema = z.object({ name: requiredTextSchema });

interface LookupNameSheetProps {
  title: string;
  initialName: string;
  onSave: (name: string) => Promise<unknown>;
  onDelete?: Action;
  onClose: () => void;
  children?: ReactNode;
}

export function LookupNameSheet({
  initialName,
  onSave,
  children,
  ...sheetProps
}: LookupNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(nameFormSchema, { name: initialName });

  async function saveName({ name }: { name: string }): Promise<void> {
    await onSave(name);
    sheetProps.onClose();
  }

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      onSubmit={saveName}
      errorFields={{ duplicateName: 'name' }}
    >
      <TextField control={form.control} name="name" label={t('common.name')} />
      {children}
    </FormSheet>
  );
}
