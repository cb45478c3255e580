import { tour } from './tour';

const LIST_TABS = ['Jobs', 'Clients', 'Inventory'];
const LONG_NAME = 'Northwestern Metropolitan Cooperative Housing and Community Gardens Association';
const LONG_ADDRESS = 'Building 14, Loading Dock C, 2850 South Commonwealth Boulevard, Springfield';

for (const [state, parameters] of Object.entries({
  empty: {},
  loading: { database: 'slow' },
  error: { database: 'unreadable' },
})) {
  tour(`${state} tabs`, async ({ app, captureScreen }) => {
    await app.open(parameters);
    for (const tabName of [...LIST_TABS, 'Reports']) {
      await app.openTab(tabName);
      await captureScreen(`state-${state}-${tabName.toLowerCase()}`);
    }
  });
}

tour('no match', async ({ app, openSampleApp, captureScreen }) => {
  await openSampleApp();
  for (const tabName of LIST_TABS) {
    await app.openTab(tabName);
    await app.searchFor('zebra');
    await captureScreen(`state-no-match-${tabName.toLowerCase()}`);
  }
});

tour('unopenable database', async ({ app, captureScreen }) => {
  await app.open({ database: 'unopenable' });
  await app.getControl('Retry').waitFor();
  await captureScreen('state-failure-database');
});

tour('blocked camera', async ({ app, openSampleApp, captureScreen }) => {
  await openSampleApp({ camera: 'blocked' });
  await app.tapRow('Ana Ruiz');
  await app.tap('Add before photo');
  await captureScreen('state-failure-camera');
});

tour('full storage', async ({ app, openSampleApp, captureScreen }) => {
  await openSampleApp({ storage: 'full' });
  await app.tapRow('Ana Ruiz');
  await app.tap('Add before photo');
  await app.tap('Take photo');
  await app.getControl('OK').waitFor();
  await captureScreen('state-failure-storage');
});

tour('long text and huge amounts', async ({ app, captureScreen }) => {
  await app.open({ currency: 'VND' });
  await app.tap('Create');
  await app.tapRow('Client,');
  await app.tap('New client');
  await app.fillField('Name', LONG_NAME);
  await app.fillField(
    'Email',
    'facilities.and.maintenance.department@northwestern-housing.example.com',
  );
  await app.fillField('Address', LONG_ADDRESS);
  await app.tap('Save');
  await app.fillField('Price', '999999999');
  await app.tap('Save');
  await app.tap('Add chemical');
  await app.tapRow('Chemical,');
  await app.tap('New chemical');
  await app.fillField('Name', 'Lambda-cyhalothrin microencapsulated suspension concentrate 9.7%');
  await app.fillField('Current stock', '9999999');
  await app.fillField('Cost', '800');
  await app.tap('Save');
  await app.fillField('Quantity', '1234567');
  await app.tap('Add to job');
  await app.tap('Start');
  await app.tap('Complete');
  await captureScreen('state-long-job');
  await app.tapRow(LONG_NAME);
  await captureScreen('state-long-client');
  await app.open();
  for (const tabName of [...LIST_TABS, 'Reports']) {
    await app.openTab(tabName);
    await captureScreen(`state-long-${tabName.toLowerCase()}`);
  }
  await app.tapRow('View all');
  await captureScreen('state-empty-expenses');
});
