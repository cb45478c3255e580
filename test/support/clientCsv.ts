import { readFileSync } from 'node:fs';
import path from 'node:path';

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
