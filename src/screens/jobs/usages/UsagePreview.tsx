import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Inset } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { getStockLevel } from '../../../domain/stock';
import { calculateUsageTotals, createUsageFormSchema } from '../../../domain/usage';
import { useFormatter } from '../../../providers/RuntimeProvider';
import type { Chemical, ChemicalUsage } from '../../../storage/schema';
import { StockBadge } from '../../shared/StatusBadges';
import type { UsageForm } from './useUsageForm';

interface UsagePreviewProps {
  form: UsageForm;
  chemical: Chemical;
  editedUsage?: ChemicalUsage;
}

/** Shows the stock that will remain and the line cost while the amount is typed. */
export function UsagePreview({ form, chemical, editedUsage }: UsagePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { locale, formatMoney, formatQuantity } = useFormatter();
  const input = createUsageFormSchema(locale).safeParse(useWatch({ control: form.control })).data;
  const { unit, stockMicro } = chemical;

  // An edit replaces a quantity that has already left the stock, and keeps its original cost.
  const replacedUsage = editedUsage?.chemicalId === chemical.id ? editedUsage : undefined;
  const totals = input && calculateUsageTotals(input, unit, replacedUsage ?? chemical);
  const remainingMicro =
    stockMicro + (replacedUsage?.quantityMicro ?? 0) - (totals?.quantityMicro ?? 0);
  const level = getStockLevel({ ...chemical, stockMicro: remainingMicro });

  return (
    <>
      <Inset>
        {totals && input.mixRateMicro !== null && (
          <DetailRow
            label={t('usages.productUsed')}
            isNumeric
            value={formatQuantity(totals.quantityMicro, unit)}
          />
        )}
        <DetailRow
          label={t('usages.stockNow')}
          isNumeric
          value={formatQuantity(stockMicro, unit)}
        />
        <DetailRow
          label={t('usages.stockAfter')}
          isNumeric
          value={formatQuantity(remainingMicro, unit)}
          badge={<StockBadge level={level} />}
        />
        <DetailRow
          label={t('fields.cost')}
          isNumeric
          value={formatMoney(totals?.lineCostMinor ?? 0)}
        />
      </Inset>
      {level === 'negative' && <Banner tone="warning" message={t('usages.negativeWarning')} />}
    </>
  );
}
