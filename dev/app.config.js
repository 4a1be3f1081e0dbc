const {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  ios,
  android,
} = require('../app.config');

// Native projects are built from the root configuration, so its assets and plugins are left out.
/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};
