import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import type { ColorRole } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { Touchable } from './controls/Touchable';
import type { Action } from './controls/useGuardedAction';
import { Column, Row, SplitRow } from './Stack';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  /** The row is omitted when there is no value. */
  value: string | null | undefined;
  color?: ColorRole;
  isNumeric?: boolean;
  badge?: ReactNode;
  onPress?: Action;
}

const Value = styled(Row)`
  max-width: 100%;
  margin-left: auto;
`;

// The negative margin gives a link its touch target while the rows keep an even rhythm.
const Link = styled(Touchable)`
  margin: -${SPACING.md}px 0;
  padding: ${SPACING.md}px 0;
`;

/** A label and its value. With `onPress`, the value is a link. */
export function DetailRow({
  label,
  value,
  color,
  isNumeric,
  badge,
  onPress,
}: DetailRowProps): ReactElement | null {
  if (!value) return null;
  const content = (
    <SplitRow gap="lg">
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      <Value>
        {badge}
        <Text
          variant="labelStrong"
          color={color ?? (onPress ? 'primary' : 'text')}
          align="right"
          isNumeric={isNumeric}
        >
          {value}
        </Text>
      </Value>
    </SplitRow>
  );
  return onPress ? <Link onPress={onPress}>{content}</Link> : content;
}

/** A label above a paragraph. It is omitted when there is no text. */
export function TextBlock({
  label,
  text,
}: {
  label: string;
  text: string | null | undefined;
}): ReactElement | null {
  if (!text) return null;
  return (
    <Column>
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      <Text variant="secondary">{text}</Text>
    </Column>
  );
}
