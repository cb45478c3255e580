import { matchPrefix } from '../support/app';
import { tour } from './tour';

tour('jobs list', async ({ app, t, openSampleApp, captureScreen }) => {
  await openSampleApp();
  await captureScreen('jobs-list', 1);
  await app.dragAcross(matchPrefix(t('sample.clients.ana.name')), 'button', [
    [0.9, 0.5],
    [0.3, 0.5],
  ]);
  await captureScreen('jobs-list-swipe');
  await app.tap(t('jobs.showCalendar'));
  await captureScreen('jobs-list-calendar');
  await app.tap(t('jobs.sort'));
  await captureScreen('jobs-list-sort');
});

tour('job form', async ({ app, t, openSampleApp, captureScreen }) => {
  await openSampleApp();
  await app.tap(t('jobs.new'));
  await app.tapRow(`${t('fields.client')},`);
  await captureScreen('job-form-client');
  await app.tap(t('clients.new'));
  await captureScreen('job-form-client-new');
  await app.tap(t('common.close'));
  await app.pickOption(t('fields.client'), t('sample.clients.ana.name'));
  await captureScreen('job-form');
  for (const field of ['pestType', 'scheduledDate', 'time']) {
    await app.tapRow(`${t(`fields.${field}`)},`);
    await captureScreen(`job-form-${field}`);
    await app.tap(t('common.close'));
  }
  await app.tapRow(`${t('repeat.label')},`);
  await captureScreen('job-form-repeat');
  await app.tap(t('repeat.custom'));
  await captureScreen('job-form-repeat-custom');
  await app.tap(t('common.close'));
  await app.fillField(t('fields.price'), '14.5.0');
  await app.tap(t('common.save'));
  await captureScreen('job-form-error');
  await app.tap(t('common.back'));
  await captureScreen('job-form-discard');
});

tour('open job', async ({ app, t, openSampleApp, captureScreen }) => {
  await openSampleApp();
  await app.tapRow(t('sample.clients.ana.name'));
  await app.tap(t('photos.add.before'));
  await app.tap(t('camera.shutter'));
  await captureScreen('photo-camera');
  await app.tap(t('common.done'));
  await captureScreen('job-open', 1);
  await app.tapRow(`${t('photos.beforePhoto')} 1`);
  await captureScreen('photo-viewer');
  await app.tap(t('common.back'));
  await app.tap(t('common.moreActions'));
  await captureScreen('job-open-menu');
  await app.tap(t('jobs.cancel'));
  await captureScreen('job-open-cancel');
  await app.tap(t('jobs.keep'));
  await app.tap(t('jobs.complete'));
  await captureScreen('job-open-next-visit');
  await app.tap(t('payments.record'));
  await captureScreen('job-open-payment');
});

tour('usages', async ({ app, t, openSampleApp, captureScreen }) => {
  await openSampleApp();
  await app.tapRow(t('sample.clients.apartments.name'));
  await captureScreen('usage-offer');
  await app.tapRow(t('usages.sameAsLast'));
  await captureScreen('usage-last-visit');
  await app.tap(t('common.close'));
  await app.tap(t('usages.add'));
  await app.tapRow(`${t('fields.chemical')},`);
  await captureScreen('usage-chemical');
  await app.tap(matchPrefix(t('sample.chemicals.fipronil.name')), 'radio');
  await app.fillField(t('fields.quantity'), '2.5');
  await captureScreen('usage-sheet');
  await app.tapRow(t('usages.details'));
  await app.tap(t('fields.mixVolume'), 'radio');
  await app.fillField(t('usages.mixRatePer', { unit: t('units.L') }), '2');
  await captureScreen('usage-sheet-mix', 1);
});

tour('completed job', async ({ app, t, openSampleApp, captureScreen }) => {
  await openSampleApp();
  await app.tapRow(t('sample.clients.bakery.name'));
  await captureScreen('record-job', 2);
  await app.tapRow(t('record.emptyFields'));
  await captureScreen('record-empty-fields');
  await app.tap(t('common.close'));
  await app.tap(t('photos.add.after'));
  await captureScreen('record-signed-change');
  await app.tap(t('common.cancel'));
  await app.tap(t('common.moreActions'));
  await app.tap(t('jobs.delete'));
  await captureScreen('record-job-delete');
  await app.tap(t('jobs.keep'));
  await app.tap(t('record.edit'));
  await captureScreen('record-form');
  await app.tap(t('common.back'));
  await app.tap(t('serviceReport.open'));
  await captureScreen('record-report', 2);
  await app.tap(t('serviceReport.signAgain'));
  await app.dragAcross(t('signature.pad'), 'img', [
    [0.15, 0.7],
    [0.3, 0.3],
    [0.4, 0.7],
    [0.8, 0.45],
  ]);
  await captureScreen('record-signature');
});
