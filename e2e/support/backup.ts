import JSZip from 'jszip';
import { readFile } from 'node:fs/promises';
import type { AppDriver } from './app';

interface PickedFile {
  name: string;
  buffer: Buffer;
}

/** Taps `shareLabel`, and returns the file that the share sheet would receive. */
export async function shareBackup(app: AppDriver, shareLabel: string): Promise<PickedFile> {
  const download = await app.tapAndDownload(shareLabel);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Returns a copy of `file` after `edit` has changed its parsed `data.json` and its entries. */
export async function editBackup(file: PickedFile, edit): Promise<PickedFile> {
  const zip = await JSZip.loadAsync(file.buffer);
  const document = JSON.parse(await zip.file('data.json').async('string'));
  edit(document, zip);
  zip.file('data.json', JSON.stringify(document));
  return { ...file, buffer: await zip.generateAsync({ type: 'nodebuffer' }) };
}
