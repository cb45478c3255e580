import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Inset } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { FormSheet } from '../../components/form/FormSheet';
import { QuantityField } from '../../components/form/NumberFields';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { createQuantitySchema, requirePositive } from '../../domain/fieldSchemas';
import { useService } from '../../hooks/useService';
import { useFormatter } from '../../providers/RuntimeProvider';
import { adjustStock, restockChemical } from '../../services/stock';
import type { Chemical } from '../../storage/schema';

/** `restock` adds the typed quantity, and `adjust` sets the stock to it. */
export type StockAction = 'restock' | 'adjust';

export function StockSheet({
  action,
  chemical,
  onClose,
}: {
  action: StockAction;
  chemical: Chemical;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { locale, formatQuantity } = useFormatter();
  const isRestock = action === 'restock';
  const runStockService = useService(isRestock ? restockChemical : adjustStock);
  const quantitySchema = isRestock
    ? requirePositive(createQuantitySchema(locale))
    : createQuantitySchema(locale);
  const form = useSchemaForm(z.object({ quantity: quantitySchema }), { quantity: '' });
  const typedMicro = quantitySchema.safeParse(
    useWatch({ control: form.control, name: 'quantity' }),
  ).data;
  const { stockMicro, unit } = chemical;
  const newStockMicro = isRestock ? stockMicro + (typedMicro ?? 0) : (typedMicro ?? stockMicro);

  async function saveStock({ quantity }: { quantity: number }): Promise<void> {
    await runStockService(chemical.id, quantity);
    onClose();
  }

  return (
    <FormSheet
      title={t(`inventory.${action}.title`)}
      form={form}
      onSubmit={saveStock}
      onClose={onClose}
    >
      <QuantityField
        control={form.control}
        name="quantity"
        label={t(`inventory.${action}.quantity`)}
        unit={unit}
      />
      <Inset>
        <DetailRow
          label={t('usages.stockNow')}
          isNumeric
          value={formatQuantity(stockMicro, unit)}
        />
        <DetailRow
          label={t('inventory.newStock')}
          isNumeric
          value={formatQuantity(newStockMicro, unit)}
        />
      </Inset>
    </FormSheet>
  );
}
