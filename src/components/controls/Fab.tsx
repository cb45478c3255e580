import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { useTheme } from 'styled-components/native';
import { RADIUS, SPACING } from '../../theme/metrics';
import { Icon } from '../Icon';

const styles = StyleSheet.create({
  fab: { position: 'absolute', right: SPACING.lg, bottom: SPACING.lg, borderRadius: RADIUS.pill },
});

function renderPlusIcon({ size }: { size: number }): ReactElement {
  return <Icon name="add" size={size} color="onPrimary" />;
}

export function Fab({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <FAB
      icon={renderPlusIcon}
      customSize={56}
      animated={false}
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.fab, { backgroundColor: colors.primary }]}
    />
  );
}
