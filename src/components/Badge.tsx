import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { TONES, type Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeStyle {
  tone: Tone;
  icon: IconName;
}

export const Tinted = styled.View<{ $tone: Tone }>`
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].background]};
`;

const BadgeFrame = styled(Tinted)`
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.xs}px;
  padding: 3px ${SPACING.sm}px;
  border-radius: ${RADIUS.sheet}px;
`;

/** A status. It is always an icon and a word, never a color alone. */
export function Badge({ tone, icon, label }: BadgeStyle & { label: string }): ReactElement {
  const { foreground } = TONES[tone];
  return (
    <BadgeFrame $tone={tone}>
      <Icon name={icon} size={13} color={foreground} />
      <Text variant="badge" color={foreground} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </BadgeFrame>
  );
}

const IconTileFrame = styled(Tinted)`
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.input}px;
`;

export function IconTile({ tone, icon, size = 32 }: BadgeStyle & { size?: number }): ReactElement {
  return (
    <IconTileFrame $tone={tone} style={{ width: size, height: size }}>
      <Icon name={icon} size={Math.round(size * 0.6)} color={TONES[tone].foreground} />
    </IconTileFrame>
  );
}
