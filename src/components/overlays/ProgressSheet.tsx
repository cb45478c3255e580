import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { Button } from '../controls/Button';
import { Meter } from '../Meter';
import { Text } from '../Text';
import { useDelay } from '../useDelay';
import { Sheet } from './Sheet';

/** Short work ends sooner than this, and then no sheet flashes. */
const REVEAL_DELAY_MS = 250;

export interface ProgressSheetProps {
  title: string;
  message: string;
  fraction: number;
  onCancel: () => void;
}

/** Blocks the screen from the moment it mounts. */
export function ProgressSheet({
  title,
  message,
  fraction,
  onCancel,
}: ProgressSheetProps): ReactElement {
  const { t } = useTranslation();
  const isVisible = useDelay(REVEAL_DELAY_MS);

  if (!isVisible) {
    return (
      <Portal>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </Portal>
    );
  }
  return (
    <Sheet
      title={title}
      isPersistent
      onClose={onCancel}
      footer={<Button variant="neutral" label={t('common.cancel')} onPress={onCancel} />}
    >
      <Text color="textMuted">{message}</Text>
      <Meter label={title} fraction={fraction} />
    </Sheet>
  );
}
