import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { RADIUS, SPACING } from '../../theme/metrics';
import { getColor } from '../../theme/theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from './Touchable';
import type { Action } from './useGuardedAction';

const Frame = styled(Touchable)`
  flex-grow: 1;
  min-width: 30%;
  align-items: center;
  padding: ${SPACING.sm}px ${SPACING.xs}px;
  border-radius: ${RADIUS.card}px;
  background-color: ${getColor('primaryContainer')};
`;

/** A shortcut. Several share the width of a wrapping `Row`. */
export function ActionTile({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: Action;
}): ReactElement {
  return (
    <Frame onPress={onPress}>
      <Icon name={icon} color="primary" />
      <Text variant="captionStrong" color="primary" align="center">
        {label}
      </Text>
    </Frame>
  );
}
