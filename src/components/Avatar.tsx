import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { RADIUS } from '../theme/metrics';
import { Tinted } from './Badge';
import { Text } from './Text';

const Circle = styled(Tinted)`
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.pill}px;
`;

function getInitials(name: string): string {
  // In a script without letter case, two first characters can spell an unrelated word.
  const hasLetterCase = name.toUpperCase() !== name.toLowerCase();
  const words = name
    .normalize('NFC')
    .split(/\s+/)
    .slice(0, hasLetterCase ? 2 : 1);
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

export function Avatar({ name, isLarge }: { name: string; isLarge?: boolean }): ReactElement {
  const size = isLarge ? 56 : 40;
  return (
    <Circle $tone="primary" aria-hidden style={{ width: size, height: size }}>
      <Text variant={isLarge ? 'heading' : 'labelStrong'} color="primary" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Circle>
  );
}
