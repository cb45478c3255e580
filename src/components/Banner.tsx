import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { TONES, type Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { Tinted } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const Frame = styled(Tinted)`
  flex-direction: row;
  gap: ${SPACING.md}px;
  padding: ${SPACING.md}px ${SPACING.lg}px;
  border-radius: ${RADIUS.card}px;
`;

export function Banner({
  tone,
  icon = 'alert-circle-outline',
  message,
}: {
  tone: Tone;
  icon?: IconName;
  message: string;
}): ReactElement {
  const { foreground } = TONES[tone];
  return (
    <Frame $tone={tone}>
      <Icon name={icon} color={foreground} />
      <Text variant="secondary" color={foreground} grow>
        {message}
      </Text>
    </Frame>
  );
}
