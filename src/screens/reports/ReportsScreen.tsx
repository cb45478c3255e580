import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import { OverflowMenu } from '../../components/controls/OverflowMenu';
import { MonthStepper, Stepper } from '../../components/controls/Stepper';
import { ProgressSheet } from '../../components/overlays/ProgressSheet';
import { Screen, ScrollBody } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { QueryFallback } from '../../components/states/QueryFallback';
import { getYear, type Period } from '../../domain/dates';
import { useReport } from '../../hooks/reports';
import { useDocumentShare } from '../../hooks/useDocumentShare';
import { useFormatter } from '../../providers/RuntimeProvider';
import { exportReport, REPORT_EXPORT_KINDS } from '../../services/exports/exportReport';
import { ConsumptionCard, ExpensesCard, JobCountCard, TopClientsCard } from './BreakdownCards';
import { DebtorsCard } from './Debtors';
import { ProfitCard, ReceivedCard, RevenueCard } from './MoneyCards';

const EXPORT_ICONS = {
  applications: 'document-text-outline',
  products: 'flask-outline',
  jobs: 'clipboard-outline',
  expenses: 'receipt-outline',
} as const;

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const { progress, shareDocument } = useDocumentShare();
  const { today, formatDate } = useFormatter();
  const [selectedPeriod, setSelectedPeriod] = useState<Period | null>(null);
  const year = String(getYear(selectedPeriod ?? today));
  const period = selectedPeriod ?? year;
  const month = period === year ? null : period;
  const query = useReport(period);
  const report = query.data;

  return (
    <Screen
      title={t('tabs.reports')}
      isTab
      footer={
        month && (
          <Row>
            <Column grow>
              <MonthStepper month={month} onChange={setSelectedPeriod} />
            </Column>
            <IconButton
              icon="close"
              variant="filled"
              label={t('reports.wholeYear')}
              onPress={() => setSelectedPeriod(year)}
            />
          </Row>
        )
      }
      actions={
        <>
          <Stepper
            label={year}
            previousLabel={t('reports.previousYear')}
            nextLabel={t('reports.nextYear')}
            onStep={(step) => setSelectedPeriod(String(Number(year) + step))}
          />
          <OverflowMenu
            icon="share-outline"
            variant="filled"
            title={t('exports.title', { period: month ? formatDate(month, 'monthYear') : year })}
            items={REPORT_EXPORT_KINDS.map((kind) => ({
              icon: EXPORT_ICONS[kind],
              label: t(`exports.${kind}`),
              onPress: () =>
                shareDocument(t(`exports.${kind}`), (context, task) =>
                  exportReport(context, kind, period, task),
                ),
            }))}
          />
        </>
      }
    >
      <ScrollBody>
        {report ? (
          <>
            <RevenueCard
              report={report}
              month={month}
              onMonthChange={(newMonth) => setSelectedPeriod(newMonth ?? year)}
            />
            <ProfitCard report={report} />
            <ExpensesCard totals={report.expensesByCategory} />
            <ReceivedCard report={report} />
            <DebtorsCard />
            <JobCountCard
              title={t('reports.jobCounts.byPestType')}
              totals={report.jobsByPestType}
            />
            <JobCountCard
              title={t('reports.jobCounts.byServiceType')}
              totals={report.jobsByServiceType}
            />
            <TopClientsCard clients={report.topClients} />
            <ConsumptionCard products={report.products} />
          </>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollBody>
      {progress && <ProgressSheet {...progress} />}
    </Screen>
  );
}
