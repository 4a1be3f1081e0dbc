const { withEntitlementsPlist } = require('expo/config-plugins');

const APPLICATION_ID = 'com.pawpact.app';
const BRAND_COLOR = '#FF5722';
const BRAND_TINT = '#FFF2EC';

/** `name` must equal WIDGET_NAME in src/device/widget. */
const WIDGET = { name: 'Streak', description: 'Your streak, and whether today is done.' };

/** expo-notifications and expo-widgets add the push entitlement, but every notification is local. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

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
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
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
      backgroundColor: BRAND_TINT,
    },
  },
  plugins: [
    // Plugins change the native files in reverse order, so the first one runs last.
    withoutPushEntitlement,
    'expo-router',
    'expo-font',
    'expo-localization',
    'expo-apple-authentication',
    'expo-background-task',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 180,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#121212' },
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY }],
    'react-native-health-connect',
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
