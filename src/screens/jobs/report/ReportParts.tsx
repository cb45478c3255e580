// The parts of a service report. None may show private notes or chemical costs.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Inset } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Column, Row, SplitRow } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { getBalanceMinor } from '../../../domain/payment';
import { formatReportNumber } from '../../../domain/reportLayout';
import { SIGNATURE_SIZE } from '../../../domain/signature';
import { useLookupName } from '../../../hooks/lookups';
import { joinDetails } from '../../../i18n/joinDetails';
import { useFormatter } from '../../../providers/RuntimeProvider';
import type { JobDetails } from '../../../storage/jobDetails';
import type { Job, JobRecord, JobSignature } from '../../../storage/schema';
import type { UsageWithChemical } from '../../../storage/usages';
import { SPACING } from '../../../theme/metrics';
import { getColor } from '../../../theme/theme';
import { FactGrid } from './FactGrid';
import { SignatureDrawing } from './SignatureDrawing';

const HeaderFrame = styled(Column)`
  padding-bottom: ${SPACING.md}px;
  border-bottom-width: 3px;
  border-bottom-color: ${getColor('primary')};
`;

const SignatureLine = styled.View`
  width: ${SIGNATURE_SIZE.width / 3}px;
  height: ${SIGNATURE_SIZE.height / 3}px;
  border-bottom-width: 1px;
  border-bottom-color: ${getColor('inputBorder')};
`;

export function ReportHeader({ record }: { record: JobRecord }): ReactElement {
  const { t } = useTranslation();
  const { reportNumber, businessName } = record;
  const contact = joinDetails(record.businessAddress, record.businessPhone, record.businessEmail);
  return (
    <HeaderFrame gap="xs">
      <SplitRow>
        <Text variant="title" color="primary">
          {t('serviceReport.title')}
        </Text>
        <Text variant="labelStrong" isNumeric>
          {reportNumber === null
            ? t('serviceReport.sample')
            : t('serviceReport.number', { number: formatReportNumber(reportNumber) })}
        </Text>
      </SplitRow>
      {businessName !== null && <Text variant="heading">{businessName}</Text>}
      {contact !== '' && (
        <Text variant="caption" color="textMuted">
          {contact}
        </Text>
      )}
      <FactGrid
        facts={{
          businessLicense: record.businessLicense,
          applicatorName: record.applicatorName,
          applicatorLicense: record.applicatorLicense,
        }}
      />
    </HeaderFrame>
  );
}

export function VisitFacts({
  details: { job, observations },
  record,
}: {
  details: JobDetails;
  record: JobRecord;
}): ReactElement {
  const { formatDate, formatDateTime } = useFormatter();
  const getLookupName = useLookupName();
  return (
    <FactGrid
      facts={{
        client: record.clientName,
        location: job.location,
        clientAddress: record.clientAddress === job.location ? null : record.clientAddress,
        clientPhone: record.clientPhone,
        completedDate: job.completedDate && formatDate(job.completedDate),
        startedAt: job.startedAt && formatDateTime(job.startedAt),
        finishedAt: job.finishedAt && formatDateTime(job.finishedAt),
        pestType: getLookupName(job.pestTypeId),
        serviceType: getLookupName(job.serviceTypeId),
        areaSize: observations?.areaSize,
        temperature: observations?.temperature,
        wind: observations?.wind,
      }}
    />
  );
}

export function ProductFacts({ usage, job }: { usage: UsageWithChemical; job: Job }): ReactElement {
  const { t } = useTranslation();
  const { formatMixRate, formatQuantity } = useFormatter();
  const getLookupName = useLookupName();
  const mixRate = formatMixRate(usage, usage.enteredUnit);
  return (
    <Inset>
      <Row align="flex-start">
        <Text variant="bodyStrong" grow>
          {usage.productName}
        </Text>
        <Text variant="bodyStrong" isNumeric>
          {formatQuantity(usage.quantityMicro, usage.chemical.unit)}
        </Text>
      </Row>
      <FactGrid
        facts={{
          registrationNumber: usage.registrationNumber,
          activeIngredient: usage.activeIngredient,
          concentration: usage.concentration,
          mixRate,
          mixVolume: mixRate && formatQuantity(usage.enteredMicro, usage.enteredUnit),
          method: usage.method && t(`applicationMethods.${usage.method}`),
          targetPest: getLookupName(usage.targetPestTypeId ?? job.pestTypeId),
          areasTreated: usage.areasTreated,
          lotNumber: usage.lotNumber,
          reentryTime: usage.reentryTime,
        }}
      />
    </Inset>
  );
}

export function ChargeSummary({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <Inset>
      <DetailRow label={t('fields.price')} isNumeric value={formatMoney(job.priceMinor)} />
      <DetailRow label={t('fields.paid')} isNumeric value={formatMoney(job.paidMinor)} />
      <DetailRow label={t('fields.balance')} isNumeric value={formatMoney(getBalanceMinor(job))} />
    </Inset>
  );
}

/** An unsigned report keeps the line, so that a printed copy can be signed by hand. */
export function SignatureBlock({ signature }: { signature: JobSignature | null }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  return (
    <Column gap="xs">
      <Text role="heading" variant="bodyStrong" color="primary">
        {t('signature.title')}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('signature.statement')}
      </Text>
      <SignatureLine>
        {signature && <SignatureDrawing pathData={signature.pathData} />}
      </SignatureLine>
      <Text variant="label">
        {signature
          ? joinDetails(signature.signerName, formatDateTime(signature.signedAt))
          : t('serviceReport.notSigned')}
      </Text>
    </Column>
  );
}
