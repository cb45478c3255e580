import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';
import type { ColorRole } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { Surface } from './Card';
import { Touchable } from './controls/Touchable';
import { Row } from './Stack';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  /** Undefined while it loads. */
  value: string | undefined;
  color?: ColorRole;
  isSelected?: boolean;
  /** Makes the tile a toggle. */
  onPress?: () => void;
}

const Frame = styled(Surface)<{ $isSelected: boolean }>`
  flex-grow: 1;
  padding: ${SPACING.sm}px 10px;
  border-width: 2px;
  border-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'surface']};
`;

const styles = StyleSheet.create({ tile: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' } });

export function StatTile({
  label,
  value = '–',
  color,
  isSelected = false,
  onPress,
}: StatTileProps): ReactElement {
  const content = (
    <Frame $isSelected={isSelected}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="heading" color={color} isNumeric>
        {value}
      </Text>
    </Frame>
  );
  const props = { style: styles.tile, 'aria-label': `${label}, ${value}` };
  return onPress ? (
    <Touchable {...props} role="checkbox" aria-checked={isSelected} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...props} accessible>
      {content}
    </View>
  );
}

/** A strip of `StatTile`s. A tile with a long figure moves to its own line. */
export function StatStrip({ children }: PropsWithChildren): ReactElement {
  return (
    <Row wrap align="stretch">
      {children}
    </Row>
  );
}
