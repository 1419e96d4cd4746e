const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Keeps Android from recreating the activity when the text or display size changes. expo-speech
 * shuts its engine down with the activity and does not start it again.
 */
module.exports = function withoutActivityRestart(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(
      manifestConfig.modResults,
    );
    const changes = new Set([
      ...attributes['android:configChanges'].split('|'),
      'fontScale',
      'density',
    ]);
    attributes['android:configChanges'] = [...changes].join('|');
    return manifestConfig;
  });
};
