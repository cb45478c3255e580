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

const IOS_LOCALES = ['en', 'zh-Hans', 'fr', 'hi', 'id', 'ja', 'ko', 'ms', 'es', 'vi'];

/** @param {string} locale */
function getCameraPrompt(locale) {
  const [language] = locale.split('-');
  return require(`../src/i18n/locales/${language}.json`).camera.permissionPrompt;
}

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
    locales: Object.fromEntries(
      IOS_LOCALES.map((locale) => [
        locale,
        { ios: { NSCameraUsageDescription: getCameraPrompt(locale) } },
      ]),
    ),
    ios: {
      bundleIdentifier: appId,
      infoPlist: { CFBundleAllowMixedLocalizations: true },
      config: { usesNonExemptEncryption: false },
    },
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
          cameraPermission: getCameraPrompt('en'),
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
