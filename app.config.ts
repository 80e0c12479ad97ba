import type { ExpoConfig } from 'expo/config';

import brand from './src/design/brand.json';

const {
  PAWHAIL_API_URL,
  GOOGLE_WEB_CLIENT_ID,
  GOOGLE_IOS_CLIENT_ID,
  GOOGLE_MAPS_ANDROID_KEY,
  GOOGLE_MAPS_IOS_KEY,
  GOOGLE_SERVICES_FILE,
} = process.env as Record<string, string | undefined>;

const APPLICATION_ID = 'app.pawhail';
const cameraPermission =
  'Pawhail uses the camera to scan tags and to photograph your pet and its documents.';
const photosPermission =
  'Pawhail uses the photos that you choose for your pet’s profile and your posts.';

// The plugin refuses to run without the client id, whose reverse is the URL scheme.
const googleSignInPlugins: [string, object][] = GOOGLE_IOS_CLIENT_ID
  ? [
      [
        '@react-native-google-signin/google-signin',
        { iosUrlScheme: GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.') },
      ],
    ]
  : [];

const config: ExpoConfig = {
  name: 'Pawhail',
  slug: 'pawhail',
  scheme: 'pawhail',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { es: './assets/locales/es.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // The share sheet offers Save Image only with this text.
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: 'Pawhail saves a tag’s image when you ask it to.',
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICES_FILE,
    // A restored backup would replay queued edits that the server has long since applied.
    allowBackup: false,
    // Without this permission, Android may deliver a reminder late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: brand.primary,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: brand.emphasis },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: brand.primary, defaultChannel: 'alerts' },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
      },
    ],
    ...googleSignInPlugins,
  ],
  extra: {
    apiUrl: PAWHAIL_API_URL,
    googleWebClientId: GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: GOOGLE_IOS_CLIENT_ID,
    hasMapsKey: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
  },
};

export default config;
