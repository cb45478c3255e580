import type { ReactElement } from 'react';
import { RowFrame } from '../../components/ListRow';
import { Meter } from '../../components/Meter';
import { Column, Row, SplitRow } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getStockLevel } from '../../domain/stock';
import { useFormatter } from '../../providers/RuntimeProvider';
import type { ValuedChemical } from '../../storage/chemicals';
import type { Chemical } from '../../storage/schema';
import { StockBadge } from '../shared/StatusBadges';

/** A full bar is the stock after the last restock. */
export function StockMeter({ chemical }: { chemical: Chemical }): ReactElement {
  const fraction = Math.max(chemical.stockMicro, 0) / chemical.fullStockMicro;
  return (
    <Meter fraction={fraction} color={getStockLevel(chemical) === 'normal' ? 'chart' : 'error'} />
  );
}

export function ChemicalRow({
  chemical,
  onPress,
}: {
  chemical: ValuedChemical;
  onPress: () => void;
}): ReactElement {
  const { formatMoney, formatQuantity, formatUnitCost } = useFormatter();
  const level = getStockLevel(chemical);
  return (
    <RowFrame onPress={onPress}>
      <Row align="flex-start">
        <Row wrap grow style={{ rowGap: 0 }}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {chemical.name}
          </Text>
          <StockBadge level={level} />
        </Row>
        <Text variant="labelStrong" color={level === 'normal' ? 'text' : 'error'} isNumeric>
          {formatQuantity(chemical.stockMicro, chemical.unit)}
        </Text>
      </Row>
      <Column gap="sm">
        <SplitRow>
          <Text variant="caption" color="textMuted">
            {formatUnitCost(chemical, chemical.unit)}
          </Text>
          <Text variant="caption" color="textMuted" isNumeric>
            {formatMoney(chemical.valueMinor)}
          </Text>
        </SplitRow>
        <StockMeter chemical={chemical} />
      </Column>
    </RowFrame>
  );
}
