import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, TextButton } from '../../../components/controls/Button';
import { SearchField } from '../../../components/controls/SearchField';
import { FormSheet } from '../../../components/form/FormSheet';
import { PickerField } from '../../../components/form/PickerField';
import type { SchemaForm } from '../../../components/form/useSchemaForm';
import { OptionList } from '../../../components/overlays/PickerSheet';
import { Sheet } from '../../../components/overlays/Sheet';
import { QueryFallback } from '../../../components/states/QueryFallback';
import type { ClientInput } from '../../../domain/client';
import type { JobFormValues, JobInput } from '../../../domain/job';
import { useClient, useClientList } from '../../../hooks/clients';
import { useService } from '../../../hooks/useService';
import { joinDetails } from '../../../i18n/joinDetails';
import { createClient } from '../../../services/clients';
import type { Client } from '../../../storage/schema';
import { ClientFields, useClientForm } from '../../clients/ClientFields';

type PickedClient = Pick<Client, 'id' | 'address'>;

interface ClientSheetProps {
  onSelect: (client: PickedClient) => void;
  onClose: () => void;
}

function NewClientSheet({
  name,
  onSelect,
  onClose,
}: ClientSheetProps & { name: string }): ReactElement {
  const { t } = useTranslation();
  const form = useClientForm({ name });
  const runCreateClient = useService(createClient);

  async function saveClient(input: ClientInput): Promise<void> {
    onSelect(await runCreateClient(input));
    onClose();
  }

  return (
    <FormSheet title={t('clients.new')} form={form} onSubmit={saveClient} onClose={onClose}>
      <ClientFields form={form} />
    </FormSheet>
  );
}

interface ClientPickerSheetProps extends ClientSheetProps {
  selectedId: string | null;
  onAddNew: (name: string) => void;
}

function ClientPickerSheet({
  selectedId,
  onSelect,
  onAddNew,
  onClose,
}: ClientPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const clientList = useClientList({ query, hasOpenJobs: false });
  const clients = clientList.data;

  function selectClient(client: PickedClient): void {
    onClose();
    onSelect(client);
  }

  function addClient(): void {
    onClose();
    onAddNew(query.trim());
  }

  return (
    <Sheet
      title={t('fields.client')}
      onClose={onClose}
      searchField={
        <SearchField placeholder={t('clients.search')} value={query} onChange={setQuery} />
      }
      footer={
        <Button variant="secondary" icon="add" label={t('clients.new')} onPress={addClient} />
      }
    >
      {clients ? (
        <OptionList
          options={clients.map((client) => ({
            value: client,
            label: client.name,
            detail: joinDetails(client.address, client.phone),
          }))}
          value={clients.find((client) => client.id === selectedId) ?? null}
          onSelect={selectClient}
        />
      ) : (
        <QueryFallback query={clientList} />
      )}
      {clientList.loadMore && (
        <TextButton label={t('common.showMore')} onPress={clientList.loadMore} />
      )}
    </Sheet>
  );
}

export function ClientField({ form }: { form: SchemaForm<JobFormValues, JobInput> }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'clientId' });
  const currentClient = useClient(field.value).data;
  const [newName, setNewName] = useState<string | null>(null);

  function selectClient(client: PickedClient): void {
    field.onChange(client.id);
    // A location that the user typed stays. One that came from the previous client does not.
    const location = form.getValues('location').trim();
    if (location === '' || location === currentClient?.address) {
      form.setValue('location', client.address ?? '');
    }
  }

  return (
    <>
      <PickerField
        label={t('fields.client')}
        error={fieldState.error}
        valueText={currentClient?.name}
        renderSheet={(closeSheet) => (
          <ClientPickerSheet
            selectedId={field.value}
            onSelect={selectClient}
            onAddNew={setNewName}
            onClose={closeSheet}
          />
        )}
      />
      {newName !== null && (
        <NewClientSheet name={newName} onSelect={selectClient} onClose={() => setNewName(null)} />
      )}
    </>
  );
}
