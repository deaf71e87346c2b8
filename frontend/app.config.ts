import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';
import prompts from './assets/permission-prompts.json';
import { version } from './package.json';
import { FIREBASE_FILES, FIREBASE_PACKAGES, hasFirebase } from './plugins/firebase-files';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const PAGE = '#FFF8FA';
const ROSE = '#B85578';

const { APP_ID, BUILD_NUMBER, EXPO_PUBLIC_API_URL } = z
  .object({
    APP_ID: z.string().default('com.duckrow.app'),
    BUILD_NUMBER: z.coerce.number().int().min(1).default(1),
    EXPO_PUBLIC_API_URL: z.string().default(''),
  })
  .parse(process.env);

if (process.env.NODE_ENV === 'production' && !EXPO_PUBLIC_API_URL.startsWith('https://')) {
  throw new Error('A release needs EXPO_PUBLIC_API_URL to be the https:// address of the server.');
}

function toUsageDescriptions(prompt: typeof prompts.en): Record<string, string> {
  return {
    NSCameraUsageDescription: prompt.camera,
    NSPhotoLibraryUsageDescription: prompt.photos,
    NSMicrophoneUsageDescription: prompt.microphone,
    NSCalendarsUsageDescription: prompt.calendar,
    NSCalendarsFullAccessUsageDescription: prompt.calendar,
  };
}

const iosLocales = Object.keys(prompts);
// Android's libraries file their Chinese texts under the region, not the script.
const androidLocales = iosLocales.map((locale) => (locale === 'zh-Hans' ? 'zh-CN' : locale));

// Firebase comes to iOS as Swift packages, which link only into dynamic frameworks.
const iosBuild = hasFirebase ? { useFrameworks: 'dynamic' } : {};

const plugins: Plugins = [
  './plugins/android-light-theme',
  './plugins/android-no-transfer',
  ['./plugins/android-storage-size', { megabytes: 200 }],
  ['expo-audio', { enableBackgroundPlayback: false }],
  'expo-background-task',
  ['expo-build-properties', { android: { usesCleartextTraffic: false }, ios: iosBuild }],
  ['expo-calendar', { remindersPermission: false }],
  'expo-image-picker',
  // `supportsRTL` and `forcesRTL` stay unset: either would overrule the app's own language at every start.
  ['expo-localization', { supportedLocales: { ios: iosLocales, android: androidLocales } }],
  [
    'expo-notifications',
    {
      icon: './assets/notification-icon.png',
      color: ROSE,
      defaultChannel: 'updates',
      enableBackgroundRemoteNotifications: true,
    },
  ],
  ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
  ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: PAGE }],
  ...(hasFirebase ? FIREBASE_PACKAGES : []),
];

const config: ExpoConfig = {
  name: 'Duckrow',
  slug: 'duckrow',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  primaryColor: ROSE,
  locales: Object.fromEntries(
    Object.entries(prompts).map(([locale, prompt]) => [locale, { ios: toUsageDescriptions(prompt) }]),
  ),
  plugins,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    userInterfaceStyle: 'light',
    config: { usesNonExemptEncryption: false },
    infoPlist: toUsageDescriptions(prompts.en),
    googleServicesFile: hasFirebase ? FIREBASE_FILES.ios : undefined,
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    // The libraries declare the rest of what the app uses, and these that it does not.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
    googleServicesFile: hasFirebase ? FIREBASE_FILES.android : undefined,
  },
};

export default config;
