import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Card, RowGroup } from '../../../components/Card';
import { TextButton } from '../../../components/controls/Button';
import { NavigationRow } from '../../../components/NavigationRow';
import { DateSheet } from '../../../components/overlays/DateSheet';
import { Screen, ScrollBody } from '../../../components/Screen';
import { Section } from '../../../components/SectionHeader';
import { RecordFallbackScreen } from '../../../components/states/QueryFallback';
import { Text } from '../../../components/Text';
import { useJobDetails } from '../../../hooks/jobs';
import { useService } from '../../../hooks/useService';
import type { ScreenProps } from '../../../navigation/routes';
import { rescheduleJob } from '../../../services/jobs';
import { PaymentSection } from '../payments/PaymentSection';
import { NewPaymentSheet } from '../payments/PaymentSheets';
import { PhotoSection } from '../photos/PhotoSection';
import { RecordSection } from '../record/RecordSection';
import { UsageSection } from '../usages/UsageSection';
import { JobMenu } from './JobMenu';
import { JobSummaryCard } from './JobSummaryCard';
import { NextStepButton } from './NextStepButton';

export function JobDetailScreen({ navigation, route }: ScreenProps<'JobDetail'>): ReactElement {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const query = useJobDetails(jobId);
  const runRescheduleJob = useService(rescheduleJob);
  const [openSheet, setOpenSheet] = useState<'reschedule' | 'payment' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const details = query.data;
  if (!details) return <RecordFallbackScreen title={t('jobs.title')} query={query} />;
  const { job, client, signature } = details;

  return (
    <Screen
      title={t('jobs.title')}
      actions={
        <>
          <TextButton
            label={t('common.edit')}
            onPress={() => navigation.navigate('EditJob', { jobId })}
          />
          <JobMenu details={details} onReschedule={() => setOpenSheet('reschedule')} />
        </>
      }
      footer={<NextStepButton job={job} onRecordPayment={() => setOpenSheet('payment')} />}
    >
      <ScrollBody>
        <JobSummaryCard details={details} onReschedule={() => setOpenSheet('reschedule')} />
        {client.notes !== null && <Banner tone="warning" message={client.notes} />}
        {job.status === 'completed' && (
          <RowGroup>
            <NavigationRow
              icon="document-text-outline"
              label={t('serviceReport.title')}
              value={signature ? t('serviceReport.signed') : undefined}
              onPress={() => navigation.navigate('ServiceReport', { jobId })}
            />
            <NavigationRow
              icon="calendar-outline"
              label={t('jobs.bookFollowUp')}
              onPress={() => navigation.navigate('NewJob', { followUpOf: jobId })}
            />
          </RowGroup>
        )}
        {job.notes !== null && (
          <Section title={t('common.notes')}>
            <Card>
              <Text variant="secondary">{job.notes}</Text>
            </Card>
          </Section>
        )}
        <PhotoSection details={details} />
        <UsageSection details={details} />
        <PaymentSection details={details} onAdd={() => setOpenSheet('payment')} />
        <RecordSection details={details} />
      </ScrollBody>
      {openSheet === 'reschedule' && (
        <DateSheet
          title={t('jobs.reschedule')}
          value={job.scheduledDate}
          onSelect={(date) => runRescheduleJob(jobId, date)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'payment' && <NewPaymentSheet job={job} onClose={closeSheet} />}
    </Screen>
  );
}
