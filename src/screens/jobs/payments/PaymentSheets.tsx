import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../../components/controls/useGuardedAction';
import { ChipsField } from '../../../components/form/ChoiceFields';
import { DateField } from '../../../components/form/DateFields';
import { FormSheet } from '../../../components/form/FormSheet';
import { MoneyField } from '../../../components/form/NumberFields';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useOverlays } from '../../../components/overlays/useOverlays';
import { PAYMENT_METHODS } from '../../../domain/enums';
import {
  createPaymentFormSchema,
  getBalanceMinor,
  type PaymentInput,
} from '../../../domain/payment';
import { useDefaultPaymentMethod } from '../../../hooks/jobs';
import { useService } from '../../../hooks/useService';
import { useFormatter, useRuntime } from '../../../providers/RuntimeProvider';
import { getToday } from '../../../services/context';
import { deletePayment, recordPayment, updatePayment } from '../../../services/payments';
import type { Job, Payment } from '../../../storage/schema';

interface PaymentSheetProps {
  title: string;
  payment: PaymentInput;
  onSave: (input: PaymentInput) => Promise<void>;
  onDelete?: Action;
  onClose: () => void;
}

function PaymentSheet({ payment, onSave, ...sheetProps }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const form = useSchemaForm(createPaymentFormSchema(formatter, payment.amountMinor), {
    amount: formatter.formatMoneyInput(payment.amountMinor),
    date: payment.date,
    method: payment.method,
  });

  async function savePayment(input: PaymentInput): Promise<void> {
    await onSave(input);
    sheetProps.onClose();
  }

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      onSubmit={savePayment}
      errorFields={{ paymentExceedsBalance: 'amount' }}
    >
      <MoneyField control={form.control} name="amount" label={t('fields.amount')} />
      <DateField control={form.control} name="date" label={t('fields.date')} />
      <ChipsField
        control={form.control}
        name="method"
        label={t('fields.paymentMethod')}
        options={PAYMENT_METHODS.map((method) => ({
          value: method,
          label: t(`paymentMethods.${method}`),
        }))}
      />
    </FormSheet>
  );
}

export function NewPaymentSheet({
  job,
  onClose,
}: {
  job: Job;
  onClose: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { context } = useRuntime();
  const { data: method = 'cash', isPending } = useDefaultPaymentMethod();
  const runRecordPayment = useService(recordPayment);

  if (isPending) return null;
  return (
    <PaymentSheet
      title={t('payments.record')}
      payment={{ amountMinor: getBalanceMinor(job), date: getToday(context), method }}
      onSave={(input) => runRecordPayment(job.id, input)}
      onClose={onClose}
    />
  );
}

export function EditPaymentSheet({
  payment,
  onClose,
}: {
  payment: Payment;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { askToDelete } = useOverlays();
  const runUpdatePayment = useService(updatePayment);
  const runDeletePayment = useService(deletePayment);

  async function confirmDelete(): Promise<void> {
    const message = t('payments.deleteMessage', { amount: formatMoney(payment.amountMinor) });
    if (!(await askToDelete({ title: t('payments.deleteTitle'), message }))) return;
    await runDeletePayment(payment.id);
    onClose();
  }

  return (
    <PaymentSheet
      title={t('payments.edit')}
      payment={payment}
      onSave={(input) => runUpdatePayment(payment.id, input)}
      onDelete={confirmDelete}
      onClose={onClose}
    />
  );
}
