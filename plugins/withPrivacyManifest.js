// The app's PrivacyInfo.xcprivacy. It must agree with docs/privacy.md and the App Store's privacy
// label. CocoaPods adds the reasons that the libraries declare in their own manifests.

/** What the server stores with the account. */
const LINKED_DATA_TYPES = [
  'EmailAddress',
  'Name',
  'UserID',
  'PhotosorVideos',
  'OtherUserContent',
  'Fitness', // Workout minutes
  'Health', // The weight change in percent, and a waking time from sleep data
  'PurchaseHistory',
];

function describeDataType(name, { isLinked, purpose }) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
    NSPrivacyCollectedDataTypeLinked: isLinked,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
  };
}

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [
    ...LINKED_DATA_TYPES.map((name) =>
      describeDataType(name, { isLinked: true, purpose: 'AppFunctionality' }),
    ),
    // Usage stats, which are off by default.
    describeDataType('ProductInteraction', { isLinked: false, purpose: 'Analytics' }),
  ],
  NSPrivacyAccessedAPITypes: [
    {
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      // 1C8F.1 is for the app group, which expo-widgets uses without declaring it.
      NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
    },
  ],
};

module.exports = function withPrivacyManifest(config) {
  return { ...config, ios: { ...config.ios, privacyManifests: PRIVACY_MANIFEST } };
};
