import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../../components/overlays/useOverlays';
import { useService } from '../../../hooks/useService';
import { useRuntime } from '../../../providers/RuntimeProvider';
import { inspectBackup, type InspectedBackup } from '../../../services/backup/inspectBackup';
import { restoreBackup } from '../../../services/backup/restoreBackup';
import type { RestoreSheetProps } from './RestoreSheet';
import type { RunBackupTask } from './useBackupTasks';

interface RestoreFlow {
  startRestore: () => Promise<void>;
  /** Null unless a valid backup waits for confirmation. */
  restoreSheet: RestoreSheetProps | null;
}

/** Picks and validates a backup, then restores it once the user confirms. */
export function useRestoreFlow(runBackupTask: RunBackupTask): RestoreFlow {
  const { t } = useTranslation();
  const { context } = useRuntime();
  const { showSnackbar } = useOverlays();
  const runRestoreBackup = useService(restoreBackup);
  const [backup, setBackup] = useState<InspectedBackup | null>(null);

  async function endRestore(): Promise<void> {
    setBackup(null);
    await context.backupStore.deleteImports().catch(console.warn);
  }

  async function startRestore(): Promise<void> {
    const pickedArchives = await context.backupStore.pickArchives();
    if (pickedArchives.length === 0) return;
    await runBackupTask(t('backup.inspecting'), async (task) => {
      try {
        setBackup(await inspectBackup(context, pickedArchives, task));
      } catch (error) {
        await endRestore();
        throw error;
      }
    });
  }

  function replaceData(confirmedBackup: InspectedBackup): Promise<void> {
    setBackup(null);
    return runBackupTask(t('backup.restoring'), async (task) => {
      await runRestoreBackup(confirmedBackup, task).finally(endRestore);
      context.haptics.playSuccess();
      // `t` is bound to the language from before the restore.
      showSnackbar(context.i18n.t('backup.restored'));
    });
  }

  return {
    startRestore,
    restoreSheet: backup && { backup, onConfirm: () => replaceData(backup), onClose: endRestore },
  };
}
