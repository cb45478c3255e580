import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { GroupedList } from '../../components/GroupedList';
import { Button, TextButton } from '../../components/controls/Button';
import { FilterChips } from '../../components/controls/Chips';
import { Fab } from '../../components/controls/Fab';
import { OverflowMenu } from '../../components/controls/OverflowMenu';
import { SearchField } from '../../components/controls/SearchField';
import { ListRow } from '../../components/ListRow';
import { ProgressSheet } from '../../components/overlays/ProgressSheet';
import { ListHeader } from '../../components/PagedList';
import { Screen, ScrollBody } from '../../components/Screen';
import { EmptyState, NoMatchState } from '../../components/states/EmptyState';
import { TabFallbackScreen } from '../../components/states/QueryFallback';
import { useClientList, useHasClients } from '../../hooks/clients';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDocumentShare } from '../../hooks/useDocumentShare';
import { joinDetails } from '../../i18n/joinDetails';
import { exportClients } from '../../services/exports/exportClients';
import type { ClientFilter } from '../../storage/clients';

const NO_FILTER: ClientFilter = { query: '', hasOpenJobs: false };

function ClientList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState(NO_FILTER);
  const clientList = useClientList(filter);

  return (
    <GroupedList
      query={clientList}
      keyExtractor={(client) => client.id}
      header={
        <ListHeader>
          <SearchField
            placeholder={t('clients.search')}
            value={filter.query}
            onChange={(query) => setFilter({ ...filter, query })}
          />
          <FilterChips
            options={[
              { value: false, label: t('common.all') },
              { value: true, label: t('clients.hasOpenJobs') },
            ]}
            value={filter.hasOpenJobs}
            onChange={(hasOpenJobs) => setFilter({ ...filter, hasOpenJobs })}
          />
        </ListHeader>
      }
      emptyState={<NoMatchState onClear={() => setFilter(NO_FILTER)} />}
      renderRow={(client) => (
        <ListRow
          leading={<Avatar name={client.name} />}
          title={client.name}
          subtitle={joinDetails(client.phone, t('common.jobCount', { count: client.jobCount }))}
          onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
        />
      )}
    />
  );
}

export function ClientsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { progress, shareDocument } = useDocumentShare();
  const hasClients = useHasClients();
  const openNewClient = (): void => navigation.navigate('NewClient');
  const openImport = (): void => navigation.navigate('ClientImport');

  if (hasClients.data === undefined) {
    return <TabFallbackScreen title={t('tabs.clients')} query={hasClients} />;
  }
  const isEmpty = !hasClients.data;

  return (
    <Screen
      title={t('tabs.clients')}
      isTab
      actions={
        <OverflowMenu
          variant="filled"
          items={[
            { icon: 'download-outline', label: t('clientCsv.import'), onPress: openImport },
            {
              icon: 'share-outline',
              label: t('clientCsv.export'),
              onPress: () => shareDocument(t('clientCsv.export'), exportClients),
              isHidden: isEmpty,
            },
          ]}
        />
      }
    >
      {isEmpty ? (
        <ScrollBody>
          <EmptyState
            icon="people-outline"
            title={t('clients.emptyTitle')}
            message={t('clients.emptyMessage')}
          >
            <Button label={t('clients.new')} onPress={openNewClient} />
            <TextButton label={t('clientCsv.import')} onPress={openImport} />
          </EmptyState>
        </ScrollBody>
      ) : (
        <>
          <ClientList />
          <Fab label={t('clients.new')} onPress={openNewClient} />
        </>
      )}
      {progress && <ProgressSheet {...progress} />}
    </Screen>
  );
}
