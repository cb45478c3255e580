import type { SharedDocument } from '../device/DocumentExchange';
import { useRuntime } from '../providers/RuntimeProvider';
import type { ServiceContext } from '../services/context';
import type { Task } from '../services/task';
import { useTaskRunner, type TaskRunner } from './useTaskRunner';

type BuildDocument = (context: ServiceContext, task: Task) => Promise<SharedDocument>;

interface DocumentShare extends Pick<TaskRunner, 'progress'> {
  shareDocument: (title: string, buildDocument: BuildDocument) => Promise<void>;
}

/** Builds a document behind a progress sheet, then opens the share sheet unless it was cancelled. */
export function useDocumentShare(): DocumentShare {
  const { context } = useRuntime();
  const { progress, runWithProgress } = useTaskRunner();

  async function shareDocument(title: string, buildDocument: BuildDocument): Promise<void> {
    const document = await runWithProgress(title, (task) => buildDocument(context, task));
    if (document) await context.documentExchange.shareDocument(document);
  }

  return { progress, shareDocument };
}
