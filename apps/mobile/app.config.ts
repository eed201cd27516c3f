import type { ExpoConfig } from 'expo/config';

import prompts from './src/locales/permissions.json';

const APP_ID = process.env.APP_ID ?? 'org.example.martialartscenter';

const config: ExpoConfig = {
  name: process.env.CENTER_NAME ?? 'Martial Arts Center',
  slug: 'martial-arts-center',
  version: '1.0.0',
  scheme: 'martialarts',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, infoPlist: prompts.en },
  locales: Object.fromEntries(Object.entries(prompts).map(([locale, ios]) => [locale, { ios }])),
  android: {
    package: APP_ID,
    // expo-brightness asks for this, but only to change the system's brightness, not the app's.
    blockedPermissions: [
      'android.permission.WRITE_SETTINGS',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-font',
    'expo-iap',
    'expo-local-authentication',
    ['expo-localization', { supportedLocales: Object.keys(prompts) }],
    'expo-notifications',
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
};

export default config;
