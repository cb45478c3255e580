const { version } = require('../package.json');
const { withoutPushEntitlement } = require('./withoutPushEntitlement');

const BRAND_COLOR = '#0958D9';

// Expo's template and modules add these by default.
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
];

/**
 * @param {{ rootDirectory: string, appId: string, allowsInternet: boolean }} options
 * @returns {import('expo/config').ExpoConfig}
 */
function createAppConfig({ rootDirectory, appId, allowsInternet }) {
  const getAssetPath = (name) => `${rootDirectory}/assets/${name}.png`;

  return withoutPushEntitlement({
    name: 'Pestfolio',
    slug: 'pestfolio',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon'),
    updates: { enabled: false },
    ios: { bundleIdentifier: appId, config: { usesNonExemptEncryption: false } },
    android: {
      package: appId,
      allowBackup: false,
      blockedPermissions: allowsInternet
        ? UNUSED_PERMISSIONS
        : [...UNUSED_PERMISSIONS, 'android.permission.INTERNET'],
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon'),
        monochromeImage: getAssetPath('adaptive-icon'),
        backgroundColor: BRAND_COLOR,
      },
    },
    web: { favicon: getAssetPath('splash-icon') },
    plugins: [
      [
        'expo-camera',
        {
          cameraPermission: require('../src/i18n/locales/en.json').camera.permissionPrompt,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      ['expo-notifications', { icon: getAssetPath('notification-icon'), color: BRAND_COLOR }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-icon'),
          imageWidth: 128,
          backgroundColor: '#F5F5F5',
          dark: { backgroundColor: '#000000' },
        },
      ],
    ],
  });
}

module.exports = { createAppConfig };
