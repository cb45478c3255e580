import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFallbackScreen } from '../../components/states/QueryFallback';
import type { ClientInput } from '../../domain/client';
import { useClientToEdit } from '../../hooks/clients';
import { useService } from '../../hooks/useService';
import type { ScreenProps } from '../../navigation/routes';
import { createClient, updateClient } from '../../services/clients';
import { ClientFields, useClientForm } from './ClientFields';

interface ClientFormProps {
  title: string;
  client?: ClientInput;
  onSubmit: (input: ClientInput) => Promise<void>;
}

function ClientForm({ title, client, onSubmit }: ClientFormProps): ReactElement {
  const form = useClientForm(client);
  return (
    <FormScreen title={title} form={form} onSubmit={onSubmit}>
      <Card>
        <ClientFields form={form} />
      </Card>
    </FormScreen>
  );
}

export function NewClientScreen({ navigation }: ScreenProps<'NewClient'>): ReactElement {
  const { t } = useTranslation();
  const runCreateClient = useService(createClient);

  async function saveClient(input: ClientInput): Promise<void> {
    const client = await runCreateClient(input);
    navigation.replace('ClientDetail', { clientId: client.id });
  }

  return <ClientForm title={t('clients.new')} onSubmit={saveClient} />;
}

export function EditClientScreen({ navigation, route }: ScreenProps<'EditClient'>): ReactElement {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const query = useClientToEdit(clientId);
  const runUpdateClient = useService(updateClient);

  async function saveClient(input: ClientInput): Promise<void> {
    await runUpdateClient(clientId, input);
    navigation.goBack();
  }

  if (!query.data) return <RecordFallbackScreen title={t('clients.edit')} query={query} />;
  return <ClientForm title={t('clients.edit')} client={query.data} onSubmit={saveClient} />;
}
