import { PDFDocument } from '@cantoo/pdf-lib';
import { readFile } from 'node:fs/promises';
import { expect, test } from './support/app';

test('a client signs the service report and it is shared as a PDF under 2 MB', async ({ app }) => {
  await app.open();
  await app.tap('Generate sample data');
  await app.tapRow('Ana Ruiz');
  for (const kind of ['before', 'after']) {
    await app.tap(`Add ${kind} photo`);
    await app.takePhotos('Take photo', 2);
    await app.tap('Done');
  }
  await app.tap('Complete');
  await app.tap('Service report');

  await app.tap('Sign');
  await app.dragAcross(/^Signature box/, 'img', [
    [0.2, 0.7],
    [0.35, 0.3],
    [0.5, 0.7],
    [0.8, 0.4],
  ]);
  await app.tap('Save');
  await expect(app.getText(/^Ana Ruiz · Oct 12, 2027/)).toBeVisible();
  const download = await app.tapAndDownload('Share PDF');

  const bytes = await readFile(await download.path());
  const pdf = await PDFDocument.load(bytes);
  expect(pdf.getPage(0).getSize()).toEqual({ width: 612, height: 792 });
  expect(bytes.length).toBeLessThan(2_000_000);
});
