const { version } = require('./package.json');

const BRAND_BLUE = '#1565C0';
const IDENTIFIER = 'app.rooflamp';

module.exports = {
  name: 'Rooflamp',
  slug: 'rooflamp',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_BLUE,
  icon: './assets/icon.png',
  locales: {
    ja: { ios: { CFBundleDisplayName: 'ルーフランプ' }, android: { app_name: 'ルーフランプ' } },
  },
  ios: {
    bundleIdentifier: IDENTIFIER,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: BRAND_BLUE,
    },
    // Keeps the records out of Google Drive.
    allowBackup: false,
    // Expo's template and libraries ask for these, and the app uses none.
    blockedPermissions: [
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'ja', 'ko', 'zh-Hant', 'es', 'de'] }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: BRAND_BLUE },
    ],
    './plugins/withDebugInternet',
    ['./plugins/withAsyncStorageSize', { megabytes: 256 }],
  ],
};
