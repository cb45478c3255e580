import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { joinDetails } from '../../i18n/joinDetails';
import { useFormatter } from '../../providers/RuntimeProvider';
import type { LookupTotal, ProductTotal, TopClient } from '../../storage/reports';
import { ExpenseSheet } from './ExpenseSheet';
import { BarList, ReportCard, ReportRows } from './ReportCard';

export function ExpensesCard({ totals }: { totals: LookupTotal[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useAppNavigation();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <ReportCard
      title={t('reports.expenses.title')}
      description={t('reports.expenses.description')}
      onViewAll={() => navigation.navigate('Expenses')}
    >
      {totals.length === 0 && <Text variant="secondary">{t('reports.expenses.empty')}</Text>}
      <BarList totals={totals} formatTotal={formatMoney} />
      <Button
        variant="secondary"
        icon="add"
        label={t('expenses.new')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && <ExpenseSheet onClose={() => setIsAdding(false)} />}
    </ReportCard>
  );
}

export function JobCountCard({
  title,
  totals,
}: {
  title: string;
  totals: LookupTotal[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <ReportCard
      title={title}
      description={t('reports.jobCounts.description')}
      emptyMessage={totals.length === 0 && t('reports.noJobs')}
    >
      <BarList totals={totals} formatTotal={formatNumber} />
    </ReportCard>
  );
}

export function TopClientsCard({ clients }: { clients: TopClient[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <ReportCard
      title={t('reports.topClients.title')}
      description={t('reports.topClients.description')}
      emptyMessage={clients.length === 0 && t('reports.noJobs')}
    >
      <ReportRows>
        {clients.map((client, index) => (
          <ListRow
            key={client.id}
            leading={
              <Text variant="labelStrong" color="textMuted" isNumeric>
                {index + 1}
              </Text>
            }
            title={client.name}
            subtitle={t('common.jobCount', { count: client.jobCount })}
            value={formatMoney(client.revenueMinor)}
            onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
          />
        ))}
      </ReportRows>
    </ReportCard>
  );
}

export function ConsumptionCard({ products }: { products: ProductTotal[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <ReportCard
      title={t('reports.consumption.title')}
      description={t('reports.consumption.description')}
      emptyMessage={products.length === 0 && t('reports.consumption.empty')}
    >
      <ReportRows>
        {products.map((product) => (
          <ListRow
            key={product.id}
            title={product.name}
            subtitle={joinDetails(
              formatQuantity(product.quantityMicro, product.unit),
              t('reports.consumption.applications', { count: product.applicationCount }),
            )}
            value={formatMoney(product.costMinor)}
            onPress={() => navigation.navigate('ChemicalDetail', { chemicalId: product.id })}
          />
        ))}
      </ReportRows>
    </ReportCard>
  );
}
