import { buildClientCsv, readClientFixture } from '../../test/support/clientCsv';
import { matchPrefix } from '../support/app';
import { chooseCsvFile } from '../support/chooseCsvFile';
import { tour } from './tour';

const MIXED_FILE = `${readClientFixture('jobber')}\
3_4,,,Marcus,Bell,512-555-0117,,marcus.example.com,,,77 Cedar Ct,,Austin,TX,78704
4_5,,,,,512-555-0164,,,,,5 Mill Rd,,Austin,TX,78702`;

tour.beforeEach(async ({ app, t }) => {
  await app.open();
  await app.openTab(t('tabs.clients'));
});

tour('client import', async ({ app, t, captureScreen }) => {
  await captureScreen('import-empty-list');
  await app.tap(t('clientCsv.import'));
  await captureScreen('import-intro');
  await chooseCsvFile(app, t('clientCsv.chooseFile'), MIXED_FILE);
  await captureScreen('import-preview', 1);
  for (const filter of ['duplicate', 'faulty']) {
    await app.tap(matchPrefix(`${t(`clientCsv.filters.${filter}`)},`), 'checkbox');
    await captureScreen(`import-${filter}`);
  }
  await app.tap(t('common.edit'));
  await captureScreen('import-columns');
  await app.tapRow('Display Name');
  await captureScreen('import-column-role');
  await app.tap(t('common.name'), 'radio');
  await app.tap(t('common.save'));
  await app.tap(t('clientCsv.confirm', { count: 3 }));
  await captureScreen('import-done');
  await app.tap(t('common.moreActions'));
  await captureScreen('import-menu');
  await app.tap(t('clientCsv.import'));
  await chooseCsvFile(app, t('clientCsv.chooseFile'), MIXED_FILE);
  await captureScreen('import-nothing-new');
});

tour('client import problems', async ({ app, t, captureScreen }) => {
  await app.tap(t('clientCsv.import'));
  await chooseCsvFile(app, t('clientCsv.chooseFile'), Buffer.from('Name\nZoé Roy', 'latin1'));
  await captureScreen('import-refused');
  await chooseCsvFile(app, t('clientCsv.chooseAnotherFile'), 'Ana Ruiz,555-0101\nBo Lee,555-0102');
  await captureScreen('import-no-header');
  await chooseCsvFile(app, t('clientCsv.chooseFile'), buildClientCsv(50_000));
  await app.tap(t('clientCsv.confirm', { count: 50_000 }));
  await captureScreen('import-progress');
});
