import type { Task } from '../../domain/clientImport/task';

export interface ImportProgress {
  phase: 'reading' | 'checking' | 'saving';
  /** The completed part of the phase, from 0 to 1. */
  fraction: number;
}

export interface ProgressOptions {
  signal?: AbortSignal;
  /** Not called for a file that is small enough to process in one step. */
  onProgress?: (progress: ImportProgress) => void;
}

/** Reports `progress`, lets the UI render and take input, and throws if `signal` was aborted. */
export async function reportProgress(
  progress: ImportProgress,
  { signal, onProgress }: ProgressOptions,
): Promise<void> {
  onProgress?.(progress);
  await new Promise((resolve) => setTimeout(resolve, 0));
  // React Native's AbortSignal has no throwIfAborted.
  if (signal?.aborted) throw new Error(`client import aborted in phase ${progress.phase}`);
}

export async function runTask<Result>(
  task: Task<Result>,
  phase: ImportProgress['phase'],
  options: ProgressOptions,
): Promise<Result> {
  let step = task.next();
  while (!step.done) {
    await reportProgress({ phase, fraction: step.value }, options);
    step = task.next();
  }
  return step.value;
}
