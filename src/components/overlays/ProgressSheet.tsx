import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { Meter } from '../Meter';
import { Text } from '../Text';
import { Sheet } from './Sheet';

interface ProgressSheetProps {
  title: string;
  message: string;
  fraction: number;
  onCancel: () => void;
}

export function ProgressSheet({
  title,
  message,
  fraction,
  onCancel,
}: ProgressSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button variant="neutral" label={t('common.cancel')} onPress={onCancel} />}
    >
      <Text color="textMuted">{message}</Text>
      <Meter label={title} fraction={fraction} />
    </Sheet>
  );
}
