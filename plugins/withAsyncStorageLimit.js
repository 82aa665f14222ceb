const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const DATABASE_LIMIT_MB = 100;

/** AsyncStorage rejects every write on Android once its database holds 6 MB, the default limit. */
module.exports = function withAsyncStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_LIMIT_MB),
    ),
  }));
};
