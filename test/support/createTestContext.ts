import type { DeviceLocale } from '../../src/device/DeviceLocale';
import { selectLanguage } from '../../src/domain/language';
import { createI18n } from '../../src/i18n/createI18n';
import { startServices } from '../../src/services/startup';
import { FakeBackupStore } from '../fakes/FakeBackupStore';
import { FakeCamera } from '../fakes/FakeCamera';
import { FakeClock } from '../fakes/FakeClock';
import { FakeDocumentExchange } from '../fakes/FakeDocumentExchange';
import { FakeHaptics } from '../fakes/FakeHaptics';
import { FakeLinkOpener } from '../fakes/FakeLinkOpener';
import { FakeNotifier } from '../fakes/FakeNotifier';
import { FakePhotoStore } from '../fakes/FakePhotoStore';
import { FakeViewCapture } from '../fakes/FakeViewCapture';
import { FakeWakeLock } from '../fakes/FakeWakeLock';
import { createSqlJsConnection } from '../fakes/sqlJsConnection';

const US_LOCALE: DeviceLocale = {
  languageCodes: ['en'],
  regionCode: 'US',
  currencyCode: 'USD',
  currencySymbol: '$',
  firstWeekday: 0,
  uses24HourClock: true,
};

/** Builds a device with an empty database, a fixed clock and sequential IDs. */
export async function createTestDependencies(deviceLocale: Partial<DeviceLocale> = {}) {
  const connection = await createSqlJsConnection();
  let idCount = 0;
  return {
    openConnection: async () => connection,
    createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    getDeviceLocale: () => ({ ...US_LOCALE, ...deviceLocale }),
    clock: new FakeClock(),
    backupStore: new FakeBackupStore(),
    camera: new FakeCamera(),
    documentExchange: new FakeDocumentExchange(),
    haptics: new FakeHaptics(),
    linkOpener: new FakeLinkOpener(),
    notifier: new FakeNotifier(),
    photoStore: new FakePhotoStore(),
    viewCapture: new FakeViewCapture(),
    wakeLock: new FakeWakeLock(),
  };
}

/** Builds the `ServiceContext` of a fresh install. Its device members keep their fake types. */
export async function createTestContext(deviceLocale: Partial<DeviceLocale> = {}) {
  const dependencies = await createTestDependencies(deviceLocale);
  const i18n = createI18n(selectLanguage(dependencies.getDeviceLocale().languageCodes));
  const { database } = await startServices(dependencies, i18n);
  return { ...dependencies, database, i18n };
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;
