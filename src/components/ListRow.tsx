import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { Touchable } from './controls/Touchable';
import type { Action } from './controls/useGuardedAction';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  /** An amount or quantity at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  onPress?: Action;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    justifyContent: 'center',
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});

/** The padding of a row in a card. With `onPress`, the row is a button. */
export function RowFrame({
  onPress,
  children,
}: {
  onPress?: Action;
  children: ReactNode;
}): ReactElement {
  return onPress ? (
    <Touchable style={styles.row} onPress={onPress}>
      {children}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {children}
    </View>
  );
}

export function ListRow({
  title,
  subtitle,
  leading,
  value,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  return (
    <RowFrame onPress={onPress}>
      <Row gap="md">
        {leading}
        <Column grow>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {value !== undefined && (
          <Text variant="labelStrong" isNumeric>
            {value}
          </Text>
        )}
        {trailing}
      </Row>
    </RowFrame>
  );
}
