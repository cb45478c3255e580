import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { PagedList } from '../../../components/PagedList';
import { Section, SectionHeader } from '../../../components/SectionHeader';
import { EmptyCard, NoMatchState } from '../../../components/states/EmptyState';
import { useDayTotals, useJobList } from '../../../hooks/jobs';
import { joinDetails } from '../../../i18n/joinDetails';
import { useFormatter } from '../../../providers/RuntimeProvider';
import type { JobFilter, JobSectionName, JobSummary } from '../../../storage/jobList';
import { SPACING } from '../../../theme/metrics';
import { JobFilters, type JobFilterProps } from './JobFilters';
import { JobListItem } from './JobListItem';

export const CLEARED_FILTER = { query: '', status: null, tile: null };

const ItemFrame = styled.View`
  padding-bottom: ${SPACING.sm}px;
`;

/** Puts the name of each section before its first job. */
function insertSectionNames(jobs: JobSummary[]): (JobSummary | JobSectionName)[] {
  return jobs.flatMap((job, index) =>
    job.section === jobs[index - 1]?.section ? [job] : [job.section, job],
  );
}

function useDayTitle({ date, today }: JobFilter): string {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const day = date ?? today;
  const dayText = formatShortDate(day, 'weekday');
  return day === today ? t('jobs.sections.today', { date: dayText }) : dayText;
}

function DayHeader({ filter }: { filter: JobFilter }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const totals = useDayTotals(filter).data;
  return (
    <SectionHeader
      title={useDayTitle(filter)}
      detail={
        totals &&
        joinDetails(
          t('common.jobCount', { count: totals.jobCount }),
          formatMoney(totals.priceMinor),
        )
      }
    />
  );
}

function JobSectionHeader({
  name,
  filter,
}: {
  name: JobSectionName;
  filter: JobFilter;
}): ReactElement {
  const { t } = useTranslation();
  if (name === 'today' || name === 'day') return <DayHeader filter={filter} />;
  if (name === 'all') return <SectionHeader title={t(`jobs.sorts.${filter.sort}`)} />;
  return (
    <SectionHeader
      title={t(`jobs.sections.${name}`)}
      color={name === 'overdue' ? 'error' : undefined}
    />
  );
}

export function JobList({ filter, onChange }: JobFilterProps): ReactElement {
  const { t } = useTranslation();
  const jobList = useJobList(filter);
  const rows = useMemo(() => jobList.data && insertSectionNames(jobList.data), [jobList.data]);
  const dayTitle = useDayTitle(filter);

  return (
    <PagedList
      query={{ ...jobList, data: rows }}
      header={<JobFilters filter={filter} onChange={onChange} />}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <JobSectionHeader name={row} filter={filter} />
        ) : (
          <ItemFrame>
            <JobListItem job={row} />
          </ItemFrame>
        )
      }
      emptyState={
        filter.date && !filter.status ? (
          <Section title={dayTitle}>
            <EmptyCard message={t('jobs.emptyDay')} />
          </Section>
        ) : (
          <NoMatchState onClear={() => onChange(CLEARED_FILTER)} />
        )
      }
    />
  );
}
