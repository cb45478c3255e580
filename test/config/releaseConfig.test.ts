import { execFileSync } from 'node:child_process';
import { CATALOGS } from '../../src/i18n/catalogs';

let locales, android, ios;
beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const config = JSON.parse(output);
  locales = config.locales;
  ({ android, ios } = config._internal.modResults);
});

function listPermissions(isRemoved) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
    .map(({ $: attributes }) => attributes['android:name']);
}

test('the Android manifest declares only the camera and vibration', () => {
  expect(listPermissions(false).sort()).toEqual([
    'android.permission.CAMERA',
    'android.permission.VIBRATE',
  ]);
});

test('the Android manifest removes the INTERNET permission of any library', () => {
  expect(listPermissions(true)).toContain('android.permission.INTERNET');
});

test('Android cloud backup is off', () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS has a usage description for the camera only', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSCameraUsageDescription',
  ]);
});

test('iOS has no push entitlement', () => {
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
});

test('iOS has the camera prompt of every language', () => {
  const prompts = Object.values(locales).map((locale) => locale.ios.NSCameraUsageDescription);

  expect(prompts).toEqual(
    Object.values(CATALOGS).map((catalog) => catalog.camera.permissionPrompt),
  );
});
