import { editBackup, shareBackup } from '../support/backup';
import { tour } from './tour';

/** Makes the backup the first of two parts, with a photo that only the second one holds. */
function addMissingPart(document) {
  const { tables, exportedAt } = document;
  document.partCount = 2;
  tables.jobPhotos.push({
    id: 'absent',
    jobId: tables.jobs[0].id,
    kind: 'before',
    filePath: 'absent.jpg',
    takenAt: exportedAt,
  });
}

async function startExport(app, t) {
  await app.openTab(t('tabs.settings'));
  await app.tap(t('backup.export'));
}

tour('backup export and restore', async ({ app, t, openSampleApp, captureScreen }) => {
  await openSampleApp();
  await app.tapRow(t('sample.clients.ana.name'));
  await app.tap(t('photos.add.before'));
  await app.tap(t('camera.shutter'));
  await app.getControl(t('photos.beforePhoto'), 'img').waitFor();
  await app.tap(t('common.done'));
  await app.tap(t('common.back'));
  await app.openTab(t('tabs.settings'));
  await captureScreen('backup-due');
  await app.tap(t('backup.export'));
  await app.getControl(t('common.share')).waitFor();
  await captureScreen('backup-ready');
  const file = await shareBackup(app, t('common.share'));
  await captureScreen('backup-shared');
  await app.tap(t('backup.ready.save'));
  await app.getText(t('backup.ready.saved')).waitFor();
  await captureScreen('backup-saved');
  await app.tap(t('common.done'));

  await app.tapAndPickFile(t('backup.restore'), { ...file, buffer: file.buffer.subarray(0, 1000) });
  await app.getText(t('backup.invalid')).waitFor();
  await captureScreen('backup-invalid');
  await app.tap(t('common.ok'));

  await app.tapAndPickFile(t('backup.restore'), file);
  await app.getText(t('backup.confirm.title')).waitFor();
  await captureScreen('backup-confirm');
  await app.tap(t('common.cancel'));

  await app.tapAndPickFile(t('backup.restore'), await editBackup(file, addMissingPart));
  await app.getText(t('backup.confirm.title')).waitFor();
  await captureScreen('backup-missing-part');
  await app.tap(t('backup.confirm.replace'));
  await app.getText(t('backup.restored')).waitFor();
  await captureScreen('backup-restored');

  await app.tap(t('backup.export'));
  await app.getControl(t('common.share')).waitFor();
  await captureScreen('backup-missing-photo');
});

tour('backup progress', async ({ app, t, captureScreen }) => {
  await app.open({ backup: 'slow' });
  await startExport(app, t);
  await captureScreen('backup-progress');
  await app.tap(t('common.cancel'));
  await captureScreen('backup-never-exported');
});

tour('backup to a directory that keeps no bytes', async ({ app, t, captureScreen }) => {
  await app.open({ backup: 'lossy' });
  await startExport(app, t);
  await app.tap(t('backup.ready.save'));
  await app.getControl(t('common.ok')).waitFor();
  await captureScreen('backup-save-failed');
});
