import type { AppDriver } from './app';

export function chooseCsvFile(app: AppDriver, buttonName: string, content: string | Buffer) {
  return app.tapAndPickFile(buttonName, { name: 'clients.csv', buffer: Buffer.from(content) });
}
