import { SAMPLE_CHEMICAL_KEYS } from '../../src/services/sample/sampleBusiness';
import { getOutputPath, tour } from './tour';

const BUSINESS_DETAILS = {
  'fields.businessName': 'Ortiz Pest Control',
  'contact.address': '2200 Foundry Ave, Springfield',
  'contact.phone': '(555) 010-0100',
  'contact.email': 'office@example.com',
  'fields.businessLicense': 'B-0048213',
  'fields.applicatorName': 'Sam Ortiz',
  'fields.applicatorLicense': 'A-0771904',
};

const REPORT_SIZES = {
  usual: { photosPerKind: 2, addedProductCount: 0, findingsRepeatCount: 1 },
  long: { photosPerKind: 10, addedProductCount: 10, findingsRepeatCount: 45 },
};

for (const [sizeName, { photosPerKind, addedProductCount, findingsRepeatCount }] of Object.entries(
  REPORT_SIZES,
)) {
  tour(`${sizeName} PDF`, async ({ app, t, openSampleApp, captureScreen }, testInfo) => {
    await openSampleApp();
    await app.openTab(t('tabs.settings'));
    await app.tapRow(t('settings.businessDetails'));
    for (const [labelKey, text] of Object.entries(BUSINESS_DETAILS)) {
      await app.fillField(t(labelKey), text);
    }
    await app.tap(t('common.save'));
    await app.openTab(t('tabs.jobs'));
    await app.tapRow(t('sample.clients.ana.name'));

    for (const kind of ['before', 'after']) {
      await app.tap(t(`photos.add.${kind}`));
      await app.takePhotos(t('camera.shutter'), photosPerKind);
      await app.tap(t('common.done'));
    }
    for (let index = 0; index < addedProductCount; index++) {
      await app.tap(t('usages.add'));
      await app.pickOption(
        t('fields.chemical'),
        t(`sample.chemicals.${SAMPLE_CHEMICAL_KEYS[index % SAMPLE_CHEMICAL_KEYS.length]}.name`),
      );
      await app.fillField(t('fields.quantity'), '1');
      await app.tap(t('usages.addToJob'));
    }
    await app.tap(t('record.edit'));
    await app.fillField(
      t('fields.findings'),
      `${t('sample.findings')} `.repeat(findingsRepeatCount),
    );
    await app.fillField(t('fields.recommendations'), t('sample.recommendations'));
    await app.tap(t('common.save'));
    await app.tap(t('jobs.complete'));

    await app.tap(t('serviceReport.title'));
    await app.tap(t('serviceReport.sign'));
    await app.dragAcross(t('signature.pad'), 'img', [
      [0.15, 0.7],
      [0.3, 0.3],
      [0.4, 0.7],
      [0.8, 0.45],
    ]);
    await app.tap(t('common.save'));
    const download = app.tapAndDownload(t('serviceReport.sharePdf'));
    await app.getText(t('serviceReport.preparing')).waitFor();
    await captureScreen(`record-report-${sizeName}-progress`);
    await (await download).saveAs(getOutputPath(testInfo, `report-${sizeName}.pdf`));
  });
}
