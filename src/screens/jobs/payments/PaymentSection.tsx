import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, RowGroup } from '../../../components/Card';
import { TextButton } from '../../../components/controls/Button';
import { DetailRow } from '../../../components/DetailRow';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/SectionHeader';
import { getBalanceMinor } from '../../../domain/payment';
import { useFormatter } from '../../../providers/RuntimeProvider';
import type { JobDetails } from '../../../storage/jobDetails';
import type { Payment } from '../../../storage/schema';
import { EditPaymentSheet } from './PaymentSheets';

export function PaymentSection({
  details: { job, payments },
  onAdd,
}: {
  details: JobDetails;
  onAdd: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney, formatShortDate } = useFormatter();
  const [editedPayment, setEditedPayment] = useState<Payment | null>(null);
  const balanceMinor = getBalanceMinor(job);
  const isPayable = job.priceMinor > 0 && job.status !== 'cancelled';

  if (!isPayable && payments.length === 0) return null;
  return (
    <Section
      title={t('fields.payments')}
      action={
        isPayable &&
        balanceMinor > 0 && <TextButton icon="add" label={t('payments.add')} onPress={onAdd} />
      }
    >
      <RowGroup>
        {payments.map((payment) => (
          <ListRow
            key={payment.id}
            title={t(`paymentMethods.${payment.method}`)}
            subtitle={formatShortDate(payment.date)}
            value={formatMoney(payment.amountMinor)}
            onPress={() => setEditedPayment(payment)}
          />
        ))}
        {isPayable && (
          <Card>
            <DetailRow
              label={t('fields.balance')}
              isNumeric
              value={formatMoney(balanceMinor)}
              color={job.status === 'completed' && balanceMinor > 0 ? 'error' : 'text'}
            />
          </Card>
        )}
      </RowGroup>
      {editedPayment && (
        <EditPaymentSheet payment={editedPayment} onClose={() => setEditedPayment(null)} />
      )}
    </Section>
  );
}
