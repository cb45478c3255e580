import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField, PhoneField } from '../../components/form/ContactFields';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm, type SchemaForm } from '../../components/form/useSchemaForm';
import { clientFormSchema, type ClientFormValues, type ClientInput } from '../../domain/client';
import { buildObject } from '../../domain/collections';

type ClientForm = SchemaForm<ClientFormValues, ClientInput>;

export function useClientForm(client: Partial<ClientInput> = {}): ClientForm {
  return useSchemaForm(
    clientFormSchema,
    buildObject(clientFormSchema.keyof().options, (field) => client[field] ?? ''),
  );
}

export function ClientFields({ form: { control } }: { form: ClientForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PhoneField control={control} name="phone" />
      <EmailField control={control} name="email" />
      <TextField
        control={control}
        name="address"
        label={t('contact.address')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="notes"
        label={t('common.notes')}
        hint={t('clients.notesHint')}
        multiline
      />
    </>
  );
}
