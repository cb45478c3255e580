import { tour } from './tour';

tour('scheduling questions', async ({ app, openSampleApp, captureScreen }) => {
  await openSampleApp();
  await app.tapRow('Ana Ruiz');
  await app.tapRow('Scheduled');
  await captureScreen('dialog-reschedule');
  await app.tap('20 Oct 2027', 'radio');
  await app.tap('Complete');
  await captureScreen('dialog-early-completion');
  await app.tap('Cancel');
  await app.tap('Edit');
  await app.pickOption('Scheduled date', '21 Oct');
  await app.tap('Save');
  await captureScreen('dialog-move-later-visits');
  await app.tap('Cancel');
  await app.tapRow('Service type,');
  await app.tap('Add new');
  await app.fillField('Name', 'Inspection');
  await app.tap('Save');
  await captureScreen('dialog-duplicate-type');
});

tour('editing and deleting rows of a job', async ({ app, openSampleApp, captureScreen }) => {
  await openSampleApp();
  await app.tapRow('Harbor Street Bakery');
  for (const [rowName, screenName] of [
    ['Insect gel bait', 'usage'],
    ['Card', 'payment'],
  ]) {
    await app.tapRow(rowName);
    await captureScreen(`dialog-${screenName}-edit`);
    await app.tap('Delete');
    await captureScreen(`dialog-${screenName}-delete`);
    await app.tap('Cancel');
    await app.tap('Close');
  }
  await app.tap('Add chemical');
  await app.tap('Add to job');
  await captureScreen('dialog-usage-errors');
  await app.tapRow('Chemical,');
  await app.tap('New chemical');
  await captureScreen('dialog-new-chemical');
  await app.tapRow('Unit,');
  await captureScreen('dialog-unit');
});

tour('a job that no longer exists', async ({ app, openSampleApp, captureScreen }) => {
  await openSampleApp();
  await app.tapRow('Maple Court Apartments');
  await app.getControl('Start').waitFor();
  await app.tapRow('Maple Court Apartments');
  await app.tapRow('Follow-up');
  await app.getControl('Start').waitFor();
  await app.tap('More actions');
  await app.tap('Delete job');
  await app.tap('Delete');
  await app.tap('Back');
  await captureScreen('state-missing-job');
});

tour('custom currency', async ({ app, captureScreen }) => {
  await app.open();
  await app.openTab('Settings');
  await app.tapRow('Currency symbol');
  await app.tap('Other symbol');
  await captureScreen('dialog-custom-currency');
});
