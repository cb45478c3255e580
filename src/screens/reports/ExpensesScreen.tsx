import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/controls/Button';
import { Fab } from '../../components/controls/Fab';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { toYearMonth, type YearMonth } from '../../domain/dates';
import { useExpenseList, useExpenseTotal } from '../../hooks/expenses';
import { useLookupName } from '../../hooks/lookups';
import { joinDetails } from '../../i18n/joinDetails';
import { useFormatter } from '../../providers/RuntimeProvider';
import type { Expense } from '../../storage/schema';
import { ExpenseSheet } from './ExpenseSheet';

function MonthHeader({ month }: { month: YearMonth }): ReactElement {
  const { formatDate, formatMoney } = useFormatter();
  const totalMinor = useExpenseTotal(month).data;
  return (
    <SectionHeader
      title={formatDate(month, 'monthYear')}
      detail={totalMinor === undefined ? undefined : formatMoney(totalMinor)}
    />
  );
}

export function ExpensesScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const getLookupName = useLookupName();
  const expenseList = useExpenseList();
  const [sheet, setSheet] = useState<{ expense?: Expense } | null>(null);

  return (
    <Screen title={t('expenses.title')}>
      <GroupedList
        query={expenseList}
        keyExtractor={(expense) => expense.id}
        header={
          <Banner
            tone="primary"
            icon="information-circle-outline"
            message={t('expenses.chemicalsNote')}
          />
        }
        emptyState={
          <EmptyState
            icon="receipt-outline"
            title={t('expenses.emptyTitle')}
            message={t('expenses.emptyMessage')}
          >
            <Button label={t('expenses.new')} onPress={() => setSheet({})} />
          </EmptyState>
        }
        grouping={{
          getKey: (expense) => toYearMonth(expense.date),
          renderHeader: (month) => <MonthHeader month={month} />,
        }}
        renderRow={(expense) => (
          <ListRow
            title={getLookupName(expense.categoryId)}
            subtitle={joinDetails(formatDate(expense.date, 'dayMonth'), expense.note)}
            value={formatMoney(expense.amountMinor)}
            onPress={() => setSheet({ expense })}
          />
        )}
      />
      {expenseList.data?.length !== 0 && (
        <Fab label={t('expenses.new')} onPress={() => setSheet({})} />
      )}
      {sheet && <ExpenseSheet expense={sheet.expense} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
