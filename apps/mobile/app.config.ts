import { type ExpoConfig } from 'expo/config';

import { readSettings } from './env';
import { version } from './package.json';

const settings = readSettings(process.env);
const isProduction = settings.APP_ENV === 'production';
const appId = isProduction ? settings.CPR_APP_ID : `${settings.CPR_APP_ID}.development`;

/** The middle of the icon's gradient. */
const ICON_BLUE = '#0973A8';
const LOCATION_PURPOSE =
  'Your position decides whether you are near a cardiac arrest. It is sent only while you are available, and only the latest one is kept. The AED list sends a rough position when you open it.';

const config: ExpoConfig = {
  name: isProduction ? 'CPR Alert' : 'CPR Alert (dev)',
  slug: 'cpr-alert',
  scheme: 'cpralert',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
    // Keeps the metronome going when the phone is put down and locks.
    infoPlist: { UIBackgroundModes: ['audio'] },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      // Signing fails with this entitlement until Apple has granted it to the team.
      ...(settings.CPR_CRITICAL_ALERTS && { 'com.apple.developer.usernotifications.critical-alerts': true }),
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ICON_BLUE },
    // Location batches are persisted jobs, which crash without RECEIVE_BOOT_COMPLETED.
    permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'USE_FULL_SCREEN_INTENT', 'VIBRATE', 'WAKE_LOCK'],
    blockedPermissions: ['READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`
    ),
  },
  web: { name: 'CPR Alert', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-font',
    '@rnmapbox/maps',
    './plugins/with-alarm-sound',
    [
      'expo-build-properties',
      {
        android: {
          // Notifee's core is a Maven repository inside its npm package. The path starts at android/app.
          extraMavenRepos: ['../../../../node_modules/@notifee/react-native/android/libs'],
          // The task manager finds the location task's class by its name.
          extraProguardRules: '-keep class expo.modules.location.** { *; }',
        },
      },
    ],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: ICON_BLUE }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysPermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: LOCATION_PURPOSE,
        // Never shown, but the library links Core Motion, and Apple then wants a text.
        motionUsagePermission: 'CPR Alert does not read motion data.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera takes the photo for your volunteer passport.',
        photosPermission: 'The photo that you choose goes on your volunteer passport.',
        microphonePermission: false,
      },
    ],
  ],
  extra: {
    apiUrl: settings.CPR_API_URL,
    mapboxToken: settings.CPR_MAPBOX_TOKEN,
    emergencyNumber: settings.CPR_EMERGENCY_NUMBER,
  },
};

export default config;
