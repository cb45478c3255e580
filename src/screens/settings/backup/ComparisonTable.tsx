import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Inset } from '../../../components/Card';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { splitDateTime, toLocalDateTime } from '../../../domain/dates';
import { useFormatter } from '../../../providers/RuntimeProvider';
import type { InspectedBackup } from '../../../services/backup/inspectBackup';

const COUNTED_TABLES = [
  { tableName: 'jobs', labelKey: 'tabs.jobs' },
  { tableName: 'clients', labelKey: 'tabs.clients' },
  { tableName: 'chemicals', labelKey: 'backup.confirm.chemicals' },
  { tableName: 'expenses', labelKey: 'expenses.title' },
  { tableName: 'jobPhotos', labelKey: 'photos.title' },
] as const;

interface ComparisonRowProps {
  label: string;
  currentValue: string;
  backupValue: string;
}

function ComparisonRow({ label, currentValue, backupValue }: ComparisonRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      align="flex-start"
      aria-label={t('backup.confirm.row', { label, currentValue, backupValue })}
    >
      <Text variant="secondary" color="textMuted" grow>
        {label}
      </Text>
      <Text variant="secondary" align="right" grow>
        {currentValue}
      </Text>
      <Text variant="labelStrong" align="right" grow>
        {backupValue}
      </Text>
    </Row>
  );
}

/** The date and row counts of the phone's data beside those of `backup`. */
export function ComparisonTable({ backup }: { backup: InspectedBackup }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatShortDate, formatTime } = useFormatter();
  const { lastChangedAt, rowCounts } = backup.current;

  function formatTimestamp(timestamp: string): string {
    const { date, time } = splitDateTime(toLocalDateTime(timestamp));
    return `${formatShortDate(date)}\n${formatTime(time)}`;
  }

  return (
    <Inset>
      <Row aria-hidden align="flex-end">
        <Column grow />
        <Text variant="captionStrong" color="textMuted" align="right" grow>
          {t('backup.confirm.current')}
        </Text>
        <Text variant="captionStrong" color="primary" align="right" grow>
          {t('backup.confirm.backup')}
        </Text>
      </Row>
      <ComparisonRow
        label={t('fields.date')}
        currentValue={lastChangedAt ? formatTimestamp(lastChangedAt) : t('common.none')}
        backupValue={formatTimestamp(backup.exportedAt)}
      />
      {COUNTED_TABLES.map(({ tableName, labelKey }) => (
        <ComparisonRow
          key={tableName}
          label={t(labelKey)}
          currentValue={formatNumber(rowCounts[tableName])}
          backupValue={formatNumber(backup.tables[tableName].length)}
        />
      ))}
    </Inset>
  );
}
