import type { ExpoConfig } from 'expo/config';

// Values from @nearside/design, whose TypeScript source Expo's config loader does not compile.
const LIGHT_PAGE_COLOR = '#f4f6fb';
const DARK_PAGE_COLOR = '#080a0f';
const ICON_BACKGROUND_COLOR = '#171d33';
const ACCENT_COLOR = '#2b57c9';

/** Permissions that the template or a library declares for functions that Nearside never calls. */
const UNUSED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  // expo-network: the IP address.
  'android.permission.ACCESS_WIFI_STATE',
  // expo-secure-store: biometric prompts.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-notifications: push messages, the install referrer and launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Nearside',
  slug: 'nearside',
  version: '0.1.0',
  platforms: ['android'],
  scheme: 'nearside',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  experiments: { typedRoutes: true, reactCompiler: true },
  android: {
    package: 'app.nearside',
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // The LAN route uses ws:// and http://. Every payload on it is already encrypted.
    ['expo-build-properties', { android: { minSdkVersion: 29, usesCleartextTraffic: true } }],
    ['expo-camera', { recordAudioAndroid: false }],
    ['expo-media-library', { granularPermissions: ['photo'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-sharing',
      {
        android: { enabled: true, singleShareMimeTypes: ['*/*'], multipleShareMimeTypes: ['*/*'] },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_PAGE_COLOR,
        dark: { backgroundColor: DARK_PAGE_COLOR },
      },
    ],
    './plugins/with-data-extraction-disabled.ts',
    './plugins/with-left-to-right-layout.ts',
  ],
};

export default config;
