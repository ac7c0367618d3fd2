import type { ExpoConfig } from 'expo/config';

const BURGUNDY = '#5D0201';

/** Requested by libraries for features that Hushblock does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** Requested by ShortcutBadger, which expo-notifications links. */
const LAUNCHER_BADGE_PERMISSIONS = [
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

const STATIC_CONFIG: ExpoConfig = {
  name: 'Hushblock',
  slug: 'hushblock',
  scheme: 'hushblock',
  platforms: ['android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BURGUNDY,
  icon: './assets/images/icon.png',
  android: {
    package: 'app.hushblock',
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: [...UNUSED_PERMISSIONS, ...LAUNCHER_BADGE_PERMISSIONS],
    adaptiveIcon: {
      backgroundColor: BURGUNDY,
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
    },
  },
  plugins: [
    ['expo-camera', { recordAudioAndroid: false }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BURGUNDY }],
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 200,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/images/splash-icon-dark.png', backgroundColor: '#130C0C' },
      },
    ],
    'react-native-nfc-manager',
    './plugins/without-metrics-transport',
  ],
};

export default function createExpoConfig(): ExpoConfig {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '');
  if (process.env.NODE_ENV === 'production' && !serverUrl?.startsWith('https://')) {
    throw new Error(
      "A release build needs EXPO_PUBLIC_SERVER_URL, the server's https:// address, " +
        `in the environment or in mobile/.env. Its value is ${serverUrl}.`,
    );
  }
  // Inlined into the bundle instead, an earlier build's address would survive in Metro's cache.
  return { ...STATIC_CONFIG, extra: { serverUrl } };
}
