/** What the server stores. All of it is linked to the account and serves only the app's features. */
const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'UserID',
  'DeviceID',
  'PurchaseHistory',
  'PhotosorVideos',
  'AudioData',
  'OtherUserContent',
];

/** The reasons in the native dependencies' manifests, and 1C8F.1 for the widget's app group. */
const REASONS_BY_API_CATEGORY = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
};

/** Sets `ios.privacyManifests`, from which prebuild writes PrivacyInfo.xcprivacy. */
module.exports = function withPrivacyManifest(config) {
  const privacyManifests = {
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    })),
    NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(
      ([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      }),
    ),
  };
  return { ...config, ios: { ...config.ios, privacyManifests } };
};
