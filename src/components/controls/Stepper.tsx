import type { ReactElement } from 'react';
import styled from 'styled-components/native';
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
