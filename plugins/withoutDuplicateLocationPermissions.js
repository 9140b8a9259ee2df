const { withAndroidManifest } = require('expo/config-plugins');

/**
 * react-native-ble-plx declares the location permissions a second time, with `maxSdkVersion` 30, but punches
 * need them on every Android version. Manifest mods run in reverse order, so list this plugin before that one.
 */
module.exports = function withoutDuplicateLocationPermissions(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    delete manifestConfig.modResults.manifest['uses-permission-sdk-23'];
    return manifestConfig;
  });
};
