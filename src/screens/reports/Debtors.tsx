import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { ListHeader } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyCard } from '../../components/states/EmptyState';
import { QueryFallback } from '../../components/states/QueryFallback';
import { StatTile } from '../../components/StatTile';
import { useDebtors, useUnpaidTotal } from '../../hooks/reports';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { joinDetails } from '../../i18n/joinDetails';
import { useFormatter } from '../../providers/RuntimeProvider';
import type { Debtor } from '../../storage/debtors';
import { ReportCard, ReportRows } from './ReportCard';

const CARD_ROW_COUNT = 5;

function DebtorRow({ debtor }: { debtor: Debtor }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatShortDate } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={debtor.name}
      subtitle={joinDetails(
        t('reports.debtors.since', { date: formatShortDate(debtor.owingSince) }),
        t('common.jobCount', { count: debtor.jobCount }),
      )}
      value={formatMoney(debtor.balanceMinor)}
      onPress={() => navigation.navigate('ClientDetail', { clientId: debtor.clientId })}
    />
  );
}

export function DebtorsCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useDebtors();
  const debtors = query.data;

  if (!debtors) return <QueryFallback query={query} />;
  return (
    <ReportCard
      title={t('reports.debtors.title')}
      description={t('reports.debtors.description')}
      emptyMessage={debtors.length === 0 && t('reports.debtors.empty')}
      onViewAll={debtors.length > 0 ? () => navigation.navigate('Debtors') : undefined}
    >
      <ReportRows>
        {debtors.slice(0, CARD_ROW_COUNT).map((debtor) => (
          <DebtorRow key={debtor.clientId} debtor={debtor} />
        ))}
      </ReportRows>
    </ReportCard>
  );
}

export function DebtorsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const query = useDebtors();
  const unpaidMinor = useUnpaidTotal().data;
  return (
    <Screen title={t('reports.debtors.title')}>
      <GroupedList
        query={query}
        keyExtractor={(debtor) => debtor.clientId}
        header={
          <ListHeader>
            <StatTile
              label={t('payments.unpaidTotal')}
              value={unpaidMinor === undefined ? undefined : formatMoney(unpaidMinor)}
            />
          </ListHeader>
        }
        emptyState={<EmptyCard message={t('reports.debtors.empty')} />}
        renderRow={(debtor) => <DebtorRow debtor={debtor} />}
      />
    </Screen>
  );
}
