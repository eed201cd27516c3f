import type { ExpoConfig } from 'expo/config';

import prompts from './src/locales/permissions.json';

const APP_ID = process.env.APP_ID ?? 'org.example.martialartscenter';

// The phone opens this server's /app/ links, the mailed sign-in link among them, in the app.
const server = URL.parse(process.env.EXPO_PUBLIC_API_URL ?? '');
const LINKED_HOSTS = server?.protocol === 'https:' ? [server.hostname] : [];

const BRAND_COLOR = '#0F766E';
const KNOT = './assets/brand/knot.png';

const INTER = Object.entries({ 400: 'Regular', 600: 'SemiBold', 700: 'Bold' }).map(
  ([weight, name]) => ({
    weight: Number(weight),
    path: `@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`,
  }),
);

const config: ExpoConfig = {
  name: process.env.CENTER_NAME ?? 'Martial Arts Center',
  slug: 'martial-arts-center',
  version: '1.0.0',
  scheme: 'martialarts',
  icon: './assets/brand/icon.png',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: prompts.en,
    associatedDomains: LINKED_HOSTS.map((host) => `applinks:${host}`),
  },
  locales: Object.fromEntries(Object.entries(prompts).map(([locale, ios]) => [locale, { ios }])),
  android: {
    package: APP_ID,
    intentFilters: LINKED_HOSTS.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, pathPrefix: '/app/' },
    })),
    adaptiveIcon: { foregroundImage: KNOT, monochromeImage: KNOT, backgroundColor: BRAND_COLOR },
    // expo-brightness asks for this, but only to change the system's brightness, not the app's.
    blockedPermissions: [
      'android.permission.WRITE_SETTINGS',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/brand/favicon.png', themeColor: BRAND_COLOR },
  experiments: { baseUrl: '/app' },
  plugins: [
    [
      'expo-font',
      {
        ios: { fonts: INTER.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: INTER }] },
      },
    ],
    ['expo-splash-screen', { image: KNOT, imageWidth: 288, backgroundColor: BRAND_COLOR }],
    'expo-iap',
    'expo-local-authentication',
    ['expo-localization', { supportedLocales: Object.keys(prompts) }],
    ['expo-notifications', { icon: './assets/brand/notification.png', color: BRAND_COLOR }],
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
