import type { ReactElement } from 'react';
import type { Tone } from '../theme/colors';
import { IconTile } from './Badge';
import type { Action } from './controls/useGuardedAction';
import { Icon, type IconName } from './Icon';
import { RowFrame } from './ListRow';
import { Row, SplitRow } from './Stack';
import { Text } from './Text';

interface NavigationRowProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  value?: string;
  onPress: Action;
}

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
        <SplitRow grow>
          <Text>{label}</Text>
          {value !== undefined && (
            <Text variant="secondary" color="textMuted">
              {value}
            </Text>
          )}
        </SplitRow>
        <Icon name="chevron-forward" size={16} />
      </Row>
    </RowFrame>
  );
}
