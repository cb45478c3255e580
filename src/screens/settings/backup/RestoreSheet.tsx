import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button, ButtonRow } from '../../../components/controls/Button';
import type { Action } from '../../../components/controls/useGuardedAction';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/Text';
import type { InspectedBackup } from '../../../services/backup/inspectBackup';
import { ComparisonTable } from './ComparisonTable';

export interface RestoreSheetProps {
  backup: InspectedBackup;
  onConfirm: Action;
  onClose: () => void;
}

export function RestoreSheet({ backup, onConfirm, onClose }: RestoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const { absentPhotoCount, missingPartNames } = backup;
  return (
    <Sheet
      title={t('backup.confirm.title')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="neutral" label={t('common.cancel')} onPress={onClose} />
          <Button variant="destructive" label={t('backup.confirm.replace')} onPress={onConfirm} />
        </ButtonRow>
      }
    >
      <Text variant="secondary" color="textMuted">
        {t('backup.confirm.message')}
      </Text>
      {absentPhotoCount > 0 && (
        <Banner
          tone="warning"
          icon="images-outline"
          message={t('backup.confirm.absentPhotos', { count: absentPhotoCount })}
        />
      )}
      {missingPartNames.length > 0 && (
        <Banner
          tone="warning"
          message={t('backup.confirm.missingParts', {
            count: missingPartNames.length,
            fileNames: missingPartNames.join('\n'),
          })}
        />
      )}
      <ComparisonTable backup={backup} />
    </Sheet>
  );
}
