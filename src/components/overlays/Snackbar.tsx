import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar as PaperSnackbar } from 'react-native-paper';
import { useTheme } from 'styled-components/native';
import { RADIUS, SPACING } from '../../theme/metrics';
import { Text } from '../Text';

const DURATION_MS = 4000;

const styles = StyleSheet.create({
  // The offset clears the tab bar with its floating button, and a screen's footer.
  wrapper: { bottom: 136 },
  snackbar: { marginHorizontal: SPACING.xl + SPACING.lg, borderRadius: RADIUS.sheet },
});

/** A passing confirmation. Taps go through it to the controls beneath. */
export function Snackbar({
  message,
  onDismiss,
}: {
  message: string;
  onDismiss: () => void;
}): ReactElement {
  const { colors } = useTheme();

  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <PaperSnackbar
        visible
        pointerEvents="none"
        duration={DURATION_MS}
        onDismiss={onDismiss}
        wrapperStyle={styles.wrapper}
        style={[styles.snackbar, { backgroundColor: colors.text }]}
      >
        <Text variant="label" color="background" align="center">
          {message}
        </Text>
      </PaperSnackbar>
    </View>
  );
}
