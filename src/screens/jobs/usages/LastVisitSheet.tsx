import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../../components/Banner';
import { Inset } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { FormSheet } from '../../../components/form/FormSheet';
import { QuantityField } from '../../../components/form/NumberFields';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Text } from '../../../components/Text';
import { sumBy } from '../../../domain/collections';
import { allowBlank, createQuantitySchema } from '../../../domain/fieldSchemas';
import { calculateUsageTotals, repeatUsage } from '../../../domain/usage';
import { useService } from '../../../hooks/useService';
import { joinDetails } from '../../../i18n/joinDetails';
import { useFormatter } from '../../../providers/RuntimeProvider';
import { addUsages } from '../../../services/usages';
import type { UsageWithChemical } from '../../../storage/usages';
import { useSignatureGuard } from '../useSignatureGuard';

interface LastVisitSheetProps {
  jobId: string;
  usages: UsageWithChemical[];
  onClose: () => void;
}

/** Offers the last visit's chemicals at today's costs, to confirm or adjust. */
export function LastVisitSheet({ jobId, usages, onClose }: LastVisitSheetProps): ReactElement {
  const { t } = useTranslation();
  const { locale, formatMixRate, formatMoney, formatQuantity, formatQuantityInput } =
    useFormatter();
  const confirmSignedChange = useSignatureGuard(jobId);
  const runAddUsages = useService(addUsages);
  const amountSchema = allowBlank(createQuantitySchema(locale), 0);
  const form = useSchemaForm(z.object({ amounts: z.array(amountSchema) }), {
    amounts: usages.map((usage) => formatQuantityInput(usage.enteredMicro)),
  });
  const amountTexts = useWatch({ control: form.control, name: 'amounts' });

  const lines = usages.map(({ chemical, ...usage }, index) => {
    const input = repeatUsage(usage, amountSchema.safeParse(amountTexts[index]).data ?? 0);
    const { quantityMicro, lineCostMinor } = calculateUsageTotals(input, chemical.unit, chemical);
    return { chemical, input, lineCostMinor, remainingMicro: chemical.stockMicro - quantityMicro };
  });

  async function saveUsages(): Promise<void> {
    const inputs = lines.map((line) => line.input).filter((input) => input.enteredMicro > 0);
    if (!(await confirmSignedChange())) return;
    await runAddUsages(jobId, inputs);
    onClose();
  }

  return (
    <FormSheet
      title={t('usages.sameAsLast')}
      form={form}
      submitLabel={t('usages.addToJob')}
      onSubmit={saveUsages}
      onClose={onClose}
    >
      <Text variant="secondary" color="textMuted">
        {t('usages.sameAsLastHint')}
      </Text>
      {lines.map(({ chemical, input, remainingMicro }, index) => (
        <QuantityField
          key={index}
          control={form.control}
          name={`amounts.${index}`}
          label={chemical.name}
          unit={input.enteredUnit}
          hint={joinDetails(
            formatMixRate(input, input.enteredUnit),
            input.areasTreated,
            t('usages.remaining', { stock: formatQuantity(remainingMicro, chemical.unit) }),
          )}
        />
      ))}
      {lines.some((line) => line.remainingMicro < 0) && (
        <Banner tone="warning" message={t('usages.negativeWarning')} />
      )}
      <Inset>
        <DetailRow
          label={t('fields.cost')}
          isNumeric
          value={formatMoney(sumBy(lines, (line) => line.lineCostMinor))}
        />
      </Inset>
    </FormSheet>
  );
}
