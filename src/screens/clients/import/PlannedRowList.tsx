import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList } from '../../../components/GroupedList';
import { Icon } from '../../../components/Icon';
import { RowFrame } from '../../../components/ListRow';
import { ListHeader } from '../../../components/PagedList';
import { Section } from '../../../components/SectionHeader';
import { Column, Row } from '../../../components/Stack';
import { EmptyCard } from '../../../components/states/EmptyState';
import { StatStrip, StatTile } from '../../../components/StatTile';
import { Text } from '../../../components/Text';
import type { PlannedRow } from '../../../domain/clientImport/plan';
import { buildObject } from '../../../domain/collections';
import { joinDetails } from '../../../i18n/joinDetails';
import { useFormatter } from '../../../providers/RuntimeProvider';

const ROW_FILTERS = ['new', 'duplicate', 'faulty', 'warning'] as const;
type RowFilter = (typeof ROW_FILTERS)[number];

const REASON_STYLES = {
  new: { icon: 'warning-outline', color: 'warning' },
  duplicate: { icon: 'copy-outline', color: 'primary' },
  faulty: { icon: 'alert-circle-outline', color: 'error' },
} as const;

function matchesFilter({ status, reason }: PlannedRow, filter: RowFilter): boolean {
  return filter === 'warning' ? status === 'new' && reason !== null : status === filter;
}

function PlannedRowItem({ row }: { row: PlannedRow }): ReactElement {
  const { t } = useTranslation();
  const { name, phone, email, address, notes } = row.client;
  const { icon, color } = REASON_STYLES[row.status];
  const lines = [joinDetails(phone, email), address, joinDetails(...(notes?.split('\n') ?? []))];
  return (
    <RowFrame>
      <Column gap="xs">
        <Column>
          <Row align="baseline">
            <Text variant="bodyStrong" color={name ? 'text' : 'textMuted'} numberOfLines={2} grow>
              {name || t('clientCsv.noName')}
            </Text>
            <Text variant="caption" color="textMuted" isNumeric>
              {t('clientCsv.rowNumber', { rowNumber: row.rowNumber })}
            </Text>
          </Row>
          {lines.filter(Boolean).map((line, index) => (
            <Text key={index} variant="caption" color="textMuted" numberOfLines={3}>
              {line}
            </Text>
          ))}
        </Column>
        {row.reason !== null && (
          <Row align="flex-start">
            <Icon name={icon} size={16} color={color} />
            <Text variant="caption" color={color} grow>
              {t(`clientCsv.reasons.${row.reason}`, { rowNumber: row.firstRowNumber })}
            </Text>
          </Row>
        )}
      </Column>
    </RowFrame>
  );
}

/** The count of each outcome and the rows of the selected one, which scroll below `children`. */
export function PlannedRowList({
  plan,
  children,
}: PropsWithChildren<{ plan: PlannedRow[] }>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [selection, setSelection] = useState<{ plan: PlannedRow[]; filter: RowFilter }>();
  const rowsByFilter = useMemo(
    () => buildObject(ROW_FILTERS, (filter) => plan.filter((row) => matchesFilter(row, filter))),
    [plan],
  );
  const hasRows = (filter: RowFilter): boolean => rowsByFilter[filter].length > 0;
  // A selection does not outlive its plan.
  const activeFilter =
    selection?.plan === plan ? selection.filter : (ROW_FILTERS.find(hasRows) ?? 'new');

  return (
    <GroupedList
      query={{ data: rowsByFilter[activeFilter], isError: false, refetch: () => undefined }}
      keyExtractor={(row) => String(row.rowNumber)}
      header={
        <ListHeader>
          {children}
          <Section title={t('clientCsv.rows')}>
            <StatStrip>
              {ROW_FILTERS.filter((filter) => filter !== 'warning' || hasRows(filter)).map(
                (filter) => (
                  <StatTile
                    key={filter}
                    label={t(`clientCsv.filters.${filter}`)}
                    value={formatNumber(rowsByFilter[filter].length)}
                    color={filter === 'faulty' && hasRows(filter) ? 'error' : 'text'}
                    isSelected={filter === activeFilter}
                    onPress={() => setSelection({ plan, filter })}
                  />
                ),
              )}
            </StatStrip>
          </Section>
        </ListHeader>
      }
      emptyState={<EmptyCard message={t('clientCsv.noRows')} />}
      renderRow={(row) => <PlannedRowItem row={row} />}
    />
  );
}
