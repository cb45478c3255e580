import type { TFunction } from 'i18next';
import type { CostBasis } from '../domain/cost';
import type { NumberLocale } from '../domain/fieldSchemas';
import { MINOR_PER_MAJOR } from '../domain/money';
import { MICRO_PER_UNIT, type Unit } from '../domain/quantity';
import type { UsageAmount } from '../domain/usage';

export interface NumberFormatter {
  formatNumber(value: number): string;
  formatMoney(amountMinor: number): string;
  /** Formats the cost of one unit, which can be a fraction of a hundredth: `$0.321 per fl oz`. */
  formatUnitCost(basis: CostBasis, unit: Unit): string;
  /** Returns text such as `0.8 fl oz per gal`, or null if there is no rate. */
  formatMixRate(
    rate: Pick<UsageAmount, 'mixRateMicro' | 'mixRateUnit'>,
    volumeUnit: Unit,
  ): string | null;
  formatQuantity(quantityMicro: number, unit: Unit): string;
  /** Returns the exact text for an edit field, without grouping or symbol. */
  formatMoneyInput(amountMinor: number): string;
  /** Returns the exact text for an edit field, without grouping or unit. */
  formatQuantityInput(quantityMicro: number): string;
}

const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '\u2212';

export function createNumberFormatter(
  { locale, currency }: NumberLocale,
  t: TFunction,
): NumberFormatter {
  const createFormat = (
    minimumFractionDigits: number,
    maximumFractionDigits: number,
    useGrouping = true,
  ): Intl.NumberFormat =>
    new Intl.NumberFormat(locale, { minimumFractionDigits, maximumFractionDigits, useGrouping });

  const { symbol, fractionDigits } = currency;
  const moneyFormat = createFormat(fractionDigits, fractionDigits);
  const unitCostFormat = createFormat(fractionDigits, fractionDigits + 1);
  const roundedFormat = createFormat(0, 3);
  const exactFormat = createFormat(0, 6, false);
  const hundredthsFormat = createFormat(2, 2, false);

  // Hermes has no formatToParts on iOS, so the symbol's position is read from a formatted sample.
  const sample = new Intl.NumberFormat(locale, { style: 'currency', currency: 'USD' }).format(1);
  const isSymbolLast = sample.startsWith('1');
  const prefix = /[a-z.]$/i.test(symbol) ? symbol + NO_BREAK_SPACE : symbol;

  function formatAmount(amountMinor: number, format: Intl.NumberFormat): string {
    const sign = amountMinor < 0 ? MINUS_SIGN : '';
    const digits = format.format(Math.abs(amountMinor) / MINOR_PER_MAJOR);
    return sign + (isSymbolLast ? digits + NO_BREAK_SPACE + symbol : prefix + digits);
  }

  function formatQuantity(quantityMicro: number, unit: Unit): string {
    const sign = quantityMicro < 0 ? MINUS_SIGN : '';
    const count = Math.abs(quantityMicro) / MICRO_PER_UNIT;
    // Three decimals would misstate a small dose, such as 0.0125 L.
    const digits = (count < 0.1 ? exactFormat : roundedFormat).format(count);
    const unitLabel = unit === 'unit' ? t('units.countedUnit', { count }) : t(`units.${unit}`);
    return sign + digits + NO_BREAK_SPACE + unitLabel;
  }

  function formatPerUnit(amount: string, unit: Unit): string {
    return t('units.per', { amount, unit: t(`units.${unit}`) });
  }

  function formatMoneyInput(amountMinor: number): string {
    const hasDecimals = fractionDigits > 0 || amountMinor % MINOR_PER_MAJOR !== 0;
    return (hasDecimals ? hundredthsFormat : exactFormat).format(amountMinor / MINOR_PER_MAJOR);
  }

  return {
    formatNumber: (value) => roundedFormat.format(value),
    formatMoney: (amountMinor) => formatAmount(amountMinor, moneyFormat),
    formatUnitCost: ({ costMinor, costQuantityMicro }, unit) =>
      formatPerUnit(
        formatAmount((costMinor * MICRO_PER_UNIT) / costQuantityMicro, unitCostFormat),
        unit,
      ),
    formatMixRate: ({ mixRateMicro, mixRateUnit }, volumeUnit) =>
      mixRateMicro && mixRateUnit
        ? formatPerUnit(formatQuantity(mixRateMicro, mixRateUnit), volumeUnit)
        : null,
    formatQuantity,
    formatMoneyInput,
    formatQuantityInput: (quantityMicro) => exactFormat.format(quantityMicro / MICRO_PER_UNIT),
  };
}
