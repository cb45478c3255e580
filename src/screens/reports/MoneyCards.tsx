import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Column, SplitRow } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { YearMonth } from '../../domain/dates';
import { useFormatter } from '../../providers/RuntimeProvider';
import type { Report } from '../../storage/reports';
import { ReportCard } from './ReportCard';
import { RevenueChart } from './RevenueChart';

/** A longer amount does not fit a 320 dp screen at the display size. */
const MAX_DISPLAY_LENGTH = 14;

interface RevenueCardProps {
  report: Report;
  month: YearMonth | null;
  onMonthChange: (month: YearMonth | null) => void;
}

export function RevenueCard({ report, month, onMonthChange }: RevenueCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const revenue = formatMoney(report.revenueMinor);
  return (
    <Card>
      <Column accessible aria-label={`${t('fields.revenue')}, ${revenue}`}>
        <Text variant="caption" color="textMuted">
          {t('fields.revenue')}
        </Text>
        <Text
          variant={revenue.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
          isNumeric
          maxFontSizeMultiplier={1.1}
        >
          {revenue}
        </Text>
      </Column>
      <RevenueChart months={report.months} selectedMonth={month} onSelect={onMonthChange} />
      <Text variant="caption" color="textMuted">
        {t('reports.revenueDescription')}
      </Text>
    </Card>
  );
}

export function ProfitCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const isLoss = report.netMinor < 0;
  const netLabel = t(isLoss ? 'reports.profit.netLoss' : 'reports.profit.netProfit');
  const net = formatMoney(report.netMinor);
  return (
    <ReportCard title={t('reports.profit.title')} description={t('reports.profit.description')}>
      <Column gap="sm">
        <DetailRow label={t('fields.revenue')} isNumeric value={formatMoney(report.revenueMinor)} />
        <DetailRow
          label={t('expenses.title')}
          isNumeric
          value={formatMoney(-report.expensesMinor)}
        />
        <DetailRow
          label={t('fields.chemicalCost')}
          isNumeric
          value={formatMoney(-report.chemicalCostMinor)}
        />
      </Column>
      <Divider />
      <SplitRow accessible aria-label={`${netLabel}, ${net}`}>
        <Text variant="bodyStrong">{netLabel}</Text>
        <Text
          variant="title"
          color={isLoss ? 'error' : 'success'}
          isNumeric
          maxFontSizeMultiplier={1.1}
        >
          {net}
        </Text>
      </SplitRow>
    </ReportCard>
  );
}

export function ReceivedCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <ReportCard title={t('fields.received')} description={t('reports.receivedDescription')}>
      <Text variant="title" isNumeric maxFontSizeMultiplier={1.1}>
        {formatMoney(report.receivedMinor)}
      </Text>
    </ReportCard>
  );
}
