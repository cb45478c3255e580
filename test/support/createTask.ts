import type { Task } from '../../src/services/task';

/** Builds a task that is cancelled when it reaches `cancelledStep`. */
export function createTask(cancelledStep?: string): Task {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: ({ step }) => step === cancelledStep && controller.abort(),
  };
}
