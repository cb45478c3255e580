import { tour } from './tour';

tour('clients', async ({ app, t, openSampleApp, captureScreen }) => {
  await openSampleApp();
  await app.openTab(t('tabs.clients'));
  await captureScreen('clients-list');
  await app.tapRow(t('sample.clients.storage.name'));
  await captureScreen('clients-detail');
  await app.tap(t('common.moreActions'));
  await app.tap(t('clients.delete'));
  await captureScreen('clients-delete-blocked');
  await app.tap(t('common.ok'));
  await app.tap(t('common.edit'));
  await captureScreen('clients-form');
});

tour('inventory', async ({ app, t, openSampleApp, captureScreen }) => {
  await openSampleApp();
  await app.openTab(t('tabs.inventory'));
  await captureScreen('inventory-list');
  await app.tapRow(t('sample.chemicals.deltamethrin.name'));
  await captureScreen('inventory-detail', 1);
  for (const action of ['restock', 'adjust']) {
    await app.tap(t(`inventory.${action}.title`));
    await app.fillField(t(`inventory.${action}.quantity`), '4');
    await captureScreen(`inventory-${action}`);
    await app.tap(t('common.save'));
  }
  await app.tap(t('common.edit'));
  await app.tapRow(t('inventory.labelDetails'));
  await captureScreen('inventory-form', 1);
});

tour('reports', async ({ app, t, openSampleApp, captureScreen }) => {
  await openSampleApp();
  await app.openTab(t('tabs.reports'));
  await captureScreen('reports', 4);
  await app.page.getByRole('checkbox').nth(8).click();
  await captureScreen('reports-month');
  await app.tap(/CSV/);
  await captureScreen('reports-export');
  await app.tap(t('common.close'));
  await app.tap(`${t('reports.viewAll')}, ${t('reports.debtors.title')}`);
  await captureScreen('reports-debtors');
  await app.tap(t('common.back'));
  await app.tap(`${t('reports.viewAll')}, ${t('reports.expenses.title')}`);
  await captureScreen('reports-expenses');
  await app.tapRow(t('builtIn.fuel'));
  await captureScreen('reports-expenses-form');
});

tour('settings', async ({ app, t, openSampleApp, captureScreen }) => {
  await openSampleApp();
  await app.openTab(t('tabs.settings'));
  await captureScreen('settings', 1);
  for (const setting of ['language', 'theme', 'currency']) {
    await app.tapRow(t(`settings.${setting}`));
    await captureScreen(`settings-${setting}`);
    await app.tap(t('common.close'));
  }
  await app.tapRow(t('sample.remove'));
  await captureScreen('settings-sample-remove');
  await app.tap(t('common.cancel'));
  await app.tapRow(t('settings.businessDetails'));
  await captureScreen('settings-business');
  await app.tap(t('common.back'));
  await app.tapRow(t('lookups.pestType.title'));
  await captureScreen('settings-types');
  await app.tap(t('builtIn.fleas'));
  await captureScreen('settings-types-edit');
});
