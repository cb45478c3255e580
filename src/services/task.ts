import type { Catalog } from '../i18n/catalogs';
import type { ServiceContext } from './context';

const YIELD_INTERVAL_MS = 100;

/** A step is named by its message for users. */
export type TaskStep = Exclude<keyof Catalog['progress'], 'photos'>;

export type TaskProgress =
  | { step: TaskStep; fraction: number }
  | { step: 'photos'; fraction: number; photoNumber: number; photoCount: number };

/** How a screen observes and cancels a long operation. */
export interface Task {
  signal: AbortSignal;
  onProgress: (progress: TaskProgress) => void;
}

/** Rejects with `CancelledError` once the task is cancelled. */
export type ProgressReporter = (progress: TaskProgress) => Promise<void>;

export class CancelledError extends Error {
  constructor() {
    super('the task was cancelled');
    this.name = 'CancelledError';
  }
}

export function buildPhotoProgress(photoIndex: number, photoCount: number): TaskProgress {
  return {
    step: 'photos',
    fraction: photoIndex / photoCount,
    photoNumber: photoIndex + 1,
    photoCount,
  };
}

export function createProgressReporter({ signal, onProgress }: Task): ProgressReporter {
  let lastStep: TaskProgress['step'] | null = null;
  let lastYieldMs = 0;

  return async (progress) => {
    if (progress.step !== lastStep || performance.now() - lastYieldMs >= YIELD_INTERVAL_MS) {
      onProgress(progress);
      // File calls are synchronous and `setImmediate` is a microtask in React Native, so only a
      // timer lets the screen render and receive a tap on Cancel.
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastStep = progress.step;
      lastYieldMs = performance.now();
    }
    if (signal.aborted) throw new CancelledError();
  };
}

/** Runs `work` with the screen kept awake. */
export async function runTask<T>(
  context: ServiceContext,
  task: Task,
  work: (reportProgress: ProgressReporter) => Promise<T>,
): Promise<T> {
  await context.wakeLock.acquire();
  try {
    return await work(createProgressReporter(task));
  } finally {
    await context.wakeLock.release();
  }
}
