import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ActionTile } from '../../../components/controls/ActionTile';
import { Touchable } from '../../../components/controls/Touchable';
import { DetailRow } from '../../../components/DetailRow';
import { DateSheet } from '../../../components/overlays/DateSheet';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TitleRow } from '../../../components/TitleRow';
import type { LocalDate } from '../../../domain/dates';
import { isOpenStatus } from '../../../domain/jobStatus';
import { getPaymentStatus } from '../../../domain/payment';
import { useLookupName } from '../../../hooks/lookups';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useService } from '../../../hooks/useService';
import { joinDetails } from '../../../i18n/joinDetails';
import { useAppState, useDependencies, useFormatter } from '../../../providers/RuntimeProvider';
import { setCompletedDate } from '../../../services/jobStatus';
import { getActiveRepeat } from '../../../services/series';
import type { JobDetails } from '../../../storage/jobDetails';
import type { Job } from '../../../storage/schema';
import { StatusBadge } from '../../shared/StatusBadges';
import { formatRepeat } from '../formatRepeat';
import { useSignatureGuard } from '../useSignatureGuard';

function ContactTiles({ details: { job, client } }: { details: JobDetails }): ReactElement | null {
  const { t } = useTranslation();
  const { linkOpener } = useDependencies();
  const businessName = useAppState((state) => state.settings.businessName);
  const { name, phone } = client;
  const address = job.location ?? client.address;
  const message = businessName
    ? t('jobs.onMyWayFrom', { name, businessName })
    : t('jobs.onMyWay', { name });

  if (phone === null && address === null) return null;
  return (
    <Row wrap align="stretch">
      {phone !== null && (
        <>
          <ActionTile
            icon="call-outline"
            label={t('contact.call')}
            onPress={() => linkOpener.openDialer(phone)}
          />
          <ActionTile
            icon="chatbubble-outline"
            label={t('contact.sendText')}
            onPress={() => linkOpener.openTextMessage(phone, message)}
          />
        </>
      )}
      {address !== null && (
        <ActionTile
          icon="navigate-outline"
          label={t('contact.directions')}
          onPress={() => linkOpener.openDirections(address)}
        />
      )}
    </Row>
  );
}

function CompletedDateRow({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate, today } = useFormatter();
  const confirmSignedChange = useSignatureGuard(job.id);
  const runSetCompletedDate = useService(setCompletedDate);
  const [isOpen, setIsOpen] = useState(false);

  async function saveDate(date: LocalDate): Promise<void> {
    if (date !== job.completedDate && (await confirmSignedChange())) {
      await runSetCompletedDate(job.id, date);
    }
  }

  return (
    <>
      <DetailRow
        label={t('fields.completedDate')}
        value={job.completedDate && formatShortDate(job.completedDate, 'weekday')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateSheet
          title={t('fields.completedDate')}
          value={job.completedDate}
          isSelectable={(date) => date >= job.scheduledDate && date <= today}
          onSelect={saveDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function JobSummaryCard({
  details,
  onReschedule,
}: {
  details: JobDetails;
  onReschedule: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatSchedule } = useFormatter();
  const navigation = useAppNavigation();
  const getLookupName = useLookupName();
  const { job, client, series } = details;
  const repeat = getActiveRepeat(job, series);
  const paymentStatus = getPaymentStatus(job);

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}>
        <TitleRow title={client.name} badge={<StatusBadge status={job.status} />} />
        <Text variant="secondary">
          {joinDetails(getLookupName(job.pestTypeId), getLookupName(job.serviceTypeId))}
        </Text>
      </Touchable>
      <DetailRow
        label={t('jobs.scheduled')}
        value={formatSchedule(job.scheduledDate, job.scheduledTime, 'weekday')}
        onPress={isOpenStatus(job.status) ? onReschedule : undefined}
      />
      <CompletedDateRow job={job} />
      <DetailRow label={t('repeat.label')} value={repeat && formatRepeat(repeat, t)} />
      <DetailRow label={t('fields.location')} value={job.location} />
      <DetailRow
        label={t('fields.price')}
        isNumeric
        value={formatMoney(job.priceMinor)}
        badge={paymentStatus && <StatusBadge status={paymentStatus} />}
      />
      <ContactTiles details={details} />
    </Card>
  );
}
