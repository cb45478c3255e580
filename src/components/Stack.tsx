import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING, type Spacing } from '../theme/metrics';

export interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  grow?: boolean;
}

export function Column({
  gap = 'none',
  align,
  justify,
  grow,
  style,
  ...props
}: StackProps): ReactElement {
  const layout = {
    rowGap: SPACING[gap],
    columnGap: SPACING[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, grow && { flex: 1 }, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactElement {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column {...props} gap={gap} align={align} style={[layout, style]} />;
}

/** Puts its two children at opposite ends, or on two lines when they do not fit on one. */
export function SplitRow({ style, ...props }: StackProps): ReactElement {
  return <Row {...props} wrap justify="space-between" style={[{ rowGap: 0 }, style]} />;
}
