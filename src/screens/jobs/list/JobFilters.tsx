import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Surface } from '../../../components/Card';
import { Calendar } from '../../../components/controls/Calendar';
import { FilterChips } from '../../../components/controls/Chips';
import { SearchField } from '../../../components/controls/SearchField';
import { Column } from '../../../components/Stack';
import { StatStrip, StatTile } from '../../../components/StatTile';
import { toYearMonth } from '../../../domain/dates';
import { JOB_STATUSES } from '../../../domain/enums';
import { useJobCountsByDay, useJobTiles } from '../../../hooks/jobs';
import { useFormatter } from '../../../providers/RuntimeProvider';
import type { JobFilter, JobTile } from '../../../storage/jobList';
import { SPACING } from '../../../theme/metrics';

export interface JobFilterProps {
  filter: JobFilter;
  onChange: (changes: Partial<JobFilter>) => void;
}

const CalendarCard = styled(Surface)`
  padding: ${SPACING.sm}px;
`;

function JobCalendar({ filter, onChange }: JobFilterProps): ReactElement {
  const { t } = useTranslation();
  const [month, setMonth] = useState(toYearMonth(filter.date ?? filter.today));
  const days = useJobCountsByDay(month).data ?? [];
  const marks = new Map(
    days.map(({ date, jobCount }) => [date, t('common.jobCount', { count: jobCount })]),
  );
  return (
    <CalendarCard>
      <Calendar
        month={month}
        onMonthChange={setMonth}
        selectedDate={filter.date}
        marks={marks}
        onSelect={(date) => onChange({ date })}
      />
    </CalendarCard>
  );
}

function JobTileStrip({ filter, onChange }: JobFilterProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  const tiles = useJobTiles(filter.today).data;

  function getToggleProps(tile: JobTile): { isSelected: boolean; onPress: () => void } {
    const isSelected = filter.tile === tile;
    return {
      isSelected,
      onPress: () => onChange({ tile: isSelected ? null : tile, status: null }),
    };
  }

  return (
    <StatStrip>
      <StatTile
        label={t('jobs.doneToday')}
        value={
          tiles &&
          t('common.position', {
            index: tiles.doneTodayCount,
            total: tiles.doneTodayCount + tiles.openTodayCount,
          })
        }
        {...getToggleProps('doneToday')}
      />
      <StatTile
        label={t('jobs.sections.overdue')}
        value={tiles && formatNumber(tiles.overdueCount)}
        color={tiles?.overdueCount ? 'error' : 'text'}
        {...getToggleProps('overdue')}
      />
      <StatTile
        label={t('payments.unpaidTotal')}
        value={tiles && formatMoney(tiles.unpaidMinor)}
        {...getToggleProps('unpaid')}
      />
    </StatStrip>
  );
}

export function JobFilters(props: JobFilterProps): ReactElement {
  const { t } = useTranslation();
  const { filter, onChange } = props;
  const statusOptions = JOB_STATUSES.map((status) => ({
    value: status,
    label: t(`status.${status}`),
  }));
  return (
    <Column gap="sm">
      {filter.date ? <JobCalendar {...props} /> : <JobTileStrip {...props} />}
      {!filter.date && (
        <SearchField
          placeholder={t('jobs.search')}
          value={filter.query}
          onChange={(query) => onChange({ query })}
        />
      )}
      <FilterChips
        options={[{ value: null, label: t('common.all') }, ...statusOptions]}
        value={filter.status}
        onChange={(status) => onChange({ status, tile: null })}
      />
    </Column>
  );
}
