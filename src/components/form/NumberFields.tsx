import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getMaxAmountMinor } from '../../domain/money';
import { MAX_QUANTITY_MICRO, type Unit } from '../../domain/quantity';
import { useFormatter } from '../../providers/RuntimeProvider';
import { Text } from '../Text';
import type { FieldProps } from './Field';
import { TextField } from './TextField';

const EXAMPLE_AMOUNT_MINOR = 14_500;
const EXAMPLE_QUANTITY_MICRO = 1_500_000;

export function MoneyField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { currency, formatMoney, formatMoneyInput } = useFormatter();
  return (
    <TextField
      {...props}
      inputMode={currency.fractionDigits === 0 ? 'numeric' : 'decimal'}
      selectTextOnFocus
      leading={
        <Text color="textMuted" isNumeric>
          {currency.symbol}
        </Text>
      }
      errorValues={{
        example: formatMoneyInput(EXAMPLE_AMOUNT_MINOR),
        max: formatMoney(getMaxAmountMinor(currency)),
      }}
    />
  );
}

interface QuantityFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** A fixed unit, or a control that selects one. */
  unit: Unit | ReactElement | undefined;
}

export function QuantityField<Values extends FieldValues>({
  unit,
  ...props
}: QuantityFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { formatQuantityInput } = useFormatter();
  return (
    <TextField
      {...props}
      inputMode="decimal"
      selectTextOnFocus
      trailing={
        typeof unit === 'string' ? (
          <Text color="textMuted" isNumeric>
            {t(`units.${unit}`)}
          </Text>
        ) : (
          unit
        )
      }
      errorValues={{
        example: formatQuantityInput(EXAMPLE_QUANTITY_MICRO),
        max: formatQuantityInput(MAX_QUANTITY_MICRO),
      }}
    />
  );
}
