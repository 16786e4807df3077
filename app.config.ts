import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

import { parseApiUrl } from './src/adapters/apiUrl';

// The address is inlined at bundling, and a release bundle without it would crash at launch.
if (process.env.NODE_ENV === 'production') parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

const APPLICATION_ID = 'app.firnline';
// Android's default of 6 MB is too small for the offline cache of a full inventory.
const ASYNC_STORAGE_LIMIT_MB = 200;

// The server hosts the association files. Both systems verify only an https host.
const serverUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHosts = serverUrl?.startsWith('https://') ? [new URL(serverUrl).hostname] : [];

const config: ExpoConfig = {
  name: 'Firnline',
  slug: 'firnline',
  scheme: 'firnline',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/invitation/' }],
    })),
    // A restored backup would replay the write queue of another device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: '#1F6378',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@rnmapbox/maps',
    '@react-native-community/datetimepicker',
    'expo-font',
    // `allowBackup` does not stop a device transfer from Android 12 on. This plugin's extraction
    // rules do: they include only shared preferences, and so neither AsyncStorage nor files.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Firnline uses the photos you choose in your posts, your messages and your profile.',
        cameraPermission:
          'Firnline uses the camera when you take a photo for a post, a message or your profile.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Firnline uses your location to show the summits and guides near you, and your position in an emergency.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // expo-location links Core Motion, and Apple rejects such a binary without this text.
        motionUsagePermission:
          'Firnline does not read your motion activity. Its location library includes this feature.',
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#1F6378' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F4F3F2',
        dark: { backgroundColor: '#161618' },
      },
    ],
  ],
};

export default withGradleProperties(config, (gradleConfig) => {
  const key = 'AsyncStorage_db_size_in_MB';
  gradleConfig.modResults = [
    ...gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
    { type: 'property', key, value: String(ASYNC_STORAGE_LIMIT_MB) },
  ];
  return gradleConfig;
});
