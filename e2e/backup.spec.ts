import { AppDriver, expect, test } from './support/app';
import { editBackup, shareBackup } from './support/backup';

/** Aborts every request to another host, and adds its URL to `blockedUrls`. */
function blockRemoteRequests(browserContext, baseURL, blockedUrls) {
  return browserContext.route(
    (url) => url.origin !== new URL(baseURL).origin,
    (route) => {
      blockedUrls.push(route.request().url());
      return route.abort('internetdisconnected');
    },
  );
}

async function exportBackup(app) {
  await app.openTab('Settings');
  await app.tap('Export backup');
  const file = await shareBackup(app, 'Share');
  await app.tap('Done');
  return file;
}

test('checks 8 and 12: export, wipe and restore with every non-local request blocked', async ({
  app,
  baseURL,
  browser,
  context,
}) => {
  const blockedUrls = [];
  await blockRemoteRequests(context, baseURL, blockedUrls);
  await app.open();
  await app.tap('Generate sample data');
  await app.tapRow('Northside Storage');
  await app.tap('Add before photo');
  await app.tap('Take photo');
  await app.getControl('Before photo', 'img').waitFor();
  await app.tap('After', 'radio');
  await app.tap('Take photo');
  await app.getControl('After photo', 'img').waitFor();
  await app.tap('Done');
  await app.tap('Back');
  const file = await exportBackup(app);
  expect(file.name).toMatch(/^backup-20271012-11\d\d\.zip$/);

  // A new browser context has no database and no photos, like a reinstalled app.
  const wipedContext = await browser.newContext();
  await blockRemoteRequests(wipedContext, baseURL, blockedUrls);
  const wipedApp = new AppDriver(await wipedContext.newPage());
  await wipedApp.open();
  await expect(wipedApp.getText('No jobs yet')).toBeVisible();
  await wipedApp.openTab('Settings');
  await wipedApp.tapAndPickFile('Restore backup', file);
  await wipedApp.tap('Replace all data');

  await expect(wipedApp.getText('Last exported Oct 12')).toBeVisible();
  await wipedApp.openTab('Jobs');
  await wipedApp.tapRow('Northside Storage');
  for (const altText of ['Before photo', 'After photo']) {
    await expect(wipedApp.page.getByAltText(altText)).toHaveJSProperty('naturalHeight', 1600);
  }
  expect(blockedUrls).toEqual([]);
  await wipedContext.close();
});

test('a backup with a broken reference is refused, and the data stays', async ({ app }) => {
  await app.open();
  await app.tap('Generate sample data');
  const file = await editBackup(await exportBackup(app), ({ tables }) => tables.clients.splice(0));

  await app.tapAndPickFile('Restore backup', file);

  await expect(app.getText('Not a valid backup')).toBeVisible();
  await app.tap('OK');
  await app.openTab('Clients');
  await expect(app.getText('Ana Ruiz')).toBeVisible();
});
