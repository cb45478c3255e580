import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { SPACING } from '../../theme/metrics';

const styles = StyleSheet.create({
  // The surrounding frame draws the focus indicator.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});

/** A themed text input without a frame. */
export function Input(props: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const { colors, scheme, typography } = useTheme();
  // A line height shifts the text of a single-line input on iOS.
  const font = { ...typography.body, lineHeight: undefined, color: colors.text };
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      {...props}
      style={[styles.input, font, props.multiline && styles.multiline]}
    />
  );
}
