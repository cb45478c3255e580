import { Mutex } from 'async-mutex';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProgressSheet } from '../../../components/overlays/ProgressSheet';
import { useOverlays } from '../../../components/overlays/useOverlays';
import { BackupError } from '../../../services/backup/errors';
import { CancelledError, type Task } from '../../../services/backup/task';
import { describeBackupError } from './describeBackupError';

/** Runs `work` behind a progress sheet. It resolves after a cancellation or a `BackupError` too. */
export type RunWithProgress = (title: string, work: (task: Task) => Promise<void>) => Promise<void>;

interface TaskRunner {
  /** Null while no task runs. */
  progress: ComponentProps<typeof ProgressSheet> | null;
  runWithProgress: RunWithProgress;
}

export function useTaskRunner(): TaskRunner {
  const { t } = useTranslation();
  const { showMessage } = useOverlays();
  const [progress, setProgress] = useState<TaskRunner['progress']>(null);
  // Cancel closes the sheet at once, so the next task waits for the cancelled one to clean up.
  const [mutex] = useState(() => new Mutex());

  function startTask(title: string): Task {
    const controller = new AbortController();
    const { signal } = controller;
    const onCancel = (): void => {
      controller.abort();
      setProgress(null);
    };
    setProgress({ title, onCancel, message: t('backup.steps.starting'), fraction: 0 });
    return {
      signal,
      onProgress({ step, fraction, ...counts }) {
        if (signal.aborted) return;
        setProgress({ title, onCancel, message: t(`backup.steps.${step}`, counts), fraction });
      },
    };
  }

  const runWithProgress: RunWithProgress = (title, work) =>
    mutex.runExclusive(async () => {
      try {
        await work(startTask(title));
      } catch (error) {
        if (error instanceof BackupError) void showMessage(describeBackupError(error, t));
        else if (!(error instanceof CancelledError)) throw error;
      } finally {
        setProgress(null);
      }
    });

  return { progress, runWithProgress };
}
