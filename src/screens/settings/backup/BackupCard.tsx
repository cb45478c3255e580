import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, type BadgeStyle } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ActionTile } from '../../../components/controls/ActionTile';
import { ProgressSheet } from '../../../components/overlays/ProgressSheet';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { toLocalDate } from '../../../domain/dates';
import { isExportDue } from '../../../domain/exportReminder';
import { useAppState, useFormatter } from '../../../providers/RuntimeProvider';
import { ExportSheet } from './ExportSheet';
import { RestoreSheet } from './RestoreSheet';
import { useExportFlow } from './useExportFlow';
import { useRestoreFlow } from './useRestoreFlow';
import { useBackupTasks } from './useBackupTasks';

function getStatusStyle(isDue: boolean, wasExported: boolean): BadgeStyle {
  if (isDue) return { tone: 'warning', icon: 'warning-outline' };
  return wasExported
    ? { tone: 'success', icon: 'shield-checkmark-outline' }
    : { tone: 'neutral', icon: 'shield-outline' };
}

function ExportStatus(): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate, today } = useFormatter();
  const settings = useAppState((state) => state.settings);
  const { lastBackupAt } = settings;
  const isDue = isExportDue(settings, today);

  return (
    <Row accessible gap="md">
      <IconTile {...getStatusStyle(isDue, lastBackupAt !== null)} size={40} />
      <Column grow>
        <Text variant="bodyStrong">
          {lastBackupAt
            ? t('backup.lastExported', { date: formatShortDate(toLocalDate(lastBackupAt)) })
            : t('backup.neverExported')}
        </Text>
        <Text variant="caption" color={isDue ? 'warning' : 'textMuted'}>
          {t(isDue ? 'backup.exportDue' : 'backup.privacy')}
        </Text>
      </Column>
    </Row>
  );
}

export function BackupCard(): ReactElement {
  const { t } = useTranslation();
  const { progress, runBackupTask } = useBackupTasks();
  const { startExport, exportSheet } = useExportFlow(runBackupTask);
  const { startRestore, restoreSheet } = useRestoreFlow(runBackupTask);

  return (
    <Card>
      <ExportStatus />
      <Row wrap align="stretch">
        <ActionTile icon="share-outline" label={t('backup.export')} onPress={startExport} />
        <ActionTile icon="download-outline" label={t('backup.restore')} onPress={startRestore} />
      </Row>
      {progress && <ProgressSheet {...progress} />}
      {!progress && exportSheet && <ExportSheet {...exportSheet} />}
      {!progress && restoreSheet && <RestoreSheet {...restoreSheet} />}
    </Card>
  );
}
