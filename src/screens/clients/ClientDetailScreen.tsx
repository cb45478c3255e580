import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { GroupedList } from '../../components/GroupedList';
import { Button, TextButton } from '../../components/controls/Button';
import { OverflowMenu } from '../../components/controls/OverflowMenu';
import { ListRow } from '../../components/ListRow';
import { useOverlays } from '../../components/overlays/useOverlays';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { EmptyCard } from '../../components/states/EmptyState';
import { RecordFallbackScreen } from '../../components/states/QueryFallback';
import { StatStrip, StatTile } from '../../components/StatTile';
import { getPaymentStatus } from '../../domain/payment';
import { useClient, useClientJobs, useClientTotals } from '../../hooks/clients';
import { useLookupName } from '../../hooks/lookups';
import { useService } from '../../hooks/useService';
import { joinDetails } from '../../i18n/joinDetails';
import type { ScreenProps } from '../../navigation/routes';
import { useFormatter } from '../../providers/RuntimeProvider';
import { deleteClient } from '../../services/clients';
import type { Job } from '../../storage/schema';
import { StatusBadge } from '../shared/StatusBadges';
import { ClientProfile } from './ClientProfile';

function HistoryRow({ job, onPress }: { job: Job; onPress: () => void }): ReactElement {
  const { formatMoney, formatShortDate } = useFormatter();
  const getLookupName = useLookupName();
  const paymentStatus = getPaymentStatus(job);
  return (
    <ListRow
      title={getLookupName(job.serviceTypeId)}
      subtitle={joinDetails(
        formatShortDate(job.scheduledDate),
        getLookupName(job.pestTypeId),
        formatMoney(job.priceMinor),
      )}
      trailing={
        <Column gap="xs" align="flex-end">
          <StatusBadge status={job.status} />
          {paymentStatus && paymentStatus !== 'paid' && <StatusBadge status={paymentStatus} />}
        </Column>
      }
      onPress={onPress}
    />
  );
}

export function ClientDetailScreen({
  navigation,
  route,
}: ScreenProps<'ClientDetail'>): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { askToDelete, showMessage } = useOverlays();
  const { clientId } = route.params;
  const clientQuery = useClient(clientId);
  const history = useClientJobs(clientId);
  const totals = useClientTotals(clientId).data;
  const runDeleteClient = useService(deleteClient);

  const client = clientQuery.data;
  if (!client) return <RecordFallbackScreen title={t('fields.client')} query={clientQuery} />;

  const confirmDelete = async (): Promise<void> => {
    if (history.data?.length) {
      await showMessage({
        title: t('clients.deleteBlockedTitle'),
        message: t('errors.clientHasJobs'),
      });
    } else if (
      await askToDelete({
        title: t('common.deleteNamed', { name: client.name }),
        message: t('common.cannotUndo'),
      })
    ) {
      navigation.goBack();
      await runDeleteClient(clientId);
    }
  };

  return (
    <Screen
      title={t('fields.client')}
      actions={
        <>
          <TextButton
            label={t('common.edit')}
            onPress={() => navigation.navigate('EditClient', { clientId })}
          />
          <OverflowMenu
            items={[
              {
                icon: 'trash-outline',
                label: t('clients.delete'),
                isDestructive: true,
                onPress: confirmDelete,
              },
            ]}
          />
        </>
      }
      footer={
        <Button label={t('jobs.new')} onPress={() => navigation.navigate('NewJob', { clientId })} />
      }
    >
      <GroupedList
        query={history}
        keyExtractor={(job) => job.id}
        header={
          <Column gap="sm">
            <ClientProfile client={client} />
            {client.notes !== null && <Banner tone="warning" message={client.notes} />}
            <StatStrip>
              <StatTile
                label={t('clients.lifetimeRevenue')}
                value={totals && formatMoney(totals.revenueMinor)}
              />
              <StatTile
                label={t('payments.unpaidTotal')}
                value={totals && formatMoney(totals.balanceMinor)}
                color={totals?.balanceMinor ? 'error' : 'text'}
              />
            </StatStrip>
            <SectionHeader
              title={t('clients.history')}
              detail={totals && t('common.jobCount', { count: totals.jobCount })}
            />
          </Column>
        }
        emptyState={<EmptyCard message={t('clients.noJobs')} />}
        renderRow={(job) => (
          <HistoryRow
            job={job}
            onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
          />
        )}
      />
    </Screen>
  );
}
