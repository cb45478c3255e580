import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal } from 'react-native-paper';
import { useTheme } from 'styled-components/native';
import { RADIUS, SPACING } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { Column } from '../Stack';
import { Text } from '../Text';
import { useModalLayer } from './modalStack';
import type { DialogOptions } from './useOverlays';

const styles = StyleSheet.create({
  frame: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.sheet },
  content: { padding: SPACING.xl },
  text: { gap: SPACING.sm },
});

export function Dialog<Value>({
  title,
  message,
  choices,
  dismissLabel,
  onClose,
}: DialogOptions<Value> & { onClose: (value: Value | null) => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // On iOS, Paper would resolve a percentage against the dialog's own height.
  const maxHeight = useWindowDimensions().height * 0.85;
  const dismissDialog = (): void => onClose(null);
  useModalLayer(title, dismissDialog);

  return (
    <Modal
      visible
      onDismiss={dismissDialog}
      overlayAccessibilityLabel={t('common.close')}
      contentContainerStyle={[styles.frame, { backgroundColor: colors.surface }]}
    >
      <Column
        role="alertdialog"
        aria-label={title}
        gap="xl"
        style={[styles.content, { maxHeight }]}
      >
        <ScrollView contentContainerStyle={styles.text} persistentScrollbar>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
        </ScrollView>
        <Column gap="sm">
          {choices.map(({ value, label, variant }) => (
            <Button key={label} label={label} variant={variant} onPress={() => onClose(value)} />
          ))}
          <Button
            variant="neutral"
            label={dismissLabel ?? t('common.cancel')}
            onPress={dismissDialog}
          />
        </Column>
      </Column>
    </Modal>
  );
}
