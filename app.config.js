const englishTexts = require('./locales/en.json');

/** The widget's WorkManager creates these classes by reflection, so R8 must keep their constructors. */
const extraProguardRules = ['androidx.room.RoomDatabase', 'androidx.work.InputMerger']
  .map((className) => `-keep class * extends ${className} { <init>(); }`)
  .join('\n');

/** Adds the computed values to app.json. */
module.exports = ({ config }) => ({
  ...config,
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID || undefined } },
  plugins: [
    ...config.plugins,
    ['expo-build-properties', { android: { usesCleartextTraffic: false, extraProguardRules } }],
  ],
  ios: {
    ...config.ios,
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    infoPlist: {
      ...englishTexts.ios,
      // On Android, the debug manifest makes the same exception for Metro and the emulators.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: process.env.BELFRY_BUILD_PROFILE === 'development',
      },
    },
  },
});
