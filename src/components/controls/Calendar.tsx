import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { listMonthWeeks, type LocalDate, type YearMonth } from '../../domain/dates';
import { useDependencies, useFormatter } from '../../providers/RuntimeProvider';
import type { ColorRole } from '../../theme/colors';
import { RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { MonthStepper } from './Stepper';
import { Touchable } from './Touchable';

interface CalendarProps {
  month: YearMonth;
  onMonthChange: (month: YearMonth) => void;
  selectedDate: LocalDate | null;
  onSelect: (date: LocalDate) => unknown;
  isSelectable?: (date: LocalDate) => boolean;
  /** Reserves six weeks, so that the month buttons of a sheet stay under the finger. */
  hasFixedHeight?: boolean;
  /** The dates that get a dot, each with the text that a screen reader says for it. */
  marks?: ReadonlyMap<LocalDate, string>;
}

const Day = styled(Touchable)<{ $background: ColorRole }>`
  flex: 1;
  align-items: center;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

const Dot = styled.View<{ $color: ColorRole }>`
  position: absolute;
  bottom: 5px;
  width: 6px;
  height: 6px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

export function Calendar({
  month,
  onMonthChange,
  selectedDate,
  onSelect,
  isSelectable,
  hasFixedHeight,
  marks,
}: CalendarProps): ReactElement {
  const { formatDate, today } = useFormatter();
  const { getDeviceLocale } = useDependencies();
  const weeks = listMonthWeeks(month, getDeviceLocale().firstWeekday);

  function getDayColors(date: LocalDate): { foreground: ColorRole; background: ColorRole } {
    if (date === selectedDate) return { foreground: 'onPrimary', background: 'primary' };
    if (date === today) return { foreground: 'primary', background: 'primaryContainer' };
    return { foreground: 'text', background: 'surface' };
  }

  function renderDay(date: LocalDate): ReactElement {
    if (!date.startsWith(month)) return <Column key={date} grow />;
    const { foreground, background } = getDayColors(date);
    const mark = marks?.get(date);
    return (
      <Day
        key={date}
        $background={background}
        role="radio"
        aria-checked={date === selectedDate}
        aria-label={mark ? `${formatDate(date)}, ${mark}` : formatDate(date)}
        disabled={isSelectable?.(date) === false}
        onPress={() => onSelect(date)}
      >
        <Text variant="label" color={foreground} isNumeric maxFontSizeMultiplier={1.5}>
          {Number(date.slice(-2))}
        </Text>
        {mark !== undefined && <Dot $color={date === selectedDate ? 'onPrimary' : 'chart'} />}
      </Day>
    );
  }

  return (
    <Column gap="sm">
      <MonthStepper month={month} onChange={onMonthChange} />
      <Row gap="none" aria-hidden>
        {weeks[0]?.map((date) => (
          <Text key={date} variant="captionStrong" color="textMuted" align="center" grow>
            {formatDate(date, 'weekdayNarrow')}
          </Text>
        ))}
      </Row>
      <Column role="radiogroup" style={hasFixedHeight && { minHeight: 6 * TOUCH_TARGET }}>
        {weeks.map((week) => (
          <Row key={week[0]} gap="none">
            {week.map(renderDay)}
          </Row>
        ))}
      </Column>
    </Column>
  );
}
