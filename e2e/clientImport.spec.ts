import { readFile } from 'node:fs/promises';
import { buildClientCsv } from '../test/support/clientCsv';
import { expect, test } from './support/app';
import { chooseCsvFile } from './support/chooseCsvFile';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.openTab('Clients');
  await app.tap('Import clients');
});

test('400 clients import, and search finds one', async ({ app }) => {
  await chooseCsvFile(app, 'Choose a CSV file', buildClientCsv(400));
  await app.tap('Import 400 clients');
  await expect(app.getText('400 clients imported')).toBeVisible();

  await app.searchFor('client 387');
  await app.tap(/Client 387/);

  await expect(app.getText('client387@example.com')).toBeVisible();
});

test('an exported file adds nothing to the app that wrote it', async ({ app }) => {
  await chooseCsvFile(app, 'Choose a CSV file', buildClientCsv(3));
  await app.tap('Import 3 clients');
  await app.tap('More actions');
  const download = await app.tapAndDownload('Export clients as CSV');

  await app.tap('More actions');
  await app.tap('Import clients');
  await chooseCsvFile(app, 'Choose a CSV file', await readFile(await download.path()));

  await expect(app.getControl('Duplicates, 3', 'checkbox')).toBeVisible();
  await expect(app.getText('This file has no new clients.')).toBeVisible();
});

test('cancelling while 50,000 clients are saved leaves the list empty', async ({ app, page }) => {
  await chooseCsvFile(app, 'Choose a CSV file', buildClientCsv(50_000));
  await app.tap('Import 50,000 clients');

  await app.tap('Cancel');

  await expect(app.getControl('Import 50,000 clients')).toBeVisible();
  await page.reload();
  await app.openTab('Clients');
  await expect(app.getText('No clients yet')).toBeVisible();
});
