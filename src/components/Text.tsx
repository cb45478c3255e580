import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorRole } from '../theme/colors';
import type { TextVariant } from '../theme/typography';

const MAX_FONT_SCALE = 2;

/** False for text that is printed, which must not follow the phone's font size. */
export const FontScalingContext = createContext(true);

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
  /** Uses tabular figures, so that amounts line up. */
  isNumeric?: boolean;
  /** Takes the remaining width of a row. */
  grow?: boolean;
}

const styles = StyleSheet.create({
  base: { flexShrink: 1, minWidth: 0 },
  grow: { flex: 1 },
  numeric: { fontVariant: ['tabular-nums'], flexShrink: 0, maxWidth: '100%' },
});

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isNumeric,
  grow,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, typography } = useTheme();
  const allowFontScaling = useContext(FontScalingContext);
  return (
    <NativeText
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        styles.base,
        typography[variant],
        { color: colors[color], textAlign: align },
        isNumeric && styles.numeric,
        grow && styles.grow,
        style,
      ]}
    />
  );
}
