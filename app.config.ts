import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';

const { APP_ID = 'jp.propertypricemap.app', EAS_PROJECT_ID, GOOGLE_MAPS_ANDROID_KEY } = process.env;
const proxyUrl = URL.parse(process.env.EXPO_PUBLIC_PROXY_URL ?? '');
/** Serves the web app too, so links to it can open in the phone app. */
const proxyHost = proxyUrl?.protocol === 'https:' ? proxyUrl.hostname : undefined;

const WORDS = {
  en: {
    name: 'Property Price Map',
    location: 'Your location centres the map on where you are. It never leaves this device.',
  },
  ja: {
    name: '不動産価格マップ',
    location:
      '現在地を中心に地図を表示するために使います。位置情報がこの端末の外へ送られることはありません。',
  },
};

/** A build on EAS, or Xcode or Gradle asking for the JavaScript to put in an app. */
const isRelease =
  !!process.env.EAS_BUILD_PROFILE ||
  (process.argv.includes('export:embed') && process.env.NODE_ENV === 'production');
const isForIos = process.env.EAS_BUILD_PLATFORM === 'ios' || process.argv.includes('ios');

/** Stops a build that could only give a broken app. */
function checkRelease(projectRoot: string): void {
  const missing = [
    !existsSync(join(projectRoot, 'generated/geo/index.geodata')) && 'the geography: run `npm run geo`',
    !proxyHost && 'EXPO_PUBLIC_PROXY_URL: the https address of the proxy',
    !GOOGLE_MAPS_ANDROID_KEY && !isForIos && 'GOOGLE_MAPS_ANDROID_KEY: a key for the Maps SDK for Android',
  ].filter(Boolean);
  if (missing.length > 0) throw new Error(['A release build needs', ...missing].join('\n  - '));
}

const localeOf = ({ name, location }: (typeof WORDS)['en']) => ({
  ios: { CFBundleDisplayName: name, NSLocationWhenInUseUsageDescription: location },
  android: { app_name: name },
});

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  if (isRelease) checkRelease(projectRoot);
  return {
    name: WORDS.en.name,
    slug: 'property-price-map',
    scheme: 'propertypricemap',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { en: localeOf(WORDS.en), ja: localeOf(WORDS.ja) },
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      associatedDomains: proxyHost ? [`applinks:${proxyHost}`] : undefined,
    },
    android: {
      package: APP_ID,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: '#2447B2',
      },
      // Asked for by Expo's template and by expo-file-system, and never used.
      blockedPermissions: [
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'VIBRATE',
      ].map((name) => `android.permission.${name}`),
      intentFilters: proxyHost
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: { scheme: 'https', host: proxyHost },
            },
          ]
        : undefined,
    },
    web: { output: 'single' },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-localization', { supportedLocales: Object.keys(WORDS), supportsRTL: false }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: WORDS.en.location,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          locationFullAccuracyPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 120,
          backgroundColor: '#F5F5F2',
          dark: { backgroundColor: '#151618' },
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY }],
    ],
    extra: { eas: { projectId: EAS_PROJECT_ID } },
  };
}
