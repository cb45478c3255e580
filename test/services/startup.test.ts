import { startServices } from '../../src/services/startup';
import { listLookups } from '../../src/storage/lookups';
import { getSettings } from '../../src/storage/settings';
import { createTestContext } from '../support/createTestContext';

test.each([
  [{ languageCodes: ['de', 'fr'] }, { language: 'fr' }],
  [{ languageCodes: ['in'] }, { language: 'id' }],
  [{ languageCodes: ['de'] }, { language: 'en' }],
  [{ currencyCode: 'VND' }, { currencyCode: 'VND', currencySymbol: '₫' }],
  [
    { currencyCode: 'KES', currencySymbol: 'KSh' },
    { currencyCode: null, currencySymbol: 'KSh' },
  ],
  [{ currencyCode: null, currencySymbol: null }, { currencyCode: 'USD' }],
])('the first launch on a device with %j stores %j', async (deviceLocale, expectedSettings) => {
  const context = await createTestContext(deviceLocale);

  expect(await context.database.runQuery(getSettings)).toMatchObject(expectedSettings);
});

test('a second launch adds no built-in types', async () => {
  const context = await createTestContext();
  const expectedLookups = await context.database.runQuery(listLookups);

  await startServices(context, context.i18n);

  expect(await context.database.runQuery(listLookups)).toEqual(expectedLookups);
});
