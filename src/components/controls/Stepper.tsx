import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { addMonths, type YearMonth } from '../../domain/dates';
import { useFormatter } from '../../providers/RuntimeProvider';
import { RADIUS } from '../../theme/metrics';
import { getColor } from '../../theme/theme';
import { Row } from '../Stack';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (step: -1 | 1) => void;
}

const Frame = styled(Row)`
  border-radius: ${RADIUS.pill}px;
  background-color: ${getColor('surfaceMuted')};
`;

/** Shows a period between buttons for the previous and the next one. */
export function Stepper({ label, previousLabel, nextLabel, onStep }: StepperProps): ReactElement {
  useAnnouncement(label);
  return (
    <Frame gap="none" justify="space-between">
      <IconButton icon="chevron-back-outline" label={previousLabel} onPress={() => onStep(-1)} />
      <Text variant="labelStrong" align="center">
        {label}
      </Text>
      <IconButton icon="chevron-forward-outline" label={nextLabel} onPress={() => onStep(1)} />
    </Frame>
  );
}

export function MonthStepper({
  month,
  onChange,
}: {
  month: YearMonth;
  onChange: (month: YearMonth) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <Stepper
      label={formatDate(month, 'monthYear')}
      previousLabel={t('common.previousMonth')}
      nextLabel={t('common.nextMonth')}
      onStep={(step) => onChange(addMonths(month, step))}
    />
  );
}
