const APPLICATION_ID = 'com.pawpact.app';
const BRAND_COLOR = '#FF5722';
const BUTTON_COLOR = '#D63F0C';

/** A development build has no public server, so it claims no links. */
const SERVER_URL = process.env.EXPO_PUBLIC_API_URL || 'http://localhost:4000';

/** `name` must equal WIDGET_NAME in src/device/widget. */
const WIDGET = { name: 'Streak', description: 'Your streak, and whether today is done.' };

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Pawpact',
  slug: 'pawpact',
  scheme: 'pawpact',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: BUTTON_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: {
      light: './assets/images/icon.png',
      dark: './assets/images/icon-dark.png',
      tinted: './assets/images/icon-tinted.png',
    },
    usesAppleSignIn: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would hold no user data, only the libraries' records of prompts and alarms.
    allowBackup: false,
    permissions: [
      // Without exact alarms, Android can deliver a reminder after its deadline.
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_SLEEP',
      'android.permission.health.READ_STEPS',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: '#FFD6BA',
    },
  },
  plugins: [
    // Plugins change the native files in reverse order, so the first one runs last.
    './plugins/withoutPushEntitlement',
    './plugins/withAndroidAccentColor',
    './plugins/withPrivacyManifest',
    ['./plugins/withInviteLinks', { serverUrl: SERVER_URL }],
    'react-native-health-connect',
    // The sitemap is a developer's screen that any link could open.
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-localization',
    'expo-apple-authentication',
    'expo-background-task',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 240,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#121212' },
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY }],
    // Health Connect's client library requires Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APPLICATION_ID}.widget`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        widgets: [
          {
            ...WIDGET,
            displayName: WIDGET.name,
            supportedFamilies: ['systemSmall'],
            contentMarginsDisabled: true,
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        fonts: ['./node_modules/pretendard-std/dist/public/static/PretendardStd-Bold.otf'],
        widgets: [
          {
            ...WIDGET,
            label: WIDGET.name,
            previewImage: './assets/images/widget-preview.png',
            minWidth: '110dp',
            minHeight: '110dp',
            targetCellWidth: 2,
            targetCellHeight: 2,
            // The shortest period that Android accepts.
            updatePeriodMillis: 30 * 60 * 1000,
          },
        ],
      },
    ],
    // Each `false` below removes a permission that the plugin would request by default.
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Pawpact reads your workouts, sleep and steps to fill in check-ins and find mood clues. Only a check-in’s result leaves your phone.',
        NSHealthUpdateUsageDescription: 'Pawpact never changes your health data.',
        background: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Pawpact uses the camera so you can add a photo to a check-in.',
        photosPermission: 'Pawpact opens your photos so you can add one to a check-in.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Pawpact checks that you have arrived when you tap “I’m here”. Your location stays on your phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
  ],
  experiments: { typedRoutes: true },
};
