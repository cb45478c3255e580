import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { Icon, type IconName } from '../Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled'> {
  icon: IconName;
  label: string;
  variant?: 'plain' | 'filled' | 'active';
}

const Frame = styled(Touchable)`
  width: ${TOUCH_TARGET}px;
  align-items: center;
`;

const Circle = styled.View<{ $isActive: boolean }>`
  width: 40px;
  height: 40px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme, $isActive }) => theme.colors[$isActive ? 'primary' : 'surfaceMuted']};
`;

export function IconButton({
  icon,
  label,
  variant = 'plain',
  ...props
}: IconButtonProps): ReactElement {
  const isActive = variant === 'active';
  return (
    <Frame {...props} aria-label={label}>
      {variant === 'plain' ? (
        <Icon name={icon} size={24} color="text" />
      ) : (
        <Circle $isActive={isActive}>
          <Icon name={icon} color={isActive ? 'onPrimary' : 'text'} />
        </Circle>
      )}
    </Frame>
  );
}
