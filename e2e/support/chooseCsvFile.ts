import type { AppDriver } from './app';

/** Taps the button that opens the file picker, and picks a CSV file with `content`. */
export async function chooseCsvFile(app: AppDriver, buttonName: string, content: string | Buffer) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tap(buttonName);
  const file = { name: 'clients.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
