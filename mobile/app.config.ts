import { dirname, join } from 'node:path';

import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'com.example.planner';
const BRAND = '#405DF0';
const BACKGROUND = '#303334';

const notifeeLibraries = join(
  dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

const config: ExpoConfig = {
  name: 'Planner',
  slug: 'schedule-expense-planner',
  scheme: 'planner',
  version: '0.1.0',
  icon: './assets/icon.png',
  backgroundColor: BACKGROUND,
  userInterfaceStyle: 'automatic',
  locales: { es: './assets/es.json' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { NSLocalNetworkUsageDescription: 'Connects to a server on your own network.' },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND,
    },
    // A restored cache could not be read, since its key never leaves the device.
    allowBackup: false,
    permissions: ['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
    ],
  },
  web: { output: 'single', name: 'Planner', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-build-properties',
      {
        ios: { enableSceneSupport: true },
        android: {
          extraMavenRepos: [notifeeLibraries],
          // Android cannot limit this to the local network, so `serverUrlSchema` does.
          usesCleartextTraffic: true,
        },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Shows where you are on the route of the day.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-quick-actions',
      { androidIcons: { add: { foregroundImage: './assets/add.png', backgroundColor: BRAND } } },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: BRAND }],
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    './plugins/withColdStartShortcut',
    './plugins/withNotificationIcon',
  ],
};

export default config;
