import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Tone } from '../theme/colors';
import { IconTile } from './Badge';
import type { Action } from './controls/useGuardedAction';
import { Icon, type IconName } from './Icon';
import { RowFrame } from './ListRow';
import { Row } from './Stack';
import { Text } from './Text';

interface NavigationRowProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  value?: string;
  onPress: Action;
}

const Value = styled(Text)`
  max-width: 40%;
`;

/** A row of a `RowGroup` that opens a screen, sheet or dialog. */
export function NavigationRow({
  icon,
  tone = 'primary',
  label,
  value,
  onPress,
}: NavigationRowProps): ReactElement {
  return (
    <RowFrame onPress={onPress}>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Text grow>{label}</Text>
        {value !== undefined && (
          <Value variant="secondary" color="textMuted" align="right">
            {value}
          </Value>
        )}
        <Icon name="chevron-forward" size={16} />
      </Row>
    </RowFrame>
  );
}
