import type { ExpoConfig } from 'expo/config';
import type { Widget as AndroidWidget } from 'react-native-android-widget';

import { version } from './package.json';

/** Permissions that the project template or a dependency declares and that the app never uses. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Push messages and install attribution, from the dependencies of expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from the same.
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

const WIDGET_DESCRIPTION = 'Your hitch day, the days remaining and the next crew change.';

const IOS_WIDGETS = {
  bundleIdentifier: 'app.hitchlight.widget',
  groupIdentifier: 'group.app.hitchlight',
  widgets: [
    {
      name: 'HitchWidget',
      displayName: 'Hitch',
      description: WIDGET_DESCRIPTION,
      ios: { supportedFamilies: ['systemSmall', 'systemMedium'], contentMarginsDisabled: true },
    },
  ],
};

const SMALL_ANDROID_WIDGET: AndroidWidget = {
  name: 'HitchSmall',
  label: 'Hitch',
  description: WIDGET_DESCRIPTION,
  previewImage: './assets/widget-small.png',
  minWidth: '110dp',
  minHeight: '110dp',
  targetCellWidth: 2,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // The shortest period that Android allows. The library has no trigger at midnight.
  updatePeriodMillis: 30 * 60 * 1000,
};

const MEDIUM_ANDROID_WIDGET: AndroidWidget = {
  ...SMALL_ANDROID_WIDGET,
  name: 'HitchMedium',
  label: 'Hitch, wide',
  previewImage: './assets/widget-medium.png',
  minWidth: '250dp',
  targetCellWidth: 4,
};

const config: ExpoConfig = {
  name: 'Hitchlight',
  slug: 'hitchlight',
  scheme: 'hitchlight',
  version,
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.hitchlight',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.hitchlight',
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#000000',
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    './plugins/withLocalOnlyData',
    './plugins/withoutPushEntitlement',
    // Built with Xcode 27, an app without the scene life cycle stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-localization',
    ['expo-widgets', IOS_WIDGETS],
    ['react-native-android-widget', { widgets: [SMALL_ANDROID_WIDGET, MEDIUM_ANDROID_WIDGET] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#16A34A' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#000000' },
      },
    ],
  ],
};

export default config;
