import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { LocalTime } from '../../domain/dates';
import { useFormatter } from '../../providers/RuntimeProvider';
import { RADIUS } from '../../theme/metrics';
import { Button, TextButton } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Sheet } from './Sheet';

const DEFAULT_TIME = '09:00';

function listTwelveSteps(start: number, step: number): string[] {
  return Array.from({ length: 12 }, (_, index) => String(start + index * step).padStart(2, '0'));
}

interface NumberGridProps {
  title: string;
  values: string[];
  selectedValue: string;
  formatValue?: (value: string) => string;
  onSelect: (value: string) => void;
}

const Cell = styled(Touchable)<{ $isSelected: boolean }>`
  flex: 1 1 15%;
  border-radius: ${RADIUS.input}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'surfaceMuted']};
`;

function NumberGrid({
  title,
  values,
  selectedValue,
  formatValue = String,
  onSelect,
}: NumberGridProps): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted">
        {title}
      </Text>
      <Row role="radiogroup" aria-label={title} gap="xs" wrap>
        {values.map((value) => {
          const isSelected = value === selectedValue;
          return (
            <Cell
              key={value}
              $isSelected={isSelected}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
            >
              <Text
                variant="label"
                color={isSelected ? 'onPrimary' : 'text'}
                align="center"
                isNumeric
              >
                {formatValue(value)}
              </Text>
            </Cell>
          );
        })}
      </Row>
    </Column>
  );
}

interface TimeSheetProps {
  title: string;
  value: LocalTime | null;
  onSelect: (time: LocalTime | null) => void;
  onClose: () => void;
}

/** Picks a time from large cells, which a gloved finger hits more easily than a wheel. */
export function TimeSheet({ title, value, onSelect, onClose }: TimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, uses24HourClock } = useFormatter();
  const [time, setTime] = useState(value ?? DEFAULT_TIME);
  const [hour = '', minute = ''] = time.split(':');

  const hourGridProps = {
    selectedValue: hour,
    formatValue: (text: string) => String(uses24HourClock ? Number(text) : Number(text) % 12 || 12),
    onSelect: (newHour: string) => setTime(`${newHour}:${minute}`),
  };

  function submitTime(selectedTime: LocalTime | null): void {
    onClose();
    onSelect(selectedTime);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('time.set', { time: formatTime(time) })}
            onPress={() => submitTime(time)}
          />
          {value !== null && (
            <TextButton label={t('common.clear')} onPress={() => submitTime(null)} />
          )}
        </>
      }
    >
      <NumberGrid title={t('time.morning')} values={listTwelveSteps(0, 1)} {...hourGridProps} />
      <NumberGrid title={t('time.afternoon')} values={listTwelveSteps(12, 1)} {...hourGridProps} />
      <NumberGrid
        title={t('time.minutes')}
        values={listTwelveSteps(0, 5)}
        selectedValue={minute}
        onSelect={(newMinute) => setTime(`${hour}:${newMinute}`)}
      />
    </Sheet>
  );
}
