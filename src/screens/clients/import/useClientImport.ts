import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportColumn } from '../../../domain/clientImport/columns';
import { ClientFileError } from '../../../domain/clientImport/fileError';
import type { PlannedRow } from '../../../domain/clientImport/plan';
import type { ClientTable } from '../../../domain/clientImport/table';
import { useService } from '../../../hooks/useService';
import { useTaskRunner, type TaskRunner } from '../../../hooks/useTaskRunner';
import { useRuntime } from '../../../providers/RuntimeProvider';
import {
  importClients,
  previewClientImport,
  readClientFile,
} from '../../../services/importClients';
import type { Task } from '../../../services/task';

export interface Preview {
  fileName: string;
  table: ClientTable;
  plan: PlannedRow[];
}

interface ClientImport extends Pick<TaskRunner, 'progress'> {
  /** Null until a file has been read. */
  result: Preview | ClientFileError | null;
  chooseFile: () => Promise<void>;
  changeColumns: (preview: Preview, columns: ImportColumn[]) => Promise<void>;
  saveClients: (preview: Preview) => Promise<void>;
}

/** Runs the steps of an import. A step that is cancelled or fails leaves `result` as it was. */
export function useClientImport(onImported: (clientCount: number) => void): ClientImport {
  const { t } = useTranslation();
  const { context } = useRuntime();
  const { progress, runWithProgress } = useTaskRunner();
  const runImportClients = useService(importClients);
  const [result, setResult] = useState<ClientImport['result']>(null);

  async function runStep(step: (task: Task) => Promise<void>): Promise<void> {
    try {
      await runWithProgress(t('clientCsv.import'), step);
    } catch (error) {
      if (!(error instanceof ClientFileError)) throw error;
      setResult(error);
    }
  }

  async function showPreview(fileName: string, table: ClientTable, task: Task): Promise<void> {
    setResult({ fileName, table, plan: await previewClientImport(context, table, task) });
  }

  async function chooseFile(): Promise<void> {
    const document = await context.documentExchange.pickDocument();
    if (!document) return;
    await runStep(async (task) =>
      showPreview(document.fileName, await readClientFile(document, task), task),
    );
  }

  return {
    result,
    progress,
    chooseFile,
    changeColumns: ({ fileName, table }, columns) =>
      runStep((task) => showPreview(fileName, { ...table, columns }, task)),
    saveClients: ({ plan }) =>
      runStep(async (task) => onImported(await runImportClients(plan, task))),
  };
}
