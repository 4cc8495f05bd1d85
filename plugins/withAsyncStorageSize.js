const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage holds 6 MB on Android unless told otherwise: about four years of records. */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradle;
  });
};
