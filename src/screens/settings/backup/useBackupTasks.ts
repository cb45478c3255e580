import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../../components/overlays/useOverlays';
import { useTaskRunner, type TaskRunner } from '../../../hooks/useTaskRunner';
import { BackupError } from '../../../services/backup/errors';
import type { Task } from '../../../services/task';
import { describeBackupError } from './describeBackupError';

/** Runs `work` behind a progress sheet, and explains a `BackupError` in a dialog. */
export type RunBackupTask = (title: string, work: (task: Task) => Promise<void>) => Promise<void>;

export function useBackupTasks(): Pick<TaskRunner, 'progress'> & { runBackupTask: RunBackupTask } {
  const { t } = useTranslation();
  const { showMessage } = useOverlays();
  const { progress, runWithProgress } = useTaskRunner();

  const runBackupTask: RunBackupTask = async (title, work) => {
    try {
      await runWithProgress(title, work);
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
      void showMessage(describeBackupError(error, t));
    }
  };

  return { progress, runBackupTask };
}
