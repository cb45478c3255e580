import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { ServiceContext } from '../../src/services/context';
import {
  importClients,
  previewClientImport,
  readClientFile,
} from '../../src/services/importClients';
import { createTask } from './createTask';

export function readClientFixture(name: string) {
  return readFileSync(path.join(__dirname, '../fixtures/clients', `${name}.csv`), 'utf8');
}

/** Builds a file of distinct clients, named `Client 1` onwards. */
export function buildClientCsv(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const number = index + 1;
    return `Client ${number},+1 512 ${5_000_000 + number},client${number}@example.com`;
  });
  return ['Name,Phone,Email', ...rows].join('\n');
}

export function buildDocument(content: string | Uint8Array) {
  const bytes = Buffer.from(content);
  return { fileName: 'clients.csv', sizeBytes: bytes.length, readBytes: async () => bytes };
}

export async function importFile(
  context: ServiceContext,
  content: string | Uint8Array,
  task = createTask(),
) {
  const table = await readClientFile(buildDocument(content), task);
  return importClients(context, await previewClientImport(context, table, task), task);
}
