import { Mutex } from 'async-mutex';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProgressSheetProps } from '../components/overlays/ProgressSheet';
import { CancelledError, type Task } from '../services/task';

export interface TaskRunner {
  /** Null while no task runs. */
  progress: ProgressSheetProps | null;
  /** Resolves with the result of `work`, or null if the user cancelled it. */
  runWithProgress: <Result>(
    title: string,
    work: (task: Task) => Promise<Result>,
  ) => Promise<Result | null>;
}

export function useTaskRunner(): TaskRunner {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<ProgressSheetProps | null>(null);
  // Cancel closes the sheet at once, so the next task waits for the cancelled one to clean up.
  const [mutex] = useState(() => new Mutex());

  function startTask(title: string): Task {
    const controller = new AbortController();
    const { signal } = controller;
    const onCancel = (): void => {
      controller.abort();
      setProgress(null);
    };
    setProgress({ title, onCancel, message: t('progress.starting'), fraction: 0 });
    return {
      signal,
      onProgress({ step, fraction, ...counts }) {
        if (signal.aborted) return;
        setProgress({ title, onCancel, message: t(`progress.${step}`, counts), fraction });
      },
    };
  }

  const runWithProgress: TaskRunner['runWithProgress'] = (title, work) =>
    mutex.runExclusive(async () => {
      const task = startTask(title);
      try {
        const result = await work(task);
        return task.signal.aborted ? null : result;
      } catch (error) {
        if (error instanceof CancelledError) return null;
        throw error;
      } finally {
        setProgress(null);
      }
    });

  return { progress, runWithProgress };
}
