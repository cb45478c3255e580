import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { Touchable } from '../../components/controls/Touchable';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getAxisMaximum } from '../../domain/chartAxis';
import type { YearMonth } from '../../domain/dates';
import { MINOR_PER_MAJOR } from '../../domain/money';
import { extractDigits } from '../../domain/search';
import { formatCompactNumber } from '../../i18n/compactNumber';
import { useAppState, useFormatter } from '../../providers/RuntimeProvider';
import type { MonthRevenue } from '../../storage/reports';

const PLOT_HEIGHT = 120;
const LABEL_HEIGHT = 20;
const PLOT_TOP = LABEL_HEIGHT / 2;
const MIN_BAR_HEIGHT = 3;
const SLOT_PERCENT = 100 / 12;
const BAR_PERCENT = SLOT_PERCENT * 0.64;
const GRID_FRACTIONS = [1, 0.5, 0];
const EMPTY_AXIS_MAXIMUM = 100;

interface RevenueChartProps {
  months: MonthRevenue[];
  selectedMonth: YearMonth | null;
  onSelect: (month: YearMonth | null) => void;
}

const styles = StyleSheet.create({
  axis: { height: PLOT_HEIGHT + LABEL_HEIGHT },
  label: { lineHeight: LABEL_HEIGHT },
  plot: { height: PLOT_TOP + PLOT_HEIGHT + LABEL_HEIGHT + 4 },
  slot: { flex: 1, justifyContent: 'flex-end' },
});

export function RevenueChart({ months, selectedMonth, onSelect }: RevenueChartProps): ReactElement {
  const { colors } = useTheme();
  const { formatDate, formatMoney, formatNumber } = useFormatter();
  const language = useAppState((state) => state.settings.language);
  const maxRevenue = Math.max(...months.map(({ revenueMinor }) => revenueMinor)) / MINOR_PER_MAJOR;
  const axisMaximum = getAxisMaximum(maxRevenue || EMPTY_AXIS_MAXIMUM);

  function renderBar({ month, revenueMinor }: MonthRevenue, index: number): ReactElement | null {
    if (revenueMinor === 0) return null;
    const height = Math.max(
      (PLOT_HEIGHT * revenueMinor) / MINOR_PER_MAJOR / axisMaximum,
      MIN_BAR_HEIGHT,
    );
    const leftPercent = index * SLOT_PERCENT + (SLOT_PERCENT - BAR_PERCENT) / 2;
    const isDimmed = selectedMonth !== null && month !== selectedMonth;
    return (
      <Rect
        key={month}
        x={`${leftPercent}%`}
        y={PLOT_TOP + PLOT_HEIGHT - height}
        width={`${BAR_PERCENT}%`}
        height={height}
        rx={3}
        fill={colors.chart}
        opacity={isDimmed ? 0.35 : 1}
      />
    );
  }

  /** The button over a bar. Its label is the chart's text equivalent. */
  function renderSlot({ month, revenueMinor }: MonthRevenue): ReactElement {
    const isSelected = month === selectedMonth;
    const narrowName = formatDate(month, 'monthNarrow');
    return (
      <Touchable
        key={month}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={`${formatDate(month, 'month')}, ${formatMoney(revenueMinor)}`}
        style={styles.slot}
        onPress={() => onSelect(isSelected ? null : month)}
      >
        <Text
          variant={isSelected ? 'badge' : 'tab'}
          color={isSelected ? 'primary' : 'textMuted'}
          align="center"
          allowFontScaling={false}
          style={styles.label}
        >
          {extractDigits(narrowName) || narrowName}
        </Text>
      </Touchable>
    );
  }

  return (
    <Row align="flex-start">
      <Column aria-hidden justify="space-between" style={styles.axis}>
        {GRID_FRACTIONS.map((fraction) => (
          <Text
            key={fraction}
            variant="tab"
            color="textMuted"
            isNumeric
            allowFontScaling={false}
            style={styles.label}
          >
            {formatCompactNumber(axisMaximum * fraction, language, formatNumber)}
          </Text>
        ))}
      </Column>
      <Column grow style={styles.plot}>
        <Svg width="100%" height="100%">
          {GRID_FRACTIONS.map((fraction) => {
            const y = PLOT_TOP + PLOT_HEIGHT * fraction;
            return (
              <Line key={fraction} x1="0" x2="100%" y1={y} y2={y} stroke={colors.surfaceMuted} />
            );
          })}
          {months.map(renderBar)}
        </Svg>
        <Row gap="none" align="stretch" style={StyleSheet.absoluteFill}>
          {months.map(renderSlot)}
        </Row>
      </Column>
    </Row>
  );
}
