import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextButton } from '../../../components/controls/Button';
import { Fab } from '../../../components/controls/Fab';
import { IconButton } from '../../../components/controls/IconButton';
import { PickerSheet } from '../../../components/overlays/PickerSheet';
import { Screen, ScrollBody } from '../../../components/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { TabFallbackScreen } from '../../../components/states/QueryFallback';
import { useHasJobs } from '../../../hooks/jobs';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useService } from '../../../hooks/useService';
import { useFormatter } from '../../../providers/RuntimeProvider';
import { generateSampleData } from '../../../services/sample/generateSampleData';
import { JOB_SORTS, type JobFilter } from '../../../storage/jobList';
import { CLEARED_FILTER, JobList } from './JobList';

function EmptyJobsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runGenerateSampleData = useService(generateSampleData);
  return (
    <Screen title={t('tabs.jobs')} isTab>
      <ScrollBody>
        <EmptyState
          icon="clipboard-outline"
          title={t('jobs.emptyTitle')}
          message={t('jobs.emptyMessage')}
        >
          <Button label={t('common.create')} onPress={() => navigation.navigate('NewJob', {})} />
          <TextButton label={t('sample.generate')} onPress={runGenerateSampleData} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}

function JobListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { today } = useFormatter();
  const [choices, setChoices] = useState<Omit<JobFilter, 'today'>>({
    ...CLEARED_FILTER,
    date: null,
    sort: 'agenda',
  });
  const [isSortOpen, setIsSortOpen] = useState(false);
  const { date, sort } = choices;
  const changeFilter = (changes: Partial<JobFilter>): void =>
    setChoices({ ...choices, ...changes });

  return (
    <Screen
      title={t('tabs.jobs')}
      isTab
      actions={
        <>
          <IconButton
            icon="calendar-outline"
            variant={date ? 'active' : 'filled'}
            label={t(date ? 'jobs.hideCalendar' : 'jobs.showCalendar')}
            onPress={() => changeFilter({ ...CLEARED_FILTER, date: date ? null : today })}
          />
          <IconButton
            icon="swap-vertical-outline"
            variant="filled"
            label={t('jobs.sort')}
            onPress={() => setIsSortOpen(true)}
          />
        </>
      }
    >
      {/* The key returns the list to its top when a header button changes it. */}
      <JobList
        key={`${sort}-${date === null}`}
        filter={{ ...choices, today }}
        onChange={changeFilter}
      />
      <Fab
        label={t('jobs.new')}
        onPress={() => navigation.navigate('NewJob', { date: date ?? undefined })}
      />
      {isSortOpen && (
        <PickerSheet
          title={t('jobs.sort')}
          options={JOB_SORTS.map((value) => ({ value, label: t(`jobs.sorts.${value}`) }))}
          value={sort}
          onSelect={(value) => changeFilter({ sort: value })}
          onClose={() => setIsSortOpen(false)}
        />
      )}
    </Screen>
  );
}

export function JobsScreen(): ReactElement {
  const { t } = useTranslation();
  const hasJobs = useHasJobs();
  if (hasJobs.data === undefined) {
    return <TabFallbackScreen title={t('tabs.jobs')} query={hasJobs} />;
  }
  return hasJobs.data ? <JobListScreen /> : <EmptyJobsScreen />;
}
