import { useEffect, useRef, useState } from 'react';
import type { ImportColumn } from '../../../domain/clientImport/columns';
import { ClientFileError } from '../../../domain/clientImport/fileError';
import type { PlannedRow } from '../../../domain/clientImport/plan';
import type { ClientTable } from '../../../domain/clientImport/table';
import { useService } from '../../../hooks/useService';
import { useRuntime } from '../../../providers/RuntimeProvider';
import {
  importClients,
  previewClientImport,
  readClientFile,
} from '../../../services/clientImport/importClients';
import type { ImportProgress, ProgressOptions } from '../../../services/clientImport/progress';

export interface Preview {
  fileName: string;
  table: ClientTable;
  plan: PlannedRow[];
}

interface ClientImport {
  /** Null until a file has been read. */
  result: Preview | ClientFileError | null;
  /** Null unless a long step runs. */
  progress: ImportProgress | null;
  chooseFile: () => Promise<void>;
  changeColumns: (preview: Preview, columns: ImportColumn[]) => Promise<void>;
  saveClients: (preview: Preview) => Promise<void>;
  cancelStep: () => void;
}

/** Runs the steps of an import. A step that is cancelled or fails leaves `result` as it was. */
export function useClientImport(onImported: (clientCount: number) => void): ClientImport {
  const { context } = useRuntime();
  const runImportClients = useService(importClients);
  const [result, setResult] = useState<ClientImport['result']>(null);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Ignores `step` while another runs, so a plan that is being replaced cannot be saved. */
  async function runStep(step: (options: ProgressOptions) => Promise<void>): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    try {
      await step({ signal: controller.signal, onProgress: setProgress });
    } catch (error) {
      if (error instanceof ClientFileError) setResult(error);
      else if (!controller.signal.aborted) throw error;
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }

  async function showPreview(
    fileName: string,
    table: ClientTable,
    options: ProgressOptions,
  ): Promise<void> {
    setResult({ fileName, table, plan: await previewClientImport(context, table, options) });
  }

  async function chooseFile(): Promise<void> {
    const document = await context.documentExchange.pickDocument();
    if (!document) return;
    await runStep(async (options) =>
      showPreview(document.fileName, await readClientFile(document, options), options),
    );
  }

  return {
    result,
    progress,
    chooseFile,
    changeColumns: ({ fileName, table }, columns) =>
      runStep((options) => showPreview(fileName, { ...table, columns }, options)),
    saveClients: ({ plan }) =>
      runStep(async (options) => onImported(await runImportClients(plan, options))),
    cancelStep: () => controllerRef.current?.abort(),
  };
}
