import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Surface } from '../../../components/Card';
import { Touchable, type TouchableProps } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/Icon';
import { Row, SplitRow } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { isOpenStatus } from '../../../domain/jobStatus';
import { getPaymentStatus } from '../../../domain/payment';
import { useLookupName } from '../../../hooks/lookups';
import { joinDetails } from '../../../i18n/joinDetails';
import { useFormatter } from '../../../providers/RuntimeProvider';
import type { JobSummary } from '../../../storage/jobList';
import { SPACING } from '../../../theme/metrics';
import { StatusBadge } from '../../shared/StatusBadges';

const Content = styled(Touchable)`
  gap: ${SPACING.xs}px;
  padding: ${SPACING.md}px ${SPACING.lg}px;
`;

const Facts = styled(Row)`
  row-gap: 0;
`;

const Fact = styled(Row)`
  max-width: 100%;
`;

export function JobCard({
  job,
  ...touchableProps
}: TouchableProps & { job: JobSummary }): ReactElement {
  const { formatMoney, formatSchedule, today } = useFormatter();
  const getLookupName = useLookupName();
  const paymentStatus = getPaymentStatus(job);
  const isOverdue = isOpenStatus(job.status) && job.scheduledDate < today;
  const dateColor = isOverdue ? 'error' : 'textMuted';

  return (
    <Surface>
      <Content {...touchableProps}>
        <Row align="flex-start">
          <Text variant="bodyStrong" numberOfLines={2} grow>
            {job.clientName}
          </Text>
          <StatusBadge status={job.status} />
        </Row>
        <SplitRow>
          <Text variant="secondary" numberOfLines={2}>
            {joinDetails(getLookupName(job.pestTypeId), getLookupName(job.serviceTypeId))}
          </Text>
          {paymentStatus && paymentStatus !== 'paid' && <StatusBadge status={paymentStatus} />}
        </SplitRow>
        <Row align="flex-end">
          <Facts wrap grow>
            <Fact gap="xs">
              <Icon
                name={isOverdue ? 'alert-circle-outline' : 'calendar-clear-outline'}
                size={14}
                color={dateColor}
              />
              <Text variant="caption" color={dateColor}>
                {formatSchedule(job.scheduledDate, job.scheduledTime)}
              </Text>
            </Fact>
            {job.location !== null && (
              <Fact gap="xs">
                <Icon name="location-outline" size={14} />
                <Text variant="caption" color="textMuted" numberOfLines={1}>
                  {job.location}
                </Text>
              </Fact>
            )}
          </Facts>
          <Text variant="labelStrong" isNumeric>
            {formatMoney(job.priceMinor)}
          </Text>
        </Row>
      </Content>
    </Surface>
  );
}
